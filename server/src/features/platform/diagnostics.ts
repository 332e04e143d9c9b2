import type { Diagnostics } from '@merchant-delivery/domain/platform';
import { DAY_MS, isoTime } from '@merchant-delivery/domain/time';
import type { Context } from '../../context';
import type { Queries, Row } from '../../db/database';

export const DIAGNOSTICS_KEPT_MS = 90 * DAY_MS;

/** Only a day's totals are kept: no time, no address, and nothing that ties two reports together. */
export async function recordDiagnostics(context: Context, { platform, screens, errors }: Diagnostics, ip: string): Promise<void> {
  context.limits.takeLocally(['anonymousWrites', `diagnostics ${ip}`], context.clock.now());
  await context.write(async ({ tx, now }) => {
    for (const { screen, kind, count } of [...screens.map(view => ({ ...view, kind: '' })), ...errors]) {
      await tx
        .insertInto('diagnostics')
        .values({ day: isoTime(now).slice(0, 10), platform, screen, error_kind: kind, count })
        .onConflict(conflict =>
          conflict.columns(['day', 'platform', 'screen', 'error_kind']).doUpdateSet(eb => ({ count: eb('diagnostics.count', '+', count) }))
        )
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
