import { foldText } from '@merchant-delivery/domain/text';
import { fillColumn } from './fill-column';
import type { MigrationDatabase } from './migration';

export async function indexLargeLists(database: MigrationDatabase): Promise<void> {
  await database.run("alter table promotions add column code_key text not null default ''");
  await fillColumn<{ code: string | null }>(database, {
    table: 'promotions',
    column: 'code_key',
    from: ['code'],
    valueOf: ({ code }) => foldText(code ?? ''),
  });
  await database.run(`
create index promotions_by_code on promotions (business_id, code_key, ends_at);
create index products_in_catalog on products (business_id, position) where deleted_at is null`);
}
