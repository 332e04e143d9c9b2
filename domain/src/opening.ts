// Time-zone arithmetic is the server's alone, which keeps this file, and luxon, out of the app.
import { DateTime, IANAZone } from 'luxon';
import type { Business } from './business';
import { windowCovers, type OpeningWindow } from './hours';

export const isTimeZone = (name: string): boolean => IANAZone.isValidZone(name);

export function isOpenAt(business: Pick<Business, 'timezone' | 'is_closed'>, hours: readonly OpeningWindow[], now: number): boolean {
  const local = DateTime.fromMillis(now, { zone: business.timezone });
  return !business.is_closed && hours.some(window => windowCovers(window, local.weekday % 7, local.hour * 60 + local.minute));
}
