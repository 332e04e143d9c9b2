import { randomInt, randomUUID } from 'node:crypto';
import { PIN_LENGTH } from '@merchant-delivery/domain/door';
import { ApiError } from '@merchant-delivery/domain/errors';
import { centsOf } from '@merchant-delivery/domain/money';
import { orderForCustomer, orderForShop, type StoredOrder } from '@merchant-delivery/domain/order-views';
import type { OrderRequest, PlacedOrder } from '@merchant-delivery/domain/storefront';
import { foldText } from '@merchant-delivery/domain/text';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Context, Write } from '../../context';
import { createOnce, recordOf, Repeat, type Creation } from '../../db/claimed-ids';
import { nextPosition } from '../../db/paging';
import { quarterOf } from '../../db/quarters';
import { required } from '../../errors';
import { eventFor } from '../../live/broadcasts';
import { lockBusiness } from '../business/queries';
import { countUse } from '../promotions/service';
import { customerThreadId, openThread } from '../threads/queries';
import { appendHistory, type StepActor } from './history';
import { issueLink } from './links';
import { priceBasket, type PricedBasket } from './pricing';
import { loadOrder, lockOrder } from './queries';
import { tellCustomerApp } from './save';
import { phoneKeyOf } from './phone-search';

const newPin = (): string => Array.from({ length: PIN_LENGTH }, () => randomInt(10)).join('');

/** Call it with the business locked. */
async function insertOrder(write: Write, request: OrderRequest, { quote, lines }: PricedBasket, by: StepActor): Promise<StoredOrder> {
  const { tx, now } = write;
  const { id, business_id, customer_name, customer_phone, address, lat, lng, instructions, expected_total } = request;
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
      placed_by: by.role === 'customer' ? 'customer_app' : 'counter',
      customer_ref: request.customer_ref,
      payment: request.payment,
      position: nextPosition(),
      delivery_pin: request.require_pin ? newPin() : null,
      status: 'new',
      version: 1,
      name_key: foldText(customer_name),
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
  await countUse(write, { business_id, promotion_id: quote.promotion_id }, 1);
  await openThread(tx, { business_id, order_id: id, kind: 'customer', guest_id: id });
  await appendHistory(write, id, [{ kind: 'placed', by }]);
  return loadOrder(tx, business_id, id);
}

/** The lock on the business gives its orders their numbers in turn, and keeps a promotion within its uses. */
export function placeOrder(context: Context, request: OrderRequest): Promise<Creation<PlacedOrder>> {
  // The expected total is a condition rather than content: a retry may carry a newer one.
  const { expected_total: _condition, ...draft } = request;
  return context.write(async write => {
    const { tx } = write;
    const business = await lockBusiness(tx, request.business_id);
    async function create(): Promise<StoredOrder> {
      const require_pin = request.require_pin ?? business.require_pin;
      const order = await insertOrder(write, { ...request, require_pin }, await priceBasket(tx, business, request, write.now), {
        role: 'customer',
      });
      write.emit(eventFor([business.id], 'order.new', orderForShop(order)));
      await tellCustomerApp(write, order);
      return order;
    }
    const creation = await createOnce(tx, {
      kind: 'order',
      senderId: 'customer_app',
      draft,
      create,
      find: id => lockOrder(tx, business.id, id),
    });
    const order = recordOf(creation);
    const thread_id = required(await customerThreadId(tx, order.id), "order's thread");
    const placed = { order: orderForCustomer(order), thread_id, ...(await issueLink(context, tx, order)) };
    return creation instanceof Repeat ? new Repeat(placed) : placed;
  });
}
