import { promotionsToPrice } from '../../src/features/promotions/service';
import { placeOrder, STORE } from '../shop';
import { ENGINES } from '../suite';
import { upgradedServerOn } from './upgraded';

describe.each(ENGINES)('a shop from 0.1.0 on %s', engine => {
  const server = upgradedServerOn(engine);

  test('keeps the order of its zones, and can change it', async () => {
    const olga = server.as('olga');
    expect((await olga.all('/zones')).map(({ name, sort }) => [name, sort])).toEqual([
      ['Centro', 0],
      ['Sol', 1],
    ]);
    await olga.patch(`/zones/${server.ids.innerZone}`, { sort: 0 });
    expect((await olga.post('/zones/lookup', STORE)).zone_id).toBe(server.ids.innerZone);
  });

  test.each(['lukasz zak', '8 999 555-01-23'])('finds a stored order by %s', async q => {
    expect(await server.as('sam').all(`/orders?q=${encodeURIComponent(q)}`)).toMatchObject([{ id: server.ids.lateProof }]);
  });

  test('still opens in the time zone EST, and charges whole yen for a price with decimals', async () => {
    const yuki = server.as('yuki');
    const business = await yuki.patch('/business', { timezone: 'EST', currency: 'JPY', name: 'Yuki Pan' });
    const [product] = await yuki.all('/products');
    const { order } = await placeOrder({ target: server, business, product }, { items: [{ product_id: product.id, qty: 1 }] });
    expect(order).toMatchObject({ subtotal: '1256.00', discount: '126.00', fee: '3.00', total: '1133.00' });
  });

  test.each(['products', 'categories'])('has a revision of its %s, so that the app fetches them only once', async list => {
    const { revision, items } = await server.as('sam').get(`/${list}/changes`);
    expect(items).toEqual(await server.as('sam').all(`/${list}`));
    expect(await server.as('sam').get(`/${list}/changes?since=${revision}`)).toMatchObject({ is_whole: false, items: [] });
  });

  test('finds a stored promotion by its code, however it is typed', async () => {
    const olga = server.as('olga');
    const promotion = (await olga.all('/promotions')).find(({ code }) => code === 'Café1');
    const read = await promotionsToPrice(server.context.reader, promotion.business_id, 'CAFE1', server.clock.now());
    expect(read.filter(({ code }) => code !== null)).toEqual([promotion]);
  });

  test('can correct a mistyped currency, and move categories that share a name', async () => {
    expect(await server.as('eve').outcome('PATCH', '/business', { currency: 'EUR' })).toBe('200');
    const twin = (await server.as('sam').all('/categories')).find(category => category.name === 'sweet');
    expect(await server.as('sam').outcome('PATCH', `/categories/${twin.id}`, { name: 'sweet', sort: 9 })).toBe('200');
  });
});
