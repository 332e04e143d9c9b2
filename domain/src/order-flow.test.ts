import { boardTabOf, isClosedUndelivered, isFinalStatus, needsRider, moveError, repeatAlertsDue } from './order-flow';
import { ORDER_STATUSES, transitionSchema } from './orders';
import { fieldErrorIn } from './testing/checks';
import { MINUTE_MS } from './time';

const TIME = '2027-01-08T12:00:00.000Z';
const orderIn = status => ({ status, finished_at: isFinalStatus(status) ? TIME : null });
const closedIn = status => ({ status, finished_at: TIME });

const movesOf = (by, stateIn) =>
  ORDER_STATUSES.flatMap(from => ORDER_STATUSES.filter(to => moveError(stateIn(from), to, by) === null).map(to => `${from} → ${to}`));

test('the shop accepts, rejects and marks ready; the customer cancels a new order; nothing else is a move', () => {
  expect(movesOf('shop', orderIn)).toEqual(['new → accepted', 'new → rejected', 'accepted → ready']);
  expect(movesOf('customer', orderIn)).toEqual(['new → cancelled']);
  expect(moveError(orderIn('accepted'), 'cancelled', 'customer')).toBe('order_changed');
});

test('an order closed as not delivered moves no further, and is done', () => {
  expect(movesOf('shop', closedIn)).toEqual([]);
  expect(boardTabOf(closedIn('ready'))).toBe('done');
  expect([closedIn('ready'), orderIn('ready'), orderIn('delivered')].map(isClosedUndelivered)).toEqual([true, false, false]);
});

test.each([
  ['new', ['new']],
  ['active', ['accepted', 'ready', 'out_for_delivery']],
  ['done', ['delivered', 'rejected', 'cancelled']],
])('the %s tab holds %j', (tab, statuses) => {
  expect(ORDER_STATUSES.filter(status => boardTabOf(orderIn(status)) === tab)).toEqual(statuses);
});

test.each([
  ['new', null, false],
  ['accepted', null, false],
  ['accepted', 'released', true],
  ['ready', null, true],
  ['ready', 'assigned', false],
  ['out_for_delivery', 'picked_up', false],
  ['out_for_delivery', 'released', true],
  ['delivered', 'delivered', false],
])('an order that is %s with its assignment %s needs a rider: %s', (status, assignment, expected) => {
  expect(needsRider({ ...orderIn(status), assignment: assignment && { status: assignment } })).toBe(expected);
});

test('an order earns a repeat alert for every ten minutes that it stays new', () => {
  const dueAfter = (wait, status = 'new') => repeatAlertsDue({ status, created_at: TIME }, Date.parse(TIME) + wait);
  expect([-1, 10 * MINUTE_MS - 1, 10 * MINUTE_MS, 25 * MINUTE_MS].map(wait => dueAfter(wait))).toEqual([0, 0, 1, 2]);
  expect(dueAfter(25 * MINUTE_MS, 'accepted')).toBe(0);
});

test.each([
  [{ to: 'accepted', prep_minutes: 5 }, undefined],
  [{ to: 'accepted', prep_minutes: ' 120 ' }, undefined],
  [{ to: 'accepted', prep_minutes: 4 }, 'too_small'],
  [{ to: 'accepted', prep_minutes: 121 }, 'too_big'],
  [{ to: 'accepted', prep_minutes: '7,5' }, 'not_whole'],
  [{ to: 'accepted' }, 'required'],
  [{ to: 'rejected', reject_reason: 'Sin stock' }, undefined],
  [{ to: 'rejected', reject_reason: '  ' }, 'required'],
])('the transition %j has the fault %s', (transition, code) => {
  expect(fieldErrorIn(transitionSchema, transition)).toBe(code);
});
