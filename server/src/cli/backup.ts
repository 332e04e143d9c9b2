import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { openSqliteBesideServer, sqliteFileIn } from '../db/sqlite';
import { readSettings, type Environment } from '../settings';
import { StartupError } from '../startup-error';

/** The copy gets its name only once it is whole and on disk, so a failed backup never replaces a good one. */
export async function backup(environment: Environment, file?: string): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(environment);
  if (!file) throw new StartupError('Name the file to write: merchant-delivery backup FILE');
  if (DATABASE_URL) throw new StartupError('DATABASE_URL is set, and backup copies only the embedded database. Use pg_dump.');
  if (resolve(file).startsWith(resolve(sqliteFileIn(DATA_DIR)))) throw new StartupError(`${file} is the live database. Name another file.`);
  if (!existsSync(dirname(file))) throw new StartupError(`The folder ${dirname(file)} does not exist.`);

  const partial = `${file}.${process.pid}.partial`;
  const source = openSqliteBesideServer(DATA_DIR);
  try {
    const descriptor = openSync(partial, 'wx', 0o600);
    // One read transaction, which a busy server neither waits for nor restarts.
    source.prepare('vacuum into ?').run(partial);
    fsyncSync(descriptor);
    closeSync(descriptor);
    renameSync(partial, file);
  } catch (error) {
    rmSync(partial, { force: true });
    throw new StartupError(`Could not write ${file}: ${(error as Error).message}`);
  } finally {
    source.close();
  }
  console.log(`Wrote ${file}`);
}
