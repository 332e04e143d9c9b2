// A create stays safe to repeat for ever, also when a later release refuses its input.
let isReadingRepeat = false;

/** Wraps a check that refuses input which an earlier release took. */
export const unlessRepeated =
  <Value>(isValid: (value: Value) => boolean) =>
  (value: Value): boolean =>
    isReadingRepeat || isValid(value);

/** Parses without those checks. The result may only be compared with a stored record, never stored. `parse` must be synchronous. */
export function readAsRepeat<Result>(parse: () => Result): Result {
  isReadingRepeat = true;
  try {
    return parse();
  } finally {
    isReadingRepeat = false;
  }
}
