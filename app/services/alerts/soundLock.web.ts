export const hasSoundLock: boolean = true;

export const isSoundLockError = (error: unknown): boolean => error instanceof DOMException && error.name === 'NotAllowedError';
