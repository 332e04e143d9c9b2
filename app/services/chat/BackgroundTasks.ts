import { mayWorkLater } from '../../utils/errors';
import type { LiveService } from '../live/Channel';
import type { LiveSocket } from '../live/LiveSocket';

type Task = () => Promise<void>;

/**
 * Background calls, one at a time for each name. One that is asked for while it runs goes again afterwards, as its answer
 * may predate the reason for asking. One that fails goes again soon, or at the next resync.
 */
export class BackgroundTasks implements LiveService {
  private readonly waiting = new Map<string, Task>();
  private readonly running = new Set<string>();
  private readonly failed = new Map<string, Task>();

  constructor(private readonly live: Pick<LiveSocket, 'on' | 'refetchAfter'>) {}

  async start(): Promise<void> {
    this.live.on('resync', () => this.failed.forEach((task, name) => this.run(name, task)));
  }

  run(name: string, task: Task): void {
    this.waiting.set(name, task);
    if (!this.running.has(name)) void this.work(name);
  }

  private async work(name: string): Promise<void> {
    this.running.add(name);
    for (let task = this.waiting.get(name); task; task = this.waiting.get(name)) await this.attempt(name, task);
    this.running.delete(name);
  }

  private async attempt(name: string, task: Task): Promise<void> {
    this.waiting.delete(name);
    this.failed.delete(name);
    try {
      await task();
    } catch (error) {
      if (mayWorkLater(error)) this.failed.set(name, task);
      this.live.refetchAfter(error, `chat ${name}`, () => this.failed.get(name) === task && this.run(name, task));
    }
  }
}
