import type { Order, OrderWithHistory, Transition } from '@merchant-delivery/domain/orders';
import { createOrderStore, withHistory, withOrders } from '../../stores/orderStore';
import { failedWith, tolerate } from '../../utils/failure';
import type { ChannelParts, LiveService } from '../live/Channel';

/** Keeps single orders true, for every role. The shop's lists are `OrderBoardService`'s. */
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
    live.on('resync', () => new Set(this.watched).forEach(id => void this.load(id).catch(tolerate)));
  }

  merge(incoming: readonly Order[]): void {
    const before = this.store.getState().orders;
    const orders = withOrders(before, incoming);
    if (orders === before) return;
    this.store.setState({ orders });
    // An order carries its latest assignment only, so how the one before it ended must be fetched.
    for (const { id, assignment } of incoming) {
      const previous = before[id]?.assignment;
      if (this.isWatched(id) && previous && previous.id !== assignment?.id) this.load(id).catch(tolerate);
    }
  }

  /** Keeps an order and its history current until the returned function is called. */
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

  async load(id: string): Promise<OrderWithHistory> {
    const order = await this.parts.api.get<OrderWithHistory>(`/orders/${encodeURIComponent(id)}`);
    this.store.setState(book => withHistory(book, order));
    return order;
  }

  /** Runs a write on an order. If the order has changed elsewhere, or the reply is lost, it is reloaded before the failure is told. */
  async reloadingOnFailure<Answer>(id: string, write: Promise<Answer>): Promise<Answer> {
    try {
      return await write;
    } catch (error) {
      if (failedWith(error, 'order_changed', 'no_answer')) await this.load(id).catch(tolerate);
      throw error;
    }
  }

  transition(id: string, transition: Transition): Promise<void> {
    return this.change(id, 'transition', transition);
  }

  close(id: string, reason: string): Promise<void> {
    return this.change(id, 'close', { reason });
  }

  private async change(id: string, verb: string, body: unknown): Promise<void> {
    this.writing.add(id);
    try {
      this.merge([await this.reloadingOnFailure(id, this.parts.api.post<Order>(`/orders/${id}/${verb}`, body))]);
    } finally {
      this.writing.delete(id);
    }
  }
}
