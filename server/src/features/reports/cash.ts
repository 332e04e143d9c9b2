import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { amountOf } from '@merchant-delivery/domain/money';
import type { Payment } from '@merchant-delivery/domain/orders';
import type { RiderTotal } from '@merchant-delivery/domain/reports';
import { isoTime } from '@merchant-delivery/domain/time';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { todayAt } from '../business/service';

const sumPaidBy = (payment: Payment) => sql<number>`sum(case when o.payment = ${payment} then o.total else 0 end)`;

/** What each rider delivered and had to collect on one of the business's days, by name. */
export async function riderTotals(context: Context, member: ShopMember, date?: string): Promise<RiderTotal[]> {
  const today = await todayAt(context, member);
  const day = date ? DateTime.fromISO(date, { zone: today.zone }) : today;
  const rows = await context.reader
    .selectFrom('orders as o')
    .innerJoin('assignments as a', join => join.onRef('a.order_id', '=', 'o.id').on('a.status', '=', 'delivered'))
    .leftJoin('memberships as rider', 'rider.id', 'a.rider_id')
    .select(eb => ['a.rider_id', 'rider.display_name', eb.fn.countAll<number>().as('deliveries')])
    .select([sumPaidBy('cash').as('cash'), sumPaidBy('card').as('card')])
    .where('o.business_id', '=', member.businessId)
    .where('o.delivered_at', '>=', isoTime(day.toMillis()))
    .where('o.delivered_at', '<=', isoTime(day.endOf('day').toMillis()))
    .groupBy(['a.rider_id', 'rider.display_name'])
    .execute();
  return rows
    .map(row => ({ ...row, cash: amountOf(row.cash), card: amountOf(row.card) }))
    .sort((one, other) => (one.display_name ?? '').localeCompare(other.display_name ?? ''));
}
