import { foldText } from '@merchant-delivery/domain/text';
import { fillColumn } from './fill-column';
import type { MigrationDatabase } from './migration';

export async function addNameKeys(database: MigrationDatabase): Promise<void> {
  await database.run("alter table orders add column name_key text not null default ''");
  await fillColumn<{ customer_name: string }>(database, {
    table: 'orders',
    column: 'name_key',
    from: ['customer_name'],
    valueOf: order => foldText(order.customer_name),
  });
  // The index of unfinished orders must hold `finished_at` too, or SQLite would prefer the new one and walk every order.
  await database.run(`
create index orders_by_name on orders (business_id, number, name_key, finished_at);
drop index orders_unfinished;
create index orders_unfinished on orders (business_id, number, finished_at) where finished_at is null`);
}
