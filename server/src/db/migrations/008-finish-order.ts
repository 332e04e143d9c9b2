export const INDEX_FINISH_TIME = `
create index orders_finished on orders (business_id, finished_at, number, name_key) where finished_at is not null`;
