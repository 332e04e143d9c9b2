// The sentences that a shop keeps for its chats.
import { z } from 'zod';
import { draftIdField, idField, requiredText } from './fields';
import { MAX_MESSAGE_LENGTH } from './threads';

export const MAX_SAVED_REPLIES = 30;

export const savedReplySchema = z.object({ id: idField, body: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const savedReplyChangeSchema = z.object({ body: requiredText(MAX_MESSAGE_LENGTH) });

export const savedReplyDraftSchema = savedReplyChangeSchema.extend({ id: draftIdField });
export type SavedReplyDraft = z.infer<typeof savedReplyDraftSchema>;
