/** Sorts the rows of one query out among their parents, keeping their order. */
export function groupBy<Column extends string, Row extends Record<Column, string>>(column: Column, rows: Row[]): (id: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) if (!groups.get(row[column])?.push(row)) groups.set(row[column], [row]);
  return id => groups.get(id) ?? [];
}
