import { isOpenAssignment, type Assignment } from '@merchant-delivery/domain/assignments';
import type { AssignmentWithOrder, Order } from '@merchant-delivery/domain/orders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';

/** One of a rider's assignments, with its order. */
export type Job = AssignmentWithOrder;
export type Jobs = Record<string, Job>;

export interface RiderState {
  jobs: Jobs;
  isAvailable: boolean;
  /** The job that the shop took away, until the rider has read that. */
  takenAwayId: string | null;
  load: LoadState;
}

export const createRiderStore = (): StoreApi<RiderState> =>
  createStore<RiderState>(() => ({ jobs: {}, isAvailable: false, takenAwayId: null, load: 'loading' }));

/** An assignment has no version, but it only ever gains these. */
const progressOf = ({ picked_up_at, delivered_at, released_at, proof_photo_url }: Assignment): number =>
  [picked_up_at, delivered_at, released_at, proof_photo_url].filter(Boolean).length;

/**
 * The one merge, for HTTP answers and socket events alike: neither an assignment nor its order moves back. Only a job that is
 * still as it was `before` the asking takes any answer, since the server may have been restored from a backup.
 */
export function withJobs(held: Jobs, incoming: readonly Job[], before: Jobs = {}): Jobs {
  const merged = { ...held };
  for (const job of incoming) {
    const known = (merged[job.id] !== before[job.id] && merged[job.id]) || job;
    merged[job.id] = {
      ...(progressOf(known) > progressOf(job) ? known : job),
      order: known.order.version > job.order.version ? known.order : job.order,
    };
  }
  return merged;
}

export const jobsOf = (order: Order, assignments = order.assignment ? [order.assignment] : []): Job[] =>
  assignments.map(assignment => ({ ...assignment, order }));

export const endOf = (assignment: Assignment): string => assignment.delivered_at ?? assignment.released_at ?? assignment.assigned_at;

/** The latest, as one from the cache may still look open when its successor arrives. */
export const openJobOf = ({ jobs }: Pick<RiderState, 'jobs'>): Job | undefined =>
  Object.values(jobs)
    .filter(isOpenAssignment)
    .sort((a, b) => b.assigned_at.localeCompare(a.assigned_at))[0];
