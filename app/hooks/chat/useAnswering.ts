import type { Message, Thread } from '@merchant-delivery/domain/threads';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChannel } from '../../contexts/ServicesContext';
import { NO_MESSAGES } from '../../stores/messageLog';
import { useAction, type Action } from '../forms/useAction';

/** It covers the messages that the screen knows of. One that arrives meanwhile keeps the thread waiting. */
export function useMarkDone({ id, last_seq }: Thread): Action<[]> {
  const { threads } = useChannel().chat;
  return useAction(() => threads.markDone(id, last_seq));
}

/** The shop's messages that the other side has not read, oldest first. */
export function useNotReadByPeer({ id, peer_read_seq }: Thread): Message[] {
  return useStore(
    useChannel().chat.threads.store,
    useShallow(({ logs }) => (logs[id] ?? NO_MESSAGES).filter(({ seq, sender_side }) => sender_side === 'merchant' && seq > peer_read_seq))
  );
}
