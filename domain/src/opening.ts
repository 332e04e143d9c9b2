// Apart from hours.ts, so that luxon stays out of the app's first load.
import { DateTime } from 'luxon';
import type { Business } from './business';
import { windowCovers, type OpeningWindow } from './hours';

export function isOpenAt(business: Pick<Business, 'timezone' | 'is_closed'>, hours: readonly OpeningWindow[], now: number): boolean {
  const local = DateTime.fromMillis(now, { zone: business.timezone });
  return !business.is_closed && hours.some(window => windowCovers(window, local.weekday % 7, local.hour * 60 + local.minute));
}
