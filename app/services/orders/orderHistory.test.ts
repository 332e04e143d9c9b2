import i18next from 'i18next';
import { startTestServer } from '../../../server/test/harness';
import { assign, openShop, orderAt } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import en from '../../locales/en/common.json';
import { Disk } from '../../tests/Disk';
import { describeEntry } from '../../utils/historyWords';
import { ApiClient } from '../api/ApiClient';
import { OrderHistoryService } from './OrderHistoryService';

let server, shop, order, customer;
beforeAll(async () => {
  await i18next.init({ lng: 'en', resources: { en: { translation: en } } });
  server = await startTestServer();
  shop = await openShop(server);
  const delivery = await orderAt(shop, 'assigned');
  const release = (caller, { assignment }, reason) =>
    caller.patch(`/assignments/${assignment.id}`, { status: 'released', release_reason: reason });
  await release(shop.rider, delivery, 'Flat tyre');
  await release(shop.owner, await assign(shop, delivery), 'Wrong bag');
  customer = delivery.customer;
  order = await shop.owner.get(`/orders/${delivery.id}`);
});
afterAll(() => server.close());

async function startAs(caller, side, disk = new Disk()) {
  const history = new OrderHistoryService({ api: new ApiClient(server.url, { token: caller.token }), ...disk.openChannel() }, side);
  await history.start();
  return history;
}

const linesOf = history =>
  history.store
    .getState()
    .histories[order.id].entries.map(entry => describeEntry(entry, history.side))
    .map(({ title, details }) => [title, ...details].join('. '));

async function readAs(caller, side) {
  const history = await startAs(caller, side);
  await history.load(order);
  return linesOf(history);
}

test('the shop reads who gave an order back, and who took it away', async () => {
  expect(await readAs(shop.owner, 'merchant')).toEqual([
    'Placed by the customer',
    expect.stringMatching(/^Accepted by Olga\. \d+ min to prepare$/),
    'Marked ready by Olga',
    'Assigned to Rita by Olga',
    'Rita gave the order back. Reason: Flat tyre',
    'Assigned to Rita by Olga',
    'Olga took the order away from Rita. Reason: Wrong bag',
  ]);
});

test('a rider reads their own assignment, and a customer no name', async () => {
  expect((await readAs(shop.rider, 'rider')).at(-1)).toMatch(/took the order away from Rita. Reason: Wrong bag$/);
  const lines = await readAs(customer, 'customer');
  expect(lines[0]).toBe('Placed');
  expect(lines.join()).not.toMatch(/Olga|Rita|deleted|Flat tyre/);
});

test('a history that was read opens again without the server', async () => {
  const disk = new Disk();
  const history = await startAs(shop.owner, 'merchant', disk);
  await history.load(order);
  await eventually(() => disk.has('histories'));
  expect(linesOf(await startAs(shop.owner, 'merchant', disk))).toEqual(linesOf(history));
});
