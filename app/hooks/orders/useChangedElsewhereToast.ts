import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';

/** Says why a question about an order vanishes when someone else decides it first. */
export function useChangedElsewhereToast({ id, status }: Order, isAsking: boolean): void {
  const { orders, toasts } = useWorkspace();
  useEffect(() => {
    if (!isAsking) return undefined;
    return orders.store.subscribe((state, before) => {
      if (before.orders[id]?.status === status && state.orders[id]?.status !== status && !orders.isOwnChange(before.orders[id]))
        toasts.show(t('errors.order_changed'));
    });
  }, [orders, toasts, id, status, isAsking]);
}
