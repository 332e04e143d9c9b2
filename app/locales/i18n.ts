import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import deCommon from './de/common.json';
import deChat from './de/chat.json';
import deDelivery from './de/delivery.json';
import deShop from './de/shop.json';
import enCommon from './en/common.json';
import enChat from './en/chat.json';
import enDelivery from './en/delivery.json';
import enShop from './en/shop.json';
import esCommon from './es/common.json';
import esChat from './es/chat.json';
import esDelivery from './es/delivery.json';
import esShop from './es/shop.json';
import frCommon from './fr/common.json';
import frChat from './fr/chat.json';
import frDelivery from './fr/delivery.json';
import frShop from './fr/shop.json';
import { LANGUAGE_NAMES, type Language } from './languages';

const en = { ...enCommon, ...enChat, ...enDelivery, ...enShop };
const es = { ...esCommon, ...esChat, ...esDelivery, ...esShop };
const fr = { ...frCommon, ...frChat, ...frDelivery, ...frShop };
const de = { ...deCommon, ...deChat, ...deDelivery, ...deShop };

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
