import type { z } from 'zod';
import { ApiError } from '@merchant-delivery/domain/errors';
import type { Point } from '@merchant-delivery/domain/fields';
import { throwIfFull } from '@merchant-delivery/domain/list-limits';
import { amountOf, centsOf } from '@merchant-delivery/domain/money';
import { pointOf, type Order } from '@merchant-delivery/domain/orders';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import { zoneAt, type Zone, type ZoneChange, type ZoneDraft, type zoneTermsSchema } from '@merchant-delivery/domain/zones';
import type { Member } from '../../callers';
import type { Context } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries, Row } from '../../db/database';
import { nextPosition, pageFrom } from '../../db/paging';
import { prepared, type Slots } from '../../db/prepared';
import { found } from '../../errors';
import { announceChange } from './changes';
import { checkAmounts } from './currency';
import { lockBusiness } from './queries';
import { defaultSort, makeRoom } from './zone-order';

function toZone({ position: _position, fee, min_order, ...zone }: Row<'zones'>): Zone {
  return { ...zone, fee: amountOf(fee), min_order: amountOf(min_order) };
}

function columnsOf({ name, polygon, fee, min_order }: ZoneDraft) {
  return { name, polygon: JSON.stringify(polygon), fee: centsOf(fee), min_order: centsOf(min_order) };
}

const selectAll = prepared((queries, { businessId }: Slots<{ businessId: string }>) =>
  queries.selectFrom('zones').selectAll().where('business_id', '=', businessId).orderBy('sort')
);

/** In the order in which they win. */
export const zonesOf = async (queries: Queries, businessId: string): Promise<Zone[]> =>
  (await selectAll(queries, { businessId })).map(toZone);

export type Place = Partial<Pick<Order, 'lat' | 'lng' | 'zone_id'>>;

/** A point decides its zone. `zone_id` counts only without one. */
export async function zoneFor(queries: Queries, businessId: string, place: Place): Promise<Zone> {
  const zones = await zonesOf(queries, businessId);
  const point = pointOf(place);
  const zone = point
    ? zoneAt(zones, point)
    : found(
        zones.find(({ id }) => id === place.zone_id),
        'zone_id'
      );
  if (!zone) throw new ApiError('outside_coverage');
  return zone;
}

/** Changes to zones take turns on the business, since one can move the others. */
async function lockZones(tx: Queries, businessId: string): Promise<Zone[]> {
  await lockBusiness(tx, businessId);
  return zonesOf(tx, businessId);
}

export async function listZones({ reader }: Context, { businessId }: Member, page: PageQuery): Promise<Page<Zone>> {
  return pageFrom(await zonesOf(reader, businessId), page);
}

export async function lookUpZone({ reader }: Context, { businessId }: Member, point: Point): Promise<z.infer<typeof zoneTermsSchema>> {
  const zone = await zoneFor(reader, businessId, point);
  return { zone_id: zone.id, fee: zone.fee, min_order: zone.min_order };
}

export function createZone(context: Context, { businessId, membershipId }: Member<'owner'>, draft: ZoneDraft): Promise<Creation<Zone>> {
  return context.write(async write => {
    const { tx } = write;
    const zones = await lockZones(tx, businessId);
    return createOnce(tx, {
      kind: 'zone',
      senderId: membershipId,
      draft,
      find: async id => zones.find(zone => zone.id === id),
      async create(id) {
        throwIfFull('zones', zones.length);
        await checkAmounts(tx, businessId, { fee: draft.fee, min_order: draft.min_order });
        const sort = draft.sort ?? defaultSort(zones, draft.polygon);
        await makeRoom(tx, zones, sort);
        const row = { ...columnsOf(draft), id, business_id: businessId, sort, position: nextPosition() };
        await announceChange(write, businessId, 'zones');
        return toZone(await tx.insertInto('zones').values(row).returningAll().executeTakeFirstOrThrow());
      },
    });
  });
}

export function changeZone(context: Context, { businessId }: Member<'owner'>, id: string, change: ZoneChange): Promise<Zone> {
  return context.write(async write => {
    const { tx } = write;
    const zones = await lockZones(tx, businessId);
    const stored = found(zones.find(zone => zone.id === id));
    const zone = { ...stored, ...change };
    await checkAmounts(tx, businessId, { fee: change.fee, min_order: change.min_order });
    await makeRoom(tx, zones, zone.sort, stored.sort);
    await tx
      .updateTable('zones')
      .set({ ...columnsOf(zone), sort: zone.sort })
      .where('id', '=', id)
      .execute();
    await announceChange(write, businessId, 'zones');
    return zone;
  });
}

export function deleteZone(context: Context, { businessId }: Member<'owner'>, id: string): Promise<void> {
  return context.write(async write => {
    const { tx } = write;
    found((await lockZones(tx, businessId)).find(zone => zone.id === id));
    await tx.deleteFrom('zones').where('id', '=', id).execute();
    await announceChange(write, businessId, 'zones');
  });
}
