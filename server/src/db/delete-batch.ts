import { sql, type Expression, type SqlBool } from 'kysely';
import type { Queries } from './database';
import type { Tables } from './schema';

export interface Deletion {
  table: keyof Tables;
  /** An indexed column that tells rows apart. */
  key: string;
  where: Expression<SqlBool>;
}

/** A photo is as much work as many other rows. */
const rowsPerBatch = (table: keyof Tables): number => (table === 'uploads' ? 10 : 250);

/** Deletes as many of the rows as keep no other write waiting for long. Gives their keys, and whether more may be left. */
export async function deleteBatch(tx: Queries, { table, key, where }: Deletion): Promise<{ keys: string[]; hasMore: boolean }> {
  const [from, column, limit] = [sql.table(table), sql.ref(key), rowsPerBatch(table)];
  // The condition stands twice: on PostgreSQL a row may be renewed between the choice and the deletion.
  const { rows } = await sql<{ key: string }>`
    delete from ${from} where ${column} in (select ${column} from ${from} where ${where} limit ${limit}) and ${where}
    returning ${column} as key`.execute(tx);
  return { keys: rows.map(row => row.key), hasMore: rows.length >= limit };
}
