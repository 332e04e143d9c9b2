import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 20_000;

/** Polls until `probe` gives something truthy. An error counts as "not yet". */
export async function eventually<Value>(probe: () => Value | Promise<Value>, what = String(probe)): Promise<NonNullable<Value>> {
  let cause;
  for (const deadline = performance.now() + PATIENCE_MS; performance.now() < deadline; await sleep(10)) {
    try {
      const value = await probe();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}
