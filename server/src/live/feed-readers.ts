/** The requests that wait in this process for the customer app's feed to grow. They hold no database connection. */
export class FeedReaders {
  /** Take it before reading, so that an event stored during the read is not slept through. */
  wakeUps = 0;
  private isClosed = false;
  private readonly waiting = new Set<(shouldRead: boolean) => void>();

  /** Resolves to whether the feed is worth reading again: not once the time is up, or the server is stopping. */
  async wait(wakeUpsSeen: number, timeoutMs: number): Promise<boolean> {
    if (this.isClosed || timeoutMs <= 0) return false;
    if (this.wakeUps !== wakeUpsSeen) return true;
    return new Promise(resolve => {
      const finish = (shouldRead: boolean): void => {
        clearTimeout(timer);
        this.waiting.delete(finish);
        resolve(shouldRead);
      };
      const timer = setTimeout(finish, timeoutMs, false);
      this.waiting.add(finish);
    });
  }

  wake(): void {
    this.wakeUps++;
    for (const finish of this.waiting) finish(true);
  }

  close(): void {
    this.isClosed = true;
    for (const finish of this.waiting) finish(false);
  }
}
