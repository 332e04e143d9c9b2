// Reads an address for where in it a town's name may stand.
import { postcodesIn } from './gazetteer-postcodes';
import { wordsOf } from './gazetteer-words';

const MAX_NAME_WORDS = 7;

const byLanguage = (lists: Record<string, string>): Map<string, string> =>
  new Map(Object.entries(lists).flatMap(([language, list]) => list.split(' ').map(word => [word, language])));

const BEFORE_STREET_NAME = byLanguage({
  es: 'calle c cl cra carrer carrera carretera ctra avenida avda av paseo plaza pza placa camino ronda via calzada glorieta travesia pasaje colonia col',
  fr: 'rue avenue boulevard bd place chemin route allee quai impasse cours faubourg',
  it: 'viale piazza corso vicolo',
  pt: 'rua praca travessa',
  pl: 'ul ulica aleja',
  ru: 'ул улица проспект пр переулок',
  ar: 'شارع',
  el: 'οδοσ λεωφοροσ',
});
const AFTER_STREET_NAME = byLanguage({
  en: 'street st road rd avenue ave boulevard blvd lane ln drive dr way place square sq court terrace highway parkway',
  de: 'strasse str platz allee weg gasse damm ring markt ufer',
});
const LINKING_WORDS = new Set('de del la las los el du des le les d l'.split(' '));

const isNumber = (word?: string): boolean => word !== undefined && /\d/.test(word);
const isPostcode = (word?: string): boolean => word !== undefined && /^\d{4,6}$/.test(word);
const isHouseNumber = (word?: string): boolean => word !== undefined && /^\d{1,3}[a-z]?$/.test(word);

/** A run of words that may name a town or an area. `start` and `end` count words from the start of the address. */
export interface Phrase {
  key: string;
  start: number;
  end: number;
  /** A comma, a number or an end of the address stands on that side. */
  opens: boolean;
  closes: boolean;
  isBesidePostcode: boolean;
  isBeforeHouseNumber: boolean;
  isStreet: boolean;
}

export interface Address {
  words: string[];
  phrases: Phrase[];
  /** Told by the word for "street". */
  language: string | undefined;
  /** The last five digits that stand alone. */
  postcode: string | undefined;
  possiblePostcodes: string[];
}

interface Street {
  start: number;
  end: number;
  language: string;
}

function streetIn(words: string[]): Street | undefined {
  const first = words.findIndex(word => !isNumber(word) && !['bis', 'ter', 'gran'].includes(word));
  const romance = BEFORE_STREET_NAME.get(words[first] ?? '');
  if (romance && first < words.length - 1) {
    const name = words.findIndex((word, index) => index > first && !LINKING_WORDS.has(word));
    // In French the house number comes first, and one that follows is a district's: "Paris 2e".
    const houseNumber = romance === 'fr' ? -1 : words.findIndex((word, index) => index >= name && isHouseNumber(word));
    // With no number to end it, as in "rue de Lyon Paris", only the name's first word is surely the street's.
    return { start: first, end: houseNumber < 0 ? name + 1 : houseNumber, language: romance };
  }
  for (const [index, word] of words.entries()) {
    const followsName = index > 0 && !/^\d+$/.test(words[index - 1] ?? '');
    const language = /.(strasse|str|platz|gasse)$/.test(word) ? 'de' : followsName && AFTER_STREET_NAME.get(word);
    if (language) return { start: words.slice(0, index).findLastIndex(isNumber) + 1, end: index + 1, language };
  }
  return undefined;
}

/** `bracket` is where a bracket opens: it may hold a province, as in "Chinchón (Madrid)", or part of a name, as in "Halle (Saale)". */
function phrasesIn(words: string[], offset: number, street: Street | undefined, bracket: number): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_NAME_WORDS) && !isNumber(words[end - 1]); end++) {
      const opens = start === 0 || start === bracket || start === street?.end || isNumber(words[start - 1]);
      const closes = end === words.length || end === bracket || isNumber(words[end]);
      // A town may itself be called "Plaza Huincul" or "Federal Way".
      const isWholeLine = start === 0 && end === words.length;
      phrases.push({
        key: words.slice(start, end).join(' '),
        start: offset + start,
        end: offset + end,
        opens,
        closes,
        isBesidePostcode: isPostcode(words[end]) || (isPostcode(words[start - 1]) && offset + start > 1),
        isBeforeHouseNumber: isHouseNumber(words[end]),
        isStreet: !!street && start >= street.start && end <= street.end && !isWholeLine,
      });
    }
  }
  return phrases;
}

export function readAddress(text: string): Address {
  const address: Address = { words: [], phrases: [], language: undefined, postcode: undefined, possiblePostcodes: postcodesIn(text) };
  for (const line of text.split(/[,;\n·|،，、]| [-–] /)) {
    const words = wordsOf(line);
    const street = streetIn(words);
    address.phrases.push(...phrasesIn(words, address.words.length, street, wordsOf(line.replace(/\(.*/, '')).length));
    address.words.push(...words);
    address.language ??= street?.language;
  }
  return { ...address, postcode: address.words.findLast(word => /^\d{5}$/.test(word)) };
}
