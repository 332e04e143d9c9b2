import { isoTime } from '@merchant-delivery/domain/time';
import type { Queries } from '../../db/database';

const OWNED_TABLES = [
  'customer_events',
  'uploads',
  'products',
  'categories',
  'promotions',
  'saved_replies',
  'zones',
  'opening_hours',
  'invites',
  'memberships',
] as const;

/** Leaves the orders' figures, and nothing that points to a person or a place. */
export async function eraseBusiness(tx: Queries, businessId: string, now: number): Promise<void> {
  const orders = tx.selectFrom('orders').select('id').where('business_id', '=', businessId);
  const nowhere = { address: '', lat: 0, lng: 0 };
  const nobody = { customer_name: '', customer_phone: null, name_key: '', phone_key: '', customer_ref: null };
  // The orders go first: their locks keep a late proof from slipping in behind what follows.
  await tx
    .updateTable('orders')
    .set({ ...nobody, ...nowhere, instructions: null, delivery_pin: null, reject_reason: null, close_reason: null })
    .where('business_id', '=', businessId)
    .execute();
  await tx
    .updateTable('assignments')
    .set({ proof_photo_url: null, photo_pending: false, release_reason: null, note: null, distance_m: null, accuracy_m: null })
    .where('order_id', 'in', orders)
    .execute();
  await tx.updateTable('order_history').set({ data: '{}' }).where('order_id', 'in', orders).execute();
  await tx.updateTable('order_items').set({ note: null, options: '[]' }).where('order_id', 'in', orders).execute();
  // A fingerprint is a hash of the order as it was sent, name and phone included.
  await tx.updateTable('claimed_ids').set({ fingerprint: '' }).where('id', 'in', orders).execute();
  const replies = tx.selectFrom('saved_replies').select('id').where('business_id', '=', businessId);
  await tx.updateTable('claimed_ids').set({ fingerprint: '' }).where('id', 'in', replies).execute();

  // Locked first, so that no message can slip in behind the deletion of the others.
  const threads = tx.selectFrom('threads').select('id').where('order_id', 'in', orders);
  await threads.forUpdate().execute();
  await tx.deleteFrom('messages').where('thread_id', 'in', threads).execute();
  for (const table of ['threads', 'order_notes', 'order_tokens'] as const)
    await tx.deleteFrom(table).where('order_id', 'in', orders).execute();
  for (const table of OWNED_TABLES) await tx.deleteFrom(table).where('business_id', '=', businessId).execute();

  await tx
    .updateTable('businesses')
    .set({ ...nowhere, name: '', phone: '', email: '', deleted_at: isoTime(now) })
    .where('id', '=', businessId)
    .execute();
}
