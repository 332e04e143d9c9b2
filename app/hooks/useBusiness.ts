import type { Business, Checklist } from '@merchant-delivery/domain/business';
import type { Amount } from '@merchant-delivery/domain/money';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../contexts/ServicesContext';
import { tolerate } from '../utils/failure';
import { useIsOffline } from './useConnection';
import { useFormats } from './useFormats';

export const useBusiness = (): Business | null => useStore(useWorkspace().business.store, state => state.business);

/** Formats an amount in the business's currency. */
export function useMoney(): (amount: Amount) => string {
  const currency = useStore(useWorkspace().business.store, state => state.business?.currency);
  const formats = useFormats();
  return useCallback(amount => formats.money(amount, currency), [formats, currency]);
}

/** Fetched again whenever the screen returns, so that a step ticks itself off. */
export function useChecklist(): Checklist | null {
  const { business } = useWorkspace();
  const isOffline = useIsOffline();
  useFocusEffect(
    useCallback(() => {
      if (!isOffline) business.refreshChecklist().catch(tolerate);
    }, [business, isOffline])
  );
  return useStore(business.store, state => state.checklist);
}
