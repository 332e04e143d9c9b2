import type { Business } from '@merchant-delivery/domain/business';
import { USABLE_CURRENCIES } from '@merchant-delivery/domain/currencies';
import { ApiError } from '@merchant-delivery/domain/errors';
import { fieldsUnfitFor, type Amounts } from '@merchant-delivery/domain/money';
import type { Queries } from '../../db/database';
import { found, invalidField } from '../../errors';
import { findBusiness } from './queries';

export function checkCurrency(currency: string): void {
  if (!USABLE_CURRENCIES.includes(currency)) throw invalidField('currency', 'not_currency');
}

/** Orders store no currency, so a change would relabel their revenue. A mistyped code from 0.1.0 can still be corrected. */
export async function checkCurrencyChange(tx: Queries, business: Business, currency: string): Promise<void> {
  checkCurrency(currency);
  if (!USABLE_CURRENCIES.includes(business.currency)) return;
  const delivered = tx.selectFrom('orders').select('number').where('business_id', '=', business.id).where('status', '=', 'delivered');
  if (await delivered.limit(1).executeTakeFirst()) throw new ApiError('currency_in_use');
}

export async function checkAmounts(tx: Queries, businessId: string, amounts: Amounts): Promise<void> {
  const [field] = fieldsUnfitFor(found(await findBusiness(tx, businessId)).currency, amounts);
  if (field) throw invalidField(field, 'not_whole_amount');
}
