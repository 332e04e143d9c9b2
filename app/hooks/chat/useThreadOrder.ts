import type { Order } from '@merchant-delivery/domain/orders';
import type { Thread } from '@merchant-delivery/domain/threads';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../../contexts/ServicesContext';
import { logIfUnexpected } from '../../utils/errors';

/** What a thread is about. Unlike the thread, it does not change with every message. */
export type ThreadSubject = Pick<Thread, 'order_id' | 'order_number' | 'kind' | 'title'>;

const subjectOf = (thread?: Thread): ThreadSubject | undefined =>
  thread && { order_id: thread.order_id, order_number: thread.order_number, kind: thread.kind, title: thread.title };

/** The order of a member's thread, live. A chat works without the order, so a failure to load that is not shown. */
export function useThreadOrder(threadId: string): { subject: ThreadSubject | undefined; order: Order | undefined } {
  const { orders, chat } = useWorkspace();
  const subject = useStore(
    chat.threads.store,
    useShallow(state => subjectOf(state.threads[threadId]))
  );
  const orderId = subject?.order_id;

  useEffect(() => {
    if (orderId === undefined) return undefined;
    orders.load(orderId).catch(logIfUnexpected);
    return orders.watch(orderId);
  }, [orders, orderId]);

  return { subject, order: useStore(orders.store, state => (orderId === undefined ? undefined : state.orders[orderId])) };
}
