import { isThreadClosed, isWaiting, type Thread } from '@merchant-delivery/domain/threads';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChannel } from '../../contexts/ServicesContext';
import type { LoadState } from '../../stores/loadState';
import { latestFirst, longestWaitFirst } from '../../stores/threadStore';
import { useIsOffline } from '../device/useConnection';

interface ThreadList {
  latest: Thread[];
  waiting: Thread[];
  load: LoadState;
  reload: () => void;
  loadMore: () => void;
}

/** The threads that hold a message, a draft that can still be sent, or a message that failed. */
export function useThreadList(now: number): ThreadList {
  const { threads: service, list, outbox } = useChannel().chat;
  const held = useStore(service.store, state => state.threads);
  const load = useStore(service.store, state => state.load);
  const isOffline = useIsOffline();
  const withError = useStore(
    outbox.store,
    useShallow(({ outgoing }) => outgoing.filter(({ errorCode }) => errorCode).map(({ thread_id }) => thread_id))
  );
  const withDraft = useStore(
    outbox.store,
    useShallow(({ drafts }) => Object.keys(drafts).filter(id => drafts[id]?.trim()))
  );
  const lists = useMemo(() => {
    const isListed = (thread: Thread): boolean =>
      thread.last_message !== null || withError.includes(thread.id) || (withDraft.includes(thread.id) && !isThreadClosed(thread, now));
    const latest = Object.values(held).filter(isListed).sort(latestFirst);
    return { latest, waiting: latest.filter(thread => isWaiting(thread, now)).sort(longestWaitFirst) };
  }, [held, withError, withDraft, now]);
  return {
    ...lists,
    load: load === 'loading' && isOffline ? 'failed' : load,
    reload: () => list.refresh(),
    loadMore: () => list.loadMore(),
  };
}

export const useThread = (id: string): Thread | undefined => useStore(useChannel().chat.threads.store, state => state.threads[id]);

/** What of the user's own waits in a thread: the text of a failed message, and of the draft. */
export function useUnsent(threadId: string): { failed: string | undefined; draft: string | undefined } {
  return useStore(
    useChannel().chat.outbox.store,
    useShallow(({ outgoing, drafts }) => ({
      failed: outgoing.findLast(({ thread_id, errorCode }) => thread_id === threadId && errorCode)?.body,
      draft: drafts[threadId]?.trim() || undefined,
    }))
  );
}
