import { startTestServer } from '../../../server/test/harness';
import { openShop, placeOrder } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import { CounterDevice } from '../../tests/CounterDevice';
import { loseWrites } from '../../tests/loseWrites';
import { NotSavedError, UnknownOutcomeError } from '../../utils/errors';
import { ApiClient } from '../api/ApiClient';
import { TrackedOrderService } from '../customer/TrackedOrderService';

let server, shop, placed, device;
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server);
  placed = await placeOrder(shop);
  device = await new CounterDevice(shop.owner).start().ready();
  device.cutOff();
});
afterEach(async () => {
  device.stop();
  await server.close();
});

const reject = () => device.orders.transition(placed.id, { to: 'rejected', reject_reason: 'Sold out' });

test('a rejection is not done when its request is lost, and done when only its reply is', async () => {
  const line = loseWrites(device.api, 'request');
  await expect(reject()).rejects.toBeInstanceOf(NotSavedError);
  line.lost = 'reply';
  await reject();
  expect(device.state.orders[placed.id].status).toBe('rejected');
});

test('a lost rejection of an order that a colleague accepts is an order changed elsewhere', async () => {
  loseWrites(device.api, 'request');
  await shop.staff.post(`/orders/${placed.id}/transition`, { to: 'accepted', prep_minutes: 20 });
  await expect(reject()).rejects.toMatchObject({ code: 'order_changed' });
  expect(device.state.orders[placed.id].status).toBe('accepted');
});

test('a rejection that was not known counts as this device’s own when the reconnect shows it', async () => {
  const before = device.state.orders[placed.id];
  const line = loseWrites(device.api, 'reply', { areReadsLost: true });
  await expect(reject()).rejects.toBeInstanceOf(UnknownOutcomeError);
  line.areReadsLost = false;
  device.reconnect();
  await eventually(() => device.state.orders[placed.id].status === 'rejected');
  expect(device.orders.isOwnChange(before)).toBe(true);
});

test('a customer’s cancel whose reply is lost is first not known, and then done', async () => {
  const api = new ApiClient(server.url, { token: placed.customer.token });
  const tracked = new TrackedOrderService({ api });
  await tracked.load();
  const line = loseWrites(api, 'reply', { areReadsLost: true });
  const error = await tracked.cancel().catch(error => error);
  expect(error).toBeInstanceOf(UnknownOutcomeError);
  line.areReadsLost = false;
  await error.checkAgain();
  expect(tracked.store.getState().order.status).toBe('cancelled');
});
