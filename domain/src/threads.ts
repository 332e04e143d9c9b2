import { z } from 'zod';
import { idField, MAX_INTEGER, nonEmptyText, textField, timestampField, wholeNumberField } from './fields';
import { isBlank } from './text';
import type { Role } from './members';
import { pageQuerySchema } from './paging';
import { HOUR_MS, isoTime } from './time';

export const MAX_MESSAGE_LENGTH = 1000;
const WRITABLE_AFTER_FINISH_MS = 24 * HOUR_MS;

export const SIDES = ['merchant', 'customer', 'rider'] as const;
export type Side = (typeof SIDES)[number];

export const sideOf = (role: Role | 'customer'): Side => (role === 'owner' || role === 'staff' ? 'merchant' : role);

export const messageSchema = z.object({
  id: idField,
  thread_id: idField,
  seq: z.int(),
  /** A membership id, or the order's id for its customer. A customer gets `null` in place of a member's. */
  sender_id: z.string().nullable(),
  sender_side: z.enum(SIDES),
  /** `null` once the sender's account is deleted. A customer gets the business's name in place of a member's. */
  sender_name: z.string().nullable(),
  body: z.string(),
  sent_at: timestampField,
  read_at: timestampField.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageForCustomer = (message: Message, businessName: string): Message =>
  message.sender_side === 'customer' ? message : { ...message, sender_id: null, sender_name: businessName };

/** A thread as one of its two sides sees it. */
export const threadSchema = z.object({
  id: idField,
  order_id: idField,
  order_number: z.int(),
  kind: z.enum(['customer', 'rider']),
  rider_id: idField.nullable(),
  /** The name of the other side; empty once that rider's account is deleted. */
  title: z.string(),
  last_message: messageSchema.nullable(),
  last_seq: z.int(),
  read_seq: z.int(),
  peer_read_seq: z.int(),
  unread: z.int(),
  read_only: z.boolean(),
  read_only_at: timestampField.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const unreadCountSchema = z.object({ unread: z.int() });

export const threadQuerySchema = pageQuerySchema.extend({ order_id: idField.optional(), unread: z.stringbool().optional() });
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const messageQuerySchema = pageQuerySchema.extend({ after: wholeNumberField(0, MAX_INTEGER).optional() });
export type MessageQuery = z.infer<typeof messageQuerySchema>;

/** The server refuses a blank body itself, once it knows that the message is no repeat. */
export const messageDraftSchema = z.object({ id: idField, body: nonEmptyText(MAX_MESSAGE_LENGTH) });

const anyText = textField(Infinity);

/** Why a typed text cannot be sent, its length aside. An empty field needs no reason. */
export function messageError(draft: string): 'blank' | 'not_text' | null {
  if (!anyText.safeParse(draft).success) return 'not_text';
  return draft.trim() !== '' && isBlank(draft) ? 'blank' : null;
}

export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const readMarkSchema = z.object({ seq: z.int().min(0) });

export const readOnlyAt = (finishedAt: string | null): string | null =>
  finishedAt === null ? null : isoTime(Date.parse(finishedAt) + WRITABLE_AFTER_FINISH_MS);

export const isReadOnly = (closesAt: string | null, now: number): boolean => closesAt !== null && now >= Date.parse(closesAt);
