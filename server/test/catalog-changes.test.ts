import { KEPT_REVISIONS } from '../src/features/catalog/revisions';
import { openShop } from './shop';
import { ENGINES, serverOn, times } from './suite';

describe.each(ENGINES)('changes to the catalog on %s', engine => {
  const server = serverOn(engine);
  let shop;
  beforeEach(async () => void (shop = await openShop(server)));

  const changes = (since = '', list = 'products') => shop.staff.get(`/${list}/changes?since=${since}`);
  const addProduct = (name, fields = {}) => shop.owner.post('/products', { name, price: 1, ...fields });

  test('the first answer is the whole list, and the next has only what was added, changed or deleted', async () => {
    const [, tart, roll] = [await addProduct('Bun'), await addProduct('Tart'), await addProduct('Roll')];
    const first = await changes();
    expect(first).toMatchObject({ is_whole: true, items: await shop.owner.all('/products') });
    expect(await changes(first.revision)).toEqual({ revision: first.revision, is_whole: false, items: [], next: null });

    const cake = await addProduct('Cake');
    await shop.owner.patch(`/products/${roll.id}`, { available: false });
    await shop.owner.delete(`/products/${tart.id}`);
    expect(await changes(first.revision)).toMatchObject({
      is_whole: false,
      items: [{ id: tart.id, deleted_at: expect.any(String) }, { id: roll.id, available: false }, cake],
    });
  });

  test('categories are sent only after one of them changed, and deleting one changes its products', async () => {
    const category = await shop.owner.post('/categories', { name: 'Cakes' });
    const { revision } = await changes('', 'categories');
    const cake = await addProduct('Cake', { category_id: category.id });
    expect(await changes(revision, 'categories')).toMatchObject({ is_whole: false, items: [] });

    const before = await changes();
    await shop.owner.delete(`/categories/${category.id}`);
    expect(await changes(revision, 'categories')).toMatchObject({ is_whole: true, items: await shop.owner.all('/categories') });
    expect((await changes(before.revision)).items).toEqual([{ ...cake, category_id: null }]);
  });

  test('a revision that the shop never had, or no longer keeps, gets the whole list', async () => {
    const { revision } = await changes();
    for (const unknown of [revision - 1, revision + 1]) expect(await changes(unknown)).toMatchObject({ is_whole: true });

    const old = Array.from({ length: KEPT_REVISIONS }, (_, revision) => ({ business_id: shop.business.id, list: 'products', revision }));
    await server.context.write(({ tx }) => tx.insertInto('catalog_revisions').values(old).execute());
    expect(await changes(0)).toMatchObject({ is_whole: false });
    await addProduct('Bun');
    expect(await changes(0)).toMatchObject({ is_whole: true });
    expect(await changes(revision)).toMatchObject({ is_whole: false, items: [{ name: 'Bun' }] });
  });

  test('a reader that follows the revisions misses nothing while many write at once', async () => {
    const held = new Map();
    let since = '';
    async function catchUp() {
      const { revision, items } = await changes(since);
      for (const item of items) held.set(item.id, item);
      since = revision;
    }
    let isWriting = true;
    const writing = times(40, async index => shop.staff.patch(`/products/${(await addProduct(`Bun ${index}`)).id}`, { price: 2 }));
    void writing.finally(() => (isWriting = false));
    while (isWriting) await catchUp();
    await catchUp();
    expect([...held.values()]).toEqual(await shop.owner.all('/products'));
  });
});
