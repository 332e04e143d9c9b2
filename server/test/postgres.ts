// A throwaway PostgreSQL cluster on loopback, from whatever binaries this machine has.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import type { Certificate } from './certificate';

const DEBIAN = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((one, other) => parseFloat(other) - parseFloat(one)) : [];
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...versions.map(version => join(DEBIAN, version, 'bin'))];
  return folders.find(folder => ['initdb', 'pg_ctl', 'postgres'].every(name => existsSync(join(folder, name))));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise(resolve => server.close(resolve));
  return port;
}

export interface Cluster {
  url: string;
  start(): Promise<unknown>;
  /** At once, as in a crash. */
  stop(): Promise<unknown>;
  remove(): Promise<void>;
}

/** Tests leave fsync off: they kill processes, never the machine. Benchmarks ask for `durable`. */
export async function startCluster({
  durable = false,
  certificate,
}: { durable?: boolean; certificate?: Certificate } = {}): Promise<Cluster> {
  const binaries = findPostgres();
  if (!binaries) throw new Error('No PostgreSQL binaries were found');
  const folder = mkdtempSync(join(tmpdir(), 'merchant-delivery-pg-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(join(binaries, name), ['-D', folder, ...args], { cwd: folder, ...user });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${durable ? 'on' : 'off'} -c max_connections=200`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const stop = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await run('initdb', '--no-sync', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C');
  if (certificate) {
    for (const [name, content] of Object.entries({ 'server.crt': certificate.cert, 'server.key': certificate.key })) {
      writeFileSync(join(folder, name), content, { mode: 0o600 });
      if (user) chownSync(join(folder, name), user.uid, user.gid);
    }
    appendFileSync(join(folder, 'postgresql.conf'), 'ssl = on\n');
  }
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export async function queryPostgres(url: string, sql: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/** The URL of a new, empty database. */
export async function createDatabase(clusterUrl = process.env.TEST_POSTGRES_URL!): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(clusterUrl, `create database ${name}`);
  return new URL(name, clusterUrl).href;
}
