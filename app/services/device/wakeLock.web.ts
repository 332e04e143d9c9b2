import type { TakeWakeLock } from './wakeLock';

const take: TakeWakeLock = async onLost => {
  const lock = await navigator.wakeLock.request('screen');
  lock.onrelease = onLost;
  return () => {
    lock.onrelease = null;
    return lock.release();
  };
};

// Browsers offer it over HTTPS and on localhost only.
export const takeWakeLock: TakeWakeLock | null = 'wakeLock' in navigator ? take : null;
