import type { Updateable } from 'kysely';
import { throwIfError } from '@merchant-delivery/domain/errors';
import { isFinalStatus, moveError } from '@merchant-delivery/domain/order-flow';
import { orderForCustomer, orderForRider, withoutAssignments } from '@merchant-delivery/domain/order-views';
import type { Order, OrderWithAssignments, Transition } from '@merchant-delivery/domain/orders';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Customer, Rider, ShopMember } from '../../callers';
import type { Context, Write } from '../../context';
import type { Tables } from '../../db/schema';
import { eventFor } from '../../live/broadcasts';
import { found } from '../../errors';
import { lockBusiness } from '../business/queries';
import { businessOf } from '../business/service';
import { countUse } from '../promotions/service';
import { customerThreadId } from '../threads/queries';
import { issueLink, linkError, startLinkExpiry } from './links';
import { loadOrder, lockOrder } from './queries';

export const customerView = (order: OrderWithAssignments): Order => withoutAssignments(orderForCustomer(order));
export const riderView = (order: OrderWithAssignments, riderId: string): Order => withoutAssignments(orderForRider(order, riderId));

const riderOf = ({ assignment }: Order): string[] =>
  assignment?.rider_id && assignment.status !== 'released' ? [assignment.rider_id] : [];

/**
 * Every change to an order or its assignments ends here: it stores `change`, raises the version and tells each audience.
 * `before` is the order as it was locked, so a rider whom the change released is told once more.
 */
export async function saveOrder(
  { tx, emit }: Write,
  before: OrderWithAssignments,
  change: Updateable<Tables['orders']> = {}
): Promise<OrderWithAssignments> {
  const { id, business_id } = before;
  await tx
    .updateTable('orders')
    .set({ ...change, version: before.version + 1 })
    .where('id', '=', id)
    .execute();
  const order = await loadOrder(tx, business_id, id);
  if (change.finished_at) await startLinkExpiry(tx, order);

  emit(eventFor([business_id], 'order.updated', withoutAssignments(order)));
  emit(eventFor([id], 'order.updated', customerView(order)));
  for (const riderId of new Set([...riderOf(before), ...riderOf(order)]))
    emit(eventFor([riderId], 'order.updated', riderView(order, riderId)));
  return order;
}

export async function moveOrder(
  write: Write,
  order: OrderWithAssignments,
  move: Transition,
  by: 'shop' | 'customer'
): Promise<OrderWithAssignments> {
  const { to, ...details } = move;
  throwIfError(moveError(order, to, by));
  const at = isoTime(write.now);
  if (isFinalStatus(to)) await countUse(write.tx, order.promotion_id, -1);
  const times = { ...(to === 'accepted' && { accepted_at: at }), ...(isFinalStatus(to) && { finished_at: at }) };
  return saveOrder(write, order, { status: to, ...details, ...times });
}

export async function readOrder({ reader }: Context, member: ShopMember | Rider, id: string): Promise<OrderWithAssignments> {
  const order = await loadOrder(reader, member.businessId, id);
  if (member.role !== 'rider') return order;
  const view = orderForRider(order, member.membershipId);
  return found(view.assignment && view);
}

export function linkToOrder(context: Context, { businessId }: ShopMember, id: string): Promise<{ link: string }> {
  return context.write(async ({ tx, now }) => {
    // A link must not outlive a business that is being deleted.
    await lockBusiness(tx, businessId);
    const order = await lockOrder(tx, businessId, id);
    throwIfError(linkError(order, now));
    const { link } = await issueLink(context, tx, order);
    return { link };
  });
}

export async function trackOrder(context: Context, customer: Customer): Promise<TrackedOrder> {
  const { businessId, orderId } = customer;
  return {
    ...customerView(await loadOrder(context.reader, businessId, orderId)),
    thread_id: found(await customerThreadId(context.reader, orderId)),
    business: await businessOf(context, customer),
  };
}

export function cancelOrder(context: Context, { businessId, orderId }: Customer): Promise<Order> {
  return context.write(async write =>
    customerView(await moveOrder(write, await lockOrder(write.tx, businessId, orderId), { to: 'cancelled' }, 'customer'))
  );
}
