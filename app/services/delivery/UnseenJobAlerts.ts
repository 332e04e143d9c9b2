import { isUnseenTooLong } from '@merchant-delivery/domain/delivery-flow';
import { needsRider } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { memberNameOf } from '../../utils/deliveryWords';
import type { ChannelParts, LiveService } from '../live/Channel';
import { keepChecking } from '../orders/keepChecking';
import type { OrderService } from '../orders/OrderService';

/** Tells the counter, once for each assignment, that its rider has not seen it in time. */
export class UnseenJobAlerts implements LiveService {
  /** For each order that was announced, the assignment that it was about. */
  private readonly announced = new Map<string, string>();
  private stopChecking?: () => void;

  constructor(
    private readonly parts: Pick<ChannelParts, 'alerts' | 'clock' | 'live'>,
    private readonly orders: OrderService
  ) {}

  async start(): Promise<void> {
    this.stopChecking = keepChecking(this.orders, this.parts.clock, () => this.check());
  }

  stop(): void {
    this.stopChecking?.();
    for (const orderId of this.announced.keys()) this.dismiss(orderId);
  }

  private check(): void {
    const { orders, load } = this.orders.store.getState();
    // A device that is cut off cannot know what the rider has seen.
    if (load !== 'fresh' || !this.parts.live.isOnline) return;
    const isUnseen = ({ assignment }: Order): boolean => isUnseenTooLong(assignment, this.parts.clock.now());
    for (const orderId of this.announced.keys()) {
      const order = orders[orderId];
      // After a release, the order's one notification is about that, and must stay.
      if (!order || !(isUnseen(order) || needsRider(order))) this.dismiss(orderId);
    }
    for (const order of Object.values(orders).filter(isUnseen)) this.announce(order);
  }

  private announce({ id: orderId, number, assignment }: Order): void {
    if (!assignment || this.announced.get(orderId) === assignment.id) return;
    this.announced.set(orderId, assignment.id);
    this.parts.alerts.chime({
      title: `${t('orders.named', { number })} · ${t('delivery.unseen')}`,
      body: t('delivery.unseenBy', { name: memberNameOf(assignment.rider_name) }),
      target: { screen: 'OrderDetail', orderId },
    });
  }

  private dismiss(orderId: string): void {
    this.announced.delete(orderId);
    this.parts.alerts.dismiss({ screen: 'OrderDetail', orderId });
  }
}
