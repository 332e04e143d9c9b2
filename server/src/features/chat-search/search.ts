import { expressionBuilder, sql } from 'kysely';
import type { Page } from '@merchant-delivery/domain/paging';
import { foldText, searchWordsOf } from '@merchant-delivery/domain/text';
import type { ListedThread, ThreadQuery } from '@merchant-delivery/domain/threads';
import { audienceOf, isShop, type Participant } from '../../callers';
import type { Context } from '../../context';
import { containsWords } from '../../db/contains-words';
import type { Queries } from '../../db/database';
import { groupBy } from '../../db/group-by';
import { pageBy } from '../../db/paging';
import type { Tables } from '../../db/schema';
import { searchByNumberOrPhone } from '../orders/search';
import { filterThreads } from '../threads/lists';
import { selectMessages, selectThreads } from '../threads/queries';
import { messageAs, threadAs, type MessageRow } from '../threads/views';
import { indexShop, searchedSince } from './word-index';

const wordsIn = (text: string, words: string[]): string[] => {
  const folded = foldText(text);
  return words.filter(word => folded.includes(word));
};

async function ridersNamed(queries: Queries, businessId: string, words: string[]): Promise<string[]> {
  const riders = queries.selectFrom('memberships').select(['id', 'display_name']).where('business_id', '=', businessId);
  const all = await riders.where('role', '=', 'rider').execute();
  return all.filter(rider => wordsIn(rider.display_name, words).length === words.length).map(rider => rider.id);
}

/** One walk through the shop's index, latest first. `is_listed` marks a thread that is found by its number, phone or rider. */
async function findCandidates(context: Context, caller: Participant, query: ThreadQuery, q: string) {
  const { reader, clock } = context;
  const { businessId } = caller;
  const words = searchWordsOf(q);
  // Only the shop searches by phone: a rider may not know it after the delivery.
  const orders = isShop(caller) ? await searchByNumberOrPhone(reader, businessId, q) : undefined;
  const riderIds = isShop(caller) ? await ridersNamed(reader, businessId, words) : [];

  let rows = reader.selectFrom('thread_words as w').where('w.business_id', '=', businessId);
  if (!isShop(caller)) rows = rows.where('w.guest_id', '=', audienceOf(caller));
  if (query.order_id || query.unread || query.waiting) {
    rows = rows.where('w.thread_id', 'in', filterThreads(context, caller, query).clearSelect().select('t.id'));
  }
  const eb = expressionBuilder<{ w: Tables['thread_words'] }, 'w'>();
  const isListed = eb.or([
    orders ? eb('w.order_number', 'in', orders.numbers) : eb(sql`cast(w.order_number as text)`, '=', words.join('').replace('#', '')),
    ...(riderIds.length > 0 ? [eb('w.guest_id', 'in', riderIds)] : []),
  ]);
  // `words` includes the name, so this one test rules out nearly every row.
  const isRecentOrNamed = eb.or([eb('w.last_sent_at', '>=', searchedSince(clock.now())), containsWords('w.name', words)]);
  const hasWords = eb.and([containsWords('w.words', words), isRecentOrNamed]);
  const matches = rows.select(['w.thread_id', 'w.position', isListed.as('is_listed')]).where(eb.or([hasWords, isListed]));
  return pageBy(matches, ['w.position', 'desc'], query, row => row);
}

/** The latest of the messages that hold the most of the words, and the words that no message holds. */
function bestMatch(messages: MessageRow[], words: string[]): { match?: MessageRow; missing: string[] } {
  const missing = new Set(words);
  let best: { match?: MessageRow; count: number } = { count: 1 };
  for (const message of messages) {
    const held = wordsIn(message.body, words);
    for (const word of held) missing.delete(word);
    if (held.length >= best.count) best = { match: message, count: held.length };
  }
  return { match: best.match, missing: [...missing] };
}

/** Finds threads by order number, phone or name, and by the words of their recent messages. Latest first. */
export async function searchThreads(context: Context, caller: Participant, query: ThreadQuery, q: string): Promise<Page<ListedThread>> {
  const { reader, clock } = context;
  const words = searchWordsOf(q);
  if (words.length === 0) return { items: [], next: null };
  await indexShop(context, caller.businessId);
  const { items: candidates, next } = await findCandidates(context, caller, query, q);
  if (candidates.length === 0) return { items: [], next };

  const ids = candidates.map(candidate => candidate.thread_id);
  const threads = await selectThreads(reader).where('t.id', 'in', ids).orderBy('t.position', 'desc').execute();
  const recent = selectMessages(reader).where('m.thread_id', 'in', ids).where('m.sent_at', '>=', searchedSince(clock.now()));
  const messagesOf = groupBy('thread_id', await recent.orderBy('m.seq').execute());
  const items = threads.flatMap(thread => {
    const { match, missing } = bestMatch(messagesOf(thread.id), words);
    // The index may still hold the words of a message that has become too old since.
    const isInText = wordsIn(thread.customer_name, missing).length === missing.length;
    if (!isInText && !candidates[ids.indexOf(thread.id)]?.is_listed) return [];
    return [{ ...threadAs(caller, thread, clock.now()), match: match && isInText ? messageAs(caller, match, thread) : null }];
  });
  return { items, next };
}
