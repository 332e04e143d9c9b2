import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RequestErrorCode } from '../utils/errors';

/** A message that the server has not confirmed. */
export interface Outgoing {
  id: string;
  thread_id: string;
  body: string;
  written_at: number;
  /** The thread's last `seq` when it was written: if the server has it, it has it after that. */
  after_seq: number;
  /** `null` while it is on its way. */
  errorCode: RequestErrorCode | null;
}

interface Outbox {
  /** Oldest first. */
  outgoing: readonly Outgoing[];
  /** By thread. */
  drafts: Record<string, string>;
}

export const createOutboxStore = (): StoreApi<Outbox> => createStore<Outbox>(() => ({ outgoing: [], drafts: {} }));
