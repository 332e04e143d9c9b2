import { getLocales } from 'expo-localization';

/** The device's languages, the most wanted first. */
export const preferredLocales = (): { language: string; region?: string }[] =>
  getLocales().map(({ languageCode, languageRegionCode }) => ({ language: languageCode ?? '', region: languageRegionCode ?? undefined }));
