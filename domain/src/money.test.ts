import fc from 'fast-check';
import { productFieldsSchema } from './catalog';
import { amountField, amountOf, centsOf, divideRounded, MAX_CENTS } from './money';
import { fieldErrorIn, holds } from './testing/checks';

const anyCents = fc.integer({ min: 0, max: MAX_CENTS });
const { price } = productFieldsSchema.shape;

test('cents survive being written as an amount', () => {
  holds(anyCents, cents => {
    expect(amountOf(cents)).toMatch(/^(0|[1-9]\d*)\.\d\d$/);
    expect(centsOf(amountOf(cents))).toBe(cents);
  });
});

test('an amount reads the same with a point, with a comma, between spaces and as a number', () => {
  const field = amountField();
  holds(anyCents, cents => {
    const amount = amountOf(cents);
    for (const typed of [amount, amount.replace('.', ','), ` ${amount} `, cents / 100]) expect(field.parse(typed)).toBe(amount);
  });
});

test.each([
  ['2,4', '2.40'],
  ['1.5', '1.50'],
  ['3', '3.00'],
  ['3,', '3.00'],
  [',5', '0.50'],
  ['007', '7.00'],
  ['0.01', '0.01'],
  ['99999.99', '99999.99'],
])('a price typed "%s" is %s', (typed, amount) => {
  expect(price.parse(typed)).toBe(amount);
});

test.each([
  ['', 'required'],
  ['0', 'too_small'],
  ['-1', 'too_small'],
  ['100000', 'too_big'],
  ['9'.repeat(400), 'too_big'],
  ['1,234', 'ambiguous_amount'],
  ['1.234,50', 'ambiguous_amount'],
  ['1 234', 'ambiguous_amount'],
  [0.1 + 0.2, 'ambiguous_amount'],
  ['1e3', 'not_amount'],
  [',', 'not_amount'],
  ['two', 'not_amount'],
])('price %# is refused with the cause', (typed, code) => {
  expect(fieldErrorIn(price, typed)).toBe(code);
});

test('whatever is typed gives an amount or a fault', () => {
  holds(fc.string({ unit: fc.constantFrom(...'0123456789.,- e') }), typed => {
    const { data, error } = amountField().safeParse(typed);
    expect(data ?? error.issues[0].params.code).toMatch(/^(\d+\.\d\d|[a-z_]+)$/);
  });
});

test('division gives the nearest whole number, and rounds a half up', () => {
  expect([divideRounded(5, 2), divideRounded(7, 2), divideRounded(1249, 100)]).toEqual([3, 4, 12]);
  holds(anyCents, fc.integer({ min: 1, max: 10_000 }), (dividend, divisor) => {
    const twiceTheError = 2 * (divideRounded(dividend, divisor) * divisor - dividend);
    expect(twiceTheError).toBeGreaterThan(-divisor);
    expect(twiceTheError).toBeLessThanOrEqual(divisor);
  });
});
