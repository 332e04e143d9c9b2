import type { Migration } from './migration';

const ORDER_COLUMNS = `
alter table orders add column placed_by text not null default 'customer_app';
alter table orders add column customer_ref text;
alter table orders add column position bigint;
create index orders_by_customer_ref on orders (customer_ref, position) where customer_ref is not null;
`;

const EVENT_COLUMNS = 'type text not null, at text not null, business_id text not null, order_id text, subject text';

const EVENTS = {
  sqlite: `create table customer_events (position integer primary key, ${EVENT_COLUMNS})`,

  // Transactions commit out of turn, so an event gets its final position during the commit, under a lock that is held until
  // the commit is visible. A reader who has seen a position has then seen all lower ones. No client can stall inside that lock.
  postgres: `
create table customer_events (id bigint generated always as identity primary key, position bigint not null, ${EVENT_COLUMNS});
create index customer_events_by_position on customer_events (position);
create sequence customer_event_positions;
create function position_customer_event() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('merchant-delivery customer events'));
  update customer_events
    set position = setval('customer_event_positions', greatest(nextval('customer_event_positions'), new.position))
    where id = new.id;
  return null;
end $$;
create constraint trigger at_commit after insert on customer_events deferrable initially deferred
  for each row execute function position_customer_event()`,
};

export const addCustomerEvents: Migration = async ({ engine, run }) => {
  await run(`${ORDER_COLUMNS} ${EVENTS[engine]}; create index customer_events_by_time on customer_events (at)`);
};
