// Writes the files in 0.1.0/, by running that release's own server:
//   git worktree add ../release 4ee1ac2 && (cd ../release && npm ci)
//   npx tsx server/test/upgrade/record.ts ../release
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sqliteFileIn } from '../../src/db/sqlite';
import { createDatabase, findPostgres, startCluster } from '../postgres';
import { Recorder } from './Recorder';
import { fixtureFile } from './recording';
import { playStory } from './story';

async function record(engine: string, env: Record<string, string>, readDatabase: () => Buffer | string): Promise<void> {
  const { startTestServer } = await import(resolve(process.argv[2], 'server/test/harness.ts'));
  const server = await startTestServer({ env });
  server.clock.stop();
  server.clock.set('2027-03-08T11:00:00.000Z');
  const recorder = new Recorder(server);
  const recording = await playStory(recorder)
    .then(() => recorder.finish())
    .finally(() => server.close());
  writeFileSync(fixtureFile(engine, 'recording'), gzipSync(JSON.stringify(recording)));
  writeFileSync(fixtureFile(engine, 'database'), gzipSync(readDatabase()));
}

function dump(url: string): string {
  const program = join(realpathSync(join(findPostgres()!, 'initdb')), '../pg_dump');
  const script = execFileSync(program, ['--inserts', '--no-owner', url], { encoding: 'utf8' });
  // Commands for psql, and settings that an older PostgreSQL does not know.
  return script.replace(/^(\\|SET ).*$/gm, '');
}

async function main(): Promise<void> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'merchant-delivery-'));
  const cluster = await startCluster();
  try {
    await record('SQLite', { DATA_DIR }, () => readFileSync(sqliteFileIn(DATA_DIR)));
    const DATABASE_URL = await createDatabase(cluster.url);
    await record('PostgreSQL', { DATABASE_URL }, () => dump(DATABASE_URL));
  } finally {
    await cluster.remove();
    rmSync(DATA_DIR, { recursive: true });
  }
}

void main();
