import type { Order } from '@merchant-delivery/domain/orders';
import { phoneDigits, readPhone } from '@merchant-delivery/domain/phones';
import { foldText, plainDigits, searchWordsOf } from '@merchant-delivery/domain/text';

const MIN_PHONE_PART = 4;
/** The last digits of a phone are the same with or without its country code. */
const PHONE_ENDING = 7;

const digitsOf = (phone: string | null): string => phoneDigits(readPhone(phone ?? '')?.number ?? '');

/** The search among the orders on the device, for when the server cannot be asked: by number, phone or the customer's name. */
export function matchesSearch(order: Pick<Order, 'number' | 'customer_name' | 'customer_phone'>, query: string): boolean {
  if (Number(plainDigits(query).replace(/^#/, '')) === order.number) return true;
  const digits = digitsOf(query);
  if (digits) return digits.length >= MIN_PHONE_PART && digitsOf(order.customer_phone).includes(digits.slice(-PHONE_ENDING));
  const words = searchWordsOf(query);
  return words.length > 0 && words.every(word => foldText(order.customer_name).includes(word));
}
