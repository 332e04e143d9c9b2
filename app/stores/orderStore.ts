import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order, OrderWithAssignments } from '@merchant-delivery/domain/orders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';

type OrdersById = Record<string, Order>;

export interface OrderSearch {
  query: string;
  ids: string[];
  next: string | null;
  load: LoadState;
}

export interface OrderStoreState {
  orders: OrdersById;
  /** All assignments of the orders that were opened, as of `version`. */
  histories: Record<string, { version: number; assignments: Assignment[] }>;
  load: LoadState;
  /** Leads to finished orders older than those held. */
  nextFinished: string | null;
  search: OrderSearch | null;
}

export const createOrderStore = (): StoreApi<OrderStoreState> =>
  createStore<OrderStoreState>(() => ({ orders: {}, histories: {}, load: 'loading', nextFinished: null, search: null }));

// An unchanged order keeps its identity, so that its card is not drawn again.
const isAlike = (a: Order, b: Order | undefined): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The one merge, for HTTP answers and socket events alike: an order gives way only to a higher `version`. */
export function withOrders(held: OrdersById, incoming: readonly Order[]): OrdersById {
  const newer = incoming.filter(order => order.version > (held[order.id]?.version ?? -1));
  if (newer.length === 0) return held;
  const merged = { ...held };
  for (const order of newer) if (order.version > (merged[order.id]?.version ?? -1)) merged[order.id] = order;
  return merged;
}

/**
 * The same for an answer, given what was held `before` asking. Where nothing has come in since, the answer is right even with
 * a lower `version`: the server was restored from a backup.
 */
export function withAnswer(held: OrdersById, before: OrdersById, fetched: readonly Order[]): OrdersById {
  const corrections = fetched.filter(order => held[order.id] === before[order.id] && !isAlike(order, held[order.id]));
  return withOrders(
    corrections.length > 0 ? { ...held, ...Object.fromEntries(corrections.map(order => [order.id, order])) } : held,
    fetched
  );
}

export function withHistory(
  state: OrderStoreState,
  before: OrderStoreState,
  { assignments, ...order }: OrderWithAssignments
): Partial<OrderStoreState> {
  const { id, version } = order;
  const held = state.histories[id];
  const isOvertaken = held && held !== before.histories[id] && version < held.version;
  return {
    orders: withAnswer(state.orders, before.orders, [order]),
    histories: isOvertaken ? state.histories : { ...state.histories, [id]: { version, assignments } },
  };
}

/** Only the orders that are `isWanted`, and their histories. */
export function withOnly(
  { orders, histories }: OrderStoreState,
  isWanted: (id: string) => boolean
): Pick<OrderStoreState, 'orders' | 'histories'> {
  const wantedOf = <Value>(byId: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(byId).filter(([id]) => isWanted(id)));
  return { orders: wantedOf(orders), histories: wantedOf(histories) };
}

/** The order's assignments, oldest first. The latest is taken from the order, which may be ahead of its fetched history. */
export function assignmentsOf({ assignment: latest }: Order, history: readonly Assignment[] = []): Assignment[] {
  return latest ? [...history.filter(assignment => assignment.id !== latest.id), latest] : [];
}
