import { createStore } from 'zustand/vanilla';
import { log } from '../../utils/log';
import type { ForegroundStore } from './foreground';
import type { TakeWakeLock } from './wakeLock';

/** Why a screen that should stay on may turn off. A browser that refused may allow it after a tap. */
export type ScreenAwakeError = 'refused' | 'unsupported';

/** Keeps the screen on while anything asks for that. With no push vendor, an app that sleeps hears nothing. */
export class ScreenAwakeService {
  readonly store = createStore<{ error: ScreenAwakeError | null }>(() => ({ error: null }));
  private holders = 0;
  private release: (() => Promise<void>) | null = null;
  private lastChange = Promise.resolve();

  constructor(
    private readonly takeLock: TakeWakeLock | null,
    private readonly foreground: ForegroundStore
  ) {
    // A browser drops the lock of a hidden page, so it is taken again on each return.
    foreground.subscribe(() => this.retry());
  }

  /** Holds the screen on until the returned function is called. */
  hold(): () => void {
    this.holders++;
    this.retry();
    return () => {
      this.holders--;
      this.retry();
    };
  }

  /** Takes the lock if it is wanted and not held, or lets go of one that is no longer wanted. */
  retry(): void {
    this.lastChange = this.lastChange.then(() => this.change()).catch(log.warn);
  }

  private async change(): Promise<void> {
    const { release, takeLock } = this;
    if (this.holders === 0 || !this.foreground.getState().isInFront) {
      this.release = null;
      this.report(null);
      return release?.();
    }
    if (!takeLock) return this.report('unsupported');
    this.release ??= await takeLock(() => this.lose()).catch(() => null);
    this.report(this.release ? null : 'refused');
  }

  private lose(): void {
    this.release = null;
    this.report('refused');
  }

  private report(error: ScreenAwakeError | null): void {
    if (error !== this.store.getState().error) this.store.setState({ error });
  }
}
