import type { Order } from '@merchant-delivery/domain/orders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';
import { hasLowerVersion, mergeById, type ById } from './mergeResponse';

export type OrdersById = ById<Order>;

export interface OrderSearch {
  query: string;
  ids: string[];
  next: string | null;
  load: LoadState;
}

export interface OrderStoreState {
  orders: OrdersById;
  load: LoadState;
  /** Leads to finished orders older than those held. */
  nextFinished: string | null;
  search: OrderSearch | null;
}

export const createOrderStore = (): StoreApi<OrderStoreState> =>
  createStore<OrderStoreState>(() => ({ orders: {}, load: 'loading', nextFinished: null, search: null }));

export const withOrders = (held: OrdersById, incoming: readonly Order[], before?: OrdersById): OrdersById =>
  mergeById(held, incoming, hasLowerVersion, before);
