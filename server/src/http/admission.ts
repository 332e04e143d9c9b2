// After a restart every app connects and refetches at once. That work waits here, and starts one piece for each turn of the event
// loop, so that orders and messages are served in between. On an idle server nothing waits.

/** Below the size of PostgreSQL's pool, so that other requests find a connection. */
const MAX_RUNNING = 8;
/** Work that takes longer stops counting, so that a few slow reads cannot hold up the rest. */
const COUNTS_FOR_MS = 100;
/** Apps that were let in are served first. An app reads less than this, so only a flood of reads makes it matter. */
const MAX_READS_BEFORE_HANDSHAKE = 20;

type Kind = 'read' | 'handshake';

export class Admission {
  private readonly waiting: Record<Kind, Set<() => void>> = { read: new Set(), handshake: new Set() };
  private running = 0;
  private readsInARow = 0;
  private isTurnTaken = false;

  run<Result>(kind: Kind, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => this.add(kind, () => work().then(resolve, reject)));
  }

  /** `work` must not reject. The returned function takes it out of the queue, and tells whether it was still there. */
  add(kind: Kind, work: () => Promise<void>): () => boolean {
    const start = (): void => void this.count(work());
    this.waiting[kind].add(start);
    this.startNext();
    return () => this.waiting[kind].delete(start);
  }

  private startNext(): void {
    if (this.isTurnTaken || this.running >= MAX_RUNNING) return;
    const { read, handshake } = this.waiting;
    const isHandshakeNext = handshake.size > 0 && (read.size === 0 || this.readsInARow >= MAX_READS_BEFORE_HANDSHAKE);
    const queue = isHandshakeNext ? handshake : read;
    const [start] = queue;
    if (!start) return;
    queue.delete(start);
    this.readsInARow = isHandshakeNext ? 0 : this.readsInARow + 1;
    this.isTurnTaken = true;
    setImmediate(() => {
      this.isTurnTaken = false;
      this.startNext();
    });
    start();
  }

  private async count(work: Promise<void>): Promise<void> {
    this.running++;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, COUNTS_FOR_MS);
      void work.then(() => resolve(clearTimeout(timer)));
    });
    this.running--;
    this.startNext();
  }
}
