import { riderError, riderStateOf, type RiderFacts } from '@merchant-delivery/domain/delivery-flow';
import type { RuleError } from '@merchant-delivery/domain/errors';
import { pointOf } from '@merchant-delivery/domain/orders';
import { metresBetween, type AssignableRider, type RiderStatus, type RosterRider } from '@merchant-delivery/domain/riders';
import { isoTime } from '@merchant-delivery/domain/time';
import type { Rider, ShopMember } from '../../callers';
import type { Context, Write } from '../../context';
import type { Queries, Row } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { found, required } from '../../errors';
import { announceChange } from '../business/changes';
import { businessOf } from '../business/service';
import type { StepActor } from '../orders/history';
import { lockOrder } from '../orders/queries';
import { saveOrder } from '../orders/save';
import { forgetFixes } from './fixes';
import { releaseOpen } from './steps';

const STATUS_COLUMNS = ['rider_id', 'available', 'last_seen'] as const;

const selectRiders = (queries: Queries, businessId: string) =>
  queries
    .selectFrom('riders as r')
    .innerJoin('memberships as m', 'm.id', 'r.rider_id')
    .leftJoin('assignments as a', join => join.onRef('a.rider_id', '=', 'r.rider_id').on('a.ended_at', 'is', null))
    .leftJoin('orders as o', 'o.id', 'a.order_id')
    .leftJoin('rider_fixes as f', 'f.rider_id', 'r.rider_id')
    .select(['r.rider_id', 'r.available', 'r.last_seen', 'm.display_name', 'm.phone', 'm.active'])
    .select(['a.order_id', 'o.number as order_number', 'f.lat', 'f.lng', 'f.recorded_at'])
    .where('r.business_id', '=', businessId);

type RiderRow = Pick<Row<'riders'>, 'available' | 'last_seen'> & { active: boolean; order_id: string | null };

const factsOf = ({ active, available, last_seen, order_id }: RiderRow): RiderFacts => ({
  available: active && available,
  last_seen,
  isBusy: order_id !== null,
});

export async function chosenRiderError({ tx, now }: Write, businessId: string, riderId: string): Promise<RuleError> {
  return riderError(
    factsOf(found(await selectRiders(tx, businessId).where('r.rider_id', '=', riderId).executeTakeFirst(), 'rider_id')),
    now
  );
}

/** Every active rider, in the order that they joined. */
export async function rosterOf(context: Context, member: ShopMember): Promise<RosterRider[]> {
  const store = await businessOf(context, member);
  const rows = await selectRiders(context.reader, member.businessId).where('m.active', '=', true).orderBy('m.position').execute();
  return rows.map(row => {
    const { rider_id, display_name, last_seen, phone, order_id, order_number, recorded_at } = row;
    const place = pointOf(row);
    const whereabouts = { last_seen, distance_m: place && metresBetween(place, store), located_at: recorded_at };
    return {
      rider_id,
      display_name,
      ...whereabouts,
      state: riderStateOf(factsOf(row), context.clock.now()),
      order_id,
      order_number,
      phone,
    };
  });
}

/** Nearest first, by their last fix; those without one come last. */
export async function assignableRiders(context: Context, member: ShopMember): Promise<AssignableRider[]> {
  const far = Number.MAX_SAFE_INTEGER;
  return (await rosterOf(context, member))
    .filter(({ state }) => state === 'available')
    .map(({ rider_id, display_name, last_seen, distance_m, located_at }) => ({
      rider_id,
      display_name,
      last_seen: required(last_seen, 'time that an assignable rider was seen'),
      distance_m,
      located_at,
    }))
    .sort((one, other) => (one.distance_m ?? far) - (other.distance_m ?? far));
}

const selectStatus = prepared((queries, { id }: Slots<{ id: string }>) =>
  queries.selectFrom('riders').select(STATUS_COLUMNS).where('rider_id', '=', id)
);

export async function statusOf({ reader }: Context, { membershipId }: Rider): Promise<RiderStatus> {
  // The rider's account may have been deleted since the request was let in.
  return found((await selectStatus(reader, { id: membershipId }))[0]);
}

export function setAvailable(context: Context, { membershipId, businessId }: Rider, available: boolean): Promise<RiderStatus> {
  return context.write(async write => {
    await announceChange(write, businessId, 'riders');
    const update = write.tx.updateTable('riders').set({ available, last_seen: isoTime(write.now) });
    return found(await update.where('rider_id', '=', membershipId).returning(STATUS_COLUMNS).executeTakeFirst());
  });
}

/** For a user who has no session left, and so no device that could ring. */
export async function takeOffDuty(write: Write, userId: string): Promise<void> {
  const held = write.tx.selectFrom('memberships').select('id').where('user_id', '=', userId);
  const onDuty = write.tx.updateTable('riders').where('rider_id', 'in', held).where('available', '=', true);
  for (const { business_id } of await onDuty.set({ available: false }).returning('business_id').execute()) {
    await announceChange(write, business_id, 'riders');
  }
}

/** For a rider who is deactivated or deleted, with the business locked. */
export async function withdrawRider(write: Write, businessId: string, riderId: string, by: StepActor): Promise<void> {
  const { tx } = write;
  const open = await tx
    .selectFrom('assignments')
    .select(['id', 'order_id'])
    .where('rider_id', '=', riderId)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  const order = open && (await lockOrder(tx, businessId, open.order_id));
  // The delivery may have ended while the lock was awaited.
  const [released] = order ? await releaseOpen(write, order, by, 'rider_removed') : [];
  if (order && released) await saveOrder(write, order, [released]);
  await tx.updateTable('riders').set({ available: false }).where('rider_id', '=', riderId).execute();
  await forgetFixes(tx, riderId);
}
