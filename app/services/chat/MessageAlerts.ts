import type { Thread } from '@merchant-delivery/domain/threads';
import { t } from 'i18next';
import { latestFirst, type ThreadStoreState } from '../../stores/threadStore';
import { threadTitle } from '../../utils/threadTitle';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { ReadingService } from './ReadingService';
import type { ThreadService } from './ThreadService';

/** After a long time offline, the badge tells the rest. */
const MOST_AT_ONCE = 3;

/** Announces messages that nobody is looking at, however the app learnt of them, until any device has read them. */
export class MessageAlerts implements LiveService {
  /** The threads whose notification may still show. */
  private readonly announced = new Set<string>();
  private unsubscribe?: () => void;

  constructor(
    private readonly parts: Pick<ChannelParts, 'alerts'>,
    private readonly threads: ThreadService,
    private readonly reading: ReadingService
  ) {}

  async start(): Promise<void> {
    this.unsubscribe = this.threads.store.subscribe((state, before) => this.check(state, before));
  }

  stop(): void {
    this.unsubscribe?.();
    for (const threadId of this.announced) this.dismiss(threadId);
  }

  private check({ threads }: ThreadStoreState, before: ThreadStoreState): void {
    // What was unread when the app started is no news.
    if (before.load !== 'fresh' || threads === before.threads) return;
    for (const threadId of this.announced) if (!threads[threadId]?.unread) this.dismiss(threadId);
    const news = Object.values(threads).filter(thread => this.isNews(thread, before.threads[thread.id]));
    for (const thread of news.sort(latestFirst).slice(0, MOST_AT_ONCE)) this.announce(thread);
  }

  private isNews(thread: Thread, before: Thread | undefined): boolean {
    if (thread.unread === 0 || thread.last_seq <= (before?.last_seq ?? 0)) return false;
    const hasIncoming = thread.last_message?.sender_side !== this.threads.side || thread.unread > (before?.unread ?? 0);
    return hasIncoming && !this.reading.isOnScreen(thread.id);
  }

  private announce(thread: Thread): void {
    const { id: threadId, last_message: last, order_number: number, unread: count } = thread;
    this.announced.add(threadId);
    this.parts.alerts.chime({
      title: `${threadTitle(thread)} · ${t('orders.named', { number })}`,
      body: last && last.sender_side !== this.threads.side ? last.body : t('chat.newCount', { count }),
      target: { screen: 'Thread', threadId },
    });
  }

  private dismiss(threadId: string): void {
    this.announced.delete(threadId);
    this.parts.alerts.dismiss({ screen: 'Thread', threadId });
  }
}
