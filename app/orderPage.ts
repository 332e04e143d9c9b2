// The entry of the customer's order page in the web build. It fetches the order and the reader's language while the page's code is still loading.
import type { Language } from '@merchant-delivery/domain/languages';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { deviceLocale } from './locales/deviceLocale';
import type { Words } from './locales/i18n';
import { orderLinkToken, serverUrl } from './utils/host';

const WORDS: Record<Language, () => Promise<{ default: Words }>> = {
  en: () => import('./locales/en/common.json'),
  es: () => import('./locales/es/common.json'),
  fr: () => import('./locales/fr/common.json'),
  de: () => import('./locales/de/common.json'),
};

const { language } = deviceLocale(null);
const token = orderLinkToken ?? '';

// Nothing waits for this. When it is late or fails, the page asks for itself, and handles the errors.
let earlyOrder: TrackedOrder | undefined;
fetch(`${serverUrl}/customer/order`, { headers: { authorization: `Bearer ${token}` } })
  .then(async response => {
    // An error's body is read too, or the request would stay open.
    const body: unknown = await response.json();
    if (response.ok) earlyOrder = body as TrackedOrder;
  })
  .catch(() => {});

void Promise.all([import('./showOrderPage'), WORDS[language]()]).then(([{ showOrderPage }, words]) =>
  showOrderPage({ [language]: words.default }, token, earlyOrder)
);
