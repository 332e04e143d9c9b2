import { riderError } from '@merchant-delivery/domain/delivery-flow';
import { ApiError, type RuleError } from '@merchant-delivery/domain/errors';
import {
  isAccurateEnough,
  metresBetween,
  type AssignableRider,
  type Fix,
  type RiderLocation,
  type RiderStatus,
} from '@merchant-delivery/domain/riders';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Rider, ShopMember } from '../../callers';
import type { Context, Write } from '../../context';
import type { Queries, Row } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { eventFor } from '../../live/broadcasts';
import { found, required } from '../../errors';
import { announceChange } from '../business/changes';
import { businessOf } from '../business/service';
import type { StepActor } from '../orders/history';
import { loadOrder, lockOrder } from '../orders/queries';
import { openAssignmentOf, release } from './steps';

const STATUS_COLUMNS = ['rider_id', 'available', 'last_seen'] as const;

const selectRiders = (queries: Queries, businessId: string) =>
  queries
    .selectFrom('riders as r')
    .innerJoin('memberships as m', 'm.id', 'r.rider_id')
    .leftJoin('assignments as a', join => join.onRef('a.rider_id', '=', 'r.rider_id').on('a.ended_at', 'is', null))
    .leftJoin('rider_fixes as f', 'f.rider_id', 'r.rider_id')
    .select([
      'r.rider_id',
      'r.available',
      'r.last_seen',
      'm.display_name',
      'm.active',
      'a.id as open_id',
      'f.lat',
      'f.lng',
      'f.recorded_at',
    ])
    .where('r.business_id', '=', businessId);

type RiderRow = Pick<Row<'riders'>, 'available' | 'last_seen'> & { active: boolean; open_id: string | null };

function errorOfRider({ active, available, last_seen, open_id }: RiderRow, now: number): RuleError {
  return riderError({ available: active && available, last_seen, isBusy: open_id !== null }, now);
}

export async function chosenRiderError({ tx, now }: Write, businessId: string, riderId: string): Promise<RuleError> {
  return errorOfRider(found(await selectRiders(tx, businessId).where('r.rider_id', '=', riderId).executeTakeFirst(), 'rider_id'), now);
}

/** Nearest first, by their last fix; those without one come last. */
export async function assignableRiders(context: Context, member: ShopMember): Promise<AssignableRider[]> {
  const store = await businessOf(context, member);
  const riders = await selectRiders(context.reader, member.businessId).orderBy('m.position').execute();
  const far = Number.MAX_SAFE_INTEGER;
  return riders
    .filter(rider => !errorOfRider(rider, context.clock.now()))
    .map(({ rider_id, display_name, last_seen, lat, lng, recorded_at }) => ({
      rider_id,
      display_name,
      last_seen: required(last_seen, 'time that an assignable rider was seen'),
      distance_m: lat === null || lng === null ? null : metresBetween({ lat, lng }, store),
      located_at: recorded_at,
    }))
    .sort((one, other) => (one.distance_m ?? far) - (other.distance_m ?? far));
}

export async function statusOf({ reader }: Context, { membershipId }: Rider): Promise<RiderStatus> {
  // The rider's account may have been deleted since the request was let in.
  return found(await reader.selectFrom('riders').select(STATUS_COLUMNS).where('rider_id', '=', membershipId).executeTakeFirst());
}

export function setAvailable(context: Context, { membershipId, businessId }: Rider, available: boolean): Promise<RiderStatus> {
  return context.write(async write => {
    await announceChange(write, businessId, 'riders');
    const update = write.tx.updateTable('riders').set({ available, last_seen: isoTime(write.now) });
    return found(await update.where('rider_id', '=', membershipId).returning(STATUS_COLUMNS).executeTakeFirst());
  });
}

const selectOpenAssignment = prepared((queries, { riderId }: Slots<{ riderId: string }>) =>
  queries.selectFrom('assignments').select(['id', 'order_id']).where('rider_id', '=', riderId).where('ended_at', 'is', null)
);

const keepFix = prepared((queries, { rider_id, assignment_id, lat, lng, accuracy_m, recorded_at }: Slots<Row<'rider_fixes'>>) => {
  const fix = { assignment_id, lat, lng, accuracy_m, recorded_at };
  return queries
    .insertInto('rider_fixes')
    .values({ rider_id, ...fix })
    .onConflict(conflict => conflict.column('rider_id').doUpdateSet(fix));
});

export function recordFix(context: Context, { membershipId, businessId }: Rider, fix: Fix): Promise<void> {
  return context.write(async ({ tx, emit, now }) => {
    const [open] = await selectOpenAssignment(tx, { riderId: membershipId });
    if (!open) throw new ApiError('no_open_assignment');
    if (!isAccurateEnough(fix)) return;
    const location = { ...fix, rider_id: membershipId, order_id: open.order_id, recorded_at: isoTime(now) };
    await keepFix(tx, { ...location, assignment_id: open.id });
    emit(eventFor([businessId], 'rider.location', location));
  });
}

export async function locationOf({ reader }: Context, { businessId }: ShopMember, orderId: string): Promise<RiderLocation | null> {
  const open = openAssignmentOf(await loadOrder(reader, businessId, orderId));
  if (!open) return null;
  const fix = await reader
    .selectFrom('rider_fixes')
    .select(['rider_id', 'lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('rider_id', '=', open.rider_id)
    .where('assignment_id', '=', open.id)
    .executeTakeFirst();
  return fix ? { ...fix, order_id: orderId } : null;
}

/** For a rider who is deactivated or deleted, with the business locked. */
export async function withdrawRider(write: Write, businessId: string, riderId: string, by: StepActor): Promise<void> {
  const { tx } = write;
  const [open] = await selectOpenAssignment(tx, { riderId });
  const order = open && (await lockOrder(tx, businessId, open.order_id));
  // The delivery may have ended while the lock was awaited.
  const assignment = order && openAssignmentOf(order);
  if (assignment && assignment.id === open?.id) await release(write, order, assignment, by, 'rider_removed');
  await tx.updateTable('riders').set({ available: false }).where('rider_id', '=', riderId).execute();
  await tx.deleteFrom('rider_fixes').where('rider_id', '=', riderId).execute();
}
