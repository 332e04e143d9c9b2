import { nextStepOf } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';

export interface BoardQuestion {
  orderId: string;
  step: 'accept' | 'assign';
}

/** The dialog that a card's button opened. It is withdrawn once that step is taken, here or elsewhere. */
export function useBoardQuestion(): [(BoardQuestion & { order: Order }) | null, (question: BoardQuestion | null) => void] {
  const { orders, toasts } = useWorkspace();
  const [question, ask] = useState<BoardQuestion | null>(null);
  const order = useStore(orders.store, state => state.orders[question?.orderId ?? '']);

  useEffect(() => {
    if (!question) return undefined;
    return orders.store.subscribe((state, before) => {
      const latest = state.orders[question.orderId];
      if (latest && nextStepOf(latest) === question.step) return;
      if (!orders.isOwnChange(before.orders[question.orderId])) toasts.show(t('errors.order_changed'));
      ask(null);
    });
  }, [orders, toasts, question]);

  return [question && order ? { ...question, order } : null, ask];
}
