import { booleanWithin } from '@turf/boolean-within';
import type { Polygon, Zone } from '@merchant-delivery/domain/zones';
import type { Queries } from '../../db/database';

/** A zone inside another would never apply from behind it, so it takes that one's place. Any other goes last. */
export function defaultSort(zones: Zone[], polygon: Polygon): number {
  return zones.find(zone => booleanWithin(polygon, zone.polygon))?.sort ?? (zones.at(-1)?.sort ?? -1) + 1;
}

/** Frees `sort` if a zone has it, by moving zones one step toward the place that is left: `from`, or the end. */
export async function makeRoom(tx: Queries, zones: Zone[], sort: number, from = Infinity): Promise<void> {
  if (sort === from || !zones.some(zone => zone.sort === sort)) return;
  const isBetween = (zone: Zone): boolean => zone.sort !== from && zone.sort >= Math.min(sort, from) && zone.sort <= Math.max(sort, from);
  const ids = zones.filter(isBetween).map(zone => zone.id);
  await tx
    .updateTable('zones')
    .set(eb => ({ sort: eb('sort', sort < from ? '+' : '-', 1) }))
    .where('id', 'in', ids)
    .execute();
}
