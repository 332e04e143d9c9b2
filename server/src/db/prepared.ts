import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Queries } from './database';

export type Slots<Args> = { [Name in keyof Args]: RawBuilder<Args[Name]> };

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_target, name: string) => sql.val(new Slot(name)) });
let count = 0;

/** Builds a query's SQL once rather than on every call, which would cost more than running it. */
export function prepared<Args extends object, Output>(
  build: (queries: Queries, args: Slots<Args>) => Compilable<Output>
): (queries: Queries, args: Args) => Promise<Output[]> {
  const name = `q${++count}`;
  const byEngine = new Map<unknown, CompiledQuery<Output>>();
  return async (queries, args) => {
    let compiled = byEngine.get(queries.dialect);
    if (!compiled) byEngine.set(queries.dialect, (compiled = build(queries, slots as Slots<Args>).compile()));
    const parameters = compiled.parameters.map(value => (value instanceof Slot ? args[value.name as keyof Args] : value));
    return (await queries.execute({ ...compiled, parameters, name })).rows as Output[];
  };
}
