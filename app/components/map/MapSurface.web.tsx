import { lazyScreen } from '../lazyScreen';

// A map whose code cannot be fetched offers Retry, and leaves the rest of its screen working.
export const MapSurface = lazyScreen(() => import('./LeafletMap'));
