import { randomUUID } from 'node:crypto';
import { PROMOTION } from './scene';
import { BUSINESS_DRAFT, openShop, orderAt, orderRequest, signIn, squareAround, STORE } from './shop';
import { ENGINES, serverOn, tally, times } from './suite';

/** For each create: who sends it, where, what, and a change that makes it other content. */
const CREATES = {
  business: async ({ staff }) => [staff, '/businesses', BUSINESS_DRAFT, { name: 'Luna' }],
  category: async ({ staff }) => [staff, '/categories', { name: 'Bread' }, { name: 'Cakes' }],
  product: async ({ staff }) => [staff, '/products', { name: 'Bun', price: 1 }, { price: 2 }],
  zone: async ({ owner }) => [owner, '/zones', { name: 'North', polygon: squareAround(STORE), fee: 1 }, { fee: 2 }],
  promotion: async ({ owner }) => [owner, '/promotions', PROMOTION, { value: 20 }],
  order: async shop => [shop.target.customerApp, '/customer/orders', orderRequest(shop), { address: 'Elsewhere 1' }],
  message: async shop => [shop.staff, `/threads/${(await orderAt(shop, 'new')).thread_id}/messages`, { body: 'Hello' }, { body: 'Bye' }],
  assignment: async shop => {
    const draft = { order_id: (await orderAt(shop, 'ready')).id, rider_id: shop.rider.id, order_version: 3 };
    return [shop.staff, '/assignments', draft, { rider_id: shop.riders[1].id }];
  },
  membership: async ({ owner, target }) => {
    const { code } = await owner.post('/invites', { role: 'staff' });
    return [await signIn(target), '/invites/redeem', { code, display_name: 'Ivy' }, { display_name: 'Iris' }];
  },
};

describe.each(ENGINES)('repeated creates on %s', engine => {
  const server = serverOn(engine);

  test.each(Object.keys(CREATES))('a %s sent four times is made once, and its id takes no other content', async kind => {
    const [sender, path, content, other] = await CREATES[kind](await openShop(server, { riders: 2 }));
    const draft = { ...content, id: randomUUID() };
    const replies = await times(4, () => sender.send('POST', path, draft));
    expect(tally(replies.map(reply => reply.outcome))).toEqual({ 201: 1, 200: 3 });
    const records = replies.map(({ body }) => body.order ?? body.business ?? body);
    expect(records).toEqual(Array(4).fill({ ...records[0], id: draft.id }));
    expect(await sender.outcome('POST', path, { ...draft, ...other })).toBe('409 id_reused');
  });

  test.each(['business', 'category', 'product', 'message', 'assignment'])('the id of a %s is refused from another sender', async kind => {
    const shop = await openShop(server, { riders: 2 });
    const [sender, path, content] = await CREATES[kind](shop);
    const draft = { ...content, id: randomUUID() };
    await sender.post(path, draft);
    expect(await shop.owner.outcome('POST', path, draft)).toBe('409 id_reused');
  });

  test("nobody can take over another's record, or their sockets, by choosing its id", async () => {
    const shop = await openShop(server);
    const intruder = await signIn(server);
    const { code } = await shop.owner.post('/invites', { role: 'rider' });
    for (const id of [shop.owner.id, shop.rider.id, shop.business.id, (await orderAt(shop, 'new')).id]) {
      expect(await intruder.outcome('POST', '/businesses', { ...BUSINESS_DRAFT, id })).toBe('409 id_reused');
      expect(await intruder.outcome('POST', '/invites/redeem', { code, display_name: 'Ivy', id })).toBe('409 id_reused');
    }
    const socket = await shop.owner.socket();
    await intruder.post('/businesses', { ...BUSINESS_DRAFT, id: (await shop.owner.get('/me')).user.id });
    await intruder.delete('/business');
    await orderAt(shop, 'new');
    expect(await socket.next('order.new', ({ number }) => number === 2)).toMatchObject({ status: 'new' });
  });

  test('a repeat gives the record as it now is, and undoes no edit', async () => {
    const { staff } = await openShop(server);
    const draft = { id: randomUUID(), name: 'Bun', price: '1,5' };
    await staff.post('/products', draft);
    await staff.patch(`/products/${draft.id}`, { price: 2 });
    expect(await staff.send('POST', '/products', { price: 1.5, name: 'Bun', id: draft.id.toUpperCase() })).toMatchObject({
      status: 200,
      body: { price: '2.00' },
    });
  });

  test('a repeated order is answered after the shop has closed, and a refused one leaves its id free', async () => {
    const shop = await openShop(server);
    const [placed, refused] = [orderRequest(shop), orderRequest(shop)];
    await server.customerApp.post('/customer/orders', placed);
    await shop.owner.patch('/business', { is_closed: true });
    expect(await server.customerApp.outcome('POST', '/customer/orders', placed)).toBe('200');
    expect(await server.customerApp.outcome('POST', '/customer/orders', refused)).toBe('422 business_closed');
    await shop.owner.patch('/business', { is_closed: false });
    expect(await server.customerApp.outcome('POST', '/customer/orders', refused)).toBe('201');
  });
});
