import type { PlaceHints } from '@merchant-delivery/domain/places';
import { getCalendars, getLocales } from 'expo-localization';

export const placeHints = (): PlaceHints => ({
  region: getLocales()[0]?.regionCode ?? undefined,
  timezone: getCalendars()[0]?.timeZone ?? undefined,
});
