import { isOpenAssignment, type Assignment } from './assignments';
import type { RuleError } from './errors';
import { isUnderway, type OrderState } from './order-flow';
import type { RiderDutyState } from './riders';
import { HOUR_MS, MINUTE_MS } from './time';

export const RIDER_SEEN_WITHIN_MS = 5 * MINUTE_MS;
export const PROOF_WINDOW_MS = 24 * HOUR_MS;

type AssignmentState = Pick<Assignment, 'status'>;

export interface RiderFacts {
  available: boolean;
  last_seen: string | null;
  isBusy: boolean;
}

export function riderStateOf({ available, last_seen, isBusy }: RiderFacts, now: number): RiderDutyState {
  if (isBusy) return 'busy';
  if (!available) return 'off_duty';
  return last_seen !== null && now - Date.parse(last_seen) <= RIDER_SEEN_WITHIN_MS ? 'available' : 'unreachable';
}

export function riderError(rider: RiderFacts, now: number): RuleError {
  const state = riderStateOf(rider, now);
  if (state === 'available') return null;
  return state === 'busy' ? 'rider_busy' : 'rider_unavailable';
}

export const assignError = (order: OrderState): RuleError => (isUnderway(order) ? null : 'order_changed');

export const closeError = assignError;

/** An order that is already out for delivery is picked up again by the rider who takes it over. */
export function pickUpError(order: OrderState, assignment: AssignmentState): RuleError {
  if (!isUnderway(order) || assignment.status !== 'assigned') return 'order_changed';
  return order.status === 'accepted' ? 'order_not_ready' : null;
}

/** For the shop, which confirms an order rather than an assignment, pass the open assignment or `null`. */
export function deliverError(order: OrderState, assignment: AssignmentState | null): RuleError {
  if (!isUnderway(order) || (assignment && !isOpenAssignment(assignment))) return 'order_changed';
  return assignment?.status === 'picked_up' ? null : 'pickup_required';
}

export const releaseError = (assignment: AssignmentState): RuleError => (isOpenAssignment(assignment) ? null : 'order_changed');

export function proofError(assignment: Pick<Assignment, 'status' | 'delivered_at' | 'proof_photo_url'>, now: number): RuleError {
  if (assignment.status === 'released') return 'order_changed';
  const isInTime = assignment.delivered_at !== null && now < Date.parse(assignment.delivered_at) + PROOF_WINDOW_MS;
  return isInTime && assignment.proof_photo_url === null ? null : 'proof_closed';
}

/** A rider who repeats such a step is answered as the first time, so that a lost reply never looks like a failure. */
export function isStepDone(assignment: AssignmentState, step: 'picked_up' | 'delivered' | 'released'): boolean {
  return assignment.status === step || (step === 'picked_up' && assignment.status === 'delivered');
}
