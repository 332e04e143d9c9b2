import type { Queries, Sharing, Transaction } from './db/database';
import type { Jobs } from './jobs';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export interface Clock {
  now(): number;
}

export interface Write extends Transaction {
  /** One instant for everything that the transaction stamps. */
  now: number;
}

/** All that a service may reach. The composition root, app.ts, makes it. */
export interface Context {
  reader: Queries;
  write<Result>(work: (write: Write) => Promise<Result>, sharing?: Sharing): Promise<Result>;
  clock: Clock;
  mailer: Mailer;
  limits: Limits;
  jobs: Jobs;
  settings: Settings;
  /** Known only once the server listens, since the port may be the system's choice. */
  publicUrl(): string;
  customerAppKeyHash: string;
  /** A sign-in code that works for every e-mail. */
  standingCode?: string;
}
