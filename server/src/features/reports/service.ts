import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { DateTime, IANAZone } from 'luxon';
import { amountOf, divideRounded } from '@merchant-delivery/domain/money';
import type { OrderStatus } from '@merchant-delivery/domain/orders';
import type { Report, ReportRange } from '@merchant-delivery/domain/reports';
import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '@merchant-delivery/domain/time';
import type { Member } from '../../callers';
import type { Context } from '../../context';
import { QUARTER_MS, quarterOf } from '../../db/quarters';
import { businessOf } from '../business/service';
import { productNames, tallyOrders, tallySales, type Span } from './queries';

const TOP_PRODUCTS = 10;
const WEEK_QUARTERS = (7 * DAY_MS) / QUARTER_MS;

/** Gives a quarter's wall-clock time as if it were UTC. Asking the zone is slow, so it is asked often only in a week when clocks change. */
function wallClockOver({ from, to }: Span, zone: IANAZone): (quarter: number) => number {
  const offsetAt = (quarter: number): number => zone.offset(quarter * QUARTER_MS) * MINUTE_MS;
  const offset = offsetAt(from);
  const isSteady = offset === offsetAt(to);
  return quarter => quarter * QUARTER_MS + (isSteady ? offset : offsetAt(quarter));
}

export async function reportOn(context: Context, owner: Member<'owner'>, range: ReportRange): Promise<Report> {
  const { reader } = context;
  const { id: businessId, timezone } = await businessOf(context, owner);
  const zone = IANAZone.create(timezone);
  const [firstDay, afterLastDay] = [Date.parse(range.from), Date.parse(range.to) + DAY_MS];
  const startOf = (day: number): number =>
    quarterOf(DateTime.fromMillis(day, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).toMillis());

  const per_day = Array.from({ length: (afterLastDay - firstDay) / DAY_MS }, (_, index) => ({
    date: isoTime(firstDay + index * DAY_MS).slice(0, 10),
    orders: 0,
  }));
  const heatmap = Array.from({ length: 7 }, () => Array<number>(24).fill(0));
  const counts = new Map<OrderStatus, number>();
  const sales = new Map<string, { qty: number; revenue: number }>();
  let revenue = 0;

  // A week at a time: SQLite runs on the thread that serves the sockets, and they get their turn between weeks.
  for (let from = startOf(firstDay), end = startOf(afterLastDay); from < end; from += WEEK_QUARTERS) {
    const week = { businessId, from, to: Math.min(from + WEEK_QUARTERS, end) };
    const tallies = await tallyOrders(reader, week);
    if (tallies.length === 0) continue;
    const wallClock = wallClockOver(week, zone);
    for (const { quarter, status, count, total } of tallies) {
      const local = wallClock(quarter);
      const day = per_day[Math.floor((local - firstDay) / DAY_MS)];
      if (day) day.orders += count;
      heatmap[new Date(local).getUTCDay()]![Math.floor(local / HOUR_MS) % 24]! += count;
      counts.set(status, (counts.get(status) ?? 0) + count);
      if (status === 'delivered') revenue += total;
    }
    for (const { product_id, ...sold } of await tallySales(reader, week)) {
      const before = sales.get(product_id) ?? { qty: 0, revenue: 0 };
      sales.set(product_id, { qty: before.qty + sold.qty, revenue: before.revenue + sold.revenue });
    }
    await yieldToOthers();
  }

  const countOf = (status: OrderStatus): number => counts.get(status) ?? 0;
  const orders = [...counts.values()].reduce((sum, count) => sum + count, 0);
  const [delivered, rejected] = [countOf('delivered'), countOf('rejected')];
  const decided = orders - countOf('new') - countOf('cancelled');
  const names = await productNames(reader, businessId);
  const top_products = [...sales]
    .map(([product_id, sold]) => ({ product_id, name: names.get(product_id) ?? '', ...sold }))
    .sort((one, other) => other.qty - one.qty || other.revenue - one.revenue || one.name.localeCompare(other.name))
    .slice(0, TOP_PRODUCTS)
    .map(product => ({ ...product, revenue: amountOf(product.revenue) }));
  return {
    orders,
    delivered,
    rejected,
    revenue: amountOf(revenue),
    average_ticket: amountOf(delivered && divideRounded(revenue, delivered)),
    rejection_rate: decided && rejected / decided,
    per_day,
    top_products,
    heatmap,
  };
}
