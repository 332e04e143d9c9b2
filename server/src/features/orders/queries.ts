import type { Expression } from 'kysely';
import type { Assignment } from '@merchant-delivery/domain/assignments';
import { MAX_WRONG_PIN_TRIES } from '@merchant-delivery/domain/door';
import { amountOf } from '@merchant-delivery/domain/money';
import type { Note } from '@merchant-delivery/domain/notes';
import type { StoredOrder } from '@merchant-delivery/domain/order-views';
import type { OrderItem } from '@merchant-delivery/domain/orders';
import type { Queries, Row } from '../../db/database';
import { groupBy } from '../../db/group-by';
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

const selectNotes = (queries: Queries, orderIds: OrderIds) =>
  queries.selectFrom('order_notes').selectAll().where('order_id', 'in', orderIds).orderBy('order_id').orderBy('seq');

type AssignmentRow = Row<'assignments'> & Pick<Assignment, 'rider_name' | 'confirmed_by_name'>;

function toItem({ unit_price, ...item }: Row<'order_items'>): OrderItem {
  return { ...item, unit_price: amountOf(unit_price) };
}

function toAssignment({ ended_at, ...assignment }: AssignmentRow): Assignment {
  const { status } = assignment;
  return { ...assignment, delivered_at: status === 'delivered' ? ended_at : null, released_at: status === 'released' ? ended_at : null };
}

/** What an earlier rider saw does not count: the next one starts with every note unseen. */
function toNotes(notes: Row<'order_notes'>[], assignments: AssignmentRow[]): Note[] {
  const carried = assignments.findLast(assignment => assignment.status !== 'released');
  return notes.map(note => ({ ...note, seen_at: note.seen_in === carried?.id ? note.seen_at : null }));
}

function toOrder(
  row: Row<'orders'>,
  items: Row<'order_items'>[],
  assignmentRows: AssignmentRow[],
  notes: Row<'order_notes'>[]
): StoredOrder {
  const { subtotal, discount, fee, total, ...order } = row;
  const pin = { require_pin: row.delivery_pin !== null, pin_locked: row.wrong_pin_tries >= MAX_WRONG_PIN_TRIES };
  const amounts = { subtotal: amountOf(subtotal), discount: amountOf(discount), fee: amountOf(fee), total: amountOf(total) };
  return {
    ...order,
    ...amounts,
    ...pin,
    items: items.map(toItem),
    assignments: assignmentRows.map(toAssignment),
    notes: toNotes(notes, assignmentRows),
  };
}

/** Adds the items, assignments and notes to a page of orders, in three statements. */
export async function completeOrders(queries: Queries, rows: Row<'orders'>[]): Promise<StoredOrder[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  const itemsOf = groupBy('order_id', await selectItems(queries, ids).execute());
  const assignmentsOf = groupBy('order_id', await selectAssignments(queries, ids).execute());
  const notesOf = groupBy('order_id', await selectNotes(queries, ids).execute());
  return rows.map(row => toOrder(row, itemsOf(row.id), assignmentsOf(row.id), notesOf(row.id)));
}

export async function loadOrders(queries: Queries, ids: string[]): Promise<StoredOrder[]> {
  return ids.length > 0 ? completeOrders(queries, await queries.selectFrom('orders').selectAll().where('id', 'in', ids).execute()) : [];
}

type ById = Slots<{ id: string }>;
const selectOrder = prepared((queries, { id }: ById) => queries.selectFrom('orders').selectAll().where('id', '=', id));
const lockOrderRow = prepared((queries, { id }: ById) => queries.selectFrom('orders').selectAll().where('id', '=', id).forNoKeyUpdate());
const selectItemsOfOrder = prepared((queries, { id }: ById) => selectItems(queries, [id]));
const selectAssignmentsOfOrder = prepared((queries, { id }: ById) => selectAssignments(queries, [id]));
const selectNotesOfOrder = prepared((queries, { id }: ById) => selectNotes(queries, [id]));

async function completeOwn(queries: Queries, businessId: string, [row]: Row<'orders'>[]): Promise<StoredOrder> {
  const own = found(row?.business_id === businessId ? row : undefined);
  return toOrder(
    own,
    await selectItemsOfOrder(queries, own),
    await selectAssignmentsOfOrder(queries, own),
    await selectNotesOfOrder(queries, own)
  );
}

export async function loadOrder(queries: Queries, businessId: string, id: string): Promise<StoredOrder> {
  return completeOwn(queries, businessId, await selectOrder(queries, { id }));
}

/** This lock also guards the order's assignments and notes. */
export async function lockOrder(tx: Queries, businessId: string, id: string): Promise<StoredOrder> {
  return completeOwn(tx, businessId, await lockOrderRow(tx, { id }));
}
