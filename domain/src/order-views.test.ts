import fc from 'fast-check';
import { orderDetailForRider, orderForCustomer, orderForRider } from './order-views';
import { holds } from './testing/checks';

const RIDERS = ['ana', 'ben', 'cleo'];

const assignment = (rider, status) => ({
  status,
  rider_id: `${rider}-id`,
  rider_name: `${rider}-name`,
  confirmed_by: status === 'delivered' ? 'staff-id' : null,
  confirmed_by_name: status === 'delivered' ? 'staff-name' : null,
  release_reason: status === 'released' ? `${rider}-reason` : null,
});

const orderWith = assignments => ({
  customer_phone: '600 123 456',
  instructions: 'Door code 1234',
  items: [],
  notes: [],
  assignments,
  assignment: assignments.at(-1) ?? null,
});

/** Every assignment but the latest has been released. */
const orders = fc
  .tuple(fc.array(fc.constantFrom(...RIDERS), { maxLength: 5 }), fc.constantFrom('assigned', 'picked_up', 'delivered', 'released'))
  .map(([riders, latest]) => orderWith(riders.map((rider, index) => assignment(rider, index === riders.length - 1 ? latest : 'released'))));

test("a customer sees how the delivery stands, but no member's id or name and no release reason", () => {
  holds(orders, order => {
    const view = orderForCustomer(order);
    expect(JSON.stringify(view)).not.toMatch(/-(id|name|reason)/);
    expect(view.assignment?.status).toBe(order.assignment?.status);
    expect(view.customer_phone).toBe(order.customer_phone);
  });
});

test('a rider sees nothing of another rider', () => {
  holds(orders, order => {
    expect(JSON.stringify(orderDetailForRider(order, 'ana-id'))).not.toMatch(/(ben|cleo)-/);
  });
});

test("a rider has the customer's phone and instructions only while their own assignment is open", () => {
  holds(orders, order => {
    const isTheirs = order.assignment?.rider_id === 'ana-id' && ['assigned', 'picked_up'].includes(order.assignment.status);
    const { customer_phone, instructions } = orderForRider(order, 'ana-id');
    expect([customer_phone, instructions]).toEqual(isTheirs ? [order.customer_phone, order.instructions] : [null, null]);
  });
});

test('a rider who was replaced sees their own released assignment as the latest', () => {
  const released = assignment('ana', 'released');
  const view = orderForRider(orderWith([released, assignment('ben', 'picked_up')]), 'ana-id');
  expect(view).toMatchObject({ customer_phone: null, instructions: null, assignment: released });
});
