import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSessionDevice } from '../../contexts/ServicesContext';
import type { AccessChange } from '../../stores/accessChanges';
import { useIsInFront } from '../device/useConnection';

const CHECK_EVERY_MS = 3 * SECOND_MS;

export function useAccessChanges(): { changes: AccessChange[]; dismiss: (membershipId: string) => void } {
  const { session } = useSessionDevice();
  return { changes: useStore(session.store, state => state.accessChanges), dismiss: id => session.dismissAccessChange(id) };
}

/** A user without a membership has no socket, so the screen in front asks whether they have been let in. */
export function useCheckForAccess(): void {
  const { session } = useSessionDevice();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isFocused || !isInFront) return undefined;
    let isStopped = false;
    async function keepChecking(): Promise<void> {
      while (!isStopped) {
        await session.recheck();
        await new Promise(resolve => setTimeout(resolve, CHECK_EVERY_MS));
      }
    }
    void keepChecking();
    return () => void (isStopped = true);
  }, [session, isFocused, isInFront]);
}
