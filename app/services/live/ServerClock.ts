import { createStore } from 'zustand/vanilla';

/** Smaller corrections are the network's jitter, and not worth a redraw. */
const JUMP_MS = 1000;

/** The server's time. Every time rule in the app reads this clock, so a device that is a day off behaves the same. */
export class ServerClock {
  /** Changes whenever the clock jumps. */
  readonly store = createStore(() => ({ jumps: 0 }));
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  sync(serverNow: string): void {
    const correctionMs = Date.parse(serverNow) - this.now();
    this.offsetMs += correctionMs;
    if (Math.abs(correctionMs) >= JUMP_MS) this.store.setState(({ jumps }) => ({ jumps: jumps + 1 }));
  }
}
