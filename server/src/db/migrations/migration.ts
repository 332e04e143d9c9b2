import type { RawBuilder } from 'kysely';
import type { Engine } from '../database';

/** The database as a migration sees it: inside one transaction, which keeps other starting servers out. */
export interface MigrationDatabase {
  engine: Engine;
  /** Runs one or more statements without parameters. */
  run: (script: string) => Promise<unknown>;
  /** Runs one statement written with Kysely's `sql` tag. */
  query: <Row>(statement: RawBuilder<Row>) => Promise<Row[]>;
}

/**
 * A script for both engines, or a function. Write plain SQL, not queries typed by `Tables`: those describe the newest schema.
 * SQLite checks foreign keys only after the last migration, and cascades nothing meanwhile.
 */
export type Migration = string | ((database: MigrationDatabase) => Promise<void>);
