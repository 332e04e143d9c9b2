import type { Execute } from './database';

/** Bounds how many wait behind a slow one. */
const MAX_READS_PER_TRIP = 16;

export interface Lease {
  execute: Execute;
  release(): void;
}

/** Reads that arrive while a connection is being fetched all use that one, and so leave in one system call. Each succeeds or fails by itself. */
export function shareReads(lease: () => Promise<Lease>): Execute {
  let open: { lease: Promise<Lease>; reads: number } | null = null;

  return async query => {
    if (!open || open.reads === MAX_READS_PER_TRIP) open = { lease: lease(), reads: 0 };
    const trip = open;
    trip.reads++;
    const { execute, release } = await trip.lease.finally(() => open === trip && (open = null));
    try {
      return await execute(query);
    } finally {
      if (--trip.reads === 0) release();
    }
  };
}
