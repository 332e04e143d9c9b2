import { SECOND_MS } from '@merchant-delivery/domain/time';
import { failedWith, tolerate } from '../../utils/failure';
import type { LiveSocket } from '../live/LiveSocket';

const RETRY_AFTER_MS = 2 * SECOND_MS;

/**
 * Background calls, one at a time for each name. One that is asked for while it runs goes again afterwards, as its answer
 * may predate the reason for asking. One that fails on a healthy socket is retried, as no reconnect will come to redo it.
 */
export class Errands {
  private readonly waiting = new Map<string, () => Promise<void>>();
  private readonly running = new Set<string>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly live: Pick<LiveSocket, 'isOnline'>) {}

  run(name: string, errand: () => Promise<void>): void {
    this.waiting.set(name, errand);
    if (!this.running.has(name)) void this.work(name);
  }

  stop(): void {
    this.waiting.clear();
    this.retries.forEach(timer => clearTimeout(timer));
  }

  private async work(name: string): Promise<void> {
    this.running.add(name);
    for (let errand = this.take(name); errand; errand = this.take(name)) await this.attempt(name, errand);
    this.running.delete(name);
  }

  private take(name: string): (() => Promise<void>) | undefined {
    const errand = this.waiting.get(name);
    this.waiting.delete(name);
    return errand;
  }

  private async attempt(name: string, errand: () => Promise<void>): Promise<void> {
    clearTimeout(this.retries.get(name));
    this.retries.delete(name);
    try {
      await errand();
    } catch (error) {
      tolerate(error);
      if (!this.live.isOnline || !failedWith(error, 'no_answer', 'unavailable', 'internal', 'rate_limited')) return;
      const retry = (): void => this.run(name, errand);
      this.retries.set(name, setTimeout(retry, RETRY_AFTER_MS));
    }
  }
}
