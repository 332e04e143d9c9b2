import { createContext } from 'react';

/** The id of the thread that stands beside an order, which then needs no button that leads to it. */
export const OpenThreadContext = createContext<string | null>(null);
