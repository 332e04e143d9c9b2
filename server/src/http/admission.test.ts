import { setImmediate as nextTurn } from 'node:timers/promises';
import { Admission } from './admission';

let admission, started;
beforeEach(() => {
  admission = new Admission();
  started = [];
});

afterEach(() => jest.restoreAllMocks());

const run = (kind, name = kind, work = async () => {}) => admission.run(kind, () => (started.push(name), work()));

test('on an idle server a handshake starts in the same turn, and of a crowd only a few do', async () => {
  const all = Promise.all(Array.from({ length: 20 }, () => run('handshake')));
  await nextTurn();
  expect(started).toHaveLength(8);
  await all;
});

test('connections that wait to be accepted go first, but not for ever', async () => {
  jest.spyOn(performance, 'now').mockReturnValue(1000);
  await run('read');
  void run('handshake');
  for (let turn = 0; turn < 5; turn++) await nextTurn(admission.noteConnection());
  expect(started).toEqual(['read']);
  performance.now.mockReturnValue(1050);
  await nextTurn(admission.noteConnection());
  expect(started).toEqual(['read', 'handshake']);
});

test('apps that are in are served before more are let in', async () => {
  await Promise.all([run('handshake'), run('handshake'), run('read'), run('read')]);
  expect(started).toEqual(['read', 'read', 'handshake', 'handshake']);
});

test('a flood of reads does not keep handshakes out', async () => {
  await Promise.all([...Array.from({ length: 100 }, () => run('read')), run('handshake')]);
  expect(started.indexOf('handshake')).toBeLessThanOrEqual(20);
});

test('reads that hang hold up the others only for a moment', async () => {
  for (let count = 0; count < 20; count++) void run('read', 'hanging', () => new Promise(() => {}));
  await run('handshake');
  expect(started).toHaveLength(21);
});

test('work that left the queue never starts', async () => {
  void run('handshake', 'first');
  const leave = admission.add('handshake', async () => void started.push('left'));
  expect([leave(), leave()]).toEqual([true, false]);
  await nextTurn();
  await run('handshake', 'last');
  expect(started).toEqual(['first', 'last']);
});
