import { MAX_INTEGER } from '@merchant-delivery/domain/fields';
import { isFinalStatus } from '@merchant-delivery/domain/order-flow';
import { orderForShop } from '@merchant-delivery/domain/order-views';
import type { Order, OrderQuery, OrderStatus } from '@merchant-delivery/domain/orders';
import type { Page } from '@merchant-delivery/domain/paging';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { pageBy, pageQuery } from '../../db/paging';
import { pageByFinishTime } from './finish-order';
import { completeOrders } from './queries';
import { isName, searchByName, searchByNumberOrPhone } from './search';

const NEWEST_FIRST = ['orders.number', 'desc'] as const;

export async function listOrders({ reader }: Context, { businessId }: ShopMember, query: OrderQuery): Promise<Page<Order>> {
  const { status, finished, q, sort } = query;
  let orders = reader.selectFrom('orders').selectAll().where('business_id', '=', businessId);
  if (q && isName(q)) orders = orders.where('number', 'in', searchByName(reader, businessId, q));
  else if (q) orders = orders.where('number', 'in', (await searchByNumberOrPhone(reader, businessId, q)).numbers);
  // A number or phone finds few orders. The limit makes SQLite find those first, and not walk all finished ones in order.
  if (sort && q && !isName(q)) orders = reader.selectFrom(orders.limit(MAX_INTEGER).as('orders')).selectAll();
  if (finished !== undefined) orders = orders.where('finished_at', finished ? 'is not' : 'is', null);
  if (status && sort) {
    orders = orders.where('status', 'in', status);
  } else if (status) {
    const possible = [...new Set(status)].filter(one => finished !== false || !isFinalStatus(one));
    // A page of each status, then a page of those: given `status in (…)`, SQLite walks the shop's whole history.
    const pageOf = (one: OrderStatus) =>
      reader.selectFrom(pageQuery(orders.where('status', '=', one), NEWEST_FIRST, query).as('orders')).selectAll();
    const [first, ...others] = possible.map(pageOf);
    if (!first) return { items: [], next: null };
    orders = reader.selectFrom(others.reduce((all, page) => all.unionAll(page), first).as('orders')).selectAll();
  }
  const { items, next } = await (sort
    ? pageByFinishTime(reader, businessId, orders, query)
    : pageBy(orders, NEWEST_FIRST, query, row => row));
  return { items: (await completeOrders(reader, items)).map(orderForShop), next };
}
