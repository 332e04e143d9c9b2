import type { Thread } from '@merchant-delivery/domain/threads';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChannel } from '../../contexts/ServicesContext';
import type { LoadState } from '../../stores/loadState';
import { latestFirst } from '../../stores/threadStore';
import { useIsOffline } from '../device/useConnection';

interface ThreadList {
  threads: Thread[];
  load: LoadState;
  reload: () => void;
  loadMore: () => void;
}

/** The threads that hold a message, be it only one that could not be sent. */
export function useThreadList(): ThreadList {
  const { threads: service, list, outbox } = useChannel().chat;
  const held = useStore(service.store, state => state.threads);
  const load = useStore(service.store, state => state.load);
  const isOffline = useIsOffline();
  const withError = useStore(
    outbox.store,
    useShallow(({ outgoing }) => outgoing.filter(({ errorCode }) => errorCode).map(({ thread_id }) => thread_id))
  );
  const threads = useMemo(
    () =>
      Object.values(held)
        .filter(thread => thread.last_message !== null || withError.includes(thread.id))
        .sort(latestFirst),
    [held, withError]
  );
  return {
    threads,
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
