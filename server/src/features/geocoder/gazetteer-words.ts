const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

const SHORT_FORMS = new Map(
  Object.entries({ saint: 'st', sankt: 'st', sainte: 'ste', santa: 'sta', fort: 'ft', mount: 'mt', ciudad: 'cd' })
);

/** The words of a name or an address, without the case, accents, punctuation and abbreviations that people vary. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþı]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/['’]s\b/g, 's')
    .replace(/(\d{4})(?=\p{L}{3})/gu, '$1 ');
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map(word => SHORT_FORMS.get(word) ?? word);
}

export const keyOf = (name: string): string => wordsOf(name).join(' ');
