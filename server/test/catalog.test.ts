import { randomUUID } from 'node:crypto';
import { openShop, orderRequest, placeOrder } from './shop';
import { ENGINES, serverOn } from './suite';

describe.each(ENGINES)('the catalog on %s', engine => {
  const server = serverOn(engine);
  let shop;
  beforeEach(async () => void (shop = await openShop(server, { riders: 0 })));
  const storefront = () => server.customerApp.get(`/customer/businesses/${shop.business.id}`);

  test.each([
    ['2,4', '2.40'],
    [' 1.5 ', '1.50'],
    [0.07, '0.07'],
    [99999.99, '99999.99'],
  ])('a price sent as %j is %s', async (price, stored) => {
    expect((await shop.staff.post('/products', { name: 'Bun', price })).price).toBe(stored);
  });

  test('a price out of range or with more decimals is refused by name', async () => {
    const fieldErrorOf = async price => (await shop.staff.send('POST', '/products', { name: 'Bun', price })).body.error.fields.price;
    expect(await fieldErrorOf(0)).toBe('must be at least 0.01');
    expect(await fieldErrorOf(100000)).toBe('must be at most 99999.99');
    expect(await fieldErrorOf('1,234')).toMatch(/^is ambiguous/);
    expect(await fieldErrorOf(1.005)).toMatch(/at most two decimals/);
  });

  test('a change touches only the fields sent, and reaches the customer side at once', async () => {
    const path = `/products/${shop.product.id}`;
    await Promise.all([shop.staff.patch(path, { description: 'Sweet' }), shop.owner.patch(path, { price: 2 }), shop.owner.patch(path, {})]);
    expect((await storefront()).products).toEqual([{ ...shop.product, description: 'Sweet', price: '2.00' }]);
    await shop.staff.patch(path, { available: false });
    expect((await storefront()).products).toEqual([]);
    expect(await server.customerApp.outcome('POST', '/customer/orders', orderRequest(shop))).toBe('422 product_unavailable');
  });

  test('a product renamed, repriced and deleted leaves past orders unchanged', async () => {
    const { id } = await placeOrder(shop);
    const before = await shop.owner.get(`/orders/${id}`);
    await shop.staff.patch(`/products/${shop.product.id}`, { name: 'Concha', price: 9 });
    await shop.staff.delete(`/products/${shop.product.id}`);
    expect(await shop.owner.get(`/orders/${id}`)).toEqual(before);
    expect((await shop.staff.get('/products')).items).toEqual([]);
    expect(await shop.staff.outcome('PATCH', `/products/${shop.product.id}`, { price: 1 })).toBe('404 not_found');
  });

  test('categories sort, and a deleted one leaves its products', async () => {
    const created = [];
    for (const draft of [{ name: 'Bread' }, { name: 'Cakes' }, { name: 'Offers', sort: -1 }])
      created.push(await shop.staff.post('/categories', draft));
    expect((await shop.staff.all('/categories?limit=2')).map(({ name }) => name)).toEqual(['Offers', 'Bread', 'Cakes']);
    await shop.staff.patch(`/products/${shop.product.id}`, { category_id: created[0].id });
    await shop.staff.delete(`/categories/${created[0].id}`);
    expect((await shop.staff.get('/products')).items).toEqual([shop.product]);
  });

  test("a product takes no other business's category, and an order no other business's product", async () => {
    const other = await openShop(server, { riders: 0 });
    for (const category_id of [(await other.owner.post('/categories', { name: 'Theirs' })).id, randomUUID()]) {
      expect(await shop.staff.outcome('POST', '/products', { name: 'Bun', price: 1, category_id })).toBe('404 not_found');
    }
    const mixed = orderRequest({ business: shop.business, product: other.product });
    expect(await server.customerApp.outcome('POST', '/customer/orders', mixed)).toBe('422 product_unavailable');
  });

  test('pages hold 50 by default, and neither skip nor repeat when the list changes between them', async () => {
    const names = Array.from({ length: 52 }, (_, index) => `Bun ${index}`);
    for (const name of names) await shop.staff.post('/products', { name, price: 1 });
    const first = await shop.staff.get('/products');
    await shop.staff.delete(`/products/${shop.product.id}`);
    const second = await shop.staff.get(`/products?cursor=${first.next}`);
    expect([first.items.length, second.next]).toEqual([50, null]);
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Pan dulce', ...names]);
    for (const query of ['limit=201', 'limit=0', 'cursor=x'])
      expect(await shop.staff.outcome('GET', `/products?${query}`)).toBe('400 invalid');
  });

  test("a user's text stays text", async () => {
    const name = `'); drop table products; -- <b>🥐</b> \\ %_`;
    await shop.staff.patch(`/products/${shop.product.id}`, { name });
    expect((await placeOrder(shop)).order.items[0].name_snapshot).toBe(name);
  });
});
