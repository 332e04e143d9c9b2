// Several screens show these. The web build puts code that two screens import into the first load, which customers pay for too.
import { lazyScreen } from '../../components/lazyScreen';

export const LazyOrderPane = lazyScreen(() => import('./OrderPane'));

export const LazyAssignRiderSheet = lazyScreen(async () => ({ default: (await import('./AssignRiderSheet')).AssignRiderSheet }));
