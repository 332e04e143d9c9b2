import { matchesSearch } from './orderSearch';

const order = { number: 12, customer_name: 'Carmen Díaz', customer_phone: '+34 600 123 456' };

test.each(['12', '#12', '3456', '600123456', '0034 600 123 456', 'diaz', 'DÍAZ carm'])('%s finds the order', query => {
  expect(matchesSearch(order, query)).toBe(true);
});

test.each(['1', '123', '#', '600 123 999', 'Carmen Ruiz'])('%s does not', query => {
  expect(matchesSearch(order, query)).toBe(false);
});
