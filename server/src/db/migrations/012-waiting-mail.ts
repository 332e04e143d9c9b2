export const WAITING_MAIL = `
alter table businesses add column mail_waiting_orders boolean not null default true;
alter table businesses add column next_waiting_mail_at text;
create index orders_waiting on orders (created_at) where status = 'new';
`;
