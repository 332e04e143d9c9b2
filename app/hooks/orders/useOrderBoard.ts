import { boardTabOf, type BoardTab } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { LoadState } from '../../stores/loadState';
import { logIfUnexpected } from '../../utils/errors';

const SEARCH_AFTER_MS = 250;

export interface OrderBoard {
  /** What the tab lists. */
  orders: Order[];
  counts: Record<BoardTab, number>;
  load: LoadState;
  isSearching: boolean;
  reload: () => void;
  loadMore: () => void;
}

/** New and Active are queues, with the longest wait on top; Done is a history, with the latest on top. */
function sortIntoTabs(orders: Order[]): Record<BoardTab, Order[]> {
  const tabs: Record<BoardTab, Order[]> = { new: [], active: [], done: [] };
  for (const order of orders.sort((a, b) => a.number - b.number)) tabs[boardTabOf(order)].push(order);
  tabs.done.reverse();
  return tabs;
}

export function useOrderBoard(tab: BoardTab, query: string): OrderBoard {
  const { orders: service, board } = useWorkspace();
  const { orders, load, search: heldSearch } = useStore(service.store);
  const tabs = useMemo(() => sortIntoTabs(Object.values(orders)), [orders]);
  const search = tab === 'done' ? heldSearch : null;

  useEffect(() => {
    const timer = setTimeout(() => void board.search(query), query ? SEARCH_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [board, query]);

  return {
    orders: useMemo(() => search?.ids.flatMap(id => orders[id] ?? []) ?? tabs[tab], [search, orders, tabs, tab]),
    counts: { new: tabs.new.length, active: tabs.active.length, done: tabs.done.length },
    load: search?.load ?? load,
    isSearching: search !== null,
    reload: () => void (search ? board.search(query) : board.refresh()),
    loadMore: () => tab === 'done' && void board.loadMoreFinished().catch(logIfUnexpected),
  };
}

export const useNewOrderCount = (): number =>
  useStore(useWorkspace().orders.store, state => Object.values(state.orders).filter(order => boardTabOf(order) === 'new').length);
