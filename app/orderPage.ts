// The entry of the customer's order page in the web build. It fetches the reader's language while the page's code is still loading.
import type { Language } from '@merchant-delivery/domain/languages';
import { deviceLocale } from './locales/deviceLocale';
import type { Words } from './locales/i18n';

const WORDS: Record<Language, () => Promise<{ default: Words }>> = {
  en: () => import('./locales/en/common.json'),
  es: () => import('./locales/es/common.json'),
  fr: () => import('./locales/fr/common.json'),
  de: () => import('./locales/de/common.json'),
};

const { language } = deviceLocale(null);

void Promise.all([import('./showOrderPage'), WORDS[language]()]).then(([{ showOrderPage }, words]) =>
  showOrderPage({ [language]: words.default })
);
