import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. A browser may decline, and then the screen sleeps as usual. */
export function keepAwake(tag: string): () => void {
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(() => {});
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
