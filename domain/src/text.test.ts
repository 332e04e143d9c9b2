import fc from 'fast-check';
import { foldText, isBlank, nameKeyOf, plainDigits, searchWordsOf } from './text';

test.each([
  ['Bułka', 'bulka'],
  ['Smørrebrød', 'smorrebrod'],
  ['STRAẞE Straße', 'strasse strasse'],
  ['Œufs Æbleskiver', 'oeufs aebleskiver'],
  ['Işık İÇLİ', 'isik icli'],
  ['Bánh Đa', 'banh da'],
  ['ΟΔΌΣ', 'οδος'],
  ['Ёлка', 'елка'],
  ['مُحَمَّد علی', 'محمد علي'],
  ['ＳＡＬＥ１０', 'sale10'],
  ['O’Brien D´Or', "o'brien d'or"],
  [' Pan\u00a0 dul\u00adce\u200b ', 'pan dulce'],
])('%s is found as %s', (stored, typed) => expect(foldText(stored)).toBe(foldText(typed)));

test('folding keeps apart what readers do', () => {
  expect(foldText('パン')).not.toContain(foldText('ハ'));
  expect(foldText('한국')).not.toContain(foldText('하'));
  expect(searchWordsOf(' Díaz  CARMEN ')).toEqual(['diaz', 'carmen']);
  expect(searchWordsOf('\u200b')).toEqual([]);
});

test('names differ by accents, and not by case, spacing or encoding', () => {
  expect(nameKeyOf('Pâtés')).not.toBe(nameKeyOf('Pâtes'));
  expect(nameKeyOf(' PÂTÉS  fins\u200b'.normalize('NFD'))).toBe(nameKeyOf('Pâtés fins'));
});

test('blank is whatever Unicode calls ignorable or a space, but no emoji', () => {
  const ignorable = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(character =>
    /(?=\p{Assigned})[\p{Default_Ignorable_Code_Point}\p{White_Space}\p{Cc}]/u.test(character)
  );
  expect([...ignorable, '\u2800', '\u{e0020}'].filter(character => !isBlank(character))).toEqual([]);
  expect(['👩‍👩‍👧', '❤️', '.', '\u200bx'].filter(isBlank)).toEqual([]);
});

test('the digits of a keyboard in any language are read as Intl writes them', () => {
  const system = fc.constantFrom('arab', 'arabext', 'deva', 'beng', 'guru', 'gujr', 'tamldec', 'thai', 'mymr', 'khmr', 'fullwide');
  fc.assert(
    fc.property(system, fc.nat(), (numberingSystem, number) => {
      expect(plainDigits(number.toLocaleString('en', { numberingSystem, useGrouping: false }))).toBe(String(number));
    }),
    { seed: 1 }
  );
});
