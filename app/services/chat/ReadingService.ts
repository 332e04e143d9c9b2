import { DEFAULT_PAGE_LIMIT, MAX_PAGE_LIMIT, type Page } from '@merchant-delivery/domain/paging';
import type { Message, Thread } from '@merchant-delivery/domain/threads';
import { firstLacking, reachingDownFrom, unbrokenUntil } from '../../stores/messageLog';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { BackgroundTasks } from './BackgroundTasks';
import type { ThreadService } from './ThreadService';

/** Read messages that are loaded above the first unread one. */
const LEAD_IN = 20;

/** A screen's hold on a thread. */
export interface Reader {
  /** The `seq` of each message that is in view, or `null` while a screen or a dialog covers the thread. */
  see(seqs: readonly number[] | null): void;
  /** Whether the message has been in view while the app was in front. */
  hasSeen(seq: number): boolean;
  close(): void;
}

interface View {
  threadId: string;
  inView: readonly number[] | null;
  seen: Set<number>;
}

/** Keeps the messages of open threads whole, and tells the server what has been seen. */
export class ReadingService implements LiveService {
  private readonly views = new Set<View>();
  /** Until its first pages are in, an open thread's gaps are not worth filling. */
  private readonly loading: string[] = [];
  private unsubscribes: (() => void)[] = [];

  constructor(
    private readonly parts: Pick<ChannelParts, 'api' | 'live' | 'foreground'>,
    private readonly tasks: BackgroundTasks,
    private readonly threads: ThreadService
  ) {}

  async start(): Promise<void> {
    const { live, foreground } = this.parts;
    const syncAll = (): void => this.views.forEach(({ threadId }) => this.sync(threadId));
    this.unsubscribes = [this.threads.store.subscribe(syncAll), foreground.subscribe(syncAll)];
    live.on('resync', () => this.views.forEach(({ threadId }) => this.threads.reload(threadId)));
  }

  stop(): void {
    this.unsubscribes.forEach(unsubscribe => unsubscribe());
  }

  open(threadId: string): Reader {
    const view: View = { threadId, inView: null, seen: new Set() };
    const unpin = this.threads.pin(threadId);
    // Offline, this may be all there is to show.
    const latest = this.threads.find(threadId)?.last_message;
    if (latest) this.threads.receive(threadId, [latest]);
    this.views.add(view);
    return {
      see: seqs => {
        view.inView = seqs;
        this.sync(threadId);
      },
      hasSeen: seq => view.seen.has(seq),
      close: () => {
        this.views.delete(view);
        unpin();
      },
    };
  }

  isOnScreen(threadId: string): boolean {
    return this.viewsOf(threadId).some(view => this.isWatched(view));
  }

  /** Fetches what a thread opens on: the messages from just above its first unread one or a search's hit, or else its latest. */
  async load(threadId: string, hitSeq = Infinity): Promise<void> {
    this.loading.push(threadId);
    try {
      const [latest] = await Promise.all([this.page(threadId), this.threads.load(threadId)]);
      const { unread = 0, read_seq = 0 } = this.threads.find(threadId) ?? {};
      const leadIn = Math.max(0, Math.min(unread > 0 ? read_seq : Infinity, hitSeq) - LEAD_IN);
      const startsTooLate = (latest[0]?.seq ?? 1) > leadIn + 1;
      const earlier = startsTooLate ? await this.page(threadId, leadIn, MAX_PAGE_LIMIT) : [];
      const fetched = [...earlier, ...latest];
      this.threads.receive(threadId, fetched);
      const log = reachingDownFrom(this.threads.logOf(threadId), fetched[0]?.seq ?? 0);
      this.threads.store.setState(({ logs }) => ({ logs: { ...logs, [threadId]: log } }));
    } finally {
      this.loading.splice(this.loading.indexOf(threadId), 1);
      this.sync(threadId);
    }
  }

  loadOlder(threadId: string): void {
    const oldest = this.threads.logOf(threadId)[0]?.seq ?? 1;
    const after = Math.max(0, oldest - 1 - DEFAULT_PAGE_LIMIT);
    this.tasks.run(`older ${threadId}`, async () => {
      const isStillOldest = this.threads.logOf(threadId)[0]?.seq === oldest;
      if (oldest > 1 && isStillOldest) this.threads.receive(threadId, await this.page(threadId, after, oldest - 1 - after));
    });
  }

  private viewsOf(threadId: string): View[] {
    return [...this.views].filter(view => view.threadId === threadId);
  }

  private isWatched({ inView }: View): boolean {
    return inView !== null && this.parts.foreground.getState().isInFront;
  }

  private sync(threadId: string): void {
    for (const view of this.viewsOf(threadId)) if (this.isWatched(view)) view.inView?.forEach(seq => view.seen.add(seq));
    if (!this.parts.live.isOnline) return;
    if (this.lacking(threadId) !== null) this.tasks.run(`fill ${threadId}`, () => this.fill(threadId));
    if (this.dueMark(threadId) !== null) this.tasks.run(`read ${threadId}`, () => this.markRead(threadId));
  }

  private lacking(threadId: string): number | null {
    const thread = this.threads.find(threadId);
    const isOpen = this.viewsOf(threadId).length > 0 && !this.loading.includes(threadId);
    const log = this.threads.logOf(threadId);
    return thread && isOpen ? firstLacking(log, thread, this.threads.side) : null;
  }

  /** One page. It changes the store, which asks for the next if more is lacking. */
  private async fill(threadId: string): Promise<void> {
    const seq = this.lacking(threadId);
    if (seq !== null) this.threads.receive(threadId, await this.page(threadId, seq - 1, MAX_PAGE_LIMIT));
  }

  /** The read marker covers everything before it, so it stops at the first message that is missing or was not seen. */
  private dueMark(threadId: string): number | null {
    const thread = this.threads.find(threadId);
    if (!thread?.unread) return null;
    const [log, views] = [this.threads.logOf(threadId), this.viewsOf(threadId)];
    const whole = unbrokenUntil(log, thread);
    let mark = null;
    for (const { seq, sender_side } of log) {
      if (seq <= thread.read_seq || sender_side === this.threads.side) continue;
      if (seq > whole || !views.some(view => view.seen.has(seq))) break;
      mark = seq;
    }
    return mark;
  }

  private async markRead(thread_id: string): Promise<void> {
    const seq = this.dueMark(thread_id);
    if (seq !== null)
      await this.threads.fetch(async (): Promise<Thread[]> => [await this.parts.live.request('message.read', { thread_id, seq })]);
  }

  private async page(threadId: string, after?: number, limit?: number): Promise<Message[]> {
    return (await this.parts.api.get<Page<Message>>(`/threads/${encodeURIComponent(threadId)}/messages`, { after, limit })).items;
  }
}
