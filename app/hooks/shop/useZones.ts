import type { Zone } from '@merchant-delivery/domain/zones';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useRecordWrites, useReplica, type RecordWrites, type Watched } from './useReplica';

/** Oldest first, which is the order in which they claim an address. */
export const useZones = (): Watched<Zone[]> => useReplica(useWorkspace().shop.zones);

export const useZoneWrites = (zone: Zone | null): RecordWrites<Zone> => useRecordWrites(useWorkspace().shop.zones, zone);
