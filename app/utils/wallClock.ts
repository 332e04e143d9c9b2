/** A moment as this device's calendar and clock show it: `2027-01-31` and `18:00`. */
interface WallClock {
  date: string;
  time: string;
}

const pad = (figure: number): string => String(figure).padStart(2, '0');

export function wallClockAt(instant: string | number | Date): WallClock {
  const at = new Date(instant);
  return {
    date: `${at.getFullYear()}-${pad(at.getMonth() + 1)}-${pad(at.getDate())}`,
    time: `${pad(at.getHours())}:${pad(at.getMinutes())}`,
  };
}

export const instantAt = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00`);

/** An instant that is on that date in any time zone's rules, for showing it. Clocks change at night. */
export const noonOf = (date: string): number => instantAt({ date, time: '12:00' });

/** The week as shops list it. Weekday 0 is Sunday. */
export const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** Days outside the month roll over into its neighbours. */
function dayOfMonth(date: string, day: number, monthsOn = 0): Date {
  const at = new Date(noonOf(date));
  at.setMonth(at.getMonth() + monthsOn, day);
  return at;
}

/** The first day of the month that lies so many months after the date's. */
export const monthAfter = (date: string, months: number): string => wallClockAt(dayOfMonth(date, 1, months)).date;

/** The date's month as six weeks from Monday, so that a calendar keeps its height. Days of other months are `null`. */
export function weeksOfMonth(date: string): (string | null)[][] {
  const lead = (dayOfMonth(date, 1).getDay() + 6) % 7;
  return Array.from({ length: 6 }, (_week, row) =>
    MONDAY_TO_SUNDAY.map((_weekday, column) => {
      const day = wallClockAt(dayOfMonth(date, 7 * row + column + 1 - lead)).date;
      return day.startsWith(date.slice(0, 7)) ? day : null;
    })
  );
}
