import type { Side, Thread } from '@merchant-delivery/domain/threads';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChannel } from '../../contexts/ServicesContext';
import type { Reader } from '../../services/chat/ReadingService';
import { isEnoughToOpen, NO_MESSAGES } from '../../stores/messageLog';
import { transcriptOf, type TranscriptRow } from '../../stores/transcript';
import { errorText } from '../../utils/errors';
import { useIsOffline } from '../device/useConnection';
import { useThread } from './useThreadList';

export interface Transcript {
  thread: Thread | undefined;
  /** `null` until there is enough to open on. */
  rows: TranscriptRow[] | null;
  /** Why there is not. */
  error: string | null;
  hasOlder: boolean;
  retry: () => void;
  loadOlder: () => void;
  /** Takes the last message in sight. */
  see: (seq: number) => void;
}

export const useChatSide = (): Side => useChannel().chat.viewer.side;

/** A thread's bubbles, live. Nothing counts as seen unless the thread `isShown`. */
export function useTranscript(threadId: string, isShown: boolean): Transcript {
  const { threads, reading, outbox, viewer } = useChannel().chat;
  const thread = useThread(threadId);
  const log = useStore(threads.store, state => state.logs[threadId] ?? NO_MESSAGES);
  const outgoing = useStore(
    outbox.store,
    useShallow(state => state.outgoing.filter(({ thread_id }) => thread_id === threadId))
  );
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const reader = useRef<Reader>(null);
  const sight = useRef({ seq: 0, isShown });

  useEffect(() => {
    const opened = reading.open(threadId);
    reader.current = opened;
    return () => opened.close();
  }, [reading, threadId]);

  useEffect(() => {
    setError(null);
    reading.load(threadId).then(
      () => setIsOpen(true),
      error => setError(errorText(error))
    );
  }, [reading, threadId, attempt]);

  const see = useCallback((seq: number) => {
    sight.current.seq = seq;
    reader.current?.see(sight.current.isShown ? seq : null);
  }, []);

  useEffect(() => {
    sight.current.isShown = isShown;
    see(sight.current.seq);
  }, [see, isShown]);

  const isShowingCache = (isOffline || error !== null) && log.length + outgoing.length > 0;
  if (!isOpen && thread && (isShowingCache || isEnoughToOpen(log, thread))) setIsOpen(true);

  return {
    thread,
    rows: useMemo(() => (thread && isOpen ? transcriptOf(thread, log, outgoing, viewer) : null), [thread, isOpen, log, outgoing, viewer]),
    error,
    hasOlder: (log[0]?.seq ?? 1) > 1,
    retry: () => setAttempt(attempt + 1),
    loadOlder: useCallback(() => reading.loadOlder(threadId), [reading, threadId]),
    see,
  };
}
