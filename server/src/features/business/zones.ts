import type { z } from 'zod';
import { ApiError } from '@merchant-delivery/domain/errors';
import type { Point } from '@merchant-delivery/domain/fields';
import { amountOf, centsOf } from '@merchant-delivery/domain/money';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import { zoneAt, type Zone, type ZoneChange, type ZoneDraft, type zoneTermsSchema } from '@merchant-delivery/domain/zones';
import type { Member } from '../../callers';
import type { Context } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries, Row } from '../../db/database';
import { nextPosition, pageBy } from '../../db/paging';
import { prepared, type Slots } from '../../db/prepared';
import { found } from '../../errors';
import { announceChange } from './changes';

function toZone({ position: _position, fee, min_order, ...zone }: Row<'zones'>): Zone {
  return { ...zone, fee: amountOf(fee), min_order: amountOf(min_order) };
}

function columnsOf({ name, polygon, fee, min_order }: ZoneDraft) {
  return { name, polygon: JSON.stringify(polygon), fee: centsOf(fee), min_order: centsOf(min_order) };
}

const selectAll = prepared((queries, { businessId }: Slots<{ businessId: string }>) =>
  queries.selectFrom('zones').selectAll().where('business_id', '=', businessId).orderBy('position')
);

/** Oldest first, which is the order in which they win. */
export const zonesOf = async (queries: Queries, businessId: string): Promise<Zone[]> =>
  (await selectAll(queries, { businessId })).map(toZone);

async function lockZone(tx: Queries, businessId: string, id: string): Promise<Zone | undefined> {
  const row = await tx
    .selectFrom('zones')
    .selectAll()
    .where('business_id', '=', businessId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row && toZone(row);
}

export function listZones({ reader }: Context, { businessId }: Member, page: PageQuery): Promise<Page<Zone>> {
  return pageBy(reader.selectFrom('zones').selectAll().where('business_id', '=', businessId), ['zones.position', 'asc'], page, toZone);
}

export async function lookUpZone({ reader }: Context, { businessId }: Member, point: Point): Promise<z.infer<typeof zoneTermsSchema>> {
  const zone = zoneAt(await zonesOf(reader, businessId), point);
  if (!zone) throw new ApiError('outside_coverage');
  return { zone_id: zone.id, fee: zone.fee, min_order: zone.min_order };
}

export function createZone(context: Context, { businessId, membershipId }: Member<'owner'>, draft: ZoneDraft): Promise<Creation<Zone>> {
  return context.write(write =>
    createOnce(write.tx, {
      kind: 'zone',
      senderId: membershipId,
      draft,
      find: id => lockZone(write.tx, businessId, id),
      async create(id) {
        const row = { ...columnsOf(draft), id, business_id: businessId, position: nextPosition() };
        await announceChange(write, businessId, 'zones');
        return toZone(await write.tx.insertInto('zones').values(row).returningAll().executeTakeFirstOrThrow());
      },
    })
  );
}

export function changeZone(context: Context, { businessId }: Member<'owner'>, id: string, change: ZoneChange): Promise<Zone> {
  return context.write(async write => {
    const { tx } = write;
    const zone = { ...found(await lockZone(tx, businessId, id)), ...change };
    await tx.updateTable('zones').set(columnsOf(zone)).where('id', '=', id).execute();
    await announceChange(write, businessId, 'zones');
    return zone;
  });
}

export function deleteZone(context: Context, { businessId }: Member<'owner'>, id: string): Promise<void> {
  return context.write(async write => {
    const { tx } = write;
    found(await lockZone(tx, businessId, id));
    await tx.deleteFrom('zones').where('id', '=', id).execute();
    await announceChange(write, businessId, 'zones');
  });
}
