import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@merchant-delivery/domain/time';
import { diagnosticsSince } from '../src/features/platform/diagnostics';
import { startTestServer } from './harness';
import { plainPicture } from './pictures';
import { BUSINESS_DRAFT, foundBusiness, freshEmail, hire, openShop, placeOrder, signIn } from './shop';
import { ENGINES, serverOn, tally, times } from './suite';

const LIMITED = '429 rate_limited';
const from = (client, address) => client.with({ headers: { 'x-forwarded-for': `192.0.2.${address}` } });

describe.each(ENGINES)('limits on %s', engine => {
  const server = serverOn(engine);

  test('a sender has 60 messages a minute, over HTTP and the socket together; a repeat and other senders are not held up', async () => {
    const shop = await openShop(server);
    const { thread_id } = await placeOrder(shop);
    const socket = await shop.staff.socket();
    const post = (sender, id = randomUUID()) => sender.send('POST', `/threads/${thread_id}/messages`, { id, body: 'Hello' });
    const frame = () => socket.outcome('message.send', { id: randomUUID(), thread_id, body: 'Hello' });
    const [first] = await times(30, () => post(shop.staff));
    expect(tally(await times(31, frame))).toEqual({ ack: 30, rate_limited: 1 });

    server.clock.advance(45_000);
    expect(await post(shop.staff)).toMatchObject({ outcome: LIMITED, headers: { 'retry-after': '15' } });
    expect([(await post(shop.staff, first.body.id)).status, (await post(shop.owner)).status]).toEqual([200, 201]);
    server.clock.advance(15_000);
    expect((await post(shop.staff)).body.seq).toBe(62);
  });

  test('an e-mail gets 5 codes in 10 minutes from one address', async () => {
    const email = freshEmail();
    const start = address => from(server.anonymous, address).outcome('POST', '/auth/start', { email });
    expect(tally(await times(7, () => start(1)))).toEqual({ 204: 5, [LIMITED]: 2 });
    expect(await start(2)).toBe('204');
    server.clock.advance(10 * MINUTE_MS);
    expect(await start(1)).toBe('204');
  });

  test('an e-mail has 20 wrong tries a day from one address and 100 from all; a new code resets nothing, and sessions go on', async () => {
    const user = await signIn(server);
    const { email } = user;
    const verify = (address, code = '000000') => from(server.anonymous, address).outcome('POST', '/auth/verify', { email, code });
    const freshCode = async () => (await server.anonymous.post('/auth/start', { email })) && server.codeFor(email);
    expect(tally(await times(22, () => verify(1)))).toEqual({ '401 unauthenticated': 20, [LIMITED]: 2 });
    const code = await freshCode();
    expect([await verify(1, code), await verify(2, code)]).toEqual([LIMITED, '200']);

    expect(tally(await times(82, index => verify(2 + (index % 8))))).toEqual({ '401 unauthenticated': 80, [LIMITED]: 2 });
    expect(await verify(50, await freshCode())).toBe(LIMITED);
    expect(await user.outcome('GET', '/me')).toBe('200');
    server.clock.advance(DAY_MS);
    expect(await verify(1, await freshCode())).toBe('200');
  });

  test('one address asks for 100 codes an hour and tries 100 wrong ones, whatever the e-mails', async () => {
    const ask = address => from(server.anonymous, address).outcome('POST', '/auth/start', { email: freshEmail() });
    const guess = address => from(server.anonymous, address).outcome('POST', '/auth/verify', { email: freshEmail(), code: '123456' });
    expect(tally(await times(102, () => ask(60)))).toEqual({ 204: 100, [LIMITED]: 2 });
    expect(tally(await times(102, () => guess(60)))).toEqual({ '401 unauthenticated': 100, [LIMITED]: 2 });
    expect([await ask(61), await guess(61)]).toEqual(['204', '401 unauthenticated']);
    server.clock.advance(HOUR_MS);
    expect(await ask(60)).toBe('204');
  });

  test('a user owns 20 businesses, and a repeat of one of them is no 21st', async () => {
    const user = await signIn(server);
    const first = { ...BUSINESS_DRAFT, id: randomUUID() };
    await user.post('/businesses', first);
    expect(tally(await times(21, () => user.outcome('POST', '/businesses', BUSINESS_DRAFT)))).toEqual({ 201: 19, '409 limit_reached': 2 });
    expect(await user.outcome('POST', '/businesses', first)).toBe('200');
  });

  test('wrong invite codes stop at 10 an hour for a user, and 50 for an address', async () => {
    const { code } = await (await foundBusiness(server)).owner.post('/invites', { role: 'staff' });
    const users = await times(6, () => signIn(server));
    const redeem = (user, address, code = '000000') =>
      from(user, address).outcome('POST', '/invites/redeem', { code, display_name: 'Ivy' });
    for (const user of users.slice(0, 5))
      expect(tally(await times(11, () => redeem(user, 1)))).toEqual({ '422 invite_invalid': 10, [LIMITED]: 1 });
    expect([await redeem(users[0], 2, code), await redeem(users[5], 1, code)]).toEqual([LIMITED, LIMITED]);
    server.clock.advance(HOUR_MS);
    expect(await redeem(users[0], 1, code)).toBe('201');
  });

  test('a clock that is set far back locks nobody out', async () => {
    const { customer, thread_id } = await placeOrder(await openShop(server));
    const email = freshEmail();
    const post = () => customer.outcome('POST', `/threads/${thread_id}/messages`, { id: randomUUID(), body: 'Hello' });
    const start = () => server.anonymous.outcome('POST', '/auth/start', { email });
    await Promise.all([times(60, post), times(5, start)]);
    server.clock.advance(-1000);
    expect([await post(), await start()]).toEqual([LIMITED, LIMITED]);
    server.clock.advance(-DAY_MS);
    expect([await post(), await start()]).toEqual(['201', '204']);
  });

  test('a day of diagnostics holds 1,000 names, and those go on being counted', async () => {
    const nameOf = index => [...String(index)].map(digit => 'abcdefghij'[digit]).join('');
    const report = first =>
      server.anonymous.post('/diagnostics', {
        platform: 'web',
        screens: Array.from({ length: 50 }, (_, index) => ({ screen: nameOf(first + index), count: 1 })),
      });
    for (let first = 0; first < 1100; first += 50) await report(first);
    await report(0);
    const rows = await diagnosticsSince(server.context.reader, 0);
    expect(tally(rows.map(({ count }) => count))).toEqual({ 1: 950, 2: 50 });
  });

  test('a user has 60 uploads an hour, in all their businesses together', async () => {
    const { rider } = await openShop(server);
    const photo = await plainPicture(8, 8).jpeg().toBuffer();
    const upload = async () => (await rider.upload('proof', photo)).outcome;
    expect(tally(await times(61, upload))).toEqual({ 201: 60, [LIMITED]: 1 });
    const { owner } = await foundBusiness(server, {}, rider);
    expect((await owner.upload('product', photo)).outcome).toBe(LIMITED);
    server.clock.advance(HOUR_MS);
    expect(await upload()).toBe('201');
  });
});

test('RATE_LIMIT_FACTOR multiplies a limit, and X-Forwarded-For counts only from a trusted proxy', async () => {
  const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '2', TRUST_PROXY: '' } });
  const body = { email: freshEmail() };
  const outcomes = await times(11, index => from(server.anonymous, index).outcome('POST', '/auth/start', body));
  await server.close();
  expect(tally(outcomes)).toEqual({ 204: 10, [LIMITED]: 1 });
});

test('BUSINESS_CREATORS names who may create a business, and anyone may still join one', async () => {
  const server = await startTestServer({ env: { BUSINESS_CREATORS: 'Marta@example.com, @bakers.example' } });
  const create = async email => (await signIn(server, email)).outcome('POST', '/businesses', BUSINESS_DRAFT);
  const outcomes = [];
  for (const email of ['marta@example.com', 'jo@bakers.example', 'xmarta@example.com', 'jo@fakebakers.example'])
    outcomes.push(await create(email));
  const { owner } = await foundBusiness(server, {}, await signIn(server, 'marta@example.com'));
  const { id } = await hire({ target: server, owner }, 'staff', 'Sam');
  await server.close();
  expect([...outcomes, id]).toEqual(['201', '201', '403 forbidden', '403 forbidden', expect.any(String)]);
});
