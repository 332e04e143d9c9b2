import { sql, type Expression, type SqlBool } from 'kysely';

/** Whether a column of folded text holds all of `searchWordsOf(query)`. No words find nothing. */
export function containsWords(column: string, words: string[]): Expression<SqlBool> {
  if (words.length === 0) return sql`(1 = 0)`;
  const tests = words.map(word => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql`(${sql.join(tests, sql` and `)})`;
}
