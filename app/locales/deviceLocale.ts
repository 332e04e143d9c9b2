import { LANGUAGE_NAMES, type Language } from '@merchant-delivery/domain/languages';
import { preferredLocales } from './preferredLocales';

/** `null` follows the device. The device's region is kept where it fits, so that times and amounts look as they do there. */
export function deviceLocale(chosen: Language | null): { language: Language; locale: string } {
  const fitting = preferredLocales().find(({ language }) => (chosen ? language === chosen : language in LANGUAGE_NAMES));
  const language = (fitting?.language ?? chosen ?? 'en') as Language;
  return { language, locale: [language, fitting?.region].filter(Boolean).join('-') };
}
