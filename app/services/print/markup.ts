// HTML for printing. Text can get into it only through `markup`, which escapes it.

class Markup {
  // Private, so that no other object can pass for one.
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type { Markup };

/** `null`, `undefined` and `false` leave nothing, so a part can be written as `condition && markup`…``. */
type Part = Markup | string | number | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (part === null || part === undefined || part === false) return '';
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return part instanceof Markup ? String(part) : String(part).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

/** A template tag. Put quotes round an attribute that takes a value. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(literals.reduce((source, literal, index) => source + sourceOf(parts[index - 1]) + literal));
