import type { StoreApi } from 'zustand/vanilla';
import type { LoadState } from '../stores/loadState';
import { log } from '../utils/log';
import type { LocalRepository } from './LocalRepository';

const WRITE_DELAY_MS = 200;

/**
 * Keeps a copy of server data on the device, written a moment after each burst of changes.
 * What the user typed cannot be fetched again: write that at once instead.
 */
export function keepInCache<State extends { load: LoadState }>(
  store: StoreApi<State>,
  cache: LocalRepository,
  key: string,
  copyOf: (state: State) => unknown
): void {
  let isDue = false;
  store.subscribe(() => {
    if (isDue) return;
    isDue = true;
    setTimeout(() => {
      isDue = false;
      const state = store.getState();
      if (state.load === 'fresh' || state.load === 'cached') cache.write(key, copyOf(state)).catch(log.warn);
    }, WRITE_DELAY_MS);
  });
}
