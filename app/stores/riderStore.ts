import { isOpenAssignment, type Assignment, type AssignmentStatus } from '@merchant-delivery/domain/assignments';
import type { AssignmentWithOrder, Order } from '@merchant-delivery/domain/orders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';
import { mergeById } from './mergeResponse';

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

/** The shop can still confirm a job that was released. */
const STAGES: Record<AssignmentStatus, number> = { assigned: 0, picked_up: 1, released: 2, delivered: 3 };

/**
 * Every change to an assignment raises its order's `version`. But the response to a step has no order and is stored with the
 * version that the app held, so the status is compared first, and an equal version brings nothing new.
 */
const isOlderJob = (incoming: Job, held: Job): boolean =>
  (STAGES[incoming.status] - STAGES[held.status] || incoming.order.version - held.order.version) <= 0;

export const withJobs = (held: Jobs, incoming: readonly Job[], before?: Jobs): Jobs => mergeById(held, incoming, isOlderJob, before);

export const jobsOf = (order: Order, assignments = order.assignment ? [order.assignment] : []): Job[] =>
  assignments.map(assignment => ({ ...assignment, order }));

export const endOf = (assignment: Assignment): string => assignment.delivered_at ?? assignment.released_at ?? assignment.assigned_at;

/** The latest, as one from the cache may still look open when its successor arrives. */
export const openJobOf = ({ jobs }: Pick<RiderState, 'jobs'>): Job | undefined =>
  Object.values(jobs)
    .filter(isOpenAssignment)
    .sort((a, b) => b.assigned_at.localeCompare(a.assigned_at))[0];
