import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { markDeleted } from '../src/features/members/erase-business';
import { readFeed } from './feed';
import { startTestServer } from './harness';
import { uploadPhoto } from './pictures';
import { openShop, orderAt, say } from './shop';
import { ENGINES, storageOn } from './suite';
import { eventually } from './wait';

jest.setTimeout(120_000);

/** Stands in every text that someone typed. */
const MARK = 'swordfish';

async function tablesHolding(text, { reader }, engine) {
  const listing =
    engine === 'SQLite'
      ? sql`select name from sqlite_schema where type = 'table'`
      : sql`select tablename as name from pg_tables where schemaname = 'public'`;
  const holding = [];
  for (const { name } of (await listing.execute(reader)).rows) {
    if (
      JSON.stringify(await reader.selectFrom(name).selectAll().execute())
        .toLowerCase()
        .includes(text)
    )
      holding.push(name);
  }
  return holding;
}

/** More orders than one batch holds. */
async function openMarkedShop(server) {
  const shop = await openShop(server, { business: { name: MARK, address: MARK, email: `${MARK}@example.com` } });
  const typed = { customer_name: MARK, address: MARK, instructions: MARK, customer_ref: MARK };
  const items = [{ product_id: shop.product.id, qty: 1, note: MARK, options: [MARK] }];
  let delivery;
  for (let count = 0; count < 30; count++) {
    delivery = await orderAt(shop, 'picked_up', { ...typed, items });
    await say(shop.staff, delivery.thread_id, MARK);
    await shop.staff.post(`/orders/${delivery.id}/notes`, { id: randomUUID(), body: MARK });
    if (count % 2) await shop.rider.patch(`/assignments/${delivery.assignment.id}`, { status: 'delivered', note: MARK });
    else await shop.owner.post(`/orders/${delivery.id}/close`, { reason: MARK });
  }
  const photo_url = await uploadPhoto(shop.owner, 'product');
  await shop.owner.patch(`/products/${shop.product.id}`, { description: MARK, photo_url });
  await shop.owner.patch(`/zones/${shop.zone.id}`, { name: MARK });
  await shop.owner.post('/categories', { name: MARK });
  await shop.owner.post('/saved-replies', { body: MARK });
  await shop.owner.get(`/threads?q=${MARK}`);
  return { shop, delivery, photo_url };
}

test.each(ENGINES)('on %s, access to a deleted business ends before it is erased, and a restart finishes erasing it', async engine => {
  const env = await storageOn(engine);
  const first = await startTestServer({ env });
  const { shop, delivery, photo_url } = await openMarkedShop(first);
  const neighbour = await orderAt(await openShop(first), 'delivered');
  // The server stops right after the first write of a deletion.
  await first.context.write(write => markDeleted(write, shop.business.id));

  const outcomes = await Promise.all([
    shop.owner.outcome('GET', '/orders'),
    delivery.customer.outcome('GET', '/customer/order'),
    first.anonymous.outcome('GET', photo_url),
    first.customerApp.outcome('GET', `/customer/orders/${delivery.id}`),
  ]);
  expect(outcomes).toEqual(['403 forbidden', '401 unauthenticated', '404 not_found', '404 not_found']);
  expect(JSON.stringify(await readFeed(first.customerApp))).not.toContain(shop.business.id);
  expect(await tablesHolding(MARK, first.context, engine)).toEqual(expect.arrayContaining(['orders', 'messages', 'thread_words']));
  await first.close();

  const second = await startTestServer({ env });
  try {
    const { reader } = second.context;
    await eventually(
      async () => !(await reader.selectFrom('businesses').select('id').where('erased_up_to', 'is not', null).executeTakeFirst())
    );
    expect(await tablesHolding(MARK, second.context, engine)).toEqual([]);
    expect((await tablesHolding(shop.business.id, second.context, engine)).sort()).toEqual(['businesses', 'claimed_ids', 'orders']);
    expect((await neighbour.customer.at(second.url).get('/customer/order')).customer_name).toBe('Carmen Díaz');
    expect(second.log).toEqual([]);
  } finally {
    await second.close();
  }
});
