import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order, Transition } from '@merchant-delivery/domain/orders';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import { assignmentsOf } from '../../stores/orderStore';
import { errorText } from '../../utils/errors';

interface WatchedOrder {
  order: Order | undefined;
  /** Oldest first. */
  assignments: Assignment[];
  /** Why an order that is not held could not be loaded. */
  error: string | null;
  retry: () => void;
}

/** One order with its history, live. */
export function useOrder(id: string): WatchedOrder {
  const { orders } = useWorkspace();
  const order = useStore(orders.store, state => state.orders[id]);
  const history = useStore(orders.store, state => state.histories[id]?.assignments);
  const [error, setError] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    setError(null);
    orders.load(id).catch(error => setError(errorText(error)));
    return orders.watch(id);
  }, [orders, id, attempt]);

  const assignments = useMemo(() => (order ? assignmentsOf(order, history) : []), [order, history]);
  return { order, assignments, error: order ? null : error, retry: () => setAttempt(attempt + 1) };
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
export function useStopRinging(orderId: string): void {
  const { alerts } = useWorkspace();
  useEffect(() => alerts.dismiss({ screen: 'OrderDetail', orderId }), [alerts, orderId]);
}
