import { ApiError } from './errors';
import { fieldErrorText } from './field-errors';
import { amountOf, centsOf, divideRounded, lineCents, MAX_CENTS, type Amount } from './money';
import type { Quote } from './orders';
import { promotionPhase, type Promotion } from './promotions';
import type { Zone } from './zones';

interface PricingFacts {
  lines: readonly { unit_price: Amount; qty: number }[];
  /** The zone that holds the address, if any does. */
  zone: Pick<Zone, 'fee' | 'min_order'> | undefined;
  /** Oldest first: of two that save the same, the older applies. */
  promotions: readonly Promotion[];
  code?: string | null;
  now: number;
}

interface Offer {
  promotion_id: string | null;
  discount: number;
  fee: number;
}

function offerOf({ id, kind, value }: Promotion, subtotal: number, fee: number): Offer {
  switch (kind) {
    case 'percent':
      return { promotion_id: id, discount: divideRounded(subtotal * centsOf(value), 100 * 100), fee };
    case 'fixed':
      return { promotion_id: id, discount: Math.min(centsOf(value), subtotal), fee };
    case 'free_delivery':
      return { promotion_id: id, discount: 0, fee: 0 };
  }
}

const foldCode = (code?: string | null): string => (code ?? '').normalize().toUpperCase();

function bestOffer({ promotions, code, now }: PricingFacts, subtotal: number, fee: number): Offer {
  const offers = promotions
    .filter(promotion => foldCode(promotion.code) === foldCode(code))
    .filter(promotion => promotionPhase(promotion, now) === 'active' && subtotal >= centsOf(promotion.min_order))
    .map(promotion => offerOf(promotion, subtotal, fee));
  // Without a code, a promotion that saves nothing must not use up one of its uses.
  if (!code) offers.unshift({ promotion_id: null, discount: 0, fee });
  if (offers.length === 0) throw new ApiError('promotion_not_applicable');
  return offers.reduce((best, offer) => (offer.fee - offer.discount < best.fee - best.discount ? offer : best));
}

export function priceOrder(facts: PricingFacts): Quote {
  const { lines, zone } = facts;
  if (!zone) throw new ApiError('outside_coverage');
  const subtotal = lines.reduce((sum, line) => sum + lineCents(line), 0);
  if (subtotal < centsOf(zone.min_order)) throw new ApiError('below_minimum');

  const { promotion_id, discount, fee } = bestOffer(facts, subtotal, centsOf(zone.fee));
  const total = subtotal - discount + fee;
  if (Math.max(subtotal, total) > MAX_CENTS) {
    throw new ApiError('invalid', { fields: { total: fieldErrorText({ code: 'too_big', limit: amountOf(MAX_CENTS) }) } });
  }
  return { subtotal: amountOf(subtotal), discount: amountOf(discount), fee: amountOf(fee), total: amountOf(total), promotion_id };
}
