import type { Diagnostics } from '@merchant-delivery/domain/platform';
import { DAY_MS, isoTime } from '@merchant-delivery/domain/time';
import type { Context } from '../../context';
import type { Queries, Row } from '../../db/database';

export const DIAGNOSTICS_KEPT_MS = 90 * DAY_MS;
/** Far more than the app has. Anyone may report, and made-up names must not fill the disk. */
const MAX_NAMES_A_DAY = 1000;

/** Only a day's totals are kept: no time, no address, and nothing that ties two reports together. */
export async function recordDiagnostics(context: Context, { platform, screens, errors }: Diagnostics, ip: string): Promise<void> {
  context.limits.takeLocally(['anonymousWrites', `diagnostics ${ip}`], context.clock.now());
  await context.write(async ({ tx, now }) => {
    const day = isoTime(now).slice(0, 10);
    const { names } = await tx
      .selectFrom('diagnostics')
      .select(eb => eb.fn.countAll<number>().as('names'))
      .where('day', '=', day)
      .executeTakeFirstOrThrow();
    for (const { screen, kind, count } of [...screens.map(view => ({ ...view, kind: '' })), ...errors]) {
      const name = { day, platform, screen, error_kind: kind };
      const counted = await tx
        .updateTable('diagnostics')
        .set(eb => ({ count: eb('count', '+', count) }))
        .where(eb => eb.and(name))
        .returning('count')
        .executeTakeFirst();
      if (!counted && names < MAX_NAMES_A_DAY)
        await tx
          .insertInto('diagnostics')
          .values({ ...name, count })
          .execute();
    }
  });
}

export function diagnosticsSince(queries: Queries, since: number): Promise<Omit<Row<'diagnostics'>, 'day'>[]> {
  return queries
    .selectFrom('diagnostics')
    .select(eb => ['platform', 'screen', 'error_kind', eb.fn.sum<number>('count').as('count')])
    .where('day', '>=', isoTime(since).slice(0, 10))
    .groupBy(['platform', 'screen', 'error_kind'])
    .orderBy('count', 'desc')
    .execute();
}
