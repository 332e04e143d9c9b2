import { MAX_INTEGER } from '@merchant-delivery/domain/fields';
import { isFinalStatus } from '@merchant-delivery/domain/order-flow';
import { orderForShop } from '@merchant-delivery/domain/order-views';
import type { Order, OrderQuery, OrderStatus } from '@merchant-delivery/domain/orders';
import type { Page } from '@merchant-delivery/domain/paging';
import { phoneDigits, readPhone } from '@merchant-delivery/domain/phones';
import { plainDigits, searchWordsOf } from '@merchant-delivery/domain/text';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { containsWords } from '../../db/contains-words';
import type { Queries } from '../../db/database';
import { pageBy, pageQuery } from '../../db/paging';
import { pageByFinishTime } from './finish-order';
import { keysOfSamePhone, phoneKeyOf } from './phone-search';
import { completeOrders } from './queries';

const NEWEST_FIRST = ['orders.number', 'desc'] as const;
const MIN_PHONE_PART = 4;
const MIN_NATIONAL_NUMBER = 7;

/**
 * The numbers of the orders that `q` finds: by their own number, or by a phone that ends as `q` does or is the same in another form.
 * Any other part of a phone takes a walk through all of the shop's, so it is looked for only when those find nothing.
 */
export async function searchFor(queries: Queries, businessId: string, q: string) {
  const orders = queries.selectFrom('orders').select('number').where('business_id', '=', businessId);
  const number = Number(/^#?\s*(\d+)$/.exec(plainDigits(q).trim())?.[1] ?? 0);
  const byNumber = orders.where('number', '=', number > MAX_INTEGER ? 0 : number);
  const phone = readPhone(q);
  const key = phone && phoneDigits(phone.number).length >= MIN_PHONE_PART ? phoneKeyOf(q) : '';
  // One of the digits typed may be a leading zero, which no key holds.
  if (key.length < MIN_PHONE_PART - 1) return { numbers: byNumber };

  const shorterKeys = Array.from(key, (_, index) => key.slice(0, index)).slice(MIN_NATIONAL_NUMBER);
  const wholeKeys = [...shorterKeys, ...(await keysOfSamePhone(queries, businessId, q))];
  let indexed = byNumber.unionAll(orders.where('phone_key', '>=', key).where('phone_key', '<', `${key}a`));
  if (wholeKeys.length > 0) indexed = indexed.unionAll(orders.where('phone_key', 'in', wholeKeys));
  // Wrapped, as a query builder cannot be the value of a promise.
  return { numbers: (await indexed.limit(1).executeTakeFirst()) ? indexed : orders.where('phone_key', 'like', `%${key}%`) };
}

const isName = (q: string): boolean => !readPhone(plainDigits(q).replace(/^#/, ''));

/** Walks the shop's names in their index, without reading the orders. */
const numbersByName = (queries: Queries, businessId: string, q: string) =>
  queries
    .selectFrom('orders')
    .select('number')
    .where('business_id', '=', businessId)
    .where(containsWords('name_key', searchWordsOf(q)));

export async function listOrders({ reader }: Context, { businessId }: ShopMember, query: OrderQuery): Promise<Page<Order>> {
  const { status, finished, q, sort } = query;
  let orders = reader.selectFrom('orders').selectAll().where('business_id', '=', businessId);
  if (q && isName(q)) orders = orders.where('number', 'in', numbersByName(reader, businessId, q));
  else if (q) orders = orders.where('number', 'in', (await searchFor(reader, businessId, q)).numbers);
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
