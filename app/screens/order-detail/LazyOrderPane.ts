import { lazyScreen } from '../../components/lazyScreen';

// Several screens show it. The web build puts code that two screens import into the first load.
export const LazyOrderPane = lazyScreen(() => import('./OrderPane'));
