// Finds the point in what people paste: coordinates, or a maps link that holds them. A link is only read, never fetched.
import { z } from 'zod';
import { pointShape, type Point } from './fields';

const DECIMAL = String.raw`-?\d{1,3}(?:\.\d+)?`;
const PAIR = String.raw`(?<lat>${DECIMAL})\s*[,~]\s*(?<lng>${DECIMAL})(?![\d.]*\s*\p{L})`;

/** Where links keep the place that was picked. The last two are only the middle of the view, so the first match wins. */
const LINK_PATTERNS = [
  String.raw`.*!3d(?<lat>${DECIMAL})!4d(?<lng>${DECIMAL})`,
  String.raw`[?&]mlat=(?<lat>${DECIMAL})&mlon=(?<lng>${DECIMAL})`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate|to)=(?:loc:|ll\.)?\s*${PAIR}`,
  String.raw`/maps/(?:place|search|dir/[^/]*)/${PAIR}`,
  String.raw`(?:^geo:|[?&](?:ll|cp)=|#map=[\d.]+/)(?<lat>${DECIMAL})[,~/](?<lng>${DECIMAL})`,
  String.raw`/maps/(?:place/[^/]*/)?@(?<lat>${DECIMAL}),(?<lng>${DECIMAL})`,
].map(source => new RegExp(source, 'u'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`(${NUMBER})\s*°?\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*(?:"|″|”|'')\s*)?)?`;
const WITH_COMPASS = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');
/** Both need decimals: "7, 2" is a house number and a floor. */
const SIGNED = /^([+-]?\d{1,2}[.,]\d+)°?[\s,;]+([+-]?\d{1,3}[.,]\d+)°?$/;

const numberOf = (typed = '0'): number => Number(typed.replace(',', '.'));

function angleOf([degrees, minutes, seconds, side = '']: (string | undefined)[]): number {
  return (numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600) * (/[SW]/i.test(side) ? -1 : 1);
}

function pointInText(text: string): Point | undefined {
  const bare = text.replace(/\u2212/g, '-').replace(/^[([]\s*|\s*[)\]]$/g, '');
  const signed = SIGNED.exec(bare);
  if (signed) return { lat: numberOf(signed[1]), lng: numberOf(signed[2]) };
  const parts = WITH_COMPASS.exec(bare)?.slice(1);
  return parts && { lat: angleOf(parts.slice(0, 4)), lng: angleOf(parts.slice(4)) };
}

function pointInLink(link: string): Point | undefined {
  const plain = link.replace(/\+/g, ' ').replace(/%([2-7][\da-f])/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));
  const found = LINK_PATTERNS.map(pattern => pattern.exec(plain)?.groups).find(Boolean);
  if (!found) return undefined;
  const [first, second] = [numberOf(found.lat), numberOf(found.lng)];
  // Android writes 0,0 where a link names its place in words.
  if (first === 0 && second === 0) return undefined;
  return /^https?:\/\/([\w-]+\.)*yandex\./.test(link) ? { lat: second, lng: first } : { lat: first, lng: second };
}

const MAX_PASTED_LENGTH = 2000;

/** Why a text gave no point. A short link, such as maps.app.goo.gl, holds none. */
export type CoordinatesError = 'not_coordinates' | 'link_without_point';

export function readCoordinates(pasted: string): Point | CoordinatesError {
  const text = pasted.trim().slice(0, MAX_PASTED_LENGTH);
  const link = /(?:https?:\/\/|geo:)\S+/.exec(text)?.[0];
  const point = z.object(pointShape).safeParse(link ? pointInLink(link) : pointInText(text)).data;
  return point ?? (link ? 'link_without_point' : 'not_coordinates');
}
