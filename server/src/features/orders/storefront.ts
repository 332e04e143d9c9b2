import { randomUUID } from 'node:crypto';
import type { Business } from '@merchant-delivery/domain/business';
import { ApiError } from '@merchant-delivery/domain/errors';
import { centsOf } from '@merchant-delivery/domain/money';
import { isOpenAt } from '@merchant-delivery/domain/opening';
import { withoutAssignments } from '@merchant-delivery/domain/order-views';
import type { OrderItem, OrderWithAssignments, Quote } from '@merchant-delivery/domain/orders';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import { priceOrder } from '@merchant-delivery/domain/pricing';
import type { ListedBusiness, OrderRequest, PlacedOrder, QuoteRequest, Storefront } from '@merchant-delivery/domain/storefront';
import { isoTime } from '@merchant-delivery/domain/time';
import { zoneAt } from '@merchant-delivery/domain/zones';
import type { Context, Write } from '../../context';
import { createOnce, recordOf, Repeat, type Creation } from '../../db/claimed-ids';
import type { Queries } from '../../db/database';
import { pageBy } from '../../db/paging';
import { quarterOf } from '../../db/quarters';
import { eventFor } from '../../live/broadcasts';
import { found } from '../../errors';
import { hoursOf, lockBusiness, selectBusinesses, toBusiness } from '../business/queries';
import { businessOf } from '../business/service';
import { zonesOf } from '../business/zones';
import { categoriesOf } from '../catalog/categories';
import { availableProducts } from '../catalog/products';
import { countUse, unendedPromotions } from '../promotions/service';
import { customerThreadId, openThread } from '../threads/queries';
import { issueLink } from './links';
import { loadOrder, lockOrder } from './queries';
import { phoneKeyOf } from './search';
import { customerView } from './service';

type Line = Omit<OrderItem, 'id' | 'order_id'>;

async function withHours(queries: Queries, business: Business, now: number): Promise<ListedBusiness> {
  const hours = await hoursOf(queries, business.id);
  return { ...business, hours, open_now: isOpenAt(business, hours, now) };
}

export async function listBusinesses({ reader, clock }: Context, page: PageQuery): Promise<Page<ListedBusiness>> {
  const { items, next } = await pageBy(selectBusinesses(reader), ['businesses.position', 'asc'], page, toBusiness);
  return { items: await Promise.all(items.map(business => withHours(reader, business, clock.now()))), next };
}

export async function storefrontOf(context: Context, businessId: string): Promise<Storefront> {
  const { reader, clock } = context;
  return {
    ...(await withHours(reader, await businessOf(context, { businessId }), clock.now())),
    categories: await categoriesOf(reader, businessId),
    products: await availableProducts(reader, businessId),
  };
}

/** A quote is refused for just the reasons that the order would be. */
async function price(queries: Queries, business: Business, request: QuoteRequest, now: number): Promise<{ quote: Quote; lines: Line[] }> {
  if (!(await withHours(queries, business, now)).open_now) throw new ApiError('business_closed');
  const products = await availableProducts(queries, business.id, [...new Set(request.items.map(item => item.product_id))]);
  const lines = request.items.map((item, index): Line => {
    const product = products.find(({ id }) => id === item.product_id);
    if (!product) throw new ApiError('product_unavailable', { fields: { [`items.${index}.product_id`]: 'is not available' } });
    return { ...item, name_snapshot: product.name, unit_price: product.price };
  });
  const zone = zoneAt(await zonesOf(queries, business.id), request);
  const promotions = await unendedPromotions(queries, business.id, now);
  return { lines, quote: priceOrder({ lines, zone, promotions, code: request.promotion_code, now }) };
}

export async function quoteOrder(context: Context, request: QuoteRequest): Promise<Quote> {
  const business = await businessOf(context, { businessId: request.business_id });
  return (await price(context.reader, business, request, context.clock.now())).quote;
}

async function insertOrder({ tx, emit, now }: Write, business: Business, request: OrderRequest): Promise<OrderWithAssignments> {
  const { id, business_id, customer_name, customer_phone, address, lat, lng, instructions, expected_total } = request;
  const { quote, lines } = await price(tx, business, request, now);
  if (expected_total !== undefined && expected_total !== quote.total) {
    throw new ApiError('price_changed', { fields: { expected_total: `is now ${quote.total}` } });
  }

  const { last_order_number: number } = await tx
    .updateTable('businesses')
    .set(eb => ({ last_order_number: eb('last_order_number', '+', 1) }))
    .where('id', '=', business_id)
    .returning('last_order_number')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('orders')
    .values({
      ...{ id, business_id, number, customer_name, customer_phone, address, lat, lng, instructions },
      ...{ subtotal: centsOf(quote.subtotal), discount: centsOf(quote.discount), fee: centsOf(quote.fee), total: centsOf(quote.total) },
      promotion_id: quote.promotion_id,
      status: 'new',
      version: 1,
      phone_key: phoneKeyOf(customer_phone),
      quarter: quarterOf(now),
      created_at: isoTime(now),
    })
    .execute();
  const items = lines.map(({ unit_price, options, ...item }, line) => ({
    ...item,
    id: randomUUID(),
    order_id: id,
    line,
    unit_price: centsOf(unit_price),
    options: JSON.stringify(options),
  }));
  await tx.insertInto('order_items').values(items).execute();
  await countUse(tx, quote.promotion_id, 1);
  await openThread(tx, { business_id, order_id: id, kind: 'customer', guest_id: id });

  const order = await loadOrder(tx, business_id, id);
  emit(eventFor([business_id], 'order.new', withoutAssignments(order)));
  return order;
}

/** The lock on the business gives its orders their numbers in turn, and keeps a promotion within its uses. */
export function placeOrder(context: Context, request: OrderRequest): Promise<Creation<PlacedOrder>> {
  // The expected total is a condition rather than content: a retry may carry a newer one.
  const { expected_total: _condition, ...draft } = request;
  return context.write(async write => {
    const { tx } = write;
    const business = await lockBusiness(tx, request.business_id);
    const creation = await createOnce(tx, {
      kind: 'order',
      senderId: 'customer_app',
      draft,
      create: () => insertOrder(write, business, request),
      find: id => lockOrder(tx, business.id, id),
    });
    const order = customerView(recordOf(creation));
    const placed = { order, thread_id: found(await customerThreadId(tx, order.id)), ...(await issueLink(context, tx, order)) };
    return creation instanceof Repeat ? new Repeat(placed) : placed;
  });
}
