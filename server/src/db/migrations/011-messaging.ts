import type { MigrationDatabase } from './migration';

const WAITING = `
alter table threads add column answered_seq integer not null default 0;
update threads set answered_seq = coalesce((select max(seq) from messages where thread_id = threads.id and sender_side = 'merchant'), 0)
  where last_seq > 0`;

const NOTES_AND_REPLIES = `
create table order_notes (
  id text primary key, order_id text not null references orders, seq integer not null, body text not null, created_at text not null,
  seen_in text, seen_at text, unique (order_id, seq)
);
create table saved_replies (id text primary key, position bigint not null, business_id text not null references businesses, body text not null);
create index saved_replies_listed on saved_replies (business_id, position)`;

// Stored threads start as not indexed, and the server indexes them once it runs.
const SEARCH = `
alter table threads add column is_indexed boolean not null default false;
create index threads_not_indexed on threads (business_id, id) where not is_indexed;
create table thread_words (
  business_id text not null, position bigint not null, thread_id text not null unique references threads on delete cascade,
  guest_id text not null, name text not null, last_sent_at text not null, words text not null,
  primary key (business_id, position, thread_id)
)`;

export async function addMessaging({ engine, run }: MigrationDatabase): Promise<void> {
  await run(WAITING);
  await run(NOTES_AND_REPLIES);
  // SQLite then stores a shop's rows side by side, in the order in which a search reads them.
  await run(engine === 'sqlite' ? `${SEARCH} without rowid` : SEARCH);
}
