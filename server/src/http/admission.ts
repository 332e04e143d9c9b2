// After a restart every app connects and refetches at once. That work waits here, and starts a few pieces in each turn of the event
// loop, so that orders and messages are served in between. On an idle server it starts in the turn in which it came.

/** Below the size of PostgreSQL's pool, so that other requests find a connection. */
const MAX_RUNNING = 8;
/** Work that takes longer stops counting, so that a few slow reads cannot hold up the rest. */
const COUNTS_FOR_MS = 100;
/** Apps that were let in are served first. An app reads less than this, so only a flood of reads makes it matter. */
const MAX_READS_BEFORE_HANDSHAKE = 20;

/** A flood of connections holds the work back for no longer than this at a time. */
const MAX_PAUSE_MS = 50;

type Kind = 'read' | 'handshake';

export class Admission {
  private readonly waiting: Record<Kind, Set<() => void>> = { read: new Set(), handshake: new Set() };
  private running = 0;
  private readsInARow = 0;
  private isTurnDue = false;
  private hasAccepted = false;
  private startedAt = 0;

  run<Result>(kind: Kind, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => this.add(kind, () => work().then(resolve, reject)));
  }

  /** `work` must not reject. The returned function takes it out of the queue, and tells whether it was still there. */
  add(kind: Kind, work: () => Promise<void>): () => boolean {
    const start = (): void => void this.count(work());
    this.waiting[kind].add(start);
    this.awaitTurn();
    return () => this.waiting[kind].delete(start);
  }

  /**
   * Node accepts one connection in each turn of the event loop. While more are coming the turns must be short, or they would wait
   * in the system's queue until their apps had given up.
   */
  noteConnection(): void {
    this.hasAccepted = true;
  }

  private takeTurn(): void {
    const isAccepting = this.hasAccepted && performance.now() - this.startedAt < MAX_PAUSE_MS;
    this.hasAccepted = this.isTurnDue = false;
    if (isAccepting) return this.awaitTurn();
    while (this.startNext());
  }

  private awaitTurn(): void {
    if (this.isTurnDue) return;
    this.isTurnDue = true;
    setImmediate(() => this.takeTurn());
  }

  private startNext(): boolean {
    const { read, handshake } = this.waiting;
    const isHandshakeNext = handshake.size > 0 && (read.size === 0 || this.readsInARow >= MAX_READS_BEFORE_HANDSHAKE);
    const queue = isHandshakeNext ? handshake : read;
    const [start] = queue;
    if (!start || this.running >= MAX_RUNNING) return false;
    queue.delete(start);
    this.readsInARow = isHandshakeNext ? 0 : this.readsInARow + 1;
    this.startedAt = performance.now();
    start();
    return true;
  }

  private async count(work: Promise<void>): Promise<void> {
    this.running++;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, COUNTS_FOR_MS);
      void work.then(() => resolve(clearTimeout(timer)));
    });
    this.running--;
    this.awaitTurn();
  }
}
