import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useChannel } from '../../contexts/ServicesContext';
import type { ThreadSearch } from '../../services/chat/ThreadSearchService';
import { useIsOffline } from '../device/useConnection';

const TYPING_PAUSE_MS = 200;

/** The hits for what is typed. Those of the last search stay until the next ones are in. */
export function useThreadSearch(typed: string): ThreadSearch & { loadMore: () => void } {
  const { search, threads } = useChannel().chat;
  const isOffline = useIsOffline();

  // It runs again when the connection comes back, to replace what was found on the device.
  useEffect(() => {
    const timer = setTimeout(() => void search.find(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search, typed, isOffline]);

  useEffect(() => () => search.clear(), [search]);

  const found = useStore(search.store);
  const held = useStore(threads.store, state => state.threads);
  // The store's copy knows what was read or written since the search.
  const items = useMemo(() => found.items.map(hit => ({ ...hit, ...held[hit.id] })), [found.items, held]);
  return { ...found, items, loadMore: () => void search.findMore() };
}
