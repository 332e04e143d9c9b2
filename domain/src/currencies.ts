import countryToCurrency from 'country-to-currency';

/** ISO 4217 gives these three decimals, and every amount here has two. */
const TOO_FINE = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

const BY_COUNTRY: Record<string, string> = countryToCurrency;

/** Those that a business can choose. */
export const USABLE_CURRENCIES: readonly string[] = [...new Set(Object.values(BY_COUNTRY))].filter(code => !TOO_FINE.includes(code)).sort();

/** It may be one that cannot be chosen. */
export const currencyOfCountry = (country: string): string | undefined => BY_COUNTRY[country];
