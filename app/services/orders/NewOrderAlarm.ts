import { repeatAlertsDue } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { itemCountOf } from '../../utils/orderStatusLook';
import type { ChannelParts, LiveService } from '../live/Channel';
import { keepChecking } from './keepChecking';
import type { OrderService } from './OrderService';

/** Rings for each order that waits, however the app learnt of it, and stops when any device has handled it. */
export class NewOrderAlarm implements LiveService {
  /** For each waiting order, the repeat that was last rung; 0 is its arrival. */
  private readonly rung = new Map<string, number>();
  /** The orders that came over the socket before the list did. */
  private readonly heardOf = new Set<string>();
  private stopChecking?: () => void;

  constructor(
    private readonly parts: Pick<ChannelParts, 'alerts' | 'clock' | 'live'>,
    private readonly orders: OrderService
  ) {}

  async start(): Promise<void> {
    this.parts.live.on('order.new', ({ id }) => {
      if (this.orders.store.getState().load === 'fresh') return;
      this.heardOf.add(id);
      this.check();
    });
    this.stopChecking = keepChecking(this.orders, this.parts.clock, () => this.check());
  }

  stop(): void {
    this.stopChecking?.();
    for (const orderId of this.rung.keys()) this.dismiss(orderId);
  }

  private check(): void {
    const { orders, load } = this.orders.store.getState();
    for (const orderId of this.rung.keys()) if (orders[orderId]?.status !== 'new') this.dismiss(orderId);
    // A cached order may long have been handled. One that the socket brought is news, whether or not the list has loaded.
    const isConfirmed = ({ id }: Order): boolean => load !== 'cached' || this.heardOf.has(id);
    for (const order of Object.values(orders)) if (order.status === 'new' && isConfirmed(order)) this.ringIfDue(order);
  }

  private ringIfDue(order: Order): void {
    const repeat = repeatAlertsDue(order, this.parts.clock.now());
    const isDue = repeat > (this.rung.get(order.id) ?? -1);
    // Also downward: a clock that ran ahead for a moment must not use up the repeats.
    this.rung.set(order.id, repeat);
    if (!isDue) return;
    this.parts.alerts.ring({
      title: t(repeat === 0 ? 'orders.alertNew' : 'orders.alertWaiting', { number: order.number }),
      body: `${order.customer_name} · ${t('orders.itemCount', { count: itemCountOf(order) })}`,
      target: { screen: 'OrderDetail', orderId: order.id },
    });
  }

  private dismiss(orderId: string): void {
    this.rung.delete(orderId);
    this.parts.alerts.dismiss({ screen: 'OrderDetail', orderId });
  }
}
