// The entry of the customer's order page in the web build. It fetches the order, its chat and the reader's language while the page's code is still loading.
import type { Language } from '@merchant-delivery/domain/languages';
import { deviceLocale } from './locales/deviceLocale';
import type { Words } from './locales/i18n';
import { fetchPreview, type Preview } from './services/customer/preview';
import { orderLinkToken, serverUrl } from './utils/host';

const WORDS: Record<Language, () => Promise<{ default: Words }>> = {
  en: () => import('./locales/en/common.json'),
  es: () => import('./locales/es/common.json'),
  fr: () => import('./locales/fr/common.json'),
  de: () => import('./locales/de/common.json'),
};

const { language, locale } = deviceLocale(null);
const token = orderLinkToken ?? '';

// Nothing waits for this. When it is late or fails, the page asks for itself, and handles the errors.
let preview: Preview = {};
fetchPreview(serverUrl, token, fetched => (preview = fetched)).catch(() => {});

void Promise.all([import('./showOrderPage'), WORDS[language]()]).then(([{ showOrderPage }, words]) =>
  showOrderPage({ [language]: words.default }, token, preview)
);

// The first formatter loads the browser's calendars and time zones, which is slow. Now there is time for it.
new Intl.DateTimeFormat(locale, { timeStyle: 'short' }).format();
