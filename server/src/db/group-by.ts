/** Sorts the rows of one query out among their parents, keeping their order. */
export function groupBy<Row, Column extends keyof Row>(column: Column, rows: Row[]): (key: Row[Column]) => Row[] {
  const groups = new Map<Row[Column], Row[]>();
  for (const row of rows) if (!groups.get(row[column])?.push(row)) groups.set(row[column], [row]);
  return key => groups.get(key) ?? [];
}
