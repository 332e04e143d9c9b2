import type { z } from 'zod';

const FAULT_TEXT = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'holds at most {limit} characters',
  too_few: 'needs at least {limit} entries',
  too_many: 'holds at most {limit} entries',
  too_small: 'must be at least {limit}',
  too_big: 'must be at most {limit}',
  not_whole: 'must be a whole number',
  not_text: 'holds a character that cannot be stored',
  not_email: 'must be an e-mail address',
  not_phone: 'must be a phone number',
  not_sign_in_code: 'must be six digits',
  not_amount: 'must be an amount such as 12.50',
  ambiguous_amount: 'is ambiguous: use at most two decimals and no thousands separator',
  not_time: 'must be a time such as 18:00',
  not_date: 'must be a date such as 2027-01-31',
  not_time_zone: 'must be a time zone such as Europe/Madrid',
  not_currency: 'must be the code of a currency with at most two decimals, such as EUR',
  ends_before_start: 'must come after the start',
  range_too_long: 'must be within {limit} days of the start',
  not_polygon: 'must be one closed ring that encloses an area',
  crosses_itself: 'must not cross itself',
} as const;

export type Fault = keyof typeof FAULT_TEXT;

export interface FieldFault {
  fault: Fault;
  limit?: number | string;
}

/** Options for `refine`. Schemas carry faults rather than sentences, so that the app can word them in any language. */
export const faulting = (fault: Fault, limit?: number | string): { params: FieldFault } => ({ params: { fault, limit } });

export function faultOf(issue: z.core.$ZodRawIssue): FieldFault {
  if (issue.code === 'custom' && issue.params) return issue.params as FieldFault;
  if (issue.input === undefined || issue.input === null || issue.input === '') return { fault: 'required' };
  switch (issue.code) {
    case 'too_small':
      return { fault: issue.origin === 'array' ? 'too_few' : 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return { fault: issue.origin === 'array' ? 'too_many' : 'too_big', limit: Number(issue.maximum) };
    case 'invalid_type':
      return { fault: issue.expected === 'int' ? 'not_whole' : 'invalid' };
    case 'invalid_format':
      return { fault: issue.format === 'date' ? 'not_date' : 'invalid' };
    default:
      return { fault: 'invalid' };
  }
}

export function faultInEnglish({ fault, limit }: FieldFault): string {
  return FAULT_TEXT[fault].replace('{limit}', String(limit));
}
