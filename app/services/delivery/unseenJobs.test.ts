import { SECOND_MS } from '@merchant-delivery/domain/time';
import i18next from 'i18next';
import { startTestServer } from '../../../server/test/harness';
import { assign, openShop, orderAt } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import { CounterDevice } from '../../tests/CounterDevice';

let server, shop, device, delivery;
beforeAll(() => i18next.init({ lng: 'cimode' }));
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server, { riders: 2 });
  delivery = await orderAt(shop, 'assigned');
  device = await new CounterDevice(shop.staff).start().ready();
  await eventually(() => device.live.isOnline && held());
});
afterEach(async () => {
  device.stop();
  await server.close();
});

const held = () => device.state.orders[delivery.id]?.assignment;
const titles = () => device.alerts.chime.mock.calls.map(([{ title }]) => title.split(' · ')[1]);
const passSeconds = seconds => device.clock.sync(new Date(device.clock.now() + seconds * SECOND_MS).toISOString());

async function step(change) {
  const { version } = device.state.orders[delivery.id];
  await shop.rider.patch(`/assignments/${delivery.assignment.id}`, change);
  await eventually(() => device.state.orders[delivery.id].version > version);
}

test('the counter is told once after a minute, until the rider sees the job', async () => {
  passSeconds(45);
  expect(titles()).toEqual([]);
  passSeconds(15);
  passSeconds(60);
  expect(titles()).toEqual(['delivery.unseen']);
  await step({ seen: true });
  expect(device.alerts.dismiss).toHaveBeenCalledWith({ screen: 'OrderDetail', orderId: delivery.id });
});

test.each([{ seen: true }, { status: 'picked_up' }])('it is not told after %j', async change => {
  await step(change);
  passSeconds(60);
  expect(titles()).toEqual([]);
});

test('a counter that is cut off does not guess', async () => {
  device.cutOff();
  await eventually(() => !device.live.isOnline);
  passSeconds(60);
  expect(titles()).toEqual([]);
});

test('a release keeps its own notification, and the next rider gets a minute of their own', async () => {
  passSeconds(60);
  await step({ status: 'released', release_reason: 'Flat tyre' });
  expect([titles(), device.alerts.dismiss.mock.calls]).toEqual([['delivery.unseen', 'orders.needsRider'], []]);

  passSeconds(-60);
  const { assignment } = await assign(shop, delivery, shop.riders[1]);
  await eventually(() => held().id === assignment.id);
  expect(titles()).toHaveLength(2);
  passSeconds(60);
  expect(titles()).toHaveLength(3);
});
