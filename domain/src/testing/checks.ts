import fc from 'fast-check';
import { fieldErrorOf } from '../field-errors';

/** Checks a property on the same inputs in every run. Takes the arbitraries, then the check. */
export const holds = (...property) => fc.assert(fc.property(...property), { seed: 20_270_106, numRuns: 300 });

/** The first fault that a form would show for this input, or `undefined` when it is valid. */
export const fieldErrorIn = (schema, input) =>
  schema.safeParse(input, { error: issue => fieldErrorOf(issue).code }).error?.issues[0].message;
