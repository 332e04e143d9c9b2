import { ApiError } from '@merchant-delivery/domain/errors';
import type { Execute } from './database';

const MAX_READS_PER_TRIP = 16;

export interface Lease {
  execute: Execute;
  release(isBroken: boolean): void;
}

interface Trip {
  lease: Promise<Lease>;
  reads: number;
  isBroken: boolean;
}

/**
 * Prepared reads that arrive while a connection is being fetched all use that one, and so leave in one system call. Each succeeds
 * or fails by itself. Any other read may be a long search, and gets a connection of its own.
 */
export function shareReads(lease: () => Promise<Lease>): Execute {
  let open: Trip | null = null;
  const newTrip = (): Trip => ({ lease: lease(), reads: 0, isBroken: false });
  const sharedTrip = (): Trip => (open && open.reads < MAX_READS_PER_TRIP ? open : (open = newTrip()));

  return async query => {
    const trip = query.name ? sharedTrip() : newTrip();
    trip.reads++;
    const { execute, release } = await trip.lease.finally(() => open === trip && (open = null));
    try {
      return await execute(query);
    } catch (error) {
      // PostgreSQL announces the end of a connection before it closes it.
      trip.isBroken ||= error instanceof ApiError && error.code === 'unavailable';
      throw error;
    } finally {
      if (--trip.reads === 0) release(trip.isBroken);
    }
  };
}
