import type { Writable } from 'node:stream';

const uncork = (stream: Writable): void => stream.uncork();

/** Holds what is written until the promises in hand have run, so that it all leaves in one system call. */
export function gatherWrites(stream: Writable): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(uncork, stream);
}
