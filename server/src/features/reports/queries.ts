import type { Queries } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';

/** From one quarter of an hour up to, not including, another. */
export interface Span {
  businessId: string;
  from: number;
  to: number;
}

/** Answered from an index alone, in its own order. */
export const tallyOrders = prepared((queries, { businessId, from, to }: Slots<Span>) =>
  queries
    .selectFrom('orders')
    .select(eb => ['quarter', 'status', eb.fn.countAll<number>().as('count'), eb.fn.sum<number>('total').as('total')])
    .where('business_id', '=', businessId)
    .where('quarter', '>=', from)
    .where('quarter', '<', to)
    .groupBy(['quarter', 'status'])
);

export const tallySales = prepared((queries, { businessId, from, to }: Slots<Span>) =>
  queries
    .selectFrom('order_items')
    .select(eb => ['product_id', eb.fn.sum<number>('qty').as('qty'), eb.fn.sum<number>('total').as('revenue')])
    .where('product_id', 'in', queries.selectFrom('products').select('id').where('business_id', '=', businessId))
    .where('sold_quarter', '>=', from)
    .where('sold_quarter', '<', to)
    .groupBy('product_id')
);

/** Deleted products too. */
export async function productNames(queries: Queries, businessId: string): Promise<Map<string, string>> {
  const products = await queries.selectFrom('products').select(['id', 'name']).where('business_id', '=', businessId).execute();
  return new Map(products.map(({ id, name }) => [id, name]));
}
