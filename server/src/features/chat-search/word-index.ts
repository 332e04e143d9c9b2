// `thread_words` has one row for each thread, with the folded words of its messages. A send only clears the thread's
// `is_indexed`, which keeps sending cheap. The row is written again by the shop's next search, or else within the hour.
import { sql } from 'kysely';
import { foldText, searchWordsOf } from '@merchant-delivery/domain/text';
import { SEARCHED_MESSAGES_MS } from '@merchant-delivery/domain/threads';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Context, Write } from '../../context';
import type { Queries } from '../../db/database';
import { groupBy } from '../../db/group-by';
import { inBatches } from '../../jobs';

/** Bounds how long one transaction keeps other writes waiting. */
const THREADS_PER_WRITE = 100;

export const searchedSince = (now: number): string => isoTime(now - SEARCHED_MESSAGES_MS);

const selectNotIndexed = (queries: Queries) => queries.selectFrom('threads as t').where(sql<boolean>`not t.is_indexed`);

/** Answers whether more may be left. */
async function indexBatch({ tx, now }: Write, businessId: string): Promise<boolean> {
  const threads = await selectNotIndexed(tx)
    .innerJoin('orders as o', 'o.id', 't.order_id')
    .select(['t.id', 't.position', 't.guest_id', 't.last_seq', 'o.number', 'o.customer_name'])
    .where('t.business_id', '=', businessId)
    // The order in which shared chat writes lock their threads.
    .orderBy('t.id')
    .limit(THREADS_PER_WRITE)
    .forNoKeyUpdate('t')
    .execute();
  if (threads.length === 0) return false;

  const ids = threads.map(thread => thread.id);
  const recent = tx.selectFrom('messages').select(['thread_id', 'body', 'sent_at']).where('sent_at', '>=', searchedSince(now));
  const messagesOf = groupBy('thread_id', await recent.where('thread_id', 'in', ids).execute());
  const rows = threads
    .filter(thread => thread.last_seq > 0)
    .map(({ id, position, guest_id, number, customer_name }) => {
      const messages = messagesOf(id);
      const words = new Set(searchWordsOf([customer_name, ...messages.map(message => message.body)].join(' ')));
      return {
        business_id: businessId,
        position,
        thread_id: id,
        guest_id,
        order_number: number,
        name: foldText(customer_name),
        last_sent_at: messages.reduce((latest, { sent_at }) => (sent_at > latest ? sent_at : latest), ''),
        words: [...words].join(' '),
      };
    });
  await tx.deleteFrom('thread_words').where('thread_id', 'in', ids).execute();
  if (rows.length > 0) await tx.insertInto('thread_words').values(rows).execute();
  await tx.updateTable('threads').set({ is_indexed: true }).where('id', 'in', ids).execute();
  return threads.length === THREADS_PER_WRITE;
}

/** Afterwards the index holds every message that the shop had when this was called. */
export async function indexShop(context: Context, businessId: string): Promise<void> {
  const first = selectNotIndexed(context.reader).select('t.id').where('t.business_id', '=', businessId).limit(1);
  let hasMore = (await first.executeTakeFirst()) !== undefined;
  while (hasMore) hasMore = await context.write(write => indexBatch(write, businessId));
}

/** Keeps the work that is left for a search small. */
export async function indexAllShops(context: Pick<Context, 'reader' | 'write'>, stop: AbortSignal): Promise<void> {
  for (const { business_id } of await selectNotIndexed(context.reader).select('t.business_id').distinct().execute()) {
    await inBatches(stop, () => context.write(write => indexBatch(write, business_id)));
  }
}
