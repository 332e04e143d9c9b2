// The steps of a delivery, each on an order that is already locked.
import type { Updateable } from 'kysely';
import { isOpenAssignment, type Assignment, type AutomaticReleaseReason } from '@merchant-delivery/domain/assignments';
import { deliverError, pickUpError, proofError } from '@merchant-delivery/domain/delivery-flow';
import { throwIfError } from '@merchant-delivery/domain/errors';
import type { OrderWithAssignments } from '@merchant-delivery/domain/orders';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Member, Rider } from '../../callers';
import type { Write } from '../../context';
import { quarterOf } from '../../db/quarters';
import type { Tables } from '../../db/schema';
import { found } from '../../errors';
import { saveOrder } from '../orders/service';
import { claimProof } from '../uploads/service';

export const openAssignmentOf = ({ assignment }: OrderWithAssignments): Assignment | null =>
  isOpenAssignment(assignment) ? assignment : null;

async function change({ tx }: Write, { id }: Assignment, fields: Updateable<Tables['assignments']>): Promise<void> {
  await tx.updateTable('assignments').set(fields).where('id', '=', id).execute();
}

export async function pickUp(write: Write, order: OrderWithAssignments, assignment: Assignment): Promise<OrderWithAssignments> {
  throwIfError(pickUpError(order, assignment));
  await change(write, assignment, { status: 'picked_up', picked_up_at: isoTime(write.now) });
  return saveOrder(write, order, { status: 'out_for_delivery' });
}

async function storeProof(write: Write, assignment: Assignment, uploader: Member, url: string): Promise<void> {
  await claimProof(write.tx, uploader, url, assignment.order_id);
  await change(write, assignment, { proof_photo_url: url, proof_attached_at: isoTime(write.now) });
}

export async function deliver(
  write: Write,
  order: OrderWithAssignments,
  assignment: Assignment | null,
  confirmer: Member,
  proofUrl?: string | null
): Promise<OrderWithAssignments> {
  throwIfError(deliverError(order, assignment));
  const at = isoTime(write.now);
  await change(write, found(assignment), { status: 'delivered', ended_at: at, confirmed_by: confirmer.membershipId });
  if (proofUrl) await storeProof(write, found(assignment), confirmer, proofUrl);
  await write.tx
    .updateTable('order_items')
    .set({ sold_quarter: quarterOf(Date.parse(order.created_at)) })
    .where('order_id', '=', order.id)
    .execute();
  return saveOrder(write, order, { status: 'delivered', delivered_at: at, finished_at: at });
}

export async function attachProof(
  write: Write,
  order: OrderWithAssignments,
  assignment: Assignment,
  rider: Rider,
  url: string
): Promise<OrderWithAssignments> {
  if (assignment.proof_photo_url === url) return order;
  throwIfError(proofError(assignment, write.now));
  await storeProof(write, assignment, rider, url);
  return saveOrder(write, order);
}

/** Frees the order's rider, if it has one. The caller saves the order, along with whatever else it changes. */
export async function releaseOpen(
  write: Write,
  order: OrderWithAssignments,
  reason: AutomaticReleaseReason | (string & {})
): Promise<void> {
  const open = openAssignmentOf(order);
  if (open) await change(write, open, { status: 'released', release_reason: reason, ended_at: isoTime(write.now) });
}
