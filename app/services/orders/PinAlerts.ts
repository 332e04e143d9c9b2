import { t } from 'i18next';
import type { OrderStoreState } from '../../stores/orderStore';
import { isStuckOnPin } from '../../utils/evidenceWords';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { OrderService } from './OrderService';

/** Tells the counter that an order's PIN is locked: its rider stands at the door until the shop acts. */
export class PinAlerts implements LiveService {
  private unsubscribe?: () => void;

  constructor(
    private readonly alerts: Pick<ChannelParts['alerts'], 'chime'>,
    private readonly orders: OrderService
  ) {}

  async start(): Promise<void> {
    this.unsubscribe = this.orders.store.subscribe((state, before) => this.check(state, before));
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private check({ orders }: OrderStoreState, before: OrderStoreState): void {
    for (const { id: orderId, number } of Object.values(orders).filter(isStuckOnPin)) {
      if (before.orders[orderId]?.pin_locked !== false) continue;
      const title = `${t('orders.named', { number })} · ${t('pin.locked')}`;
      this.alerts.chime({ title, body: t('pin.lockedHint'), target: { screen: 'OrderDetail', orderId } });
    }
  }
}
