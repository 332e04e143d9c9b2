import { needsRider } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import type { OrderStoreState } from '../../stores/orderStore';
import { releaseReasonText } from '../../utils/deliveryWords';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { OrderService } from './OrderService';

const hasLostItsRider = (order: Order | undefined): boolean => order?.assignment?.status === 'released' && needsRider(order);

/** Tells the counter that an order has lost its rider, unless this device did that, until it has another or is finished. */
export class ReleaseAlerts implements LiveService {
  private readonly announced = new Set<string>();
  private unsubscribe?: () => void;

  constructor(
    private readonly alerts: Pick<ChannelParts['alerts'], 'chime' | 'dismiss'>,
    private readonly orders: OrderService
  ) {}

  async start(): Promise<void> {
    this.unsubscribe = this.orders.store.subscribe((state, before) => this.check(state, before));
  }

  stop(): void {
    this.unsubscribe?.();
    for (const orderId of this.announced) this.dismiss(orderId);
  }

  private check({ orders }: OrderStoreState, before: OrderStoreState): void {
    // What happened before the app started is no news.
    if (before.load !== 'fresh' || orders === before.orders) return;
    for (const orderId of this.announced) if (!hasLostItsRider(orders[orderId])) this.dismiss(orderId);
    for (const order of Object.values(orders).filter(hasLostItsRider)) {
      const earlier = before.orders[order.id];
      if (earlier?.assignment?.released_at !== order.assignment?.released_at && !this.orders.isOwnChange(earlier)) this.announce(order);
    }
  }

  private announce({ id: orderId, number, assignment }: Order): void {
    if (!assignment) return;
    this.announced.add(orderId);
    this.alerts.chime({
      title: `${t('orders.named', { number })} · ${t('orders.needsRider')}`,
      body: releaseReasonText(assignment),
      target: { screen: 'OrderDetail', orderId },
    });
  }

  private dismiss(orderId: string): void {
    this.announced.delete(orderId);
    this.alerts.dismiss({ screen: 'OrderDetail', orderId });
  }
}
