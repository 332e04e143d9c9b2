import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { ENGINES } from '../suite';
import { upgradedServerOn } from './upgraded';

describe.each(ENGINES)('orders from 0.1.0 at the counter on %s', engine => {
  const server = upgradedServerOn(engine);
  const orderNamed = (name: string) => server.as('olga').get(`/orders/${server.ids[name]}`);

  test('an accepted order is ready after its prep minutes, and no payment is stated', async () => {
    const { accepted_at, ready_at, payment } = await orderNamed('accepted');
    expect([Date.parse(ready_at) - Date.parse(accepted_at), payment]).toEqual([45 * MINUTE_MS, null]);
    expect((await orderNamed('new')).ready_at).toBeNull();
  });
});
