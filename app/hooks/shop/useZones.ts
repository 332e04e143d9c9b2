import type { Zone } from '@merchant-delivery/domain/zones';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useRecordWrites, useReplica, type RecordWrites, type Watched } from './useReplica';

/** In the order in which they claim an address. */
export const useZones = (): Watched<Zone[]> => useReplica(useWorkspace().shop.zones);

export const useZoneWrites = (zone: Zone | null): RecordWrites<Zone> => useRecordWrites(useWorkspace().shop.zones, zone);

/** Puts a zone in another's place. The server moves the others, so the list is fetched again. */
export function useZoneMove(): (zone: Zone, other: Zone) => Promise<void> {
  const { zones } = useWorkspace().shop;
  return async ({ id }, { sort }) => {
    await zones.change(id, { sort });
    await zones.refresh();
  };
}
