import { isOpenAssignment, type Assignment } from './assignments';
import type { Objection } from './errors';
import { isUnderway, type OrderState } from './order-flow';
import { HOUR_MS, MINUTE_MS } from './time';

export const RIDER_SEEN_WITHIN_MS = 5 * MINUTE_MS;
export const PROOF_WINDOW_MS = 24 * HOUR_MS;

type AssignmentState = Pick<Assignment, 'status'>;

interface RiderState {
  available: boolean;
  last_seen: string | null;
  isBusy: boolean;
}

export function objectionToRider({ available, last_seen, isBusy }: RiderState, now: number): Objection {
  if (isBusy) return 'rider_busy';
  return available && last_seen !== null && now - Date.parse(last_seen) <= RIDER_SEEN_WITHIN_MS ? null : 'rider_unavailable';
}

export const objectionToAssign = (order: OrderState): Objection => (isUnderway(order) ? null : 'order_changed');

export const objectionToClose = objectionToAssign;

/** An order that is already out for delivery is picked up again by the rider who takes it over. */
export function objectionToPickUp(order: OrderState, assignment: AssignmentState): Objection {
  if (!isUnderway(order) || assignment.status !== 'assigned') return 'order_changed';
  return order.status === 'accepted' ? 'order_not_ready' : null;
}

/** For the shop, which confirms an order rather than an assignment, pass the open assignment or `null`. */
export function objectionToDeliver(order: OrderState, assignment: AssignmentState | null): Objection {
  if (!isUnderway(order) || (assignment && !isOpenAssignment(assignment))) return 'order_changed';
  return assignment?.status === 'picked_up' ? null : 'pickup_required';
}

export const objectionToRelease = (assignment: AssignmentState): Objection => (isOpenAssignment(assignment) ? null : 'order_changed');

export function objectionToProof(assignment: Pick<Assignment, 'status' | 'delivered_at' | 'proof_photo_url'>, now: number): Objection {
  if (assignment.status === 'released') return 'order_changed';
  const isInTime = assignment.delivered_at !== null && now < Date.parse(assignment.delivered_at) + PROOF_WINDOW_MS;
  return isInTime && assignment.proof_photo_url === null ? null : 'proof_closed';
}

/** A rider who repeats such a step is answered as the first time, so that a lost reply never looks like a failure. */
export function isStepDone(assignment: AssignmentState, step: 'picked_up' | 'delivered' | 'released'): boolean {
  return assignment.status === step || (step === 'picked_up' && assignment.status === 'delivered');
}
