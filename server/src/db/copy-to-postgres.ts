import { createHash } from 'node:crypto';
import type Sqlite from 'better-sqlite3';
import { CompiledQuery } from 'kysely';
import { StartupError } from '../startup-error';
import type { Queries } from './database';

type Values = unknown[];

interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Few enough for a batch of photos to fit in memory. */
const BATCH_ROWS = 100;

/** A table comes after those that it refers to. Each engine keeps its own list of migrations. */
function tablesOf(source: Sqlite.Database): Table[] {
  const namesFrom = (query: string, ...args: string[]): string[] =>
    source
      .prepare<string[], string>(query)
      .pluck()
      .all(...args);
  const ordered = new Set<string>();
  function add(name: string): void {
    namesFrom('select "table" from pragma_foreign_key_list(?) where "table" <> ?', name, name).forEach(add);
    ordered.add(name);
  }
  namesFrom("select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name <> 'schema_migrations'").forEach(add);
  const columnsOf = source.prepare<[string], Table['columns'][number]>('select name, type from pragma_table_info(?)');
  return [...ordered].map(name => ({ name, columns: columnsOf.all(name) }));
}

const columnList = ({ columns }: Table): string => columns.map(({ name }) => `"${name}"`).join(', ');
const selectAll = (table: Table): string => `select ${columnList(table)} from "${table.name}"`;

async function run(tx: Queries, text: string, parameters: Values = []): Promise<Record<string, unknown>[]> {
  return (await tx.execute(CompiledQuery.raw(text, parameters))).rows as Record<string, unknown>[];
}

/** A count and a checksum of rows, whatever their order and whichever engine gave them. */
class Tally {
  rows = 0;
  checksum = 0n;

  add(values: Values): void {
    const hash = createHash('sha256');
    for (const value of values) hash.update(Buffer.isBuffer(value) ? value : JSON.stringify(value)).update('\0');
    this.checksum += BigInt(`0x${hash.digest('hex')}`);
    this.rows++;
  }
}

function asPostgresReads({ columns }: Table, values: Values): Values {
  return values.map((value, index) => {
    const { type } = columns[index]!;
    if (value === null) return null;
    return type === 'json' ? JSON.parse(String(value)) : type === 'boolean' ? value === 1 : value;
  });
}

async function copyTable(source: Sqlite.Database, tx: Queries, table: Table): Promise<Tally> {
  const tally = new Tally();
  const batch: Values[] = [];
  async function flush(): Promise<void> {
    let count = 0;
    const rows = batch.map(values => `(${values.map(() => `$${++count}`).join(', ')})`);
    if (count > 0) await run(tx, `insert into "${table.name}" (${columnList(table)}) values ${rows.join(', ')}`, batch.splice(0).flat());
  }
  for (const values of source.prepare<[], Values>(selectAll(table)).raw().iterate()) {
    tally.add(asPostgresReads(table, values));
    if (batch.push(values) === BATCH_ROWS) await flush();
  }
  await flush();
  return tally;
}

async function readBack(tx: Queries, table: Table): Promise<Tally> {
  const tally = new Tally();
  await run(tx, `declare copied cursor for ${selectAll(table)}`);
  for (let rows; (rows = await run(tx, `fetch ${BATCH_ROWS} from copied`)).length > 0;) {
    for (const row of rows) tally.add(Object.values(row));
  }
  await run(tx, 'close copied');
  return tally;
}

/** Both databases must have the newest schema. Every value is read back and compared. Gives the number of rows. */
export async function copyToPostgres(source: Sqlite.Database, tx: Queries): Promise<number> {
  const tables = tablesOf(source);
  for (const table of tables) {
    const [row] = await run(tx, `${selectAll(table)} limit 1`);
    if (row) throw new StartupError('DATABASE_URL holds data already. Name a new, empty database that no server has run on.');
  }
  // Otherwise the feed's trigger would run for every event in the one commit.
  await run(tx, 'set constraints all immediate');
  let rows = 0;
  for (const table of tables) {
    const [sent, stored] = [await copyTable(source, tx, table), await readBack(tx, table)];
    if (sent.checksum !== stored.checksum) throw new StartupError(`The copy of ${table.name} differs from the original. Nothing was kept.`);
    rows += sent.rows;
  }
  return rows;
}
