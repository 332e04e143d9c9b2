// Who may see which field. A field that no list names is never sent, so a new column stays private until someone decides otherwise.

/** A rider is `rider` while their assignment is open, and `past_rider` after it. */
export type Audience = 'shop' | 'rider' | 'past_rider' | 'customer';

export const EVERYONE = ['shop', 'rider', 'past_rider', 'customer'] as const;
export const MEMBERS = ['shop', 'rider', 'past_rider'] as const;
export const SHOP = ['shop'] as const;

/** Names every field of `Shape`. A hidden field is sent as `null` or `[]`, so one that can be neither is for everyone. */
export type AllowList<Shape> = {
  [Field in keyof Shape]-?: null extends Shape[Field]
    ? readonly Audience[]
    : Shape[Field] extends unknown[]
      ? readonly Audience[]
      : typeof EVERYONE;
};

export function allowedFields<Shape>(list: AllowList<Shape>, audience: Audience, record: NoInfer<Shape>): Shape {
  const view: Partial<Record<keyof Shape, unknown>> = {};
  for (const field in list) {
    const value = record[field] ?? null;
    const readers: readonly Audience[] = list[field];
    if (readers.includes(audience)) view[field] = value;
    else view[field] = Array.isArray(value) ? [] : null;
  }
  return view as Shape;
}
