import type Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type Kysely,
  type LimitNode,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { diskFull, unavailable, deletedMeanwhile } from './database';

class Compiler extends SqliteQueryCompiler {
  /** SQLite has one writer at a time, so it needs no `for update`, and knows none. */
  protected override visitSelectModifier(): void {}

  /** With a bare parameter as its limit, a statement is planned anew on every run. */
  protected override visitLimit({ limit }: LimitNode): void {
    this.append('limit cast(');
    this.visitNode(limit);
    this.append(' as integer)');
  }
}

export const SQLITE_DIALECT = {
  engine: 'sqlite' as const,
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new Compiler(),
  createIntrospector: (queries: Kysely<unknown>) => new SqliteIntrospector(queries),
};

/** By a column's declared type, what PostgreSQL's driver would have made of it. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: stored => stored === 1,
  json: stored => JSON.parse(String(stored)),
};

function encode(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

type Runner = (parameters: unknown[]) => QueryResult<unknown>;

function runnerOf(statement: Sqlite.Statement): Runner {
  if (!statement.reader) return parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  const columns = statement.columns().map(({ name, type }) => ({ name, decode: DECODERS[type ?? ''] }));
  statement.raw();
  // Filled key by key, an empty object would become a hash table, which is slow to copy.
  const blankRow = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const toRow = (values: unknown[]): unknown => {
    const row: Record<string, unknown> = { ...blankRow };
    columns.forEach(({ name, decode }, index) => (row[name] = decode && values[index] !== null ? decode(values[index]) : values[index]));
    return row;
  };
  return parameters => ({ rows: (statement.all(parameters) as unknown[][]).map(toRow) });
}

export function translateSqliteError(error: unknown): unknown {
  const { code = '' } = error as { code?: string };
  if (code === 'SQLITE_CONSTRAINT_FOREIGNKEY') return deletedMeanwhile();
  if (/^SQLITE_(FULL|IOERR)/.test(code)) return diskFull(error);
  return /^SQLITE_(BUSY|CANTOPEN|READONLY|NOMEM)/.test(code) ? unavailable(error) : error;
}

export function sqliteExecutor(connection: Sqlite.Database): (query: Pick<CompiledQuery, 'sql' | 'parameters'>) => QueryResult<unknown> {
  const runners = new LRUCache<string, Runner>({ max: 1000, memoMethod: sql => runnerOf(connection.prepare(sql)) });
  return ({ sql, parameters }) => {
    try {
      return runners.memo(sql)(parameters.map(encode));
    } catch (error) {
      throw connection.open ? translateSqliteError(error) : unavailable(error);
    }
  };
}
