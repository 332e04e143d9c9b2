import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Relay {
  url: string;
  /** Breaks every connection, in the middle of whatever it carries, and refuses new ones. */
  drop(): void;
  mend(): void;
  close(): void;
}

/** A loopback relay to the test's server. Unlike a route in the browser, it can fail a request that is half sent. */
export async function startRelay(serverUrl: string): Promise<Relay> {
  const sockets = new Set<Socket>();
  let isDown = false;
  const relay = createServer(device => {
    if (isDown) return void device.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [device, server]) sockets.add(socket.on('error', () => {}));
    device.pipe(server).pipe(device);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  function drop(): void {
    isDown = true;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    drop,
    mend: () => (isDown = false),
    close() {
      drop();
      relay.close();
    },
  };
}
