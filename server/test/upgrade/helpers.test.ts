import { MIGRATIONS } from '../../src/db/migrations/list';
import { allowNull } from '../../src/db/migrations/allow-null';
import { fillColumn } from '../../src/db/migrations/fill-column';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { ENGINES, storageOn } from '../suite';
import { queryStorage } from './old-database';

const TABLES = `
create table boxes (id text primary key, size double precision not null check (size > 0), name text not null, label text);
create unique index boxes_by_name on boxes (name);
create table lids (box_id text not null references boxes on delete cascade);
insert into boxes with recursive counted (n) as (select 1 union all select n + 1 from counted where n < 2500)
  select 'id' || n, n, 'box' || n, null from counted;
insert into lids values ('id1'), ('id2')`;

test.each(ENGINES)('a migration on %s can fill a column and make one nullable, and keeps the rest of the table', async engine => {
  const storage = await storageOn(engine);
  MIGRATIONS.push(TABLES, async database => {
    await fillColumn<{ name: string }>(database, {
      table: 'boxes',
      column: 'label',
      from: ['name'],
      valueOf: row => row.name.toUpperCase(),
    });
    await allowNull(database, 'boxes', ['size']);
  });
  await (await openDatabase(readSettings(storage)).finally(() => MIGRATIONS.splice(-2))).close();

  const query = (sql: string) => queryStorage(storage, sql);
  expect(await query('select id from boxes where label = upper(name)')).toHaveLength(2500);
  await query("insert into boxes values ('a', null, 'a', null)");
  for (const values of ["-1, 'b'", '1, null', "1, 'a'"]) {
    await expect(query(`insert into boxes values ('b', ${values}, null)`)).rejects.toMatchObject({
      message: expect.stringMatching(/constraint/),
    });
  }
  await query("delete from boxes where id = 'id1'");
  expect(await query('select box_id from lids')).toEqual([{ box_id: 'id2' }]);
});
