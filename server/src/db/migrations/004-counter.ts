import { sql } from 'kysely';
import { amountOf } from '@merchant-delivery/domain/money';
import { isoTime, MINUTE_MS } from '@merchant-delivery/domain/time';
import { allowNull } from './allow-null';
import { fillColumn } from './fill-column';
import type { MigrationDatabase } from './migration';

const COLUMNS = `
alter table orders add column ready_at text;
alter table orders add column payment text;
alter table orders add column zone_id text;
alter table orders add column promotion_terms json;
alter table orders add column waived_fee bigint not null default 0`;

const INDEXES = `
create index orders_by_time on orders (business_id, quarter, number);
create index orders_delivered on orders (business_id, delivered_at) where delivered_at is not null`;

/** 0.1.0 did not keep a promotion's terms. So an order that can still be amended keeps what it got, whatever its subtotal becomes. */
async function keepSavings({ query }: MigrationDatabase): Promise<void> {
  const orders = await query(
    sql<{ id: string; promotion_id: string; discount: number; fee: number }>`
      select id, promotion_id, discount, fee from orders where finished_at is null and promotion_id is not null`
  );
  for (const { id, promotion_id, discount, fee } of orders) {
    const kind = discount === 0 && fee === 0 ? 'free_delivery' : 'fixed';
    const terms = { id: promotion_id, kind, value: amountOf(discount), min_order: '0.00' };
    await query(sql`update orders set promotion_terms = ${JSON.stringify(terms)} where id = ${id}`);
  }
}

export async function addCounterColumns(database: MigrationDatabase): Promise<void> {
  await allowNull(database, 'orders', ['lat', 'lng']);
  await database.run(COLUMNS);
  await fillColumn<{ accepted_at: string | null; prep_minutes: number | null }>(database, {
    table: 'orders',
    column: 'ready_at',
    from: ['accepted_at', 'prep_minutes'],
    valueOf: ({ accepted_at, prep_minutes }) => accepted_at && isoTime(Date.parse(accepted_at) + (prep_minutes ?? 0) * MINUTE_MS),
  });
  await keepSavings(database);
  await database.run(INDEXES);
}
