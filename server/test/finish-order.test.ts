import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { openShop, placeOrder } from './shop';
import { ENGINES, serverOn } from './suite';

describe.each(ENGINES)('on %s', engine => {
  const server = serverOn(engine);

  test('sort=finished_at pages through finished orders by their finish time, and the default order stays', async () => {
    const shop = await openShop(server);
    const placed = [];
    for (let count = 0; count < 6; count++) placed.push(await placeOrder(shop));
    // Orders 2, 4 and 5 finish in the same instant, and order 6 not at all.
    for (const numbers of [[3], [2, 5, 4], [1]]) {
      for (const number of numbers) await placed[number - 1].customer.post('/customer/order/cancel');
      server.clock.advance(MINUTE_MS);
    }

    async function numbersOf(query) {
      const numbers = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await shop.staff.get(`/orders?limit=2&${query}${cursor && `&cursor=${cursor}`}`);
        numbers.push(...page.items.map(order => order.number));
        cursor = page.next;
      }
      return numbers;
    }
    expect(await numbersOf('sort=finished_at')).toEqual([1, 5, 4, 2, 3]);
    expect(await numbersOf('sort=finished_at&status=cancelled,new&q=3456')).toEqual([1, 5, 4, 2, 3]);
    expect(await numbersOf('sort=finished_at&status=rejected')).toEqual([]);
    expect(await numbersOf('sort=finished_at&cursor=9999999999999999')).toEqual([]);
    expect(await numbersOf('finished=true')).toEqual([5, 4, 3, 2, 1]);
  });
});
