// A text that the shop pins to an order for its rider, such as a door code.
import { z } from 'zod';
import { draftIdField, idField, requiredText, timestampField } from './fields';
import { MAX_MESSAGE_LENGTH } from './threads';

/** Every copy of an order carries all of its notes. */
export const MAX_NOTES = 50;

export const noteSchema = z.object({
  id: idField,
  body: z.string(),
  created_at: timestampField,
  /** When the order's present rider saw it. */
  seen_at: timestampField.nullable(),
});
export type Note = z.infer<typeof noteSchema>;

/** Any message fits in a note. */
export const noteDraftSchema = z.object({ id: draftIdField, body: requiredText(MAX_MESSAGE_LENGTH) });
export type NoteDraft = z.infer<typeof noteDraftSchema>;
