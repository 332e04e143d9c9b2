import type { StoreApi } from 'zustand/vanilla';
import type { LoadState } from '../stores/loadState';
import { log } from '../utils/log';
import type { LocalRepository } from './LocalRepository';

const WRITE_DELAY_MS = 200;

/** Copies of the server's data, for reading offline. An update of the app drops them, so the user's own work never goes here. */
export class CacheRepository {
  constructor(private readonly folder: LocalRepository) {}

  read<Value>(key: string): Promise<Value | null> {
    return this.folder.read(key);
  }

  /** Writes a copy of the store a moment after each burst of changes. */
  mirror<State extends { load: LoadState }>(key: string, store: StoreApi<State>, copyOf: (state: State) => unknown): void {
    let isDue = false;
    store.subscribe(() => {
      if (isDue) return;
      isDue = true;
      setTimeout(() => {
        isDue = false;
        const state = store.getState();
        if (state.load === 'fresh' || state.load === 'cached') this.folder.write(key, copyOf(state)).catch(log.warn);
      }, WRITE_DELAY_MS);
    });
  }

  seal(): void {
    this.folder.seal();
  }
}
