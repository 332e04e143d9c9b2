// A storefront holds all of a shop's products, and every customer opens it. So their JSON is made once for each revision, a page
// at a time, with other requests served in between.
import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Queries } from '../../db/database';
import { pageOfAvailableProducts } from '../catalog/products';
import { latestRevision } from '../catalog/revisions';

const PRODUCTS_PER_TURN = 250;
const MAX_KEPT_BYTES = 32 * 1024 * 1024;

interface ProductsJson {
  /** The products with commas between them, and no brackets around. */
  bytes: Buffer;
  hash: string;
}

async function write(queries: Queries, businessId: string): Promise<ProductsJson> {
  const parts: Buffer[] = [];
  const hash = createHash('sha256');
  for (let cursor: string | undefined; ; await nextTurn()) {
    const { items, next } = await pageOfAvailableProducts(queries, businessId, { cursor, limit: PRODUCTS_PER_TURN });
    const part = Buffer.from((cursor && items.length > 0 ? ',' : '') + JSON.stringify(items).slice(1, -1));
    parts.push(part);
    hash.update(part);
    if (next === null) return { bytes: Buffer.concat(parts), hash: hash.digest('hex') };
    cursor = next;
  }
}

const kept = new LRUCache<string, ProductsJson, { queries: Queries; businessId: string }>({
  maxSize: MAX_KEPT_BYTES,
  // An empty list costs its key and its hash.
  sizeCalculation: ({ bytes }) => bytes.length + 500,
  fetchMethod: (_key, _stale, { context }) => write(context.queries, context.businessId),
  ignoreFetchAbort: true,
});

export async function productsJsonOf(queries: Queries, businessId: string): Promise<ProductsJson> {
  const revision = await latestRevision(queries, businessId, 'products');
  return kept.forceFetch(`${businessId} ${revision}`, { context: { queries, businessId } });
}
