import { formatsFor } from './formats';

const formatsIn = locale => formatsFor(locale, key => key);

test('an amount has the decimals of its currency, and an old one keeps those that it was charged with', () => {
  const { money } = formatsIn('en');
  expect([money('1255.00', 'JPY'), money('1129.50', 'JPY'), money('5.00', 'EUR'), money('5.00')]).toEqual([
    '¥1,255',
    '¥1,129.50',
    '€5.00',
    '5.00',
  ]);
});

test("a currency is named in the user's language, and a mistyped one by its code", () => {
  expect(['en', 'es', 'fr', 'de'].map(locale => formatsIn(locale).currencyName('DKK'))).toEqual([
    'Danish kroner',
    'coronas danesas',
    'couronnes danoises',
    'Dänische Kronen',
  ]);
  expect(formatsIn('en').currencyName('EUO')).toBe('EUO');
});
