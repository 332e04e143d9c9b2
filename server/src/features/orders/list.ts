import { MAX_INTEGER } from '@merchant-delivery/domain/fields';
import { isFinalStatus } from '@merchant-delivery/domain/order-flow';
import { orderForShop } from '@merchant-delivery/domain/order-views';
import type { Order, OrderQuery, OrderStatus } from '@merchant-delivery/domain/orders';
import type { Page } from '@merchant-delivery/domain/paging';
import { searchWordsOf } from '@merchant-delivery/domain/text';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { containsWords } from '../../db/contains-words';
import type { Queries } from '../../db/database';
import { pageBy, pageQuery } from '../../db/paging';
import { pageByFinishTime } from './finish-order';
import { loadNumbered } from './queries';
import { isName, searchByNumberOrPhone } from './search';

const NEWEST_FIRST = ['orders.number', 'desc'] as const;

/** Only the numbers, so that a search by name walks an index and reads no order. */
async function findNumbers(reader: Queries, businessId: string, query: OrderQuery): Promise<Page<number>> {
  const { status, finished, q, sort } = query;
  let orders = reader.selectFrom('orders').select('number').where('business_id', '=', businessId);
  if (q && isName(q)) orders = orders.where(containsWords('name_key', searchWordsOf(q)));
  else if (q) {
    const { numbers } = await searchByNumberOrPhone(reader, businessId, q);
    // A number or phone finds few orders. The limit makes SQLite find those first, and not walk all the others in order.
    const found = orders.select(['status', 'finished_at']).where('number', 'in', numbers).limit(MAX_INTEGER);
    orders = reader.selectFrom(found.as('orders')).select('number');
  }
  if (finished !== undefined) orders = orders.where('finished_at', finished ? 'is not' : 'is', null);
  if (sort) return pageByFinishTime(reader, businessId, status ? orders.where('status', 'in', status) : orders, query);
  if (status) {
    const possible = [...new Set(status)].filter(one => finished !== false || !isFinalStatus(one));
    // A page of each status, then a page of those: given `status in (…)`, SQLite walks the shop's whole history.
    const pageOf = (one: OrderStatus) =>
      reader.selectFrom(pageQuery(orders.where('status', '=', one), NEWEST_FIRST, query).as('orders')).select('number');
    const [first, ...others] = possible.map(pageOf);
    if (!first) return { items: [], next: null };
    orders = reader.selectFrom(others.reduce((all, page) => all.unionAll(page), first).as('orders')).select('number');
  }
  return pageBy(orders, NEWEST_FIRST, query, row => row.number);
}

export async function listOrders({ reader }: Context, { businessId }: ShopMember, query: OrderQuery): Promise<Page<Order>> {
  const { items: numbers, next } = await findNumbers(reader, businessId, query);
  const { status, finished } = query;
  // An order may have moved on between the two reads.
  const stillFits = (order: Order): boolean =>
    (!status || status.includes(order.status)) && (finished !== false || order.finished_at === null);
  return { items: (await loadNumbered(reader, businessId, numbers)).map(orderForShop).filter(stillFits), next };
}
