import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between the server and its database. What is open while it hangs stays open, and silent, for good. */
export async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const ends = [];
  let isHanging = false;
  const relay = createServer({ allowHalfOpen: true }, near => {
    ends.push(near.on('error', () => {}));
    if (isHanging) return;
    const far = connect(Number(port), hostname).on('error', () => {});
    ends.push(near.pipe(far));
    far.pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    hang() {
      isHanging = true;
      for (const end of ends) end.unpipe();
    },
    mend: () => (isHanging = false),
    close() {
      for (const end of ends) end.destroy();
      relay.close();
    },
  };
}
