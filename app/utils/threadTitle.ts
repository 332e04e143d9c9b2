import type { Thread } from '@merchant-delivery/domain/threads';
import { t } from 'i18next';

/** Who the thread is with. A rider whose account is deleted has no name. */
export const threadTitle = (thread: Pick<Thread, 'title'>): string => thread.title || t('chat.formerMember');
