import type { Order, OrderWithAssignments, Transition } from '@merchant-delivery/domain/orders';
import { createOrderStore, withOrders, type OrdersById } from '../../stores/orderStore';
import { failedWith, logIfUnexpected } from '../../utils/errors';
import type { ChannelParts, LiveService } from '../live/Channel';

/** Keeps single orders up to date, for every role. The shop's lists are `OrderBoardService`'s. */
export class OrderService implements LiveService {
  readonly store = createOrderStore();
  /** One entry for each screen that shows an order. */
  private readonly watched: string[] = [];
  private readonly writing = new Set<string>();

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live'>) {}

  async start(): Promise<void> {
    const { live } = this.parts;
    live.on('order.new', order => this.merge([order]));
    live.on('order.updated', order => this.merge([order]));
    live.on('assignment.created', ({ order }) => this.merge([order]));
    live.on('resync', () => new Set(this.watched).forEach(id => void this.load(id).catch(logIfUnexpected)));
  }

  /** For a response to a read, pass the orders as they were `before` it was sent. */
  merge(incoming: readonly Order[], before?: OrdersById): void {
    const held = this.store.getState().orders;
    const orders = withOrders(held, incoming, before);
    if (orders !== held) this.store.setState({ orders });
  }

  /** Keeps an order up to date until the returned function is called. */
  watch(id: string): () => void {
    this.watched.push(id);
    return () => void this.watched.splice(this.watched.indexOf(id), 1);
  }

  isWatched(id: string): boolean {
    return this.watched.includes(id);
  }

  /** Whether a change to the order may be this device's own. */
  isWriting(id: string): boolean {
    return this.writing.has(id);
  }

  async load(id: string): Promise<void> {
    const before = this.store.getState().orders;
    try {
      const { assignments: _assignments, ...order } = await this.parts.api.get<OrderWithAssignments>(`/orders/${encodeURIComponent(id)}`);
      this.merge([order], before);
    } catch (error) {
      if (failedWith(error, 'not_found')) this.store.setState(({ orders: { [id]: _gone, ...orders } }) => ({ orders }));
      throw error;
    }
  }

  /** Runs a write on an order. If the order has changed elsewhere, or the reply is lost, it is reloaded before the error is thrown. */
  async write(id: string, work: () => Promise<void>): Promise<void> {
    this.writing.add(id);
    try {
      await work();
    } catch (error) {
      if (failedWith(error, 'order_changed', 'no_answer')) await this.load(id).catch(logIfUnexpected);
      throw error;
    } finally {
      this.writing.delete(id);
    }
  }

  transition(id: string, transition: Transition): Promise<void> {
    return this.change(id, 'transition', transition);
  }

  close(id: string, reason: string): Promise<void> {
    return this.change(id, 'close', { reason });
  }

  /** To the order page, for the customer. */
  async createLink(id: string): Promise<string> {
    return (await this.parts.api.post<{ link: string }>(`/orders/${id}/link`)).link;
  }

  private change(id: string, verb: string, body: unknown): Promise<void> {
    return this.write(id, async () => this.merge([await this.parts.api.post<Order>(`/orders/${id}/${verb}`, body)]));
  }
}
