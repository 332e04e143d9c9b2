import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order, OrderWithHistory } from '@merchant-delivery/domain/orders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';

type OrdersById = Record<string, Order>;

export interface OrderSearch {
  query: string;
  ids: string[];
  next: string | null;
  load: LoadState;
}

export interface OrderBook {
  orders: OrdersById;
  /** All assignments of the orders that were opened, as of `version`. */
  histories: Record<string, { version: number; assignments: Assignment[] }>;
  load: LoadState;
  /** Leads to finished orders older than those held. */
  nextFinished: string | null;
  search: OrderSearch | null;
}

export const createOrderStore = (): StoreApi<OrderBook> =>
  createStore<OrderBook>(() => ({ orders: {}, histories: {}, load: 'loading', nextFinished: null, search: null }));

/** The one merge, for HTTP answers and socket events alike: an order gives way only to a higher `version`. */
export function withOrders(held: OrdersById, incoming: readonly Order[]): OrdersById {
  const newer = incoming.filter(order => order.version > (held[order.id]?.version ?? -1));
  if (newer.length === 0) return held;
  const merged = { ...held };
  for (const order of newer) if (order.version > (merged[order.id]?.version ?? -1)) merged[order.id] = order;
  return merged;
}

export function withHistory(book: OrderBook, { assignments, ...order }: OrderWithHistory): Partial<OrderBook> {
  const isStale = order.version < (book.histories[order.id]?.version ?? -1);
  return {
    orders: withOrders(book.orders, [order]),
    histories: isStale ? book.histories : { ...book.histories, [order.id]: { version: order.version, assignments } },
  };
}

/** The order's assignments, oldest first. The latest is taken from the order, which may be ahead of its fetched history. */
export function assignmentsOf({ assignment: latest }: Order, history: readonly Assignment[] = []): Assignment[] {
  return latest ? [...history.filter(assignment => assignment.id !== latest.id), latest] : [];
}
