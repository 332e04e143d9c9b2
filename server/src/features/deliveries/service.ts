import type { Assignment, AssignmentDraft, AssignmentStep } from '@merchant-delivery/domain/assignments';
import { isStepDone, assignError, closeError, proofError, releaseError } from '@merchant-delivery/domain/delivery-flow';
import { ApiError, throwIfError } from '@merchant-delivery/domain/errors';
import { withoutAssignments } from '@merchant-delivery/domain/order-views';
import type { AssignmentWithOrder, Order, OrderWithAssignments, Transition } from '@merchant-delivery/domain/orders';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Rider, ShopMember } from '../../callers';
import type { Context, Write } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import { nextPosition, pageBy } from '../../db/paging';
import { eventFor } from '../../live/broadcasts';
import { found } from '../../errors';
import { lockBusiness } from '../business/queries';
import { todayAt } from '../business/service';
import { completeOrders, lockOrder } from '../orders/queries';
import { moveOrder, riderView, saveOrder } from '../orders/service';
import { openThread } from '../threads/queries';
import { chosenRiderError } from './riders';
import { attachProof, deliver, openAssignmentOf, pickUp, releaseOpen } from './steps';

const assignmentIn = (order: OrderWithAssignments, id: string): Assignment =>
  found(order.assignments.find(assignment => assignment.id === id));

export function transitionOrder(context: Context, member: ShopMember, id: string, move: Transition): Promise<Order> {
  return context.write(async write => {
    const order = await lockOrder(write.tx, member.businessId, id);
    const moved = move.to === 'delivered' ? deliver(write, order, openAssignmentOf(order), member) : moveOrder(write, order, move, 'shop');
    return withoutAssignments(await moved);
  });
}

export function closeOrder(context: Context, { businessId }: ShopMember, id: string, reason: string): Promise<Order> {
  return context.write(async write => {
    const order = await lockOrder(write.tx, businessId, id);
    throwIfError(closeError(order));
    await releaseOpen(write, order, 'order_closed');
    return withoutAssignments(await saveOrder(write, order, { finished_at: isoTime(write.now), close_reason: reason }));
  });
}

async function assign(
  write: Write,
  before: OrderWithAssignments,
  id: string,
  { rider_id, order_version }: AssignmentDraft
): Promise<Assignment> {
  const { tx, emit, now } = write;
  const { id: order_id, business_id, version } = before;
  const riderError = await chosenRiderError(write, business_id, rider_id);
  if (order_version !== undefined && order_version !== version) throw new ApiError('order_changed');
  throwIfError(assignError(before) ?? riderError);

  await releaseOpen(write, before, 'reassigned');
  await tx
    .insertInto('assignments')
    .values({ id, order_id, rider_id, order_version: version + 1, position: nextPosition(), status: 'assigned', assigned_at: isoTime(now) })
    .execute();
  await openThread(tx, { business_id, order_id, kind: 'rider', guest_id: rider_id });
  const order = await saveOrder(write, before);
  const assignment = assignmentIn(order, id);
  emit(eventFor([business_id], 'assignment.created', { ...assignment, order: withoutAssignments(order) }));
  emit(eventFor([rider_id], 'assignment.created', { ...assignment, order: riderView(order, rider_id) }));
  return assignment;
}

export function assignRider(
  context: Context,
  { businessId, membershipId }: ShopMember,
  request: AssignmentDraft
): Promise<Creation<Assignment>> {
  // The version is a condition rather than content: a retry may carry a newer one.
  const { order_version: _condition, ...draft } = request;
  return context.write(async write => {
    const { tx } = write;
    // Assignments take turns on the business, so a rider is neither chosen twice nor removed while being chosen.
    await lockBusiness(tx, businessId);
    const order = await lockOrder(tx, businessId, request.order_id);
    const create = (id: string): Promise<Assignment> => assign(write, order, id, request);
    return createOnce(tx, { kind: 'assignment', senderId: membershipId, draft, create, find: async id => assignmentIn(order, id) });
  });
}

async function release(write: Write, order: OrderWithAssignments, assignment: Assignment, reason: string): Promise<OrderWithAssignments> {
  throwIfError(releaseError(assignment));
  await releaseOpen(write, order, reason);
  return saveOrder(write, order);
}

async function riderStep(
  write: Write,
  order: OrderWithAssignments,
  assignment: Assignment,
  rider: Rider,
  step: AssignmentStep
): Promise<OrderWithAssignments> {
  if (!step.status) return attachProof(write, order, assignment, rider, step.proof_photo_url);
  const url = step.status === 'delivered' && step.proof_photo_url;
  if (isStepDone(assignment, step.status)) {
    return url && !proofError(assignment, write.now) ? attachProof(write, order, assignment, rider, url) : order;
  }
  switch (step.status) {
    case 'picked_up':
      return pickUp(write, order, assignment);
    case 'delivered':
      return deliver(write, order, assignment, rider, step.proof_photo_url);
    case 'released':
      return release(write, order, assignment, step.release_reason);
  }
}

export function stepAssignment(context: Context, member: ShopMember | Rider, id: string, step: AssignmentStep): Promise<Assignment> {
  return context.write(async write => {
    const row = await write.tx.selectFrom('assignments').select(['order_id', 'rider_id']).where('id', '=', id).executeTakeFirst();
    const { order_id } = found(member.role === 'rider' && row?.rider_id !== member.membershipId ? undefined : row);
    const order = await lockOrder(write.tx, member.businessId, order_id);
    const assignment = assignmentIn(order, id);
    if (member.role === 'rider') return assignmentIn(await riderStep(write, order, assignment, member, step), id);
    if (step.status !== 'released') throw new ApiError('forbidden');
    return assignmentIn(await release(write, order, assignment, step.release_reason), id);
  });
}

/** The open one, and those that ended on the business's current day. */
export async function listAssignments(context: Context, rider: Rider, page: PageQuery): Promise<Page<AssignmentWithOrder>> {
  const { reader } = context;
  const dayStart = isoTime((await todayAt(context, rider)).toMillis());
  const own = reader.selectFrom('assignments').select(['id', 'order_id', 'position']).where('rider_id', '=', rider.membershipId);
  const current = own.where('ended_at', 'is', null).unionAll(own.where('ended_at', '>=', dayStart));
  const { items, next } = await pageBy(reader.selectFrom(current.as('a')).selectAll(), ['a.position', 'desc'], page, row => row);
  if (items.length === 0) return { items: [], next };

  const orderIds = items.map(item => item.order_id);
  const orders = await completeOrders(reader, await reader.selectFrom('orders').selectAll().where('id', 'in', orderIds).execute());
  const withOrder = ({ id, order_id }: (typeof items)[number]): AssignmentWithOrder => {
    const order = found(orders.find(candidate => candidate.id === order_id));
    return { ...assignmentIn(order, id), order: riderView(order, rider.membershipId) };
  };
  return { items: items.map(withOrder), next };
}
