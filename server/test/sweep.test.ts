import { DAY_MS, HOUR_MS } from '@merchant-delivery/domain/time';
import { sweep } from '../src/features/platform/sweep';
import { uploadPhoto } from './pictures';
import { freshEmail, openShop, orderAt } from './shop';
import { ENGINES, serverOn } from './suite';

describe.each(ENGINES)('the sweep on %s', engine => {
  const server = serverOn(engine);

  async function sweepAfter(ms) {
    server.clock.advance(ms);
    await sweep(server.context);
  }

  test('removes a photo that is on no product or delivery after 48 h', async () => {
    const shop = await openShop(server);
    const { rider, assignment } = await orderAt(shop, 'delivered');
    const [proof, strayProof] = [await uploadPhoto(rider, 'proof'), await uploadPhoto(rider, 'proof')];
    const [replaced, shown] = [await uploadPhoto(shop.staff, 'product'), await uploadPhoto(shop.staff, 'product')];
    await rider.patch(`/assignments/${assignment.id}`, { proof_photo_url: proof });
    for (const photo_url of [replaced, shown]) await shop.staff.patch(`/products/${shop.product.id}`, { photo_url });
    const statuses = () => Promise.all([proof, shown, strayProof, replaced].map(async url => (await shop.owner.send('GET', url)).status));
    await sweepAfter(48 * HOUR_MS - 1);
    expect(await statuses()).toEqual([200, 200, 200, 200]);
    await sweepAfter(1);
    expect(await statuses()).toEqual([200, 200, 404, 404]);
  });

  test('goes on past one batch, and keeps what has not expired', async () => {
    const at = ms => new Date(server.clock.now() + ms).toISOString();
    const rows = Array.from({ length: 1200 }, (_, index) => ({ key: `many ${index}`, count: 1, expires_at: at(index % 2 ? 0 : 1) }));
    await server.context.write(({ tx }) => tx.insertInto('attempts').values(rows).execute());
    await sweepAfter(0);
    const left = await server.context.reader.selectFrom('attempts').select('expires_at').where('key', 'like', 'many %').execute();
    expect(left).toEqual(Array(600).fill({ expires_at: at(1) }));
  });

  test('clears what has expired, closes its sockets, and keeps the orders', async () => {
    const shop = await openShop(server);
    const { customer } = await orderAt(shop, 'delivered');
    await server.anonymous.post('/auth/start', { email: freshEmail() });
    await server.anonymous.post('/auth/passkey/options');
    await server.anonymous.post('/diagnostics', { platform: 'ios', screens: [{ screen: 'Orders', count: 1 }] });
    const sockets = [await shop.staff.socket(), await customer.socket()];
    const tables = ['sessions', 'sign_in_codes', 'passkey_challenges', 'invites', 'attempts', 'order_tokens', 'diagnostics', 'orders'];
    async function tablesInUse() {
      const rows = await Promise.all(tables.map(table => server.context.reader.selectFrom(table).selectAll().execute()));
      return tables.filter((_, index) => rows[index].length > 0);
    }
    await sweepAfter(0);
    expect(await tablesInUse()).toEqual(tables);
    await sweepAfter(91 * DAY_MS);
    expect(await tablesInUse()).toEqual(['orders']);
    expect(await Promise.all(sockets.map(socket => socket.closed))).toEqual([4401, 4401]);
  });
});
