import { HOUR_MS, isoTime } from '@merchant-delivery/domain/time';
import { polygonOf } from '@merchant-delivery/domain/zones';
import { PROMOTION } from './scene';
import { INSIDE_ZONE, openShop, orderRequest, OUTSIDE_ZONE, placeOrder, squareAround, STORE } from './shop';
import { ENGINES, serverOn, tally, times } from './suite';

describe.each(ENGINES)('pricing on %s', engine => {
  const server = serverOn(engine);
  let shop;
  beforeEach(async () => void (shop = await openShop(server, { riders: 0 })));

  const promote = fields => shop.owner.post('/promotions', { ...PROMOTION, ...fields });
  const order = overrides => server.customerApp.outcome('POST', '/customer/orders', orderRequest(shop, overrides));
  const usesOf = async () => (await shop.owner.get('/promotions')).items.map(({ uses }) => uses);

  async function quote(subtotal, overrides = {}) {
    await shop.owner.patch(`/products/${shop.product.id}`, { price: subtotal });
    const request = orderRequest(shop, { items: [{ product_id: shop.product.id, qty: 1 }], ...overrides });
    const reply = await server.customerApp.send('POST', '/customer/quotes', request);
    return reply.status === 200 ? reply.body : reply.outcome;
  }

  test('acceptance check 10: zone fee', async () => {
    expect(await shop.owner.post('/zones/lookup', INSIDE_ZONE)).toEqual({ zone_id: shop.zone.id, fee: '2.00', min_order: '0.00' });
    const outside = await shop.owner.send('POST', '/zones/lookup', OUTSIDE_ZONE);
    expect(outside.outcome).toBe('422 outside_coverage');
    expect(outside.body.error.message).toContain('outside coverage');
    expect(await order(OUTSIDE_ZONE)).toBe('422 outside_coverage');
  });

  test('acceptance check 11: percent promotion', async () => {
    const { id } = await promote({ value: 10, min_order: 10 });
    expect(await quote('12.00')).toEqual({ subtotal: '12.00', discount: '1.20', fee: '2.00', total: '12.80', promotion_id: id });
    expect(await quote('8.00')).toEqual({ subtotal: '8.00', discount: '0.00', fee: '2.00', total: '10.00', promotion_id: null });
  });

  test('the first zone by creation wins, also after it is edited', async () => {
    await shop.owner.post('/zones', { name: 'All around', polygon: squareAround(STORE, 1), fee: 5 });
    await shop.owner.patch(`/zones/${shop.zone.id}`, { name: 'Renamed' });
    expect((await quote(1)).fee).toBe('2.00');
    await shop.owner.delete(`/zones/${shop.zone.id}`);
    expect((await quote(1)).fee).toBe('5.00');
  });

  test('a polygon that crosses itself is refused', async () => {
    const polygon = polygonOf([
      { lat: 0, lng: 0 },
      { lat: 1, lng: 1 },
      { lat: 0, lng: 1 },
      { lat: 1, lng: 0 },
    ]);
    expect((await shop.owner.send('PATCH', `/zones/${shop.zone.id}`, { polygon })).body.error.fields).toEqual({
      polygon: 'must not cross itself',
    });
  });

  test('a subtotal equal to the minimum is accepted, and one cent less refused', async () => {
    await shop.owner.patch(`/zones/${shop.zone.id}`, { min_order: 3 });
    expect(await order({})).toBe('201');
    expect(await quote('2.99')).toBe('422 below_minimum');
  });

  test('a fixed discount larger than the subtotal leaves the fee', async () => {
    await promote({ kind: 'fixed', value: 50 });
    expect(await quote(3)).toMatchObject({ discount: '3.00', total: '2.00' });
  });

  test('the best promotion applies, with a code or without; a code that does not apply is refused', async () => {
    await promote({ value: 10 });
    await promote({ kind: 'free_delivery', value: 0 });
    await promote({ kind: 'fixed', value: 1, code: 'Año27', min_order: 5 });
    expect(await quote(10)).toMatchObject({ discount: '0.00', fee: '0.00' });
    expect(await quote(30)).toMatchObject({ discount: '3.00', fee: '2.00' });
    expect(await quote(30, { promotion_code: ' AÑO27 ' })).toMatchObject({ discount: '3.00' });
    await promote({ kind: 'fixed', value: 5, code: 'Łódź' });
    expect(await quote(30, { promotion_code: 'lodz' })).toMatchObject({ discount: '5.00' });
    expect(await quote(4, { promotion_code: 'año27' })).toBe('422 promotion_not_applicable');
    expect(await quote(30, { promotion_code: 'NOPE' })).toBe('422 promotion_not_applicable');
  });

  test('a promotion runs from its start up to, not including, its end', async () => {
    const start = server.clock.now() + HOUR_MS;
    await promote({ starts_at: isoTime(start), ends_at: isoTime(start + HOUR_MS) });
    const discounts = [];
    for (const time of [start - 1, start, start + HOUR_MS - 1, start + HOUR_MS]) {
      server.clock.set(time);
      discounts.push((await quote(10)).discount);
    }
    expect(discounts).toEqual(['0.00', '1.00', '1.00', '0.00']);
  });

  test('racing orders never take more uses than there are', async () => {
    await promote({ code: 'TWO', max_uses: 2 });
    expect(tally(await times(8, () => order({ promotion_code: 'two' })))).toEqual({ 201: 2, '422 promotion_not_applicable': 6 });
    expect(await usesOf()).toEqual([2]);
  });

  test('a use is given back when its order is rejected, cancelled or closed', async () => {
    await promote({});
    const [rejected, cancelled, accepted] = await times(3, () => placeOrder(shop));
    await shop.staff.post(`/orders/${rejected.id}/transition`, { to: 'rejected', reject_reason: 'Sin stock' });
    await cancelled.customer.post('/customer/order/cancel');
    await shop.staff.post(`/orders/${accepted.id}/transition`, { to: 'accepted', prep_minutes: 5 });
    expect(await usesOf()).toEqual([1]);
    await times(2, () => shop.staff.send('POST', `/orders/${accepted.id}/close`, { reason: 'Nobody home' }));
    expect(await usesOf()).toEqual([0]);
  });

  test('a change must leave a valid promotion', async () => {
    const { id } = await promote({ kind: 'fixed', value: 95 });
    const fieldErrorsOf = async change => (await shop.owner.send('PATCH', `/promotions/${id}`, change)).body.error?.fields;
    expect(await fieldErrorsOf({ kind: 'percent' })).toEqual({ value: 'must be at most 90' });
    expect(await fieldErrorsOf({ ends_at: '2019-01-01T00:00:00Z' })).toEqual({ ends_at: 'must come after the start' });
    expect(await fieldErrorsOf({ kind: 'percent', value: 90, active: false })).toBeUndefined();
    expect((await quote(10)).promotion_id).toBeNull();
  });

  test.each([
    ['Friday 01:00', '2027-03-12T01:00+01:00', false],
    ['Friday 18:00', '2027-03-12T18:00+01:00', true],
    ['Saturday 01:00', '2027-03-13T01:00+01:00', true],
    ['Saturday 02:00', '2027-03-13T02:00+01:00', false],
  ])("with hours of Friday 18:00–02:00, on %s in the shop's time zone", async (_name, time, isOpen) => {
    await shop.owner.put('/hours', { items: [{ weekday: 5, open: '18:00', close: '02:00' }] });
    server.clock.set(time);
    expect((await server.customerApp.get(`/customer/businesses/${shop.business.id}`)).open_now).toBe(isOpen);
    expect(await order({})).toBe(isOpen ? '201' : '422 business_closed');
  });

  test('the Closed switch, or having no hours, stops new orders but not those in hand', async () => {
    const { id } = await placeOrder(shop);
    await shop.owner.patch('/business', { is_closed: true });
    expect(await order({})).toBe('422 business_closed');
    await shop.owner.patch('/business', { is_closed: false });
    await shop.owner.put('/hours', { items: [] });
    expect(await order({})).toBe('422 business_closed');
    expect(await shop.staff.outcome('POST', `/orders/${id}/transition`, { to: 'accepted', prep_minutes: 20 })).toBe('200');
  });

  test('the server prices the order, and refuses another total than expected', async () => {
    expect((await placeOrder(shop, { total: '0.01', subtotal: '0.01', expected_total: 5 })).order.total).toBe('5.00');
    expect(await order({ expected_total: '4.99' })).toBe('409 price_changed');
  });
});
