import { sql, type Expression, type SqlBool } from 'kysely';
import type { Business, Checklist } from '@merchant-delivery/domain/business';
import { businessFor } from '@merchant-delivery/domain/business-views';
import type { OpeningWindow } from '@merchant-delivery/domain/hours';
import type { Queries, Row } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { found } from '../../errors';

type ByBusiness = Slots<{ businessId: string }>;

export const selectBusinesses = (queries: Queries) => queries.selectFrom('businesses').selectAll().where('deleted_at', 'is', null);

export const toBusiness = (row: Row<'businesses'>): Business => businessFor('shop', row);

const selectOne = prepared((queries, { businessId }: ByBusiness) => selectBusinesses(queries).where('id', '=', businessId));
const lockOne = prepared((queries, { businessId }: ByBusiness) => selectBusinesses(queries).where('id', '=', businessId).forNoKeyUpdate());

export async function findBusiness(queries: Queries, businessId: string): Promise<Business | undefined> {
  const [row] = await selectOne(queries, { businessId });
  return row && toBusiness(row);
}

/** Take it after a user's lock, and before an order's. */
export async function lockBusiness(tx: Queries, businessId: string): Promise<Business> {
  const [row] = await lockOne(tx, { businessId });
  return toBusiness(found(row));
}

const selectHours = prepared((queries, { businessId }: ByBusiness) =>
  queries.selectFrom('opening_hours').select(['weekday', 'open', 'close']).where('business_id', '=', businessId).orderBy('position')
);

export const hoursOf = (queries: Queries, businessId: string): Promise<OpeningWindow[]> => selectHours(queries, { businessId });

const selectSetUp = prepared((queries, { businessId }: ByBusiness) => {
  const anyOf = (table: 'products' | 'opening_hours' | 'zones') =>
    queries.selectFrom(table).select('position').where('business_id', '=', businessId).limit(1);
  return queries.selectNoFrom([
    anyOf('products').where('deleted_at', 'is', null).as('product'),
    anyOf('opening_hours').as('hours'),
    anyOf('zones').as('zone'),
  ]);
});

export async function checklistOf(queries: Queries, businessId: string): Promise<Checklist> {
  const { product, hours, zone } = found((await selectSetUp(queries, { businessId }))[0]);
  return { has_product: product !== null, has_hours: hours !== null, has_zone: zone !== null };
}

/** For rows of a deleted business that are not erased yet: nobody may be given them. */
export const businessExists = (idColumn: string): Expression<SqlBool> =>
  sql`exists (select 1 from businesses where businesses.id = ${sql.ref(idColumn)} and deleted_at is null)`;
