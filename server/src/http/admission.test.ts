import { setImmediate as nextTurn } from 'node:timers/promises';
import { Admission } from './admission';

let admission, started;
beforeEach(() => {
  admission = new Admission();
  started = [];
});

const run = (kind, name = kind, work = async () => {}) => admission.run(kind, () => (started.push(name), work()));

test('on an idle server a handshake starts at once, and a second one after other work has had its turn', async () => {
  const both = Promise.all([run('handshake', 'first'), run('handshake', 'second')]);
  expect(started).toEqual(['first']);
  await both;
  expect(started).toEqual(['first', 'second']);
});

test('apps that are in are served before more are let in', async () => {
  await Promise.all([run('handshake'), run('handshake'), run('read'), run('read')]);
  expect(started).toEqual(['handshake', 'read', 'read', 'handshake']);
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
