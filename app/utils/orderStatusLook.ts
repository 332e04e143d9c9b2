import { dueAt, outcomeOf, type OrderOutcome, type OrderState } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { t } from 'i18next';
import type { Formats } from './formats';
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

const SOON_MS = 5 * MINUTE_MS;

/** The time left until the order should leave the shop, or how late it is. */
export function dueLook(order: Order, now: number, { duration }: Formats): { label: string; tone: Tone } | null {
  const due = dueAt(order);
  if (due === null) return null;
  const left = Date.parse(due) - now;
  if (left <= -MINUTE_MS) return { tone: 'danger', label: t('board.late', { duration: duration(-left) }) };
  if (left < MINUTE_MS / 2) return { tone: 'warning', label: t('board.dueNow') };
  // To the nearest minute, so that an order just accepted for 15 does not read 14.
  return { tone: left < SOON_MS ? 'warning' : 'neutral', label: t('board.left', { duration: duration(left + MINUTE_MS / 2) }) };
}

export const itemCountOf = (order: { items: readonly { qty: number }[] }): number =>
  order.items.reduce((count, item) => count + item.qty, 0);
