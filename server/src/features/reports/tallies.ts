import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { IANAZone } from 'luxon';
import type { OrderStatus } from '@merchant-delivery/domain/orders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@merchant-delivery/domain/time';
import type { Queries } from '../../db/database';
import { QUARTER_MS } from '../../db/quarters';
import { tallyOrders, tallySales, type Span } from './queries';

const SLICE_QUARTERS = (14 * DAY_MS) / QUARTER_MS;

/** SQLite runs on the thread that serves the sockets, and they get their turn between slices. */
async function* slicesOf(span: Span): AsyncGenerator<Span> {
  for (let { from } = span; from < span.to; from += SLICE_QUARTERS) {
    yield { ...span, from, to: Math.min(from + SLICE_QUARTERS, span.to) };
    await yieldToOthers();
  }
}

/** Gives a quarter's wall-clock time as if it were UTC. Asking the zone is slow, so a change of the clocks is found by halving. */
function wallClockOver({ from, to }: Span, zone: IANAZone): (quarter: number) => number {
  const offsetAt = (quarter: number): number => zone.offset(quarter * QUARTER_MS) * MINUTE_MS;
  const [before, after] = [offsetAt(from), offsetAt(to)];
  let [lastBefore, firstAfter] = [from, to];
  while (before !== after && firstAfter - lastBefore > 1) {
    const middle = Math.floor((lastBefore + firstAfter) / 2);
    if (offsetAt(middle) === before) lastBefore = middle;
    else firstAfter = middle;
  }
  return quarter => quarter * QUARTER_MS + (quarter < firstAfter ? before : after);
}

interface OrderTally {
  byStatus: Map<OrderStatus, number>;
  /** By the hour of the wall clock, counted from 1970. */
  byHour: Map<number, number>;
  revenue: number;
}

export async function ordersOver(reader: Queries, span: Span, zone: IANAZone): Promise<OrderTally> {
  const tally: OrderTally = { byStatus: new Map(), byHour: new Map(), revenue: 0 };
  for await (const slice of slicesOf(span)) {
    const wallClock = wallClockOver(slice, zone);
    for (const { quarter, status, count, total } of await tallyOrders(reader, slice)) {
      const hour = Math.floor(wallClock(quarter) / HOUR_MS);
      tally.byHour.set(hour, (tally.byHour.get(hour) ?? 0) + count);
      tally.byStatus.set(status, (tally.byStatus.get(status) ?? 0) + count);
      if (status === 'delivered') tally.revenue += total;
    }
  }
  return tally;
}

/** By product. */
export async function salesOver(reader: Queries, span: Span): Promise<Map<string, { qty: number; revenue: number }>> {
  const sales = new Map<string, { qty: number; revenue: number }>();
  for await (const slice of slicesOf(span)) {
    for (const { product_id, qty, revenue } of await tallySales(reader, slice)) {
      const before = sales.get(product_id) ?? { qty: 0, revenue: 0 };
      sales.set(product_id, { qty: before.qty + qty, revenue: before.revenue + revenue });
    }
  }
  return sales;
}
