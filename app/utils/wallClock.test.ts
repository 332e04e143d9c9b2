import { monthAfter, weeksOfMonth } from './wallClock';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-03-31', -1, '2027-02-01'],
  ['2027-12-15', 1, '2028-01-01'],
])('%s and %i month is in the month of %s', (date, months, first) => {
  expect(monthAfter(date, months)).toBe(first);
});

test.each([
  ['2027-02-10', 0, 28],
  ['2028-02-29', 1, 29],
  ['2027-08-31', 6, 31],
])('the month of %s starts %i days after Monday, and has %i days', (date, lead, length) => {
  const days = Array.from({ length }, (_, index) => `${date.slice(0, 8)}${String(index + 1).padStart(2, '0')}`);
  expect(weeksOfMonth(date).flat()).toEqual([...Array(lead).fill(null), ...days, ...Array(42 - lead - length).fill(null)]);
});
