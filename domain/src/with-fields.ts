/** As `{ ...record, ...fields }`, which takes Node 20 five times as long when a field is new. That shows in a page of orders. */
export const withFields = <Base extends object, Fields extends object>(record: Base, fields: Fields): Omit<Base, keyof Fields> & Fields =>
  Object.assign({}, record, fields);
