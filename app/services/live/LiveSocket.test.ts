import { LiveSocket } from './LiveSocket';
import { ServerClock } from './ServerClock';

let sockets, live;
beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  live = new LiveSocket(() => sockets[sockets.push({ send: jest.fn(), close: jest.fn() }) - 1], new ServerClock());
  live.start();
});
afterEach(() => jest.useRealTimers());

test('a socket that opens after it was given up, as on Android, is closed again', () => {
  live.reconnect();
  for (const socket of sockets) socket.onopen();
  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([2, 0]);
});

test('reads that keep failing do not put off the refetch', () => {
  sockets[0].onmessage({ data: JSON.stringify({ type: 'ready', data: { now: new Date() } }) });
  const onResync = jest.fn();
  live.on('resync', onResync);
  for (let second = 0; second < 6; second++) {
    live.resyncSoon();
    jest.advanceTimersByTime(1000);
  }
  expect(onResync).toHaveBeenCalledTimes(2);
});
