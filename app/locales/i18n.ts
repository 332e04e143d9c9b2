import { LANGUAGE_NAMES, type Language } from '@merchant-delivery/domain/languages';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de/common.json';
import en from './en/common.json';
import es from './es/common.json';
import fr from './fr/common.json';
import { setPageLanguage } from './pageLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { common: typeof en };
  }
}

const resources: Record<Language, { common: typeof en }> = {
  en: { common: en },
  es: { common: es },
  fr: { common: fr },
  de: { common: de },
};

i18next.on('languageChanged', setPageLanguage);

void i18next.use(initReactI18next).init({
  resources,
  defaultNS: 'common',
  fallbackLng: 'en',
  initAsync: false,
  // Values are shown as text, never as markup.
  interpolation: { escapeValue: false },
});

/** `null` follows the device. The device's region is kept where it fits, so that times and amounts look as they do there. */
export function speakLanguage(chosen: Language | null): void {
  const fitting = getLocales().find(({ languageCode }) => (chosen ? languageCode === chosen : (languageCode ?? '') in LANGUAGE_NAMES));
  const locale = fitting ? [fitting.languageCode, fitting.languageRegionCode].filter(Boolean).join('-') : (chosen ?? 'en');
  if (locale !== i18next.language) void i18next.changeLanguage(locale);
}
