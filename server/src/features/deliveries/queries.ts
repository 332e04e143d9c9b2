import type { Updateable } from 'kysely';
import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { StoredOrder } from '@merchant-delivery/domain/order-views';
import type { Member } from '../../callers';
import type { Queries } from '../../db/database';
import type { Tables } from '../../db/schema';
import { found, required } from '../../errors';
import { lockOrder } from '../orders/queries';

export const assignmentIn = (order: StoredOrder, id: string): Assignment =>
  required(
    order.assignments.find(assignment => assignment.id === id),
    "order's assignment"
  );

/** Locks its order. A rider finds only their own. */
export async function lockAssignment(tx: Queries, member: Member, id: string): Promise<{ order: StoredOrder; assignment: Assignment }> {
  const row = await tx.selectFrom('assignments').select(['order_id', 'rider_id']).where('id', '=', id).executeTakeFirst();
  const { order_id } = found(member.role === 'rider' && row?.rider_id !== member.membershipId ? undefined : row);
  const order = await lockOrder(tx, member.businessId, order_id);
  return { order, assignment: assignmentIn(order, id) };
}

/** The caller then saves the order. */
export async function updateAssignment(tx: Queries, { id }: Assignment, fields: Updateable<Tables['assignments']>): Promise<void> {
  await tx.updateTable('assignments').set(fields).where('id', '=', id).execute();
}
