import { sql } from 'kysely';
import type { MigrationDatabase } from './migration';

const BATCH_SIZE = 1000;

interface Fill<Source> {
  /** Its primary key is the text column `id`. */
  table: string;
  column: string;
  from: (keyof Source & string)[];
  valueOf: (row: Source) => string | null;
}

/** Sets a text column of every row to a value that TypeScript works out. Only one batch is in memory at a time. */
export async function fillColumn<Source>({ query }: MigrationDatabase, { table, column, from, valueOf }: Fill<Source>): Promise<void> {
  const [target, sources] = [sql.table(table), sql.join(from.map(name => sql.ref(name)))];
  for (let lastId = ''; ;) {
    const rows = await query(
      sql<Source & { id: string }>`select id, ${sources} from ${target} where id > ${lastId} order by id limit ${sql.lit(BATCH_SIZE)}`
    );
    if (rows.length === 0) return;
    const values = sql.join(rows.map(row => sql`(${row.id}, ${valueOf(row)})`));
    await query(sql`update ${target} set ${sql.ref(column)} = batch.column2 from (values ${values}) as batch where id = batch.column1`);
    lastId = rows.at(-1)!.id;
  }
}
