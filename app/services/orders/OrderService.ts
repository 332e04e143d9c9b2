import type { NoteDraft } from '@merchant-delivery/domain/notes';
import type { Order, OrderWithAssignments, Transition } from '@merchant-delivery/domain/orders';
import { createOrderStore, withOrders, type OrdersById } from '../../stores/orderStore';
import { failedWith, logIfUnexpected, RequestError, UnknownOutcomeError } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import type { ChannelParts, LiveService } from '../live/Channel';
import { hasFields } from '../shop/RecordList';

/** Tells whether an order shows the effect of a write. */
type IsSaved = (order: Order) => boolean;

/** Keeps single orders up to date, for every role. The shop's lists are `OrderBoardService`'s. */
export class OrderService implements LiveService {
  readonly store = createOrderStore();
  /** One entry for each screen that shows an order. */
  private readonly watched: string[] = [];
  /** By order: the write that is running, or whose outcome is not known. */
  private readonly writes = new Map<string, IsSaved>();
  /** The links that came with the orders which this device placed. */
  private readonly links = new Map<string, string>();

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live'>) {}

  async start(): Promise<void> {
    const { live } = this.parts;
    live.on('order.new', order => this.merge([order]));
    live.on('order.updated', order => this.merge([order]));
    live.on('assignment.created', ({ order }) => this.merge([order]));
    live.on('resync', () => new Set(this.watched).forEach(id => this.reload(id)));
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

  /** Whether this device's own write is what changed the order from `before` to what it is now. */
  isOwnChange(before: Order | undefined): boolean {
    const isSaved = before && this.writes.get(before.id);
    return isSaved !== undefined && before !== undefined && !isSaved(before) && this.shows(before.id, isSaved);
  }

  async load(id: string): Promise<void> {
    const before = this.store.getState().orders;
    try {
      const { assignments: _assignments, ...order } = await this.parts.api.get<OrderWithAssignments>(`/orders/${encodeURIComponent(id)}`);
      this.merge([order], before);
    } catch (error) {
      if (failedWith(error, 'not_found')) this.store.setState(({ orders: { [id]: _gone, ...orders } }) => ({ orders }));
      this.parts.live.refetchAfter(error, `order ${id}`, () => this.isWatched(id) && this.reload(id));
      throw error;
    }
  }

  /**
   * Runs a write on an order, and ends it as done, not done or not known. If someone else has changed the order, it is
   * reloaded and the error is `order_changed`.
   */
  async write(id: string, work: () => Promise<void>, isSaved: IsSaved): Promise<void> {
    const version = this.find(id)?.version;
    const wasSaved = async (): Promise<boolean> => {
      // The socket may have told already, and then nobody waits for a second call on a bad connection.
      if (!this.shows(id, isSaved)) await this.load(id);
      if (!this.shows(id, isSaved) && this.find(id)?.version !== version) throw new RequestError('order_changed');
      return this.shows(id, isSaved);
    };
    const write = async (): Promise<void> => {
      try {
        await work();
      } catch (error) {
        if (failedWith(error, 'order_changed')) await this.load(id).catch(logIfUnexpected);
        throw error;
      }
    };

    this.writes.set(id, isSaved);
    try {
      await settleWrite(write(), wasSaved);
      this.writes.delete(id);
    } catch (error) {
      if (!(error instanceof UnknownOutcomeError)) this.writes.delete(id);
      throw error;
    }
  }

  shows(id: string, isSaved: IsSaved): boolean {
    const order = this.find(id);
    return order !== undefined && isSaved(order);
  }

  transition(id: string, transition: Transition): Promise<void> {
    const { to, ...details } = transition;
    return this.change(id, 'transition', transition, order => hasFields(order, { status: to, ...details }));
  }

  close(id: string, reason: string): Promise<void> {
    return this.change(id, 'close', { reason }, order => order.close_reason === reason);
  }

  /** Safe to repeat with the same `id`. */
  addNote(orderId: string, draft: NoteDraft): Promise<void> {
    const isSaved: IsSaved = order => order.notes.some(note => note.id === draft.id);
    return settleWrite(this.parts.api.post(`/orders/${orderId}/notes`, draft), async () => {
      if (!this.shows(orderId, isSaved)) await this.load(orderId);
      return this.shows(orderId, isSaved);
    });
  }

  /** For the rider. It covers the notes up to this one. */
  async markNotesSeen(assignmentId: string, noteId: string): Promise<void> {
    await this.parts.api.patch(`/assignments/${assignmentId}`, { seen: true, note_id: noteId });
  }

  /** To the order page, for the customer. */
  async createLink(id: string): Promise<string> {
    return this.links.get(id) ?? (await this.parts.api.post<{ link: string }>(`/orders/${id}/link`)).link;
  }

  keepLink(id: string, link: string): void {
    this.links.set(id, link);
  }

  private reload(id: string): void {
    this.load(id).catch(logIfUnexpected);
  }

  private find(id: string): Order | undefined {
    return this.store.getState().orders[id];
  }

  private change(id: string, verb: string, body: unknown, isSaved: IsSaved): Promise<void> {
    return this.write(id, async () => this.merge([await this.parts.api.post<Order>(`/orders/${id}/${verb}`, body)]), isSaved);
  }
}
