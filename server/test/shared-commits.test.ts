import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { ApiError } from '@merchant-delivery/domain/errors';
import { eventFor } from '../src/live/broadcasts';
import { openShop, placeOrder } from './shop';
import { ENGINES, serverOn, tally, times } from './suite';

describe.each(ENGINES)('sends that arrive together on %s', engine => {
  const server = serverOn(engine, { env: { RATE_LIMIT_FACTOR: '100' } });
  let shop, threadIds, socket;
  beforeEach(async () => {
    shop = await openShop(server);
    threadIds = (await times(12, () => placeOrder(shop))).map(order => order.thread_id);
    socket = await shop.owner.socket();
  });
  const send = (thread_id, id = randomUUID()) => socket.outcome('message.send', { id, thread_id, body: 'Hello' });
  const stored = async () => (await Promise.all(threadIds.map(id => shop.owner.all(`/threads/${id}/messages`)))).flat();

  test('a refused one takes none of the others with it', async () => {
    const strangers = (await placeOrder(await openShop(server))).thread_id;
    const outcomes = await Promise.all([strangers, ...threadIds, randomUUID()].map(id => send(id)));
    expect(outcomes).toEqual(['not_found', ...Array(12).fill('ack'), 'not_found']);
    expect(await stored()).toHaveLength(12);
  });

  test('of several with one id, one is stored, and the rest are stored and heard once each', async () => {
    const contested = randomUUID();
    const outcomes = await Promise.all(threadIds.map((id, index) => send(id, index % 3 === 0 ? contested : undefined)));
    expect(tally(outcomes)).toEqual({ ack: 9, id_reused: 3 });
    await send(threadIds[1]);
    await socket.next('message.new', ({ seq }) => seq === 2);
    const ids = messages => messages.map(({ id }) => id).sort();
    expect(ids(socket.heard('message.new'))).toEqual(ids(await stored()));
    expect((await shop.owner.all('/threads')).map(thread => thread.last_seq).sort()).toEqual([...Array(8).fill(1), 2]);
  });

  test('two senders who go through the same threads in opposite orders leave no gap in any', async () => {
    const other = await shop.staff.socket();
    const sendAsOther = thread_id => other.outcome('message.send', { id: randomUUID(), thread_id, body: 'Hi' });
    const rounds = await times(5, () => Promise.all([...threadIds.map(id => send(id)), ...threadIds.toReversed().map(sendAsOther)]));
    expect(tally(rounds.flat())).toEqual({ ack: 120 });
    expect((await stored()).map(({ seq }) => seq)).toEqual(threadIds.flatMap(() => [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]));
  });

  const insert = (tx, name) => tx.insertInto('secrets').values({ name, value: '' }).execute();
  const refuse = () => Promise.reject(new ApiError('forbidden'));
  const crash = () => Promise.reject(new TypeError('A bug'));
  test.each([
    ['changes a row and then refuses', (tx, name) => insert(tx, name).then(refuse)],
    ['changes a row in raw SQL and then refuses', (tx, name) => sql`insert into secrets values (${name}, '')`.execute(tx).then(refuse)],
    ['changes a row and then meets a bug', (tx, name) => insert(tx, name).then(crash)],
    ['refuses before any change', refuse],
    ['meets a bug before any change', crash],
    ['runs a broken statement', tx => tx.selectFrom('no_such_table').selectAll().execute()],
  ])('a write that %s leaves no row and no event, and fails alone', async (_title, misbehave) => {
    const names = [randomUUID(), randomUUID(), randomUUID()];
    const write = (name, act) =>
      server.context.write(
        async ({ tx, emit }) => {
          emit(eventFor([shop.business.id], 'pong', { now: name }));
          await act(tx, name);
        },
        { locksOnly: name }
      );
    const outcomes = await Promise.allSettled(names.map((name, index) => write(name, index === 1 ? misbehave : insert)));
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);

    const kept = [names[0], names[2]].sort();
    const rows = await server.context.reader.selectFrom('secrets').select('name').where('name', 'in', names).orderBy('name').execute();
    expect(rows.map(({ name }) => name)).toEqual(kept);
    await send(threadIds[0]);
    await socket.next('message.new');
    expect(
      socket
        .heard('pong')
        .map(({ now }) => now)
        .sort()
    ).toEqual(kept);
  });
});
