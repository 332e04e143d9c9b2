import type { Business, Checklist } from '@merchant-delivery/domain/business';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface BusinessState {
  business: Business | null;
  checklist: Checklist | null;
}

export const createBusinessStore = (): StoreApi<BusinessState> => createStore<BusinessState>(() => ({ business: null, checklist: null }));
