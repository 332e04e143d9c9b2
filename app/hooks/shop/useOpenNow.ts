import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useIsOffline } from '../device/useConnection';
import { useNow } from '../device/useServerTime';

/** Whether the shop takes orders now, or `null` where that is not known. Hours begin and end on a minute, so it is asked anew on each. */
export function useOpenNow(): boolean | null {
  const { openNow } = useWorkspace().business;
  const minute = Math.floor(useNow(10 * SECOND_MS) / MINUTE_MS);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `watch` fetches, and a new minute calls for that.
  useFocusEffect(useCallback(() => openNow.watch(), [openNow, minute]));
  const value = useStore(openNow.store, state => state.value?.open_now ?? null);
  return useIsOffline() ? null : value;
}
