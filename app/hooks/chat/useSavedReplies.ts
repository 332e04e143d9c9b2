import type { SavedReply } from '@merchant-delivery/domain/saved-replies';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useRecordWrites, useReplica, type RecordWrites, type Watched } from '../shop/useReplica';

export const useSavedReplies = (): Watched<SavedReply[]> => useReplica(useWorkspace().shop.savedReplies);

export const useSavedReplyWrites = (reply: SavedReply | null): RecordWrites<SavedReply> =>
  useRecordWrites(useWorkspace().shop.savedReplies, reply);
