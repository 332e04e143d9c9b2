import type { Category, Product } from '@merchant-delivery/domain/catalog';
import type { KeptPhoto } from '../photos/photoParts';
import { withRecord, type Identified } from '../shop/RecordList';

/** A `photo` is still on the device, and takes the place of `photo_url` once it is uploaded. */
export type EditedProduct = Product & { photo?: KeptPhoto | null };

/** An edit to the catalog that the server has not confirmed. A record has at most one. */
export interface CatalogDraft {
  id: string;
  list: 'products' | 'categories';
  action: 'add' | 'change' | 'remove';
  /** Says which record it is about, even after that record has gone. */
  name: string;
  /** Only those that were edited. */
  fields: Partial<EditedProduct & Category>;
  isSending?: boolean;
  /** Why the last retry failed. */
  error?: string;
}

export function mergeDrafts(earlier: CatalogDraft | undefined, later: CatalogDraft): CatalogDraft {
  if (!earlier || later.action === 'remove') return later;
  return { ...later, action: earlier.action === 'add' ? 'add' : later.action, fields: { ...earlier.fields, ...later.fields } };
}

/** The list as it will be once its drafts are sent. */
export function withDrafts<Item extends Identified>(stored: Item[], list: CatalogDraft['list'], drafts: readonly CatalogDraft[]): Item[] {
  let items = stored;
  for (const { id, action, fields } of drafts.filter(draft => draft.list === list)) {
    const item = items.find(held => held.id === id);
    if (action === 'remove') items = items.filter(held => held !== item);
    else if (item || action === 'add') items = withRecord(items, { ...item, ...fields, id } as Item);
  }
  return items;
}
