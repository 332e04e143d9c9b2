import { ASSIGNMENT_STATUSES } from './assignments';
import {
  isStepDone,
  assignError,
  deliverError,
  markDeliveredError,
  pickUpError,
  proofError,
  releaseError,
  riderError,
} from './delivery-flow';
import { isFinalStatus } from './order-flow';
import { ORDER_STATUSES } from './orders';
import { etaMinutes, isAccurateEnough, isLocationStale, metresBetween } from './riders';
import { HOUR_MS, MINUTE_MS } from './time';

const TIME = '2027-01-08T12:00:00.000Z';
const after = span => Date.parse(TIME) + span;
const orderIn = status => ({ status, finished_at: isFinalStatus(status) ? TIME : null });

test('an order can be assigned from its acceptance until it finishes', () => {
  expect(ORDER_STATUSES.filter(status => assignError(orderIn(status)) === null)).toEqual(['accepted', 'ready', 'out_for_delivery']);
});

test.each([
  ['seen five minutes ago', {}, 5 * MINUTE_MS, null],
  ['seen longer ago', {}, 5 * MINUTE_MS + 1, 'rider_unavailable'],
  ['never seen', { last_seen: null }, 0, 'rider_unavailable'],
  ['not available', { available: false }, 0, 'rider_unavailable'],
  ['on another delivery', { isBusy: true }, 0, 'rider_busy'],
])('assigning a rider who is %s', (_title, changes, wait, error) => {
  expect(riderError({ available: true, last_seen: TIME, isBusy: false, ...changes }, after(wait))).toBe(error);
});

test.each([
  ['accepted', 'assigned', 'order_not_ready', 'pickup_required'],
  ['ready', 'assigned', null, 'pickup_required'],
  ['out_for_delivery', 'picked_up', 'order_changed', null],
  // Handed over: the next rider has to pick it up in turn.
  ['out_for_delivery', 'assigned', null, 'pickup_required'],
  ['ready', 'released', 'order_changed', 'order_changed'],
  ['out_for_delivery', 'released', 'order_changed', 'order_changed'],
  ['delivered', 'delivered', 'order_changed', 'order_changed'],
])('order %s, assignment %s: Picked Up meets %s, and Delivered %s', (orderStatus, status, toPickUp, toDeliver) => {
  expect(pickUpError(orderIn(orderStatus), { status })).toBe(toPickUp);
  expect(deliverError(orderIn(orderStatus), { status })).toBe(toDeliver);
});

test('in no state can an order be delivered without a pickup', () => {
  const assignments = ASSIGNMENT_STATUSES.filter(status => status !== 'picked_up').map(status => ({ status }));
  const errors = ORDER_STATUSES.flatMap(status => assignments.map(assignment => deliverError(orderIn(status), assignment)));
  expect(new Set(errors)).toEqual(new Set(['order_changed', 'pickup_required']));
});

test.each([
  ['ready', null, 'pickup_required'],
  ['ready', 'released', 'pickup_required'],
  ['out_for_delivery', 'picked_up', null],
  ['out_for_delivery', 'released', null],
  ['out_for_delivery', 'assigned', 'pickup_required'],
  ['delivered', 'delivered', 'order_changed'],
])("order %s, latest assignment %s: the shop's Mark Delivered meets %s", (orderStatus, status, error) => {
  expect(markDeliveredError(orderIn(orderStatus), status && { status })).toBe(error);
});

test('a closed order takes no further step', () => {
  const closed = { status: 'out_for_delivery', finished_at: TIME };
  expect(assignError(closed)).toBe('order_changed');
  expect(pickUpError(closed, { status: 'assigned' })).toBe('order_changed');
  expect(deliverError(closed, { status: 'picked_up' })).toBe('order_changed');
});

test('only an open assignment can be released', () => {
  expect(ASSIGNMENT_STATUSES.filter(status => releaseError({ status }) === null)).toEqual(['assigned', 'picked_up']);
});

test.each([
  ['picked_up', ['picked_up', 'delivered']],
  ['delivered', ['delivered']],
  ['released', ['released']],
])('the step %s is already done for an assignment in %j', (step, statuses) => {
  expect(ASSIGNMENT_STATUSES.filter(status => isStepDone({ status }, step))).toEqual(statuses);
});

test.each([
  ['just under 24 h after delivery', {}, 24 * HOUR_MS - 1, null],
  ['24 h after delivery', {}, 24 * HOUR_MS, 'proof_closed'],
  ['where there is one', { proof_photo_url: '/uploads/first' }, 0, 'proof_closed'],
  ['before delivery', { status: 'picked_up', delivered_at: null }, 0, 'proof_closed'],
  ['after a release before the pickup', { status: 'released', delivered_at: null }, 0, 'order_changed'],
])('attaching a photo %s', (_title, changes, wait, error) => {
  expect(proofError({ status: 'delivered', delivered_at: TIME, proof_photo_url: null, ...changes }, after(wait))).toBe(error);
});

test('a fix counts up to an accuracy of 200 m, and goes stale after two minutes', () => {
  expect([200, 200.1].map(accuracy_m => isAccurateEnough({ accuracy_m }))).toEqual([true, false]);
  expect([2 * MINUTE_MS - 1, 2 * MINUTE_MS].map(wait => isLocationStale(TIME, after(wait)))).toEqual([false, true]);
});

test('the ETA follows the straight line, and is at least a minute', () => {
  // A hundredth of a degree is 1,112 m northward, and half that eastward at 60°.
  expect(metresBetween({ lat: 60, lng: 10 }, { lat: 60.01, lng: 10 })).toBe(1112);
  expect(metresBetween({ lat: 60, lng: 10 }, { lat: 60, lng: 10.01 })).toBe(556);
  expect([0, 250, 251, 2500].map(etaMinutes)).toEqual([1, 1, 2, 10]);
});
