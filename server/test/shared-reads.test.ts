import { sql } from 'kysely';
import { isAmong, prepared } from '../src/db/prepared';
import { ENGINES, serverOn, times } from './suite';

describe.each(ENGINES)('reads on %s', engine => {
  const server = serverOn(engine);

  test('of many that arrive together, each gets its own answer or its own error, and no connection stays taken', async () => {
    const read = index => (index % 7 === 0 ? sql`select * from no_such_table` : sql`select cast(${index} as integer) as n`);
    const answerTo = index =>
      read(index)
        .execute(server.context.reader)
        .then(
          ({ rows }) => rows[0].n,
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
