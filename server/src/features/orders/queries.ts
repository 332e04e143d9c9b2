import type { Expression } from 'kysely';
import type { Assignment } from '@merchant-delivery/domain/assignments';
import { MAX_WRONG_PIN_TRIES } from '@merchant-delivery/domain/door';
import { amountOf } from '@merchant-delivery/domain/money';
import type { StoredOrder } from '@merchant-delivery/domain/order-views';
import type { OrderItem } from '@merchant-delivery/domain/orders';
import type { Queries, Row } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { found } from '../../errors';

type OrderIds = readonly (string | Expression<string>)[];

const selectItems = (queries: Queries, orderIds: OrderIds) =>
  queries.selectFrom('order_items').selectAll().where('order_id', 'in', orderIds).orderBy('order_id').orderBy('line');

const selectAssignments = (queries: Queries, orderIds: OrderIds) =>
  queries
    .selectFrom('assignments as a')
    .leftJoin('memberships as rider', 'rider.id', 'a.rider_id')
    .leftJoin('memberships as confirmer', 'confirmer.id', 'a.confirmed_by')
    .selectAll('a')
    .select(['rider.display_name as rider_name', 'confirmer.display_name as confirmed_by_name'])
    .where('a.order_id', 'in', orderIds)
    .orderBy('a.order_id')
    .orderBy('a.order_version');

type AssignmentRow = Row<'assignments'> & Pick<Assignment, 'rider_name' | 'confirmed_by_name'>;

function toItem({ unit_price, ...item }: Row<'order_items'>): OrderItem {
  return { ...item, unit_price: amountOf(unit_price) };
}

function toAssignment({ ended_at, ...assignment }: AssignmentRow): Assignment {
  const { status } = assignment;
  return { ...assignment, delivered_at: status === 'delivered' ? ended_at : null, released_at: status === 'released' ? ended_at : null };
}

function toOrder(row: Row<'orders'>, items: Row<'order_items'>[], assignmentRows: AssignmentRow[]): StoredOrder {
  const { subtotal, discount, fee, total, ...order } = row;
  const pin = { require_pin: row.delivery_pin !== null, pin_locked: row.wrong_pin_tries >= MAX_WRONG_PIN_TRIES };
  const amounts = { subtotal: amountOf(subtotal), discount: amountOf(discount), fee: amountOf(fee), total: amountOf(total) };
  return { ...order, ...amounts, ...pin, items: items.map(toItem), assignments: assignmentRows.map(toAssignment) };
}

function byOrder<Part extends { order_id: string }>(parts: Part[]): (orderId: string) => Part[] {
  const groups = new Map<string, Part[]>();
  for (const part of parts) if (!groups.get(part.order_id)?.push(part)) groups.set(part.order_id, [part]);
  return orderId => groups.get(orderId) ?? [];
}

/** Adds the items and assignments to a page of orders, in two statements. */
export async function completeOrders(queries: Queries, rows: Row<'orders'>[]): Promise<StoredOrder[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  const itemsOf = byOrder(await selectItems(queries, ids).execute());
  const assignmentsOf = byOrder(await selectAssignments(queries, ids).execute());
  return rows.map(row => toOrder(row, itemsOf(row.id), assignmentsOf(row.id)));
}

export async function loadOrders(queries: Queries, ids: string[]): Promise<StoredOrder[]> {
  return ids.length > 0 ? completeOrders(queries, await queries.selectFrom('orders').selectAll().where('id', 'in', ids).execute()) : [];
}

type ById = Slots<{ id: string }>;
const selectOrder = prepared((queries, { id }: ById) => queries.selectFrom('orders').selectAll().where('id', '=', id));
const lockOrderRow = prepared((queries, { id }: ById) => queries.selectFrom('orders').selectAll().where('id', '=', id).forNoKeyUpdate());
const selectItemsOfOrder = prepared((queries, { id }: ById) => selectItems(queries, [id]));
const selectAssignmentsOfOrder = prepared((queries, { id }: ById) => selectAssignments(queries, [id]));

async function completeOwn(queries: Queries, businessId: string, [row]: Row<'orders'>[]): Promise<StoredOrder> {
  const own = found(row?.business_id === businessId ? row : undefined);
  return toOrder(own, await selectItemsOfOrder(queries, own), await selectAssignmentsOfOrder(queries, own));
}

export async function loadOrder(queries: Queries, businessId: string, id: string): Promise<StoredOrder> {
  return completeOwn(queries, businessId, await selectOrder(queries, { id }));
}

/** This lock also guards the order's assignments. */
export async function lockOrder(tx: Queries, businessId: string, id: string): Promise<StoredOrder> {
  return completeOwn(tx, businessId, await lockOrderRow(tx, { id }));
}
