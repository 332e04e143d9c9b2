import fc from 'fast-check';
import { excerptOf, textPartsOf } from './messageText';

const linksIn = body => textPartsOf(body).flatMap(({ text, href }) => (href ? [[text, href]] : []));

test.each([
  ['See https://example.com/a?b=1&c=2#d.', 'https://example.com/a?b=1&c=2#d'],
  ['(https://example.com/Pan_(dulce)), thanks', 'https://example.com/Pan_(dulce)'],
  ['HTTPS://maps.example/@40.4168,-3.7038123', 'HTTPS://maps.example/@40.4168,-3.7038123'],
  ['<a href="https://example.com">here</a>', 'https://example.com'],
])('%s holds a link that opens what it shows', (body, link) => expect(linksIn(body)).toEqual([[link, link]]));

test.each([
  ['Call +34 600 123 456.', '+34 600 123 456', 'tel:+34600123456'],
  ['or (555) 010-4477 after six', '(555) 010-4477', 'tel:5550104477'],
  ['06.12.34.56.78', '06.12.34.56.78', 'tel:0612345678'],
  ['Tel. 030/1234567', '030/1234567', 'tel:0301234567'],
  ['+44 (0)7700 900123', '+44 (0)7700 900123', 'tel:+447700900123'],
])('%s holds a phone number', (body, text, href) => expect(linksIn(body)).toEqual([[text, href]]));

test.each([
  'http://example.com and www.example.com and javascript:alert(1)',
  '**bold** [text](other) <b>x</b>',
  'https://bank.example@other.example',
  'https://example.com/\u202egpj.exe',
  'https://',
  'The door code is 194200, flat 2B, 12.50 each',
  'On 2027-01-06 12:00, or 06.01.2027, 12.30-13.00',
  'Card 4111 1111 1111 1111, order #12345678, ES9121000418450200',
])('%s holds nothing to tap', body => expect(linksIn(body)).toEqual([]));

test('the parts of any text add up to that text, and lead only to https and tel', () => {
  const piece = fc.oneof(fc.string(), fc.constantFrom('https://a.example/', '+34 ', '600 123', '(', ')', '.', ' ', '\n', '🥐'));
  const property = fc.property(fc.array(piece), pieces => {
    const parts = textPartsOf(pieces.join(''));
    expect(parts.map(part => part.text).join('')).toBe(pieces.join(''));
    for (const { text, href } of parts) expect(!href || href === text || /^tel:\+?\d+$/.test(href)).toBe(true);
  });
  fc.assert(property, { seed: 20270106, numRuns: 500 });
});

test('an excerpt starts just before the word that was searched', () => {
  const body = 'Hello there,\nI forgot to say that the CÓDIGO is 4711';
  expect(excerptOf(body, ['codigo'])).toBe('…that the CÓDIGO is 4711');
  expect(excerptOf(body)).toBe(body.replace('\n', ' '));
});
