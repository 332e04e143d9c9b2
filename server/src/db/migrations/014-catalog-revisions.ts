import { nextPosition } from '../paging';
import type { MigrationDatabase } from './migration';

/** The first revision is this moment's, so that two upgrades of different backups never share one. */
export async function addCatalogRevisions({ run }: MigrationDatabase): Promise<void> {
  await run(`
create table catalog_revisions (
  business_id text not null references businesses, list text not null, revision bigint not null, primary key (business_id, list, revision)
);
insert into catalog_revisions (business_id, list, revision)
select id, list, ${nextPosition()} from businesses, (select 'products' as list union select 'categories') as lists where deleted_at is null;
alter table products add column revision bigint not null default 0;
create index products_by_revision on products (business_id, revision)`);
}
