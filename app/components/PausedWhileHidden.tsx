import type { PropsWithChildren, ReactNode } from 'react';

/** A phone keeps the layout of a covered screen, so only the web build has work to do. */
export const PausedWhileHidden = ({ children }: PropsWithChildren<{ isShown: boolean }>): ReactNode => children;
