import type { Category } from '@merchant-delivery/domain/catalog';
import type { EditedProduct } from './catalogDrafts';

export interface Catalog {
  /** In the shop's own order. */
  categories: Category[];
  products: EditedProduct[];
}

export interface CatalogGroup {
  /** `null` for the products that have none. */
  category: Category | null;
  products: EditedProduct[];
}

/** Text without its accents and letter case. Upper case also turns ß into SS. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/Œ/g, 'OE')
    .replace(/’/g, "'");

/** The products whose name and category hold every word of the query, by category and then by name. */
export function groupCatalog({ categories, products }: Catalog, query: string, locale: string): CatalogGroup[] {
  const words = foldText(query).split(/\s+/);
  const { compare } = new Intl.Collator(locale, { numeric: true });

  function groupOf(category: Category | null): CatalogGroup {
    const found = products.filter(({ category_id, name }) => {
      if (category_id !== (category?.id ?? null)) return false;
      const text = foldText(`${name} ${category?.name ?? ''}`);
      return words.every(word => text.includes(word));
    });
    return { category, products: found.sort((a, b) => compare(a.name, b.name)) };
  }

  return [...categories, null].map(groupOf).filter(group => group.products.length > 0);
}
