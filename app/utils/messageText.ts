import { dialString, phoneDigits } from '@merchant-delivery/domain/phones';
import { foldText, withoutInvisible } from '@merchant-delivery/domain/text';

/** A stretch of a message. The texts of all parts add up to the message, unchanged. */
export interface TextPart {
  text: string;
  /** An `https:` or `tel:` address. */
  href?: string;
}

const CANDIDATE = /https:\/\/[^\s<>"]+|\+?(?:\(\+?\d+\)|\d)(?:[ \u00a0./-]?(?:\(\d+\)|\d))+/gi;
/** In `https://bank.example@other.example`, the name that people read is not the one that opens. */
const HONEST_HOST = /^https:\/\/[^/\\?#@]+([/?#]|$)/i;
const DATE_OR_HOURS = /^(\d{1,4}([./-])\d{1,2}\2\d{1,4}( |$)|\d{1,2}\.\d\d-\d{1,2}\.\d\d$)/;
const PHONE_DIGITS = { least: 7, most: 15 };

const countOf = (text: string, sign: string): number => text.split(sign).length - 1;

function linkAt(candidate: string): TextPart | null {
  let text = candidate;
  // The end of the sentence is not part of the link, but a bracket that the link itself opened is.
  while (/[.,;:!?'»”’…]$/.test(text) || (text.endsWith(')') && countOf(text, ')') > countOf(text, '('))) text = text.slice(0, -1);
  return HONEST_HOST.test(text) && withoutInvisible(text) === text ? { text, href: text } : null;
}

function phoneAt(text: string, before: string, after: string): TextPart | null {
  const { length } = phoneDigits(text);
  const isPartOfWord = /[\w/=#]/.test(before) || /[\w@]/.test(after);
  const isPhone = length >= PHONE_DIGITS.least && length <= PHONE_DIGITS.most && !isPartOfWord && !DATE_OR_HOURS.test(text);
  return isPhone ? { text, href: `tel:${dialString(text)}` } : null;
}

/** Finds `https` links and phone numbers. Nothing else in a message has a meaning. */
export function textPartsOf(body: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: candidate, index } of body.matchAll(CANDIDATE)) {
    const part = /^h/i.test(candidate)
      ? linkAt(candidate)
      : phoneAt(candidate, body.charAt(index - 1), body.charAt(index + candidate.length));
    if (!part) continue;
    parts.push({ text: body.slice(done, index) }, part);
    done = index + part.text.length;
  }
  return [...parts, { text: body.slice(done) }].filter(part => part.text !== '');
}

const WORDS_BEFORE_HIT = 2;

/** One line of a message, starting just before the first of the search's words, so that a narrow row shows it. */
export function excerptOf(body: string, searchWords: readonly string[] = []): string {
  const words = body.split(/\s+/);
  const hit = searchWords.length === 0 ? 0 : words.findIndex(word => searchWords.some(wanted => foldText(word).includes(wanted)));
  const start = Math.max(0, hit - WORDS_BEFORE_HIT);
  return (start > 0 ? '…' : '') + words.slice(start).join(' ');
}
