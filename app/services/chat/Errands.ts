import { mayWorkLater, tolerate } from '../../utils/failure';
import type { LiveService } from '../live/Channel';
import type { LiveSocket } from '../live/LiveSocket';

type Errand = () => Promise<void>;

/**
 * Background calls, one at a time for each name. One that is asked for while it runs goes again afterwards, as its answer
 * may predate the reason for asking. One that fails goes again at the next resync.
 */
export class Errands implements LiveService {
  private readonly waiting = new Map<string, Errand>();
  private readonly running = new Set<string>();
  private readonly failed = new Map<string, Errand>();

  constructor(private readonly live: Pick<LiveSocket, 'on' | 'resyncSoon'>) {}

  async start(): Promise<void> {
    this.live.on('resync', () => this.failed.forEach((errand, name) => this.run(name, errand)));
  }

  run(name: string, errand: Errand): void {
    this.waiting.set(name, errand);
    if (!this.running.has(name)) void this.work(name);
  }

  private async work(name: string): Promise<void> {
    this.running.add(name);
    for (let errand = this.waiting.get(name); errand; errand = this.waiting.get(name)) await this.attempt(name, errand);
    this.running.delete(name);
  }

  private async attempt(name: string, errand: Errand): Promise<void> {
    this.waiting.delete(name);
    this.failed.delete(name);
    try {
      await errand();
    } catch (error) {
      tolerate(error);
      if (!mayWorkLater(error)) return;
      this.failed.set(name, errand);
      this.live.resyncSoon();
    }
  }
}
