import { codePointCount } from '@merchant-delivery/domain/fields';
import { MAX_MESSAGE_LENGTH } from '@merchant-delivery/domain/threads';
import { useStore } from 'zustand';
import { useChannel } from '../../contexts/ServicesContext';

interface Composing {
  draft: string;
  /** As the server counts it. */
  length: number;
  isOnline: boolean;
  canSend: boolean;
  setDraft: (text: string) => void;
  send: () => void;
  sendQuickReply: (text: string) => void;
}

export function useComposer(threadId: string): Composing {
  const { chat, live } = useChannel();
  const draft = useStore(chat.outbox.store, ({ drafts }) => drafts[threadId] ?? '');
  const isOnline = useStore(live.store, ({ status }) => status === 'online');
  const length = codePointCount(draft.trim());
  return {
    draft,
    length,
    isOnline,
    canSend: isOnline && length > 0 && length <= MAX_MESSAGE_LENGTH,
    setDraft: text => chat.outbox.setDraft(threadId, text),
    send: () => chat.outbox.sendDraft(threadId),
    sendQuickReply: text => chat.outbox.sendQuickReply(threadId, text),
  };
}

export function useFailedMessage(id: string): { retry: () => void; discard: () => void } {
  const { outbox } = useChannel().chat;
  return { retry: () => outbox.retry(id), discard: () => outbox.discard(id) };
}
