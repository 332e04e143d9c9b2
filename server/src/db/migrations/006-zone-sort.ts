/** Stored zones keep the order in which they won: oldest first. */
export const ZONE_SORT = `
alter table zones add column sort bigint not null default 0;
update zones set sort = ranked.rank - 1
from (select id, row_number() over (partition by business_id order by position) as rank from zones) as ranked where zones.id = ranked.id`;
