/** Calls back with whether the platform holds sound back until the user taps something. Only a browser does. */
export function watchSoundLock(listener: (isLocked: boolean) => void): void {
  listener(false);
}
