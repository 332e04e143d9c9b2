// A report then sums the index in its own order, with no sort by price.
export const LINE_TOTALS = `
drop index items_sold;
alter table order_items add column total bigint not null default 0;
update order_items set total = unit_price * qty;
create index items_sold on order_items (product_id, sold_quarter, qty, total) where sold_quarter is not null`;
