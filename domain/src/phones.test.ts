import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/examples.mobile.json';
import { phoneField } from './fields';
import { dialString } from './phones';
import { fieldErrorIn } from './testing/checks';

test.each([
  ['+44 7700 900123 ext. 12', '+44 7700 900123 ext. 12', '+447700900123,12'],
  ['(212) 555-0123 x4', '(212) 555-0123 x4', '2125550123,4'],
  ['(212) 555-0123 (ext 4)', '(212) 555-0123 (ext 4)', '2125550123,4'],
  ['01 23 45 67 89, poste 12', '01 23 45 67 89, poste 12', '0123456789,12'],
  ['tel:+447700900123', '+447700900123', '+447700900123'],
  ['TEL:%2B44%207700900123;ext=12', '+44 7700900123;ext=12', '+447700900123,12'],
  ['Tél. : 01.23.45.67.89', '01.23.45.67.89', '0123456789'],
  ['۰۹۱۲۰۰۰۰۰۰۰', '09120000000', '09120000000'],
  ['＋８１（０）９０－１２３４', '+81(0)90-1234', '+81901234'],
  ['\u202a+44 7700\u200b 900123\u202c', '+44 7700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+44 (0)7700 900123', '+447700900123'],
  ['+44 07700 900123', '+44 07700 900123', '+447700900123'],
  ['(+49) (030) 123456', '(+49) (030) 123456', '+4930123456'],
  ['0044 (0) 7700 900123', '0044 (0) 7700 900123', '00447700900123'],
  ['+39 (0)6 6988 1234', '+39 (0)6 6988 1234', '+390669881234'],
  ['(0)7700 900123', '(0)7700 900123', '07700900123'],
])('%j is kept as %j and dialled as %s', (typed, kept, dialled) => {
  expect(phoneField.parse(typed)).toBe(kept);
  expect(dialString(kept)).toBe(dialled);
});

test.each(['call me', '12', 'ext. 123', '600 123 456 or 600 123 457', 'tel:', '*21*600123456#'])('%j is no phone number', typed => {
  expect(fieldErrorIn(phoneField, typed)).toBe('not_phone');
});

test('whatever 0.1.0 took is kept unchanged, so that a repeated order is recognised', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789+ ().-/\u00a0\ufeff\u2011\u2013\u202a\n'), maxLength: 40 });
  fc.assert(
    fc.property(typed, text => {
      fc.pre(text.replace(/\D/g, '').length >= 3);
      expect(phoneField.parse(text)).toBe(text.trim().replaceAll('\u202a', ''));
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('a number of every country is dialled as libphonenumber gives it, with or without its national zero', () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    const national = example.formatNational().replace(/\D/g, '');
    expect(dialString(example.formatInternational())).toBe(example.number);
    if (national === `0${example.nationalNumber}` && country !== 'GA') {
      expect(dialString(`+${example.countryCallingCode} (0)${example.nationalNumber}`)).toBe(example.number);
    }
  }
});
