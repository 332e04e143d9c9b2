import { sql } from 'kysely';
import { isAmong, prepared } from '../src/db/prepared';
import { ENGINES, HAS_POSTGRES, serverOn, times } from './suite';

describe.each(ENGINES)('reads on %s', engine => {
  const server = serverOn(engine);

  test('of many that arrive together, each gets its own answer or its own error, and no connection stays taken', async () => {
    const broken = prepared(queries => queries.selectFrom('no_such_table').selectAll());
    const echo = prepared((queries, { n }) => queries.selectNoFrom(sql`cast(${n} as integer)`.as('n')));
    const answerTo = n =>
      (n % 7 === 0 ? broken : echo)(server.context.reader, { n }).then(
        ([row]) => row.n,
        () => 'failed'
      );
    // More rounds than the pool has connections.
    for (let round = 0; round < 12; round++) {
      expect(await times(40, answerTo)).toEqual(Array.from({ length: 40 }, (_, index) => (index % 7 === 0 ? 'failed' : index)));
    }
  });

  test('a prepared read finds any text in a list, and gives it back as it was stored and in order', async () => {
    const names = ['a,b', 'b"c', "c'd", 'd\\e', 'e{f}', 'f 🥐\n', 'null'];
    await server.context.write(({ tx }) =>
      tx
        .insertInto('secrets')
        .values(names.map(name => ({ name, value: name })))
        .execute()
    );
    const find = prepared((queries, { names }) =>
      queries
        .selectFrom('secrets')
        .select('value')
        .where(isAmong(queries, 'name', names))
        .orderBy('name', 'desc')
    );
    expect(await find(server.context.reader, { names })).toEqual(names.toReversed().map(value => ({ value })));
    expect(await find(server.context.reader, { names: [] })).toEqual([]);
  });
});

(HAS_POSTGRES ? describe : describe.skip)('a read on PostgreSQL', () => {
  const server = serverOn('PostgreSQL');

  test('whose connection is ended does not take the next one with it', async () => {
    const { reader } = server.context;
    for (let round = 0; round < 5; round++) {
      await expect(sql`select pg_terminate_backend(pg_backend_pid())`.execute(reader)).rejects.toMatchObject({ code: 'unavailable' });
      expect((await sql`select 1 as n`.execute(reader)).rows).toEqual([{ n: 1 }]);
    }
  });
});
