import { openShop, orderAt, placeOrder } from './shop';
import { ENGINES, serverOn } from './suite';

const busyCells = ({ heatmap }) =>
  heatmap.flatMap((hours, weekday) => hours.flatMap((count, hour) => (count ? [[weekday, hour, count]] : [])));

describe.each(ENGINES)('reports on %s', engine => {
  const server = serverOn(engine);
  let shop;
  beforeEach(async () => void (shop = await openShop(server)));
  const report = (from, to = from) => shop.owner.get(`/reports?from=${from}&to=${to}`);

  test('three delivered and one rejected are 3 for revenue and a rate of 25%; new, cancelled and closed orders earn nothing', async () => {
    for (const qty of [1, 2, 2]) await orderAt(shop, 'delivered', { items: [{ product_id: shop.product.id, qty }] });
    await shop.staff.post(`/orders/${(await placeOrder(shop)).id}/transition`, { to: 'rejected', reject_reason: 'Sin stock' });
    await (await placeOrder(shop)).customer.post('/customer/order/cancel');
    await placeOrder(shop);
    const figures = { delivered: 3, rejected: 1, revenue: '13.50', average_ticket: '4.50' };
    const top_products = [{ product_id: shop.product.id, name: 'Pan dulce', qty: 5, revenue: '7.50' }];
    expect(await report('2027-03-10')).toMatchObject({ ...figures, top_products, orders: 6, rejection_rate: 0.25 });

    await shop.staff.post(`/orders/${(await orderAt(shop, 'picked_up')).id}/close`, { reason: 'Nobody home' });
    expect(await report('2027-03-10')).toMatchObject({ ...figures, top_products, orders: 7, rejection_rate: 0.2 });
  });

  test('an empty range is all zeros, with every day listed', async () => {
    const empty = await report('2027-02-28', '2027-03-01');
    expect(empty).toMatchObject({ orders: 0, revenue: '0.00', average_ticket: '0.00', rejection_rate: 0, top_products: [] });
    expect(empty.per_day).toEqual([
      { date: '2027-02-28', orders: 0 },
      { date: '2027-03-01', orders: 0 },
    ]);
    expect(empty.heatmap).toEqual(Array(7).fill(Array(24).fill(0)));
  });

  test('an order belongs to the local day and hour in which it was placed, across a change of the clocks', async () => {
    for (const time of [
      '26T23:59:59.999+01:00',
      '27T00:00+01:00',
      '28T01:59+01:00',
      '28T03:00+02:00',
      '28T23:59+02:00',
      '29T00:00+02:00',
    ]) {
      server.clock.set(`2027-03-${time}`);
      await placeOrder(shop);
    }
    const weekend = await report('2027-03-27', '2027-03-28');
    expect(weekend.per_day.map(({ orders }) => orders)).toEqual([1, 3]);
    expect(busyCells(weekend)).toEqual([
      [0, 1, 1],
      [0, 3, 1],
      [0, 23, 1],
      [6, 0, 1],
    ]);
  });

  test('a change of time zone, even to one 45 minutes off the hour, moves past orders too', async () => {
    server.clock.set('2027-03-10T18:15Z');
    await orderAt(shop, 'delivered');
    await shop.owner.patch('/business', { timezone: 'Asia/Kathmandu' });
    expect(await report('2027-03-10')).toMatchObject({ orders: 0, top_products: [] });
    expect(busyCells(await report('2027-03-11'))).toEqual([[4, 0, 1]]);
  });

  test('the top ten add up over the weeks, best first, deleted products included', async () => {
    const items = [];
    for (let qty = 1; qty <= 11; qty++)
      items.push({ qty, product_id: (await shop.staff.post('/products', { name: `No. ${qty}`, price: 1 })).id });
    for (const day of ['01', '20']) {
      server.clock.set(`2027-03-${day}T12:00Z`);
      await orderAt(shop, 'delivered', { items });
    }
    await shop.staff.delete(`/products/${items[10].product_id}`);
    const { top_products } = await report('2027-01-01', '2027-12-31');
    expect(top_products.map(({ qty }) => qty)).toEqual([22, 20, 18, 16, 14, 12, 10, 8, 6, 4]);
    expect(top_products[0]).toMatchObject({ name: 'No. 11', revenue: '22.00' });
  });

  test('a range runs forward, over at most 731 days', async () => {
    expect((await report('2027-01-01', '2028-12-31')).per_day).toHaveLength(731);
    for (const range of [
      'from=2027-01-01&to=2029-01-01',
      'from=2027-01-02&to=2027-01-01',
      'from=2027-02-30&to=2027-03-01',
      'from=2027-01-01',
    ]) {
      expect(await shop.owner.outcome('GET', `/reports?${range}`)).toBe('400 invalid');
    }
  });
});
