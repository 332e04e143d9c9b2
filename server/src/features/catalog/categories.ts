import type { Category, CategoryChange, CategoryDraft } from '@merchant-delivery/domain/catalog';
import { ApiError } from '@merchant-delivery/domain/errors';
import { MAX_INTEGER } from '@merchant-delivery/domain/fields';
import { nameKeyOf } from '@merchant-delivery/domain/text';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries } from '../../db/database';
import { nextPosition } from '../../db/paging';
import { found } from '../../errors';
import { announceChange } from '../business/changes';
import { lockBusiness } from '../business/queries';

const selectCategories = (queries: Queries, businessId: string) =>
  queries.selectFrom('categories').select(['id', 'business_id', 'name', 'sort']).where('business_id', '=', businessId);

export function categoriesOf(queries: Queries, businessId: string): Promise<Category[]> {
  return selectCategories(queries, businessId).orderBy('sort').orderBy('position').execute();
}

export function lockCategory(tx: Queries, businessId: string, id: string): Promise<Category | undefined> {
  return selectCategories(tx, businessId).where('id', '=', id).forUpdate().executeTakeFirst();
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
      find: id => lockCategory(write.tx, businessId, id),
      async create(id) {
        await lockBusiness(write.tx, businessId);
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
        await announceChange(write, businessId, 'catalog');
        return category;
      },
    })
  );
}

export function changeCategory(context: Context, { businessId }: ShopMember, id: string, change: CategoryChange): Promise<Category> {
  return context.write(async write => {
    const { tx } = write;
    await lockBusiness(tx, businessId);
    const stored = found(await lockCategory(tx, businessId, id));
    const category = { ...stored, ...change };
    if (nameKeyOf(category.name) !== nameKeyOf(stored.name)) await checkNameIsFree(tx, businessId, category.name);
    await tx.updateTable('categories').set({ name: category.name, sort: category.sort }).where('id', '=', id).execute();
    await announceChange(write, businessId, 'catalog');
    return category;
  });
}

/** Its products stay, without a category. */
export function deleteCategory(context: Context, { businessId }: ShopMember, id: string): Promise<void> {
  return context.write(async write => {
    const { tx } = write;
    found(await lockCategory(tx, businessId, id));
    await tx.deleteFrom('categories').where('id', '=', id).execute();
    await announceChange(write, businessId, 'catalog');
  });
}
