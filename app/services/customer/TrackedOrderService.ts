import type { Order } from '@merchant-delivery/domain/orders';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { createStore } from 'zustand/vanilla';
import { hasLowerVersion, isOvertaken } from '../../stores/mergeResponse';
import { failedWith, logIfUnexpected } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import type { ChannelParts, LiveService } from '../live/Channel';

export interface TrackedOrderState {
  order: TrackedOrder | null;
  /** A `refused` link is wrong or has expired, for good. */
  error: 'refused' | 'unreachable' | null;
}

/** The one order that a customer's link opens. */
export class TrackedOrderService implements LiveService {
  readonly store = createStore<TrackedOrderState>(() => ({ order: null, error: null }));
  /** Kept apart from the store, because an event may arrive before the first response. */
  private latest?: Order;

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live'>) {}

  async start(): Promise<void> {
    const { live } = this.parts;
    live.on('order.updated', order => this.merge(order));
    live.on('resync', () => void this.load());
    live.on('refused', () => void this.load());
    await this.load();
  }

  async load(): Promise<void> {
    try {
      await this.fetch();
    } catch (error) {
      logIfUnexpected(error);
      const isRefused = failedWith(error, 'unauthenticated', 'forbidden', 'not_found');
      this.store.setState(isRefused ? { order: null, error: 'refused' } : { error: 'unreachable' });
    }
  }

  async cancel(): Promise<void> {
    const isCancelled = (): boolean => this.latest?.status === 'cancelled';
    const write = this.parts.api.post<Order>('/customer/order/cancel').then(order => this.merge(order));
    try {
      await settleWrite(write, async () => isCancelled() || this.fetch().then(isCancelled));
    } catch (error) {
      if (failedWith(error, 'order_changed')) await this.load();
      if (!isCancelled()) throw error;
    }
  }

  private async fetch(): Promise<void> {
    const before = this.latest;
    const order = await this.parts.api.get<TrackedOrder>('/customer/order');
    this.store.setState({ order: { ...order, ...this.newest(order, before) }, error: null });
  }

  private merge(incoming: Order): void {
    const newest = this.newest(incoming);
    this.store.setState(({ order }) => ({ order: order && { ...order, ...newest } }));
  }

  private newest(incoming: Order, before?: Order): Order {
    if (!this.latest || !isOvertaken(incoming, this.latest, before, hasLowerVersion)) this.latest = incoming;
    return this.latest;
  }
}
