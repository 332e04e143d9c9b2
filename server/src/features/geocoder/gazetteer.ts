// Finds the town in an address. The towns come from GeoNames (https://www.geonames.org), under CC BY 4.0.
import { getCountryForTimezone } from 'countries-and-timezones';
import type { Place, PlaceHints } from '@merchant-delivery/domain/places';
import Database from 'better-sqlite3';
import { builtFile } from '../../built-files';
import { readAddress, type Address, type Phrase } from './gazetteer-address';
import { fitsPostcodeOf } from './gazetteer-postcodes';

const MAX_PLACES = 5;
const MAX_NAMESAKES = 100;
/** About 30 km. The owner moves the pin anyway, so a choice between neighbours is not worth a question. */
const NEIGHBOUR_DEGREES = 0.3;

/** What each clue is worth. One point equals ten times the population. */
const POINTS = {
  furtherWord: 1.5,
  standsAlone: 3,
  comesLate: 1,
  besidePostcode: 1.5,
  inPostcodeDistrict: 3,
  fitsPostcodeShape: 2.5,
  /** For each of the device's region, its time zone, and that zone's country. */
  nearDevice: 1.25,
  inNamedArea: 5,
  inNamedProvince: 3.5,
  speaksLanguage: 1.5,
  alias: -1,
  beforeHouseNumber: -3,
  /** A place further behind the best than this is no alternative to it. */
  maxLag: 3.5,
  /** The best place is sure with this lead over any that is not its neighbour. */
  sureLead: 1.5,
};

interface Town {
  id: number;
  label: string;
  lat: number;
  lng: number;
  timezone: string;
  population: number;
  country: string;
  language: string;
  state: string | null;
  postcode: string | null;
  is_alias: number;
}

/** A country, or with `state` a part of one. */
interface Area {
  country: string;
  state: string;
}

interface TownMention {
  phrase: Phrase;
  town: Town;
}

interface AreaMention {
  phrase: Phrase;
  areas: Area[];
}

function openGazetteer() {
  const db = new Database(builtFile('gazetteer.db'), { readonly: true });
  return {
    towns: db.prepare<[string], Town>(`
      select towns.id, name || label as label, lat_e4 / 1e4 as lat, lng_e4 / 1e4 as lng,
        timezone, population, country, language, state, postcode, is_alias
      from names join towns on towns.id = town_id join districts on districts.id = district_id
      where key = ? order by population desc limit ${MAX_NAMESAKES}`),
    areas: db.prepare<[string], Area>('select country, state from areas where key = ?'),
  };
}

let gazetteer: ReturnType<typeof openGazetteer> | undefined;

/** Only the end of an address names areas, since "de", "in" and "la" are also the codes of states. */
function areasAtEnd({ phrases, words }: Address, areasNamed: (key: string) => Area[]): AreaMention[] {
  const mentions: AreaMention[] = [];
  for (let end = words.length; end > 0;) {
    const endingHere = phrases.filter(phrase => phrase.end === end);
    const phrase = endingHere.find(({ key, isStreet }) => !isStreet && areasNamed(key).length > 0);
    if (phrase) mentions.push({ phrase, areas: areasNamed(phrase.key) });
    else if (endingHere.length > 0) break;
    end = phrase?.start ?? end - 1;
  }
  return mentions;
}

const liesIn = (town: Town, { areas }: AreaMention): boolean =>
  areas.some(({ country, state }) => country === town.country && (state === '' || state === town.state));

/** "Toledo, Chile" does not mean the Toledo in Spain, and "España" does not mean a village in the Philippines. */
function contradicts({ phrase, town }: TownMention, named: AreaMention): boolean {
  const isPartOfTownName = phrase.start < named.phrase.start && phrase.end >= named.phrase.end;
  const isCountry = named.phrase.key.length > 2 && named.areas.every(area => area.state === '');
  return isCountry && named.phrase.closes && !isPartOfTownName && !liesIn(town, named);
}

/** In "Getafe, Madrid" the second town stands for its province. */
const liesInProvinceOf = ({ phrase, town }: TownMention, capital: TownMention): boolean =>
  capital.phrase.start >= phrase.end &&
  capital.town.id !== town.id &&
  capital.town.country === town.country &&
  capital.town.state === town.state;

function scoreOf(mention: TownMention, address: Address, named: AreaMention[], capitals: TownMention[]): number {
  const { phrase, town } = mention;
  const after = named.filter(area => area.phrase.start >= phrase.end && liesIn(town, area));
  const standsAlone = phrase.opens && (phrase.closes || after.some(area => area.phrase.start === phrase.end));
  const isInProvince = standsAlone && !phrase.isBeforeHouseNumber && capitals.some(capital => liesInProvinceOf(mention, capital));
  const clues: [weight: number | boolean, points: number][] = [
    [phrase.end - phrase.start - 1, POINTS.furtherWord],
    [standsAlone, POINTS.standsAlone],
    [phrase.end / address.words.length, POINTS.comesLate],
    [phrase.isBesidePostcode, POINTS.besidePostcode],
    [town.postcode === address.postcode?.slice(0, 2), POINTS.inPostcodeDistrict],
    [fitsPostcodeOf(town.country, address.possiblePostcodes, phrase.isBesidePostcode), POINTS.fitsPostcodeShape],
    [after.length, POINTS.inNamedArea],
    [isInProvince, POINTS.inNamedProvince],
    [town.language === address.language, POINTS.speaksLanguage],
    [town.is_alias, POINTS.alias],
    [phrase.isBeforeHouseNumber, POINTS.beforeHouseNumber],
  ];
  return clues.reduce((score, [weight, points]) => score + Number(weight) * points, Math.log10(town.population + 100));
}

function hintScorer({ region, timezone }: PlaceHints): (town: Town) => number {
  const countries = [region, timezone && getCountryForTimezone(timezone)?.id];
  return town => (countries.filter(country => country === town.country).length + Number(town.timezone === timezone)) * POINTS.nearDevice;
}

const areNeighbours = (one: Town, other: Town): boolean => Math.hypot(one.lat - other.lat, one.lng - other.lng) < NEIGHBOUR_DEGREES;

/** The towns that an address may lie in, best first. */
export async function findPlaces(text: string, hints: PlaceHints = {}): Promise<Place[]> {
  const { towns, areas } = (gazetteer ??= openGazetteer());
  const address = readAddress(text);
  const named = areasAtEnd(address, key => areas.all(key));
  const [lastNamed] = named;

  const phrases = address.phrases.filter(phrase => !phrase.isStreet && (phrase.key.length > 2 || (phrase.opens && phrase.closes)));
  const townsByKey = new Map([...new Set(phrases.map(phrase => phrase.key))].map(key => [key, towns.all(key)]));
  const mentions = phrases
    .flatMap(phrase => (townsByKey.get(phrase.key) ?? []).map(town => ({ phrase, town })))
    .filter(mention => !lastNamed || !contradicts(mention, lastNamed));
  const capitals = mentions.filter(({ phrase, town }) => phrase.opens && phrase.closes && town.population >= 30_000).slice(-MAX_NAMESAKES);

  // What the address says of its state or country counts for more than where the device is.
  const namesItsArea = mentions.some(({ phrase, town }) => named.some(area => area.phrase.start >= phrase.end && liesIn(town, area)));
  const hintScoreOf = hintScorer(namesItsArea ? {} : hints);
  const ranked = mentions
    .map(mention => ({ ...mention.town, score: scoreOf(mention, address, named, capitals) + hintScoreOf(mention.town) }))
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best) return [];
  const lowestScore = best.score - POINTS.maxLag;
  const isSure = ranked.every(town => areNeighbours(town, best) || best.score - town.score >= POINTS.sureLead);

  const places = new Map<string, Place>();
  for (const { label, lat, lng, timezone, country, score } of ranked) {
    if (score < lowestScore || places.size === MAX_PLACES) break;
    if (!places.has(label))
      places.set(label, { label, lat, lng, timezone, precision: 'town', country, is_sure: isSure && places.size === 0 });
  }
  return [...places.values()];
}
