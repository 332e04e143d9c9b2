import { getAllTimezones } from 'countries-and-timezones';
import { IANAZone } from 'luxon';
import { invalidField } from '../../errors';

/** `EST`, `UTC` and `+01:00` name an offset, and follow no place into summer time. */
const PLACES = new Map(
  Object.values(getAllTimezones({ deprecated: true }))
    .filter(({ name, countries }) => name.includes('/') && countries.length > 0)
    .map(({ name }) => [name.toLowerCase(), name])
);

/** Gives `America/New_York` for `america/new york`, and refuses what is not a place's zone. */
export function placeTimeZone(typed: string): string {
  const name = PLACES.get(
    typed
      .toLowerCase()
      .replace(/\s*\/\s*/g, '/')
      .replace(/\s+/g, '_')
  );
  if (!name || !IANAZone.isValidZone(name)) throw invalidField('timezone', 'not_time_zone');
  return name;
}
