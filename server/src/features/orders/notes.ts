import { randomUUID } from 'node:crypto';
import type { Assignment } from '@merchant-delivery/domain/assignments';
import { ApiError } from '@merchant-delivery/domain/errors';
import { throwIfFull } from '@merchant-delivery/domain/list-limits';
import type { Note, NoteDraft } from '@merchant-delivery/domain/notes';
import { noteFor, type StoredOrder } from '@merchant-delivery/domain/order-views';
import { isoTime } from '@merchant-delivery/domain/time';
import type { ShopMember } from '../../callers';
import type { Context, Write } from '../../context';
import { Repeat, type Creation } from '../../db/claimed-ids';
import { found } from '../../errors';
import { lockOrder } from './queries';
import { saveWithoutStep } from './save';

/** A colleague may repeat it too: the app gives a note the id of the message that it was made from. */
export function addNote(context: Context, { businessId }: ShopMember, orderId: string, draft: NoteDraft): Promise<Creation<Note>> {
  const { id = randomUUID(), body } = draft;
  return context.write(async write => {
    const { tx, now } = write;
    const order = await lockOrder(tx, businessId, orderId);
    const stored = order.notes.find(note => note.id === id && note.body === body);
    if (stored) return new Repeat(noteFor('shop', stored));
    if (await tx.selectFrom('order_notes').select('id').where('id', '=', id).executeTakeFirst()) throw new ApiError('id_reused');
    if (order.finished_at !== null) throw new ApiError('order_changed');
    throwIfFull('notes', order.notes.length);

    const note = { id, body, created_at: isoTime(now), seen_at: null };
    await tx
      .insertInto('order_notes')
      .values({ ...note, order_id: orderId, seq: order.notes.length + 1 })
      .execute();
    await saveWithoutStep(write, order);
    return note;
  });
}

/** Marks the notes up to this one as seen in the order's open assignment. Answers whether any was new. The caller saves the order. */
export async function markNotesSeen({ tx, now }: Write, order: StoredOrder, assignment: Assignment, noteId: string): Promise<boolean> {
  const last = found(
    order.notes.find(note => note.id === noteId),
    'note_id'
  );
  const unseen = order.notes.slice(0, order.notes.indexOf(last) + 1).flatMap(note => (note.seen_at === null ? [note.id] : []));
  if (unseen.length === 0) return false;
  await tx
    .updateTable('order_notes')
    .set({ seen_in: assignment.id, seen_at: isoTime(now) })
    .where('id', 'in', unseen)
    .execute();
  return true;
}
