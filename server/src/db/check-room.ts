import { sql, type SelectQueryBuilder } from 'kysely';
import { throwIfFull, type LimitedList } from '@merchant-delivery/domain/list-limits';

/** Refuses one more where these rows fill their list. Lock the list's owner first, so that two cannot both take the last place. */
export async function checkRoom<Schema, From extends keyof Schema, Output>(
  list: LimitedList,
  rows: SelectQueryBuilder<Schema, From, Output>
): Promise<void> {
  const counting = rows.clearSelect().select(sql<number>`count(*)`.as('count'));
  const { count } = await counting.$castTo<{ count: number }>().executeTakeFirstOrThrow();
  throwIfFull(list, count);
}
