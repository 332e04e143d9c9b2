import type { Business } from '@merchant-delivery/domain/business';
import { ApiError } from '@merchant-delivery/domain/errors';
import { payableAmount } from '@merchant-delivery/domain/money';
import { isOpenAt } from '@merchant-delivery/domain/opening';
import type { OrderItem, Quote } from '@merchant-delivery/domain/orders';
import { priceOrder } from '@merchant-delivery/domain/pricing';
import type { QuoteRequest } from '@merchant-delivery/domain/storefront';
import { zoneAt } from '@merchant-delivery/domain/zones';
import type { Context } from '../../context';
import type { Queries } from '../../db/database';
import { hoursOf } from '../business/queries';
import { businessOf } from '../business/service';
import { zonesOf } from '../business/zones';
import { availableProducts } from '../catalog/products';
import { unendedPromotions } from '../promotions/service';

type Line = Omit<OrderItem, 'id' | 'order_id'>;

export interface PricedBasket {
  quote: Quote;
  lines: Line[];
}

/** A quote is refused for just the reasons that the order would be. */
export async function priceBasket(queries: Queries, business: Business, request: QuoteRequest, now: number): Promise<PricedBasket> {
  if (!isOpenAt(business, await hoursOf(queries, business.id), now)) throw new ApiError('business_closed');
  const { currency } = business;
  const products = await availableProducts(queries, business.id, [...new Set(request.items.map(item => item.product_id))]);
  const lines = request.items.map((item, index): Line => {
    const product = products.find(({ id }) => id === item.product_id);
    if (!product) throw new ApiError('product_unavailable', { fields: { [`items.${index}.product_id`]: 'is not available' } });
    return { ...item, name_snapshot: product.name, unit_price: payableAmount(product.price, currency) };
  });
  const zone = zoneAt(await zonesOf(queries, business.id), request);
  const promotions = await unendedPromotions(queries, business.id, now);
  return { lines, quote: priceOrder({ lines, currency, zone, promotions, code: request.promotion_code, now }) };
}

export async function quoteOrder(context: Context, request: QuoteRequest): Promise<Quote> {
  const business = await businessOf(context, { businessId: request.business_id });
  return (await priceBasket(context.reader, business, request, context.clock.now())).quote;
}
