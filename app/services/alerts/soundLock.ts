/** Whether the platform holds sound back until the user taps something. Only a browser does. */
export const hasSoundLock: boolean = false;

export const isSoundLockError = (_error: unknown): boolean => false;
