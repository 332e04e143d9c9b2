import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order, Transition } from '@merchant-delivery/domain/orders';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../contexts/ServicesContext';
import { assignmentsOf } from '../stores/orderStore';
import { failureText } from '../utils/failure';

interface WatchedOrder {
  order: Order | undefined;
  /** Oldest first. */
  assignments: Assignment[];
  /** Why an order that is not held could not be loaded. */
  failure: string | null;
  retry: () => void;
}

/** One order with its history, live. */
export function useOrder(id: string): WatchedOrder {
  const { orders } = useWorkspace();
  const order = useStore(orders.store, book => book.orders[id]);
  const history = useStore(orders.store, book => book.histories[id]?.assignments);
  const [failure, setFailure] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    setFailure(null);
    orders.load(id).catch(error => setFailure(failureText(error)));
    return orders.watch(id);
  }, [orders, id, attempt]);

  const assignments = useMemo(() => (order ? assignmentsOf(order, history) : []), [order, history]);
  return { order, assignments, failure: order ? null : failure, retry: () => setAttempt(attempt + 1) };
}

interface OrderMoves {
  transition: (transition: Transition) => Promise<void>;
  close: (reason: string) => Promise<void>;
}

export function useOrderMoves(id: string): OrderMoves {
  const { orders } = useWorkspace();
  return { transition: transition => orders.transition(id, transition), close: reason => orders.close(id, reason) };
}

/** Opening an order answers its ring on this device. */
export function useAnsweredRing(orderId: string): void {
  const { alerts } = useWorkspace();
  useEffect(() => alerts.dismiss({ screen: 'OrderDetail', orderId }), [alerts, orderId]);
}
