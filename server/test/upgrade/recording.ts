// What record.ts keeps beside each database.
import { join } from 'node:path';

export interface Caller {
  token?: string;
  membershipId?: string;
}

export interface Exchange {
  /** A key of `callers`. */
  caller: string;
  path: string;
  body?: object;
  status: number;
  /** JSON, or a photo in base 64. */
  answer: ReturnType<typeof JSON.parse>;
}

export interface Recording {
  /** The server's clock at the end. */
  now: string;
  /** Members by first name, each order's customer by the order's name, and `customerApp`. */
  callers: Record<string, Caller>;
  /** Ids by name: orders, the shop's `business`, and so on. */
  ids: Record<string, string>;
  /** Each create that was sent, with what 0.1.0 answered to its repeat. */
  creates: Exchange[];
  reads: Exchange[];
}

export const fixtureFile = (engine: string, kind: 'database' | 'recording'): string =>
  join(__dirname, '0.1.0', `${engine.toLowerCase()}.${kind === 'recording' ? 'json' : engine === 'SQLite' ? 'db' : 'sql'}.gz`);

export const comparable = (body: unknown): unknown => (Buffer.isBuffer(body) ? body.toString('base64') : body);
