import { isClosedUndelivered, type OrderState } from '@merchant-delivery/domain/order-flow';
import type { Order, OrderStatus } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import type { Tone } from './theme';

const TONES: Record<OrderStatus | 'not_delivered', Tone> = {
  new: 'accent',
  accepted: 'info',
  ready: 'success',
  out_for_delivery: 'info',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  not_delivered: 'danger',
};

/** How an order's state is shown, everywhere. */
export function orderStatusLook(order: OrderState): { label: string; tone: Tone } {
  const status = isClosedUndelivered(order) ? 'not_delivered' : order.status;
  return { label: t(`status.${status}`), tone: TONES[status] };
}

export const itemCountOf = (order: Order): number => order.items.reduce((count, item) => count + item.qty, 0);
