import type { z } from 'zod';
import { Refusal } from '@merchant-delivery/domain/errors';
import { faultInEnglish, faultOf, type Fault } from '@merchant-delivery/domain/faults';

const MAX_FIELDS_NAMED = 20;
const IN_ENGLISH = { error: (issue: z.core.$ZodRawIssue) => faultInEnglish(faultOf(issue)) };

function invalid(fields: Record<string, string>): Refusal {
  const faults = Object.entries(fields).map(([field, fault]) => `${field} ${fault}`);
  return new Refusal('invalid', { message: faults.join('; '), fields });
}

export const invalidField = (field: string, fault: Fault): Refusal => invalid({ [field]: faultInEnglish({ fault }) });

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, IN_ENGLISH);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELDS_NAMED)) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

/** What belongs to someone else is never selected, and so is refused just as what does not exist. */
export function found<Value>(value: Value | undefined | null, field?: string): Value {
  if (value === undefined || value === null) throw new Refusal('not_found', field ? { fields: { [field]: 'was not found' } } : {});
  return value;
}
