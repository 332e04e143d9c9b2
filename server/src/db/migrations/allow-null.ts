import { sql } from 'kysely';
import type { MigrationDatabase } from './migration';

/** SQLite cannot change a column in place. These are the steps of https://www.sqlite.org/lang_altertable.html#otheralter. */
async function rebuildTable({ run, query }: MigrationDatabase, table: string, change: (columns: string) => string): Promise<void> {
  const parts = await query(
    sql<{ type: string; sql: string }>`select type, sql from sqlite_schema where tbl_name = ${table} and sql is not null`
  );
  const definition = parts.find(part => part.type === 'table')!.sql;
  await run(`
    create table rebuilt ${change(definition.slice(definition.indexOf('(')))};
    insert into rebuilt select * from ${table};
    drop table ${table};
    alter table rebuilt rename to ${table}`);
  for (const part of parts) if (part.type !== 'table') await run(part.sql);
}

function withoutNotNull(columns: string, name: string): string {
  const changed = columns.replace(new RegExp(`([(,]\\s*${name} [a-z ]+?) not null`), '$1');
  if (changed === columns) throw new Error(`There is no "not null" on the column ${name}`);
  return changed;
}

/** Lets these columns hold null. The table keeps its rows, indexes and other constraints. */
export async function allowNull(database: MigrationDatabase, table: string, names: string[]): Promise<void> {
  if (database.engine === 'sqlite') await rebuildTable(database, table, columns => names.reduce(withoutNotNull, columns));
  else await database.run(`alter table ${table} ${names.map(name => `alter ${name} drop not null`).join(', ')}`);
}
