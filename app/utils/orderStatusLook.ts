import { outcomeOf, type OrderOutcome, type OrderState } from '@merchant-delivery/domain/order-flow';
import { t } from 'i18next';
import type { Tone } from './theme';

const TONES: Record<OrderOutcome, Tone> = {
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
  const status = outcomeOf(order);
  return { label: t(`status.${status}`), tone: TONES[status] };
}

export const itemCountOf = (order: { items: readonly { qty: number }[] }): number =>
  order.items.reduce((count, item) => count + item.qty, 0);
