// The server behind and in front of the programs that docs/operations.md names. A test is skipped where its program is missing.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import WebSocket from 'ws';
import { makeCertificate } from './certificate';
import { Client } from './client';
import { startTestServer } from './harness';
import { noisePicture } from './pictures';
import { createDatabase, freePort, queryPostgres, startCluster } from './postgres';
import { finishCommand, startProcess, stopProcesses } from './process';
import { freshEmail, openShop, orderAt, say } from './shop';
import { HAS_POSTGRES, hasProgram, PROGRAM_ENV, tally, tempFolder, testIf, times } from './suite';
import { eventually } from './wait';

jest.setTimeout(90_000);

const started = [];
function start(program, args, extraEnv = {}) {
  const child = spawn(program, args, { env: { ...PROGRAM_ENV, ...extraEnv }, stdio: 'ignore' });
  const exited = once(child, 'exit');
  started.push(() => child.kill('SIGKILL') && exited);
}
afterEach(async () => {
  await stopProcesses();
  for (const stop of started.splice(0).reverse()) await stop();
});

async function expectMainJob(target) {
  const shop = await openShop(target);
  const socket = await shop.staff.socket();
  const { id, customer, thread_id, assignment } = await orderAt(shop, 'picked_up');
  await say(customer, thread_id, 'Ring twice');
  const photo = await shop.rider.upload('proof', await noisePicture(1200, 1000).jpeg().toBuffer());
  await shop.rider.patch(`/assignments/${assignment.id}`, { status: 'delivered', proof_photo_url: photo.body.url });
  expect((await socket.next('message.new')).body).toBe('Ring twice');
  expect((await socket.next('order.updated', ({ status }) => status === 'delivered')).id).toBe(id);
  expect(await customer.get(photo.body.url)).toHaveLength(photo.body.bytes);
  return shop;
}

testIf(hasProgram('caddy') && hasProgram('openssl'))("behind Caddy, with the manual's configuration", async () => {
  const folder = tempFolder();
  const { cert, certFile, keyFile } = makeCertificate(folder);
  const [plainPort, tlsPort] = [await freePort(), await freePort()];
  const server = await startTestServer({ env: { PUBLIC_URL: `https://localhost:${tlsPort}`, TRUST_PROXY: '127.0.0.1' } });
  started.push(() => server.close());

  const manual = readFileSync(join(__dirname, '../../docs/operations.md'), 'utf8');
  const site = /^orders\.example\.com \{\n([^}]*)\}/m.exec(manual)[1].replace('127.0.0.1:4000', new URL(server.url).host);
  const sites = [`http://127.0.0.1:${plainPort} {\n${site}`, `https://localhost:${tlsPort} {\ntls ${certFile} ${keyFile}\n${site}`];
  const config = ['{\nadmin off\nauto_https off\nocsp_stapling off\n}', ...sites.map(text => `${text}bind 127.0.0.1\n}`)];
  writeFileSync(join(folder, 'Caddyfile'), config.join('\n'));
  start('caddy', ['run', '--config', join(folder, 'Caddyfile')], { HOME: folder, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder });

  const anonymous = new Client(`http://127.0.0.1:${plainPort}`);
  await eventually(() => anonymous.get('/health'));
  const shop = await expectMainJob({ ...server, url: anonymous.url, anonymous, customerApp: server.customerApp.at(anonymous.url) });

  const overTls = { ca: cert, family: 4 };
  const [response] = await once(get(`https://localhost:${tlsPort}/health`, overTls), 'response');
  expect([response.resume().statusCode, response.headers]).toMatchObject([200, { 'strict-transport-security': expect.any(String) }]);
  const socket = new WebSocket(`wss://localhost:${tlsPort}/ws`, ['bearer', shop.owner.token], overTls);
  expect(JSON.parse((await once(socket, 'message'))[0]).type).toBe('ready');
  socket.terminate();

  // Caddy replaces the address that a client claims, so claiming others does not escape a limit.
  const body = { email: freshEmail() };
  const ask = index => anonymous.with({ headers: { 'x-forwarded-for': `192.0.2.${index}` } }).outcome('POST', '/auth/start', body);
  expect(tally(await times(6, ask))).toEqual({ 204: 5, '429 rate_limited': 1 });
});

testIf(HAS_POSTGRES && hasProgram('pgbouncer'))('through PgBouncer in session mode', async () => {
  const direct = new URL(await createDatabase());
  const [folder, port] = [tempFolder(), await freePort()];
  const settings = `[databases]\nshop = host=127.0.0.1 port=${direct.port} dbname=${direct.pathname.slice(1)} user=postgres
[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =\nauth_type = any\npool_mode = session\n`;
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  // PgBouncer refuses to run as root.
  start('pgbouncer', [...(process.getuid() === 0 ? ['--user=nobody'] : []), join(folder, 'pgbouncer.ini')]);
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${port}/shop`;
  await eventually(() => queryPostgres(DATABASE_URL, 'select 1'));
  await expectMainJob(await startProcess({ DATABASE_URL }));
});

testIf(HAS_POSTGRES && hasProgram('openssl'))('PostgreSQL with a private authority is trusted only once sslrootcert names it', async () => {
  const certificate = makeCertificate(tempFolder());
  const cluster = await startCluster({ certificate });
  started.push(() => cluster.remove());
  const DATABASE_URL = `${cluster.url.replace('127.0.0.1', 'localhost')}?sslmode=verify-full`;
  expect(await finishCommand(['serve'], { DATABASE_URL })).toEqual({ code: 1, output: expect.stringMatching(/self-signed certificate/) });
  await expectMainJob(await startProcess({ DATABASE_URL: `${DATABASE_URL}&sslrootcert=${certificate.certFile}` }));
});
