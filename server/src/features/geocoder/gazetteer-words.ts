import { foldText } from '@merchant-delivery/domain/text';

const SHORT_FORMS = new Map(
  Object.entries({ saint: 'st', sankt: 'st', sainte: 'ste', santa: 'sta', fort: 'ft', mount: 'mt', ciudad: 'cd' })
);

/** The words of a name or an address, without the case, accents, punctuation and abbreviations that people vary. */
export function wordsOf(text: string): string[] {
  const plain = foldText(text)
    .replace(/'s\b/g, 's')
    .replace(/(\d{4})(?=\p{L}{3})/gu, '$1 ')
    // Chinese and Japanese are written without spaces, so each character counts as a word.
    .replace(/[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/gu, ' $& ');
  return (plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map(word => SHORT_FORMS.get(word) ?? word);
}

export const keyOf = (name: string): string => wordsOf(name).join(' ');
