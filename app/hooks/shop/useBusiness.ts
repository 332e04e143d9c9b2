import type { Business, BusinessChange, Checklist } from '@merchant-delivery/domain/business';
import type { OpeningWindow } from '@merchant-delivery/domain/hours';
import type { Amount } from '@merchant-delivery/domain/money';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useFormats } from '../display/useFormats';
import { useReplica, type Watched } from './useReplica';

export const useBusiness = (): Business | null => useStore(useWorkspace().business.profile.store, state => state.value);

export const useIsOwner = (): boolean => useWorkspace().membership.role === 'owner';

/** Formats an amount in the business's currency. */
export function useMoney(): (amount: Amount) => string {
  const currency = useBusiness()?.currency;
  const formats = useFormats();
  return useCallback(amount => formats.money(amount, currency), [formats, currency]);
}

export const useChecklist = (): Checklist | null => useReplica(useWorkspace().business.checklist).value;

export function useBusinessProfile(): Watched<Business> & { change: (change: BusinessChange) => Promise<void> } {
  const { business } = useWorkspace();
  return { ...useReplica(business.profile), change: change => business.change(change) };
}

export function useOpeningHours(): Watched<{ items: OpeningWindow[] }> & { save: (hours: { items: OpeningWindow[] }) => Promise<void> } {
  const { business } = useWorkspace();
  return { ...useReplica(business.hours), save: hours => business.setHours(hours) };
}
