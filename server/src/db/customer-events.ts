import { sql } from 'kysely';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Row, Transaction } from './database';
import { nextPosition } from './paging';
import { prepared, type Slots } from './prepared';

type EventRow = Row<'customer_events'>;

// Positions follow the clock, so a cursor still works after the database is restored from a backup. They never fall.
const insertEvent = prepared((queries, { position, type, at, business_id, order_id, subject }: Slots<EventRow>) => {
  const afterLater = sql`(select max(position) + 1 from customer_events where position >= ${position})`;
  return queries
    .insertInto('customer_events')
    .values({ position: sql`coalesce(${afterLater}, ${position})`, type, at, business_id, order_id, subject });
});

/** Adds to the customer app's feed, in the transaction of the change itself. */
export async function storeCustomerEvent(
  { tx, emit, now }: Transaction & { now: number },
  { type, business_id, order_id = null, subject = null }: Pick<EventRow, 'type' | 'business_id'> & Partial<EventRow>
): Promise<void> {
  await insertEvent(tx, { position: nextPosition(), type, at: isoTime(now), business_id, order_id, subject });
  emit({ hasFeedGrown: true });
}
