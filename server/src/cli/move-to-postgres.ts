import { copyToPostgres } from '../db/copy-to-postgres';
import { openPostgres } from '../db/postgres';
import { openSqlite, openSqliteBesideServer } from '../db/sqlite';
import { readSettings, type Environment } from '../settings';
import { StartupError } from '../startup-error';

/** One transaction: if it fails or is killed, PostgreSQL is left without a row, and it can be run again. */
export async function moveToPostgres(environment: Environment): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(environment);
  if (!DATABASE_URL) throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database that should take the data.');
  const source = openSqliteBesideServer(DATA_DIR);
  // Opened as a server opens it: that upgrades it, and keeps a server from writing during the copy.
  const held = await openSqlite(DATA_DIR);
  const target = await openPostgres(DATABASE_URL);
  try {
    const rows = await target.write(({ tx }) => copyToPostgres(source, tx));
    console.log(`Copied and checked ${rows} rows. Start the server with this DATABASE_URL; ${DATA_DIR} is no longer needed.`);
  } finally {
    source.close();
    await Promise.all([held.close(), target.close()]);
  }
}
