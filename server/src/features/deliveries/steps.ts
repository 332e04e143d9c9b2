// The steps of a delivery, each on an order that is already locked.
import type { Updateable } from 'kysely';
import { isOpenAssignment, type Assignment, type AutomaticReleaseReason } from '@merchant-delivery/domain/assignments';
import { deliverError, pickUpError, proofError, releaseError } from '@merchant-delivery/domain/delivery-flow';
import { throwIfError } from '@merchant-delivery/domain/errors';
import { currentAssignmentOf, type StoredOrder } from '@merchant-delivery/domain/order-views';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Member, Rider } from '../../callers';
import type { Write } from '../../context';
import { quarterOf } from '../../db/quarters';
import type { Tables } from '../../db/schema';
import { required } from '../../errors';
import type { Step, StepActor } from '../orders/history';
import { saveOrder } from '../orders/save';
import { claimProof } from '../uploads/service';

export function openAssignmentOf(order: StoredOrder): Assignment | null {
  const current = currentAssignmentOf(order);
  return isOpenAssignment(current) ? current : null;
}

async function change({ tx }: Write, { id }: Assignment, fields: Updateable<Tables['assignments']>): Promise<void> {
  await tx.updateTable('assignments').set(fields).where('id', '=', id).execute();
}

export async function pickUp(write: Write, order: StoredOrder, assignment: Assignment, by: Rider): Promise<StoredOrder> {
  throwIfError(pickUpError(order, assignment));
  await change(write, assignment, { status: 'picked_up', picked_up_at: isoTime(write.now) });
  return saveOrder(write, order, [{ kind: 'picked_up', by, assignmentId: assignment.id }], { status: 'out_for_delivery' });
}

async function storeProof(write: Write, assignment: Assignment, uploader: Member, url: string): Promise<void> {
  await claimProof(write.tx, uploader, url, assignment.order_id);
  await change(write, assignment, { proof_photo_url: url, proof_attached_at: isoTime(write.now) });
}

export async function deliver(
  write: Write,
  order: StoredOrder,
  assignment: Assignment | null,
  confirmer: Member,
  proofUrl?: string | null
): Promise<StoredOrder> {
  throwIfError(deliverError(order, assignment));
  const carried = required(assignment, 'assignment that was picked up');
  const at = isoTime(write.now);
  await change(write, carried, { status: 'delivered', ended_at: at, confirmed_by: confirmer.membershipId });
  if (proofUrl) await storeProof(write, carried, confirmer, proofUrl);
  await write.tx
    .updateTable('order_items')
    .set({ sold_quarter: quarterOf(Date.parse(order.created_at)) })
    .where('order_id', '=', order.id)
    .execute();
  const step: Step = { kind: 'delivered', by: confirmer, assignmentId: carried.id, data: { proof_photo_url: proofUrl } };
  return saveOrder(write, order, [step], { status: 'delivered', delivered_at: at, finished_at: at });
}

export async function attachProof(
  write: Write,
  order: StoredOrder,
  assignment: Assignment,
  rider: Rider,
  url: string
): Promise<StoredOrder> {
  if (assignment.proof_photo_url === url) return order;
  throwIfError(proofError(assignment, write.now));
  await storeProof(write, assignment, rider, url);
  return saveOrder(write, order, [{ kind: 'proof_attached', by: rider, assignmentId: assignment.id, data: { proof_photo_url: url } }]);
}

async function endAssignment(write: Write, assignment: Assignment, by: StepActor, reason: string): Promise<Step> {
  await change(write, assignment, { status: 'released', release_reason: reason, ended_at: isoTime(write.now) });
  return { kind: 'released', by, assignmentId: assignment.id, data: { reason } };
}

export async function release(
  write: Write,
  order: StoredOrder,
  assignment: Assignment,
  by: StepActor,
  reason: string
): Promise<StoredOrder> {
  throwIfError(releaseError(assignment));
  return saveOrder(write, order, [await endAssignment(write, assignment, by, reason)]);
}

/** Frees the order's rider, if it has one, on the way to another step. The caller saves both steps. */
export async function releaseOpen(write: Write, order: StoredOrder, by: StepActor, reason: AutomaticReleaseReason): Promise<Step[]> {
  const open = openAssignmentOf(order);
  return open ? [await endAssignment(write, open, by, reason)] : [];
}
