export const DELIVERY_EVIDENCE = `
alter table businesses add column require_pin boolean not null default false;
alter table orders add column delivery_pin text;
alter table orders add column wrong_pin_tries integer not null default 0;
alter table uploads add column source text;
alter table uploads add column taken_at text;
alter table assignments add column seen_at text;
alter table assignments add column arrived_at text;
alter table assignments add column handover text;
alter table assignments add column note text;
alter table assignments add column distance_m double precision;
alter table assignments add column accuracy_m double precision;
alter table assignments add column pin_verified boolean not null default false;
alter table assignments add column photo_pending boolean not null default false;
alter table assignments add column proof_source text;
alter table assignments add column proof_taken_at text;
alter table assignments add column proof_removed_at text;
create index assignments_awaiting_photo on assignments (ended_at) where photo_pending;
`;
