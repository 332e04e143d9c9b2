import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order, OrderWithAssignments } from '@merchant-delivery/domain/orders';
import { v4 as uuid } from 'uuid';
import { logIfUnexpected } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import type { ChannelParts } from '../live/Channel';
import type { OrderService } from '../orders/OrderService';

/** Assigns and releases riders, and erases their photos. Closing an order is `OrderService`'s. */
export class DispatchService {
  constructor(
    private readonly api: ChannelParts['api'],
    private readonly orders: OrderService
  ) {}

  /** Releases the order's open assignment, if it has one. */
  assign(order: Order, riderId: string): Promise<void> {
    const id = uuid();
    const draft = { id, order_id: order.id, rider_id: riderId, order_version: order.version };
    return this.write(order.id, this.api.post('/assignments', draft), latest => latest.id === id);
  }

  release({ id, order_id }: Assignment, reason: string): Promise<void> {
    const call = this.api.patch(`/assignments/${id}`, { status: 'released', release_reason: reason });
    return this.write(order_id, call, latest => latest.id === id && latest.release_reason === reason);
  }

  /** For a rider whose phone cannot. */
  confirm(orderId: string): Promise<void> {
    const call = this.api.post(`/orders/${orderId}/transition`, { to: 'delivered' });
    return this.write(orderId, call, latest => latest.status === 'delivered');
  }

  /** The assignment may be an earlier one, which the order that the app holds does not show. */
  async erasePhotos(orderId: string, assignmentId: string): Promise<void> {
    const wasSaved = async (): Promise<boolean> => {
      const { assignments } = await this.api.get<OrderWithAssignments>(`/orders/${orderId}`);
      return assignments.some(({ id, proof_removed_at }) => id === assignmentId && proof_removed_at !== null);
    };
    await settleWrite(this.api.delete(`/assignments/${assignmentId}/proof`), wasSaved);
    await this.orders.load(orderId).catch(logIfUnexpected);
  }

  private write(orderId: string, call: Promise<unknown>, isShownBy: (latest: Assignment) => boolean): Promise<void> {
    const isSaved = ({ assignment }: Order): boolean => assignment !== null && isShownBy(assignment);
    const work = async (): Promise<void> => {
      await call;
      // The response has no order, and its event may be late.
      if (!this.orders.shows(orderId, isSaved)) await this.orders.load(orderId).catch(logIfUnexpected);
    };
    return this.orders.write(orderId, work, isSaved);
  }
}
