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
  await database.run('create index orders_by_name on orders (business_id, number, name_key, finished_at)');
}
