/** A timeout that can also be run from outside once it is due, since Android pauses JavaScript's timers in the background. */
export class DueTimer {
  private waiting?: { dueAt: number; task: () => void; timer: ReturnType<typeof setTimeout> };

  get isSet(): boolean {
    return this.waiting !== undefined;
  }

  /** Replaces whatever was set before. */
  set(delayMs: number, task: () => void): void {
    this.clear();
    this.waiting = { dueAt: Date.now() + delayMs, task, timer: setTimeout(() => this.run(), delayMs) };
  }

  clear(): void {
    clearTimeout(this.waiting?.timer);
    this.waiting = undefined;
  }

  runIfDue(): void {
    if (this.waiting && Date.now() >= this.waiting.dueAt) this.run();
  }

  private run(): void {
    const task = this.waiting?.task;
    this.clear();
    task?.();
  }
}
