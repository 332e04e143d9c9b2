import { DAY_MS, MINUTE_MS } from '@merchant-delivery/domain/time';
import { hire, openShop, orderAt, signIn } from './shop';
import { ENGINES, serverOn } from './suite';

describe.each(ENGINES)('the roster on %s', engine => {
  const server = serverOn(engine);
  let shop;
  beforeEach(async () => void (shop = await openShop(server, { riders: 5 })));
  const roster = async (of = shop) => (await of.staff.get('/riders?all=true')).items;
  const stateOf = async ({ id }, of = shop) => (await roster(of)).find(({ rider_id }) => rider_id === id).state;

  test('lists every active rider with their state, while the plain list stays as it was', async () => {
    const [rita, remy, , resting, removed] = shop.riders;
    await resting.put('/rider/status', { available: false });
    await shop.owner.patch(`/members/${removed.id}`, { active: false });
    server.clock.advance(5 * MINUTE_MS + 1);
    const { order } = await orderAt(shop, 'assigned', { rider: remy });
    await rita.patch('/membership', { phone: '600 111 222' });

    expect(await roster()).toMatchObject([
      { display_name: 'Rita', state: 'available', order_id: null, phone: '600 111 222' },
      { display_name: 'Remy', state: 'busy', order_id: order.id, order_number: order.number, phone: null },
      { display_name: 'Rider 3', state: 'unreachable' },
      { display_name: 'Rider 4', state: 'off_duty' },
    ]);
    expect((await shop.staff.get('/riders?all=false')).items).toEqual([
      { rider_id: rita.id, display_name: 'Rita', last_seen: expect.any(String), distance_m: null, located_at: null },
    ]);
  });

  test('a phone is given by its member or the owner, checked, and removed by a blank', async () => {
    const { rider, owner } = shop;
    const atShop = await shop.staff.socket();
    expect(await rider.patch('/membership', { phone: ' +34 600 111 222 ' })).toMatchObject({ id: rider.id, phone: '+34 600 111 222' });
    await atShop.next('shop.changed', ({ topic }) => topic === 'riders');
    expect(await rider.outcome('PATCH', '/membership', { phone: 'ask Sam' })).toMatch(/^400/);
    expect(await owner.patch(`/members/${rider.id}`, { display_name: 'Rita B' })).toMatchObject({ phone: '+34 600 111 222' });
    await owner.patch(`/members/${rider.id}`, { phone: '600 333 444' });
    expect((await rider.get('/me')).memberships).toMatchObject([{ phone: '600 333 444' }]);
    expect(await rider.patch('/membership', { phone: ' ' })).toMatchObject({ phone: null });
  });

  test('a customer never gets the rider’s phone', async () => {
    await shop.rider.patch('/membership', { phone: '600 111 222' });
    const { customer } = await orderAt(shop, 'picked_up');
    const seen = await Promise.all(['/customer/order', '/customer/order/history', '/threads'].map(path => customer.get(path)));
    expect(JSON.stringify(seen)).not.toContain('600 111 222');
  });

  test('signing out of the last session takes a rider off duty in every shop', async () => {
    const { rider } = shop;
    const otherShop = await openShop(server, { riders: 0 });
    const elsewhere = await hire(otherShop, 'rider', 'Rita', rider);
    const tablet = await signIn(server, rider.email);
    await rider.post('/auth/sign-out');
    expect(await stateOf(rider)).toBe('available');

    const atShop = await shop.staff.socket();
    await tablet.post('/auth/sign-out');
    await atShop.next('shop.changed', ({ topic }) => topic === 'riders');
    expect([await stateOf(rider), await stateOf(elsewhere, otherShop)]).toEqual(['off_duty', 'off_duty']);
    expect(await stateOf(shop.riders[1])).toBe('available');
  });

  test('two devices that sign out together leave the rider off duty', async () => {
    const devices = [shop.rider, await signIn(server, shop.rider.email)];
    await Promise.all(devices.map(device => device.post('/auth/sign-out')));
    expect(await stateOf(shop.rider)).toBe('off_duty');
  });

  test('a session that has expired unused keeps nobody on duty', async () => {
    server.clock.advance(20 * DAY_MS);
    const newPhone = await signIn(server, shop.rider.email);
    await shop.staff.get('/me');
    server.clock.advance(11 * DAY_MS);
    await newPhone.post('/auth/sign-out');
    expect(await stateOf(shop.rider)).toBe('off_duty');
  });
});
