import { DAY_MS, isoTime } from '@merchant-delivery/domain/time';
import { startTestServer } from './harness';
import { foundBusiness, freshEmail, openShop } from './shop';

let server, cast, owner;
const signInAs = async email =>
  server.anonymous.with({ token: (await server.anonymous.post('/auth/verify', { email, code: '000000' })).token });

beforeAll(async () => {
  server = await startTestServer({ demo: true });
  cast = await server.anonymous.get('/demo/cast');
  owner = await signInAs(cast.owner_email);
});
afterAll(() => server.close());

test('any e-mail signs in with 000000, and with nothing else', async () => {
  expect((await (await signInAs(freshEmail())).get('/me')).memberships).toEqual([]);
  expect(await server.anonymous.outcome('POST', '/auth/verify', { email: freshEmail(), code: '000001' })).toBe('401 unauthenticated');
  expect((await server.anonymous.get('/config')).demo).toBe(true);
});

test('the bakery is open, with a month of finished orders, a free rider and a true clock', async () => {
  expect((await server.customerApp.get('/customer/businesses')).items).toMatchObject([{ id: cast.business.id, open_now: true }]);
  const day = ago => isoTime(Date.now() - ago * DAY_MS).slice(0, 10);
  expect((await owner.get(`/reports?from=${day(28)}&to=${day(2)}`)).per_day.filter(({ orders }) => orders === 0)).toEqual([]);
  expect((await owner.get('/orders?finished=false')).items).toEqual([]);
  expect((await owner.get('/riders')).items).toHaveLength(1);
  expect(Math.abs(server.clock.now() - Date.now())).toBeLessThan(1000);
});

test('its latest chats each end in another sentence', async () => {
  const past = (await owner.all('/threads')).filter(thread => thread.read_only).slice(0, 8);
  expect(new Set(past.map(thread => thread.last_message.body)).size).toBe(8);
});

test('a sample order fits any shop that can take one, and says what is missing otherwise', async () => {
  const shop = await openShop(server);
  await shop.owner.patch(`/zones/${shop.zone.id}`, { min_order: 80 });
  await shop.owner.patch('/business', { lat: 0, lng: 0 });
  expect(await server.anonymous.outcome('POST', '/demo/orders', { business_id: shop.business.id })).toBe('201');
  const { business } = await foundBusiness(server);
  expect(await server.anonymous.outcome('POST', '/demo/script', { business_id: business.id })).toBe('422 product_unavailable');
});

test('the script brings orders, customer messages and a moving rider', async () => {
  const socket = await owner.socket();
  expect(await server.anonymous.outcome('POST', '/demo/script', { business_id: cast.business.id })).toBe('204');
  const [first, second] = [await socket.next('rider.location'), await socket.next('rider.location')];
  expect([first.lat, first.lng]).not.toEqual([second.lat, second.lng]);
  expect([socket.heard('order.new').length, socket.heard('message.new').length]).toEqual([2, 2]);
});

test('the clock moves, runs on from there, and open apps follow', async () => {
  const socket = await owner.socket();
  const before = server.clock.now();
  const { now } = await server.anonymous.post('/demo/clock', { advance_ms: DAY_MS });
  expect(Date.parse(now)).toBeGreaterThanOrEqual(before + DAY_MS);
  expect((await socket.next('pong')).now >= now).toBe(true);
  expect(await server.anonymous.post('/demo/clock', { now: '2020-01-01T01:00:00+01:00' })).toEqual({ now: '2020-01-01T00:00:00.000Z' });
  for (const body of [{}, { advance_ms: 1e18 }, { now: 'soon' }])
    expect(await server.anonymous.outcome('POST', '/demo/clock', body)).toBe('400 invalid');
});

test('a session that is used while the clock is set back still works once the clock returns', async () => {
  const moveTo = now => server.anonymous.post('/demo/clock', { now });
  await moveTo('2030-01-01T00:00:00Z');
  const user = await signInAs(freshEmail());
  for (const now of ['2029-01-01T00:00:00Z', '2030-01-02T00:00:00Z']) {
    await moveTo(now);
    expect(await user.outcome('GET', '/me')).toBe('200');
  }
});
