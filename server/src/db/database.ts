import { Kysely, type CompiledQuery, type DatabaseConnection, type Dialect, type Driver, type QueryResult, type Selectable } from 'kysely';
import { ApiError } from '@merchant-delivery/domain/errors';
import type { Broadcast, BroadcastListener } from '../live/broadcasts';
import type { Tables } from './schema';

export type Queries = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export interface Transaction {
  tx: Queries;
  /** Goes out once the transaction is on disk, and never if it fails. */
  emit: (broadcast: Broadcast) => void;
}

export type Work<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Lets a write share its transaction, with no savepoint, with others that arrive with it. In return the work takes
 * one lock, on the row with this id, in its first statement, and refuses only before it has changed anything.
 */
export interface Sharing {
  locksOnly: string;
}

/** As against a fault, which may have struck halfway through the work. */
export const isRuleError = (error: unknown): boolean => error instanceof ApiError && error.code !== 'unavailable';

export interface Database {
  /** Sees only what is committed. Never use it inside `write`. */
  reader: Queries;
  /** `work` may wait for nothing but `tx`, and may run again after losing a race. */
  write<Result>(work: Work<Result>, sharing?: Sharing): Promise<Result>;
  /** Hands over the broadcasts of every process on this database, in commit order. */
  listen(listener: BroadcastListener): Promise<void>;
  close(): Promise<void>;
}

export function unavailable(cause: unknown, message = 'The database cannot be reached'): ApiError {
  return Object.assign(new ApiError('unavailable', { message }), { cause });
}

export const diskFull = (cause: unknown): ApiError => unavailable(cause, 'The database cannot write: its disk is full or failing');

/** A foreign key failed: the account or record that a write rests on was deleted a moment before. */
export const deletedMeanwhile = (): ApiError => new ApiError('not_found');

export type Execute = (query: CompiledQuery) => Promise<QueryResult<unknown>>;

function unsupported(): never {
  throw new Error('Use Database.write for transactions, and page rather than stream');
}

/** Kysely builds and types the queries; connections and transactions stay with the engine. */
export function queriesOver(dialect: Omit<Dialect, 'createDriver'>, execute: Execute): Queries {
  const connection = { executeQuery: execute, streamQuery: unsupported } as DatabaseConnection;
  const nothing = async (): Promise<void> => {};
  const driver: Driver = {
    init: nothing,
    acquireConnection: async () => connection,
    releaseConnection: nothing,
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
    destroy: nothing,
  };
  return new Kysely({ dialect: { ...dialect, createDriver: () => driver } });
}
