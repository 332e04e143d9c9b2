import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { digest } from '../../secrets';
import type { MigrationDatabase } from './migration';

const TABLES = `
create table barred_invites (key text primary key, expires_at text not null);
alter table passkeys add column record_id text not null default '';
alter table passkeys add column position bigint not null default 0;
alter table passkeys add column created_at text;
alter table passkeys add column last_used_at text`;

async function listPasskeys({ query }: MigrationDatabase): Promise<void> {
  const passkeys = await query(sql<{ id: string }>`select id from passkeys order by id`);
  for (const [index, { id }] of passkeys.entries()) {
    await query(sql`update passkeys set record_id = ${randomUUID()}, position = ${index + 1} where id = ${id}`);
  }
}

/** 0.1.0 did not store when a member was removed, so every open invite counts as older than that. */
async function barRemovedMembers({ query }: MigrationDatabase): Promise<void> {
  const pairs = await query(
    sql<{ code: string; email: string; expires_at: string }>`
      select distinct i.code, u.email, i.expires_at from invites i
      join memberships m on m.business_id = i.business_id join users u on u.id = m.user_id
      where i.used_by is null and not m.active`
  );
  for (const { code, email, expires_at } of pairs) {
    await query(sql`insert into barred_invites (key, expires_at) values (${digest(`${code} ${email}`)}, ${expires_at})`);
  }
}

export async function addAccessRecords(database: MigrationDatabase): Promise<void> {
  await database.run(TABLES);
  await listPasskeys(database);
  await barRemovedMembers(database);
}
