// Phone numbers as people write them. The order page loads this, so the tables of each country's numbers stay on the server.
import { plainDigits } from './text';

const LABEL = /^\s*(?:t[eé]l|tlf|phone|callto)[\s.:/]*/i;
const NUMBER = /[+\d\s().\-\u2010-\u2015\u2212\u30fc/]+/;
const EXTENSION = /(?:[,;\s]*(?:ext(?:n|ension|ensión)?|x|#|poste|dw|durchwahl|int(?:erno)?|anexo|ramal|доб)|[,;]+)[.:=\s]*(\d{1,8})[#)]?/;
const PHONE = new RegExp(`^(${NUMBER.source})(?:${EXTENSION.source})?\\s*$`, 'i');

/** No calling code begins another, so its first digits tell its length. */
const CALLING_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
/** In these countries, such as Italy, a number's first zero is also dialled from abroad. */
const KEEP_THEIR_ZERO = ['39', '225', '226', '227', '229', '241', '242', '378', '992'];

export interface PhoneParts {
  number: string;
  extension?: string;
}

/** Without what copying adds: invisible marks, and the `tel:` and escapes of a link. Spaces and brackets stay as they were typed. */
export const cleanPhone = (typed: string): string => plainDigits(typed).replace(LABEL, '').replace(/%2B/gi, '+').replace(/%20/g, ' ');

/** `null` for text that is neither a phone number nor a part of one. */
export function readPhone(typed: string): PhoneParts | null {
  const [, number, extension] = PHONE.exec(cleanPhone(typed)) ?? [];
  return number ? { number, extension } : null;
}

export const phoneDigits = (phone: string): string => phone.replace(/\D/g, '');

/** The zero that is dialled only inside the country is often written after the calling code too: +44 (0)7700 900123. */
function withoutTrunkZero(international: string): string {
  const [code = ''] = CALLING_CODE.exec(international) ?? [];
  return KEEP_THEIR_ZERO.includes(code) ? international : code + international.slice(code.length).replace(/^0/, '');
}

function dialledNumber(number: string): string {
  const digits = phoneDigits(number);
  if (/^\D*\+/.test(number)) return `+${withoutTrunkZero(digits)}`;
  // A calling code with 00 or nothing before it is known only by the bracketed zero after it.
  const [, exit, international] = /^\D*(00)?\s*([1-9]\d{0,2}\W*\(0\).*)/.exec(number) ?? [];
  return international ? (exit ?? '+') + withoutTrunkZero(phoneDigits(international)) : digits;
}

/** What a phone dials. The comma makes it pause before the extension. */
export function dialString(phone: string): string {
  const { number, extension } = readPhone(phone) ?? { number: phone };
  return dialledNumber(number) + (extension ? `,${extension}` : '');
}
