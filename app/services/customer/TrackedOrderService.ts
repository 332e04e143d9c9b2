import type { Order } from '@merchant-delivery/domain/orders';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { createStore } from 'zustand/vanilla';
import { failedWith, logIfUnexpected } from '../../utils/errors';
import type { ChannelParts, LiveService } from '../live/Channel';

export interface TrackedOrderState {
  order: TrackedOrder | null;
  /** A `refused` link is wrong or has expired, for good. */
  error: 'refused' | 'unreachable' | null;
}

/** The one order that a customer's link opens. */
export class TrackedOrderService implements LiveService {
  readonly store = createStore<TrackedOrderState>(() => ({ order: null, error: null }));
  /** An event may overtake the first answer. */
  private latest: Order | null = null;

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live'>) {}

  async start(): Promise<void> {
    const { live } = this.parts;
    live.on('order.updated', order => this.merge(order));
    live.on('resync', () => void this.load());
    live.on('refused', () => void this.load());
    await this.load();
  }

  async load(): Promise<void> {
    const before = this.latest;
    try {
      const order = await this.parts.api.get<TrackedOrder>('/customer/order');
      // With no event in between, the answer is right whatever its `version`: the server may have been restored from a backup.
      if (this.latest === before) this.latest = null;
      this.store.setState({ order: { ...order, ...this.newest(order) }, error: null });
    } catch (error) {
      logIfUnexpected(error);
      const isRefused = failedWith(error, 'unauthenticated', 'forbidden', 'not_found');
      this.store.setState(isRefused ? { order: null, error: 'refused' } : { error: 'unreachable' });
    }
  }

  async cancel(): Promise<void> {
    try {
      this.merge(await this.parts.api.post<Order>('/customer/order/cancel'));
    } catch (error) {
      if (failedWith(error, 'order_changed', 'no_answer')) await this.load();
      if (this.latest?.status !== 'cancelled') throw error;
    }
  }

  private merge(incoming: Order): void {
    const newest = this.newest(incoming);
    this.store.setState(({ order }) => ({ order: order && { ...order, ...newest } }));
  }

  private newest(incoming: Order): Order {
    if (!this.latest || incoming.version >= this.latest.version) this.latest = incoming;
    return this.latest;
  }
}
