import { blankDraft, callerFields, withProduct } from './orderDraft';

const CARMEN = { customer_name: 'Carmen', address: 'Calle Luna 7', lat: 40.4, lng: -3.7, zone_id: 'centro' };
const TOM = { customer_name: 'Tom', address: 'Calle Sol 1', lat: null, lng: null, zone_id: 'norte' };
const BREAD = { id: 'bread', name: 'Bread', price: '2.00' };

const filled = (draft, before, caller) => ({ ...draft, ...callerFields(draft, before, caller) });

test("a corrected phone number takes the first caller's details away again", () => {
  const draft = filled(blankDraft(), null, CARMEN);
  expect(draft).toMatchObject(CARMEN);
  expect(filled(draft, CARMEN, TOM)).toMatchObject(TOM);
  expect(filled(draft, CARMEN, null)).toEqual({ ...blankDraft(), id: draft.id });
});

test("what was typed stays, and a typed address never gets a caller's old point", () => {
  expect(filled({ ...blankDraft(), customer_name: 'Ana' }, null, CARMEN)).toMatchObject({ ...CARMEN, customer_name: 'Ana' });
  const moved = filled({ ...blankDraft(), address: 'Calle Pez 3' }, null, CARMEN);
  expect(moved).toMatchObject({ customer_name: 'Carmen', address: 'Calle Pez 3', lat: null, zone_id: null });
});

test('a product joins its plain line, but not one with a note or an older price', () => {
  const [line] = withProduct([], BREAD);
  const quantities = lines => withProduct(lines, BREAD).map(({ qty }) => qty);
  expect(quantities([line])).toEqual([2]);
  expect(quantities([{ ...line, note: 'Dark' }])).toEqual([1, 1]);
  expect(quantities([{ ...line, id: 'sold', unit_price: '1.50' }])).toEqual([1, 1]);
});
