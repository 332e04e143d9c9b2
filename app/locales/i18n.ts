import type { Language } from '@merchant-delivery/domain/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from './deviceLocale';
import type en from './en/common.json';
import { setPageLanguage } from './pageLanguage';

export type Words = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { common: Words };
  }
}

i18next.on('languageChanged', setPageLanguage);

/** The app starts with every language, and the order page with its reader's alone. */
export function startWords(words: Partial<Record<Language, Words>>): void {
  void i18next.use(initReactI18next).init({
    resources: Object.fromEntries(Object.entries(words).map(([language, common]) => [language, { common }])),
    defaultNS: 'common',
    fallbackLng: 'en',
    initAsync: false,
    // Values are shown as text, never as markup.
    interpolation: { escapeValue: false },
  });
}

/** `null` follows the device. */
export function speakLanguage(chosen: Language | null): void {
  const { locale } = deviceLocale(chosen);
  if (locale !== i18next.language) void i18next.changeLanguage(locale);
}
