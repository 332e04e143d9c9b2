import fc from 'fast-check';
import { amountOf, centsOf } from './money';
import { priceOrder } from './pricing';
import { PROMOTION_KINDS, promotionDraftSchema, promotionPhase } from './promotions';
import { fieldErrorIn, holds } from './testing/checks';

const START = '2027-01-01T00:00:00.000Z';
const END = '2027-02-01T00:00:00.000Z';

const promotion = changes => ({
  id: 'promotion',
  title: 'January',
  kind: 'percent',
  value: '10.00',
  min_order: '0.00',
  code: null,
  starts_at: START,
  ends_at: END,
  max_uses: null,
  uses: 0,
  active: true,
  ...changes,
});

const quote = (subtotal, changes) =>
  priceOrder({
    lines: [{ unit_price: subtotal, qty: 1 }],
    zone: { fee: '2.00', min_order: '0.00' },
    currency: 'EUR',
    promotions: [],
    now: Date.parse(START),
    ...changes,
  });

const apiError = code => expect.objectContaining({ code });

describe('the zone', () => {
  const zone = { fee: '2.00', min_order: '10.00' };

  test('accepts a subtotal equal to its minimum, and refuses one cent less', () => {
    expect(quote('10.00', { zone })).toEqual({ subtotal: '10.00', discount: '0.00', fee: '2.00', total: '12.00', promotion_id: null });
    expect(() => quote('9.99', { zone })).toThrow(apiError('below_minimum'));
  });

  test('holds its minimum against the subtotal before the discount', () => {
    expect(quote('10.00', { zone, promotions: [promotion()] }).total).toBe('11.00');
  });
});

describe('a promotion', () => {
  test('of 10% with a minimum of 10 takes 1.20 off 12.00, and nothing off 8.00', () => {
    const promotions = [promotion({ min_order: '10.00' })];
    expect(quote('12.00', { promotions })).toMatchObject({ discount: '1.20', total: '12.80', promotion_id: 'promotion' });
    expect(quote('10.00', { promotions }).discount).toBe('1.00');
    expect(quote('8.00', { promotions })).toMatchObject({ discount: '0.00', promotion_id: null });
  });

  test('rounds half a cent up', () => {
    expect(quote('10.05', { promotions: [promotion()] }).discount).toBe('1.01');
    expect(quote('10.04', { promotions: [promotion()] }).discount).toBe('1.00');
  });

  test('with a fixed discount larger than the subtotal leaves the fee as the total', () => {
    expect(quote('3.00', { promotions: [promotion({ kind: 'fixed', value: '5.00' })] })).toMatchObject({ discount: '3.00', total: '2.00' });
  });

  test('of free delivery drops the fee, and is not used up where there is none', () => {
    const promotions = [promotion({ kind: 'free_delivery' })];
    expect(quote('5.00', { promotions })).toMatchObject({ discount: '0.00', fee: '0.00', total: '5.00' });
    expect(quote('5.00', { promotions, zone: { fee: '0.00', min_order: '0.00' } }).promotion_id).toBeNull();
  });

  test('yields to an older one that saves as much', () => {
    const promotions = [promotion({ id: 'older' }), promotion({ id: 'newer', kind: 'free_delivery' })];
    expect(quote('20.00', { promotions }).promotion_id).toBe('older');
  });

  test('with a code applies only when it is typed, with or without its case and accents', () => {
    const promotions = [promotion({ id: 'coded', code: 'AÑO' })];
    for (const code of ['año'.normalize('NFD'), 'ano', 'A\u200bÑO'])
      expect(quote('10.00', { promotions, code }).promotion_id).toBe('coded');
    for (const code of [null, '\u200b']) expect(quote('10.00', { promotions, code }).promotion_id).toBeNull();
    expect(() => quote('10.00', { promotions, code: 'other' })).toThrow(apiError('promotion_not_applicable'));
  });

  test('with a code gives way to an automatic one that saves more, and is not spent for nothing', () => {
    const promotions = [promotion({ id: 'open' }), promotion({ id: 'coded', code: 'FIVE', kind: 'fixed', value: '5.00' })];
    expect(quote('129.90', { promotions, code: 'five' })).toMatchObject({ promotion_id: 'open', discount: '12.99' });
    expect(quote('20.00', { promotions, code: 'five' })).toMatchObject({ promotion_id: 'coded', discount: '5.00' });
    const free = { promotions: [promotion({ kind: 'free_delivery', code: 'FREE' })], zone: { fee: '0.00', min_order: '0.00' } };
    expect(quote('20.00', { ...free, code: 'free' }).promotion_id).toBeNull();
  });

  test('takes off a whole amount in a currency without decimals, rounded once', () => {
    const inYen = (subtotal, terms) => quote(subtotal, { currency: 'JPY', promotions: [promotion(terms)] });
    expect(inYen('1255.00')).toMatchObject({ discount: '126.00', total: '1131.00' });
    expect(inYen('49.00', { value: '1.02' }).discount).toBe('0.00');
    expect(inYen('1000.00', { kind: 'fixed', value: '2.50' }).discount).toBe('3.00');
  });

  test.each([
    ['just before its start', {}, Date.parse(START) - 1, 'scheduled'],
    ['at its start', {}, Date.parse(START), 'active'],
    ['just before its end', {}, Date.parse(END) - 1, 'active'],
    ['at its end', {}, Date.parse(END), 'ended'],
    ['with one use left', { max_uses: 3, uses: 2 }, Date.parse(START), 'active'],
    ['used up', { max_uses: 3, uses: 3 }, Date.parse(START), 'ended'],
    ['switched off', { active: false }, Date.parse(START), 'ended'],
  ])('%s', (_title, changes, now, phase) => {
    expect(promotionPhase(promotion(changes), now)).toBe(phase);
    expect(quote('10.00', { promotions: [promotion(changes)], now }).discount).toBe(phase === 'active' ? '1.00' : '0.00');
  });

  test.each([
    [{ value: '1' }, undefined],
    [{ value: '90' }, undefined],
    [{ value: '0,99' }, 'too_small'],
    [{ value: '90.01' }, 'too_big'],
    [{ max_uses: '1,000' }, 'ambiguous_number'],
    [{ max_uses: '2.000' }, 'ambiguous_number'],
    [{ max_uses: '1.000.000' }, 'ambiguous_number'],
    [{ max_uses: '1 000' }, undefined],
    [{ max_uses: '١٠' }, undefined],
    [{ max_uses: '1,5' }, 'not_whole'],
    [{ title: '\u200b\u2060' }, 'blank'],
    [{ code: '\u200b' }, 'blank'],
    [{ value: '١٢٫٥' }, undefined],
    [{ value: 'ten' }, 'not_amount'],
    [{ kind: 'fixed', value: 0 }, 'too_small'],
    [{ kind: 'free_delivery', value: undefined }, undefined],
    [{ ends_at: '2027-01-01T01:00:00+01:00' }, 'ends_before_start'],
    [{ ends_at: 'tomorrow' }, 'invalid'],
  ])('drafted with %j has the fault %s', (changes, code) => {
    expect(fieldErrorIn(promotionDraftSchema, promotion({ id: undefined, ...changes }))).toBe(code);
  });
});

test('an order too large to store is refused', () => {
  const lines = Array(2).fill({ unit_price: '99999.99', qty: 999 });
  expect(() => quote('', { lines })).toThrow(apiError('invalid'));
});

describe('for any basket and promotions', () => {
  const amount = (min, max) => fc.integer({ min, max }).map(amountOf);
  const orders = fc.record({
    lines: fc.array(fc.record({ unit_price: amount(1, 5000), qty: fc.integer({ min: 1, max: 9 }) }), { minLength: 1, maxLength: 5 }),
    zone: fc.record({ fee: amount(0, 900), min_order: fc.constant('0.00') }),
    promotions: fc.array(
      fc.record({ kind: fc.constantFrom(...PROMOTION_KINDS), value: amount(100, 9000), min_order: amount(0, 20_000) }).map(promotion),
      { maxLength: 4 }
    ),
  });

  test('the total is the subtotal less the discount plus the fee, and the discount never exceeds the subtotal', () => {
    holds(orders, order => {
      const { subtotal, discount, fee, total } = quote('', order);
      expect(Number(subtotal)).toBeCloseTo(
        order.lines.reduce((sum, line) => sum + Number(line.unit_price) * line.qty, 0),
        4
      );
      expect(centsOf(total)).toBe(centsOf(subtotal) - centsOf(discount) + centsOf(fee));
      expect(centsOf(discount)).toBeLessThanOrEqual(centsOf(subtotal));
    });
  });

  test('one promotion applies at most: the one that saves most', () => {
    holds(orders, order => {
      const totalWith = promotions => centsOf(quote('', { ...order, promotions }).total);
      expect(totalWith(order.promotions)).toBe(Math.min(totalWith([]), ...order.promotions.map(one => totalWith([one]))));
    });
  });
});
