import type { Page } from '@merchant-delivery/domain/paging';
import { foldText, searchWordsOf } from '@merchant-delivery/domain/text';
import type { ListedThread } from '@merchant-delivery/domain/threads';
import { createStore } from 'zustand/vanilla';
import { LatestRequest } from '../../stores/mergeResponse';
import { latestFirst } from '../../stores/threadStore';
import { logIfUnexpected } from '../../utils/errors';
import type { ChannelParts } from '../live/Channel';
import type { ThreadService } from './ThreadService';

export interface ThreadSearch extends Page<ListedThread> {
  /** What the items were found by. */
  query: string;
  /** The server did not answer, so the items come from the threads on the device. */
  isPartial: boolean;
}

const NO_SEARCH: ThreadSearch = { query: '', items: [], next: null, isPartial: false };

/** The hits of the latest search. They stay out of the thread store, which would list them among the latest chats. */
export class ThreadSearchService {
  readonly store = createStore<ThreadSearch>(() => NO_SEARCH);
  private readonly request = new LatestRequest();

  constructor(
    private readonly parts: Pick<ChannelParts, 'api'>,
    private readonly threads: ThreadService
  ) {}

  async find(query: string): Promise<void> {
    await this.request.run(this.page(query, null), page =>
      this.store.setState({ query, isPartial: !page, ...(page ?? { items: this.findOnDevice(query), next: null }) })
    );
  }

  async findMore(): Promise<void> {
    const { query, items, next } = this.store.getState();
    if (next === null || this.request.isLoading) return;
    await this.request.run(
      this.page(query, next),
      page => page && this.store.setState({ items: [...items, ...page.items], next: page.next })
    );
  }

  clear(): void {
    this.request.cancel();
    this.store.setState(NO_SEARCH);
  }

  private page(q: string, cursor: string | null): Promise<Page<ListedThread> | void> {
    return this.parts.api.get<Page<ListedThread>>('/threads', { q, cursor }).catch(logIfUnexpected);
  }

  private findOnDevice(query: string): ListedThread[] {
    const words = searchWordsOf(query);
    const holdsWords = (text: string): boolean => words.every(word => foldText(text).includes(word));
    const hits = Object.values(this.threads.store.getState().threads).flatMap(thread => {
      if (!thread.last_message) return [];
      const match = [...this.threads.logOf(thread.id), thread.last_message].findLast(message => holdsWords(message.body));
      return match || holdsWords(`${thread.title} #${thread.order_number}`) ? [{ ...thread, match }] : [];
    });
    return hits.sort(latestFirst);
  }
}
