import { decimalsOf, type Amount } from '@merchant-delivery/domain/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@merchant-delivery/domain/time';
import i18next, { type TFunction } from 'i18next';

type Instant = string | number;

export interface Formats {
  /** Without a currency, the bare figure. */
  money: (amount: Amount, currency?: string) => string;
  /** In the plural: "Danish kroner". */
  currencyName: (currency: string) => string;
  percent: (share: number, decimals?: number) => string;
  distance: (metres: number) => string;
  /** Rounded down: "4 min", "1 h 20 min", "3 d". */
  duration: (ms: number) => string;
  time: (instant: Instant) => string;
  /** On this device's calendar, unless a time zone is given. */
  date: (instant: Instant, timeZone?: string) => string;
  month: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  day: (instant: Instant, now: number) => string;
  /** The time alone today; with its date on any other day. */
  moment: (instant: Instant, now: number) => string;
  /** Weekday 0 is Sunday. */
  weekday: (weekday: number, width?: 'short' | 'long') => string;
}

const startOfDay = (instant: Instant): number => new Date(instant).setHours(0, 0, 0, 0);

/** Calendar days on this device, negative for the past. */
export const daysFrom = (now: Instant, instant: Instant): number => Math.round((startOfDay(instant) - startOfDay(now)) / DAY_MS);

const A_SUNDAY = Date.UTC(2023, 0, 1);

/** Building an `Intl` formatter costs far more than using one. */
function cached<Options, Formatter>(build: (options: Options) => Formatter): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return options => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? build(options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export function formatsFor(locale: string, t: TFunction): Formats {
  const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  const dates = cached((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options));
  const clockFace = { hour: 'numeric', minute: '2-digit' } as const;
  const dayOfYear = { day: 'numeric', month: 'short' } as const;
  const nearDays: Record<number, string> = { [-1]: t('time.yesterday'), 0: t('time.today'), 1: t('time.tomorrow') };

  const formats: Formats = {
    money: (amount, currency) => {
      const decimals = decimalsOf(amount, currency);
      const style = currency ? ({ style: 'currency', currency } as const) : {};
      return numbers({ ...style, minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(Number(amount));
    },
    // Taken from a written amount, since Hermes has no `Intl.DisplayNames`.
    currencyName: currency =>
      numbers({ style: 'currency', currency, currencyDisplay: 'name' })
        .format(2)
        .replace(/2(?:[.,]0+)?/, '')
        .trim(),
    percent: (share, decimals = 1) => numbers({ style: 'percent', maximumFractionDigits: decimals }).format(share),
    distance: metres => (metres < 1000 ? `${Math.round(metres)} m` : `${numbers({ maximumFractionDigits: 1 }).format(metres / 1000)} km`),
    duration: ms => {
      const minutes = Math.max(0, Math.floor(ms / MINUTE_MS));
      if (ms < HOUR_MS) return t('time.minutes', { minutes });
      if (ms < DAY_MS) return t('time.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
      return t('time.days', { days: Math.floor(ms / DAY_MS) });
    },
    time: instant => dates(clockFace).format(new Date(instant)),
    date: (instant, timeZone) => dates({ ...dayOfYear, year: 'numeric', timeZone }).format(new Date(instant)),
    month: instant => dates({ month: 'long', year: 'numeric' }).format(new Date(instant)),
    dateTime: instant => dates({ ...dayOfYear, ...clockFace }).format(new Date(instant)),
    day: (instant, now) => nearDays[daysFrom(now, instant)] ?? formats.date(instant),
    moment: (instant, now) => (daysFrom(now, instant) === 0 ? formats.time(instant) : formats.dateTime(instant)),
    weekday: (weekday, width = 'long') => dates({ weekday: width, timeZone: 'UTC' }).format(A_SUNDAY + weekday * DAY_MS),
  };
  return formats;
}

const formatsOf = cached((locale: string) => formatsFor(locale, i18next.getFixedT(locale)));

/** In the app's present language. A component takes them from `useFormats`, which also redraws it when that changes. */
export const currentFormats = (): Formats => formatsOf(i18next.language);
