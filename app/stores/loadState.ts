/** `cached` data is shown while the server has not yet confirmed it. */
export type LoadState = 'loading' | 'cached' | 'fresh' | 'failed';

/** A failed refetch leaves what is on screen; only a first load shows its failure. */
export const afterFailedLoad = (state: LoadState): LoadState => (state === 'loading' ? 'failed' : state);
