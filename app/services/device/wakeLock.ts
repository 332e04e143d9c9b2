import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on, and gives the function that lets it sleep. `onLost` is for a browser, which may take the lock back. */
export type TakeWakeLock = (onLost: () => void) => Promise<() => Promise<void>>;

/** `null` where the platform has no such lock. */
export const takeWakeLock: TakeWakeLock | null = async () => {
  await activateKeepAwakeAsync();
  return () => deactivateKeepAwake();
};
