import { boardTabOf, dueAt, type BoardTab } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { LoadState } from '../../stores/loadState';
import { latestFinishedFirst } from '../../stores/orderStore';
import { logIfUnexpected } from '../../utils/errors';
import { matchesSearch } from '../../utils/orderSearch';
import { useIsOffline } from '../device/useConnection';

const SEARCH_AFTER_MS = 250;

export interface OrderBoard {
  /** What the tab lists. */
  orders: Order[];
  counts: Record<BoardTab, number>;
  hasAnyOrder: boolean;
  load: LoadState;
  isSearching: boolean;
  /** The server did not answer, so only the orders on the device were searched. */
  isSearchLocal: boolean;
  reload: () => void;
  loadMore: () => void;
}

/** An order that is on its way is due no more, and goes last. */
function dueFirst(one: Order, other: Order): number {
  const [first, second] = [dueAt(one), dueAt(other)];
  return first && second ? Date.parse(first) - Date.parse(second) : Number(first === null) - Number(second === null);
}

/** On top: in New the longest wait, in Active what is due first, and in Done the last one finished. */
function sortIntoTabs(orders: Order[]): Record<BoardTab, Order[]> {
  const tabs: Record<BoardTab, Order[]> = { new: [], active: [], done: [] };
  for (const order of orders.sort((a, b) => a.number - b.number)) tabs[boardTabOf(order)].push(order);
  tabs.active.sort(dueFirst);
  tabs.done.sort(latestFinishedFirst);
  return tabs;
}

export function useOrderBoard(tab: BoardTab, query: string): OrderBoard {
  const { orders: service, board } = useWorkspace();
  const { orders, load, search: heldSearch } = useStore(service.store);
  const tabs = useMemo(() => sortIntoTabs(Object.values(orders)), [orders]);
  const search = tab === 'done' ? heldSearch : null;
  const isOffline = useIsOffline();
  const isSearchLocal = search !== null && (search.load === 'failed' || (search.load === 'loading' && isOffline));

  const listed = useMemo(() => {
    if (!search) return tabs[tab];
    const found = new Set(search.ids);
    return tabs.done.filter(order => (isSearchLocal ? matchesSearch(order, search.query) : found.has(order.id)));
  }, [search, isSearchLocal, tabs, tab]);

  useEffect(() => {
    const timer = setTimeout(() => void board.search(query), query ? SEARCH_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [board, query]);

  return {
    orders: listed,
    counts: { new: tabs.new.length, active: tabs.active.length, done: tabs.done.length },
    hasAnyOrder: Object.values(tabs).some(list => list.length > 0),
    load: search && !isSearchLocal ? search.load : load,
    isSearching: search !== null,
    isSearchLocal,
    reload: () => void (search ? board.search(query) : board.refresh()),
    loadMore: () => tab === 'done' && void board.loadMoreFinished().catch(logIfUnexpected),
  };
}

/** The tab that the board shows. It turns to an order that is opened beside it, and then stays when that order moves on. */
export function useBoardTab(openId: string | undefined): [BoardTab, (tab: BoardTab) => void] {
  const opened = useStore(useWorkspace().orders.store, state => state.orders[openId ?? '']);
  const [tab, setTab] = useState<BoardTab>('new');
  const [turnedToId, setTurnedToId] = useState<string>();
  if (opened && opened.id !== turnedToId) {
    setTurnedToId(opened.id);
    setTab(boardTabOf(opened));
  }
  return [tab, setTab];
}

export const useNewOrderCount = (): number =>
  useStore(useWorkspace().orders.store, state => Object.values(state.orders).filter(order => boardTabOf(order) === 'new').length);
