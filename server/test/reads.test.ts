import { randomUUID } from 'node:crypto';
import { MAX_READS } from '@merchant-delivery/domain/reads';
import { setScene } from './scene';
import { openShop, placeOrder, signIn } from './shop';
import { ENGINES, serverOn, times } from './suite';

describe.each(ENGINES)('several reads in one request on %s', engine => {
  const server = serverOn(engine);
  const read = async (caller, ...paths) => (await caller.post('/reads', { paths })).answers;

  test('each caller gets from each route just what its own request would get', async () => {
    const { shop, delivery, callFor } = await setScene(server);
    const isPlainRead = ({ method, answer, allow }) =>
      method === 'GET' && answer && !allow.includes('anyone') && !allow.includes('customer_app');
    const paths = server.routes
      .filter(isPlainRead)
      .map(callFor)
      .map(({ path, query }) => `${path}?${new URLSearchParams(query)}`);
    for (const caller of [shop.owner, shop.rider, delivery.customer, (await openShop(server)).staff, await signIn(server)]) {
      for (const path of [...paths, '/orders?limit=0']) {
        const { status, body } = await caller.send('GET', path);
        expect([path, await read(caller, path)]).toEqual([path, [status === 200 ? { body } : body]]);
      }
    }
  });

  test('an unknown path, a file or a write is not found, and leaves the other reads alone', async () => {
    const { owner, business } = await openShop(server);
    const answers = await read(owner, '/nothing', '/reports/orders.csv', '/reads', '/orders/:id', `/orders/${randomUUID()}`, '/business');
    expect(answers.map(({ error, body }) => error?.code ?? body.id)).toEqual([...Array(5).fill('not_found'), business.id]);
    expect(await owner.outcome('POST', '/reads', { paths: Array(MAX_READS + 1).fill('/me') })).toBe('400 invalid');
  });

  test('a crowd that connects and reads at once is all served', async () => {
    const shop = await openShop(server);
    const orders = await times(60, () => placeOrder(shop));
    const served = await times(orders.length, async index => {
      const socket = await orders[index].customer.socket();
      const [{ body }] = await read(orders[index].customer, '/customer/order', '/threads');
      await socket.close();
      return body.id;
    });
    expect(served).toEqual(orders.map(order => order.id));
  });
});
