import type { Order } from '@merchant-delivery/domain/orders';
import { DEFAULT_PAGE_LIMIT, type Page } from '@merchant-delivery/domain/paging';
import { afterFailedLoad } from '../../stores/loadState';
import { dropUnlisted, LatestRequest } from '../../stores/mergeResponse';
import { latestFinishedFirst, withOrders, type OrdersById, type OrderStoreState, type OrderSearch } from '../../stores/orderStore';
import type { ChannelParts, LiveService } from '../live/Channel';
import { followChanges } from '../live/followChanges';
import type { OrderService } from './OrderService';

/** Every unfinished order, and the latest finished ones. */
function worthCaching({ orders }: OrderStoreState): Order[] {
  const all = Object.values(orders);
  const finished = all.filter(order => order.finished_at !== null).sort(latestFinishedFirst);
  return [...all.filter(order => order.finished_at === null), ...finished.slice(0, DEFAULT_PAGE_LIMIT)];
}

/** The shop's lists: all unfinished orders, finished ones page by page, and the search among those. */
export class OrderBoardService implements LiveService {
  private readonly listRequest = new LatestRequest();

  constructor(
    private readonly parts: Pick<ChannelParts, 'api' | 'live' | 'cache'>,
    private readonly orders: OrderService
  ) {}

  private get store(): OrderService['store'] {
    return this.orders.store;
  }

  async start(): Promise<void> {
    const { live, cache } = this.parts;
    live.on('resync', () => void this.refresh());
    live.on('resync', () => void this.refreshSearch());
    followChanges(live, ['orders'], () => this.refreshSearch());
    cache.mirror('orders', this.store, worthCaching);
    const cached = await cache.read<Order[]>('orders');
    if (cached) this.store.setState(state => ({ orders: withOrders(state.orders, cached), load: 'cached' }));
  }

  async refresh(): Promise<void> {
    const before = this.store.getState().orders;
    try {
      const lists = Promise.all([this.parts.api.getAll<Order>('/orders', { finished: false }), this.finishedPage()]);
      await this.listRequest.run(lists, ([unfinished, finished]) =>
        this.replace(before, [...unfinished, ...finished.items], finished.next)
      );
    } catch (error) {
      this.store.setState(state => ({ load: afterFailedLoad(state.load) }));
      this.parts.live.refetchAfter(error, 'board', () => this.refresh());
    }
  }

  async loadMoreFinished(): Promise<void> {
    const { search, nextFinished } = this.store.getState();
    if (search) return search.next ? this.continueSearch(search) : undefined;
    if (!nextFinished) return;
    const { items, next } = await this.finishedPage(nextFinished);
    if (this.store.getState().nextFinished !== nextFinished) return;
    this.store.setState(state => ({ orders: withOrders(state.orders, items), nextFinished: next }));
  }

  async search(typed: string): Promise<void> {
    const query = typed.trim();
    const search: OrderSearch | null = query ? { query, ids: [], next: null, load: 'loading' } : null;
    this.store.setState({ search });
    if (search) await this.continueSearch(search);
  }

  /** An order that has just finished is on the first page, so the later pages stay as they are. */
  private async refreshSearch(): Promise<void> {
    const query = this.store.getState().search?.query;
    const page = query ? await this.searchPage(null, query) : undefined;
    const { search, orders } = this.store.getState();
    if (!page || !search || search.query !== query) return;
    const ids = [...new Set([...page.items.map(order => order.id), ...search.ids])];
    const next = search.load === 'fresh' && search.ids.length > page.items.length ? search.next : page.next;
    this.store.setState({ orders: withOrders(orders, page.items), search: { query, ids, next, load: 'fresh' } });
  }

  private async continueSearch(search: OrderSearch): Promise<void> {
    const page = await this.searchPage(search.next, search.query);
    if (this.store.getState().search !== search) return;
    if (!page) return this.store.setState({ search: { ...search, load: afterFailedLoad(search.load) } });
    const ids = [...new Set([...search.ids, ...page.items.map(order => order.id)])];
    this.store.setState(state => ({
      orders: withOrders(state.orders, page.items),
      search: { ...search, ids, next: page.next, load: 'fresh' },
    }));
  }

  private searchPage(cursor: string | null, query: string): Promise<Page<Order> | void> {
    return this.finishedPage(cursor, query).catch(error => this.parts.live.refetchAfter(error, 'search', () => this.refreshSearch()));
  }

  private finishedPage(cursor?: string | null, q?: string): Promise<Page<Order>> {
    return this.parts.api.get('/orders', { finished: true, sort: 'finished_at', cursor, q });
  }

  /** The fetched lists replace the old ones. Orders that are on screen, or that changed while the lists were loading, stay. */
  private replace(before: OrdersById, fetched: Order[], nextFinished: string | null): void {
    this.store.setState(state => {
      const listed = new Set([...fetched.map(order => order.id), ...(state.search?.ids ?? [])]);
      const kept = dropUnlisted(state.orders, before, ({ id }) => listed.has(id) || this.orders.isWatched(id));
      return { orders: withOrders(kept, fetched, before), nextFinished, load: 'fresh' };
    });
  }
}
