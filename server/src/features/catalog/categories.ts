import type { Category, CategoryChange, CategoryDraft, ChangesQuery, ListChanges } from '@merchant-delivery/domain/catalog';
import { ApiError } from '@merchant-delivery/domain/errors';
import { MAX_INTEGER } from '@merchant-delivery/domain/fields';
import { MAX_PAGE_LIMIT } from '@merchant-delivery/domain/paging';
import { nameKeyOf } from '@merchant-delivery/domain/text';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { checkRoom } from '../../db/check-room';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries } from '../../db/database';
import { nextPosition, pageFrom } from '../../db/paging';
import { found } from '../../errors';
import { lockBusiness } from '../business/queries';
import { addRevision, latestRevision } from './revisions';

const selectCategories = (queries: Queries, businessId: string) =>
  queries.selectFrom('categories').select(['id', 'business_id', 'name', 'sort']).where('business_id', '=', businessId);

export function categoriesOf(queries: Queries, businessId: string): Promise<Category[]> {
  return selectCategories(queries, businessId).orderBy('sort').orderBy('position').execute();
}

/** A change to one category can move others, so the list is then sent whole. */
export async function categoryChanges(
  { reader }: Context,
  { businessId }: ShopMember,
  { since }: ChangesQuery
): Promise<ListChanges<Category>> {
  const revision = await latestRevision(reader, businessId, 'categories');
  if (since === revision) return { revision, is_whole: false, items: [], next: null };
  return { revision, is_whole: true, ...pageFrom(await categoriesOf(reader, businessId), { limit: MAX_PAGE_LIMIT }) };
}

export function findCategory(tx: Queries, businessId: string, id: string): Promise<Category | undefined> {
  return selectCategories(tx, businessId).where('id', '=', id).executeTakeFirst();
}

/** Call it with the business locked, so that two devices cannot take one name at once. */
async function checkNameIsFree(tx: Queries, businessId: string, name: string): Promise<void> {
  const keys = (await categoriesOf(tx, businessId)).map(category => nameKeyOf(category.name));
  if (keys.includes(nameKeyOf(name))) throw new ApiError('name_taken');
}

/** Without a `sort`, it goes last. */
export function createCategory(
  context: Context,
  { businessId, membershipId }: ShopMember,
  draft: CategoryDraft
): Promise<Creation<Category>> {
  return context.write(write =>
    createOnce(write.tx, {
      kind: 'category',
      senderId: membershipId,
      draft,
      find: id => findCategory(write.tx, businessId, id),
      async create(id) {
        await lockBusiness(write.tx, businessId);
        await checkRoom('categories', selectCategories(write.tx, businessId));
        await checkNameIsFree(write.tx, businessId, draft.name);
        const last = await selectCategories(write.tx, businessId).orderBy('sort', 'desc').limit(1).executeTakeFirst();
        const category = {
          id,
          business_id: businessId,
          name: draft.name,
          sort: draft.sort ?? Math.min((last?.sort ?? -1) + 1, MAX_INTEGER),
        };
        await write.tx
          .insertInto('categories')
          .values({ ...category, position: nextPosition() })
          .execute();
        await addRevision(write, businessId, 'categories');
        return category;
      },
    })
  );
}

export function changeCategory(context: Context, { businessId }: ShopMember, id: string, change: CategoryChange): Promise<Category> {
  return context.write(async write => {
    const { tx } = write;
    await lockBusiness(tx, businessId);
    const stored = found(await findCategory(tx, businessId, id));
    const category = { ...stored, ...change };
    if (nameKeyOf(category.name) !== nameKeyOf(stored.name)) await checkNameIsFree(tx, businessId, category.name);
    await tx.updateTable('categories').set({ name: category.name, sort: category.sort }).where('id', '=', id).execute();
    await addRevision(write, businessId, 'categories');
    return category;
  });
}

/** Its products stay, without a category. */
export function deleteCategory(context: Context, { businessId }: ShopMember, id: string): Promise<void> {
  return context.write(async write => {
    const { tx } = write;
    await lockBusiness(tx, businessId);
    found(await findCategory(tx, businessId, id));
    const revision = await addRevision(write, businessId, 'products');
    await tx.updateTable('products').set({ category_id: null, revision }).where('category_id', '=', id).execute();
    await tx.deleteFrom('categories').where('id', '=', id).execute();
    await addRevision(write, businessId, 'categories');
  });
}
