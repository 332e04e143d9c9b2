import type { Product, ProductChange, ProductDraft } from '@merchant-delivery/domain/catalog';
import { amountOf, centsOf } from '@merchant-delivery/domain/money';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import { isoTime } from '@merchant-delivery/domain/time';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries, Row } from '../../db/database';
import { nextPosition, pageBy } from '../../db/paging';
import { found } from '../../errors';
import { announceChange } from '../business/changes';
import { checkAmounts } from '../business/currency';
import { checkProductPhoto } from '../uploads/service';
import { lockCategory } from './categories';

const toProduct = ({ position: _position, price, ...product }: Row<'products'>): Product => ({ ...product, price: amountOf(price) });

function columnsOf({ name, description, price, category_id, photo_url, available }: ProductDraft) {
  return { name, description, price: centsOf(price), category_id, photo_url, available };
}

const selectProducts = (queries: Queries, businessId: string) =>
  queries.selectFrom('products').selectAll().where('business_id', '=', businessId).where('deleted_at', 'is', null);

/** What a customer can order: all of it, or just those of `ids`. */
export async function availableProducts(queries: Queries, businessId: string, ids?: string[]): Promise<Product[]> {
  const available = selectProducts(queries, businessId).where('available', '=', true);
  return (await (ids ? available.where('id', 'in', ids) : available.orderBy('position')).execute()).map(toProduct);
}

export function listProducts({ reader }: Context, { businessId }: ShopMember, page: PageQuery): Promise<Page<Product>> {
  return pageBy(selectProducts(reader, businessId), ['products.position', 'asc'], page, toProduct);
}

async function checkFields(tx: Queries, businessId: string, { price, category_id, photo_url }: ProductChange): Promise<void> {
  if (price) await checkAmounts(tx, businessId, { price });
  if (category_id) found(await lockCategory(tx, businessId, category_id), 'category_id');
  if (photo_url) await checkProductPhoto(tx, businessId, photo_url);
}

async function lockProduct(tx: Queries, businessId: string, id: string): Promise<Product> {
  return toProduct(found(await selectProducts(tx, businessId).where('id', '=', id).forUpdate().executeTakeFirst()));
}

export function createProduct(context: Context, { businessId, membershipId }: ShopMember, draft: ProductDraft): Promise<Creation<Product>> {
  return context.write(write =>
    createOnce(write.tx, {
      kind: 'product',
      senderId: membershipId,
      draft,
      find: async id => (await write.tx.selectFrom('products').selectAll().where('id', '=', id).execute()).map(toProduct)[0],
      async create(id) {
        await checkFields(write.tx, businessId, draft);
        const row = { ...columnsOf(draft), id, business_id: businessId, position: nextPosition() };
        await announceChange(write, businessId, 'catalog');
        return toProduct(await write.tx.insertInto('products').values(row).returningAll().executeTakeFirstOrThrow());
      },
    })
  );
}

export function changeProduct(context: Context, { businessId }: ShopMember, id: string, change: ProductChange): Promise<Product> {
  return context.write(async write => {
    const { tx } = write;
    await checkFields(tx, businessId, change);
    const product = { ...(await lockProduct(tx, businessId, id)), ...change };
    await tx.updateTable('products').set(columnsOf(product)).where('id', '=', id).execute();
    await announceChange(write, businessId, 'catalog');
    return product;
  });
}

export function deleteProduct(context: Context, { businessId }: ShopMember, id: string): Promise<void> {
  return context.write(async write => {
    const { tx, now } = write;
    await lockProduct(tx, businessId, id);
    await tx
      .updateTable('products')
      .set({ deleted_at: isoTime(now), photo_url: null })
      .where('id', '=', id)
      .execute();
    await announceChange(write, businessId, 'catalog');
  });
}
