import { StartupError } from '../startup-error';
import { FIRST_SCHEMA } from './first-schema';

/** Append only: a database's version is the number of these that it has run. */
const MIGRATIONS = [FIRST_SCHEMA];

/** Runs a script of one or more statements; `rows` runs one query. Both are inside a transaction that keeps other starters out. */
interface Scripting {
  run: (script: string) => unknown;
  rows: (query: string) => Promise<unknown[]> | unknown[];
}

export async function migrate({ run, rows }: Scripting): Promise<void> {
  await run('create table if not exists schema_migrations (version integer primary key)');
  const stored = (await rows('select version from schema_migrations')).length;
  if (stored > MIGRATIONS.length) {
    throw new StartupError(
      `The database comes from a newer version of merchant-delivery (schema ${stored}; this one knows ${MIGRATIONS.length}). ` +
        'It was left untouched. Run the newer version, or restore an older backup.'
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= stored) await run(`${script}; insert into schema_migrations values (${index + 1})`);
  }
}
