import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { findPostgres, startCluster } from './postgres';

export default async function setUp() {
  // Some tests run the bundle. This does nothing when it is up to date.
  execFileSync(process.execPath, ['scripts/run.mjs', 'build', 'gazetteer', 'server'], { cwd: join(__dirname, '../..') });
  if (process.env.TEST_SQLITE_ONLY) return;
  if (!findPostgres()) return void process.stdout.write('\nNo PostgreSQL binaries were found, so the server is tested on SQLite alone.\n');
  globalThis.testCluster = await startCluster();
  process.env.TEST_POSTGRES_URL = globalThis.testCluster.url;
}
