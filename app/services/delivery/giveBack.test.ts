import i18next from 'i18next';
import { startTestServer } from '../../../server/test/harness';
import { openShop, orderAt } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import { RiderDevice } from '../../tests/RiderDevice';
import { RequestError } from '../../utils/errors';

let server, shop, delivery, device;
beforeAll(() => i18next.init({ lng: 'cimode' }));
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server);
  delivery = await orderAt(shop, 'picked_up');
  device = await new RiderDevice(shop.rider).start().ready();
});
afterEach(async () => {
  device.stop();
  await server.close();
});

const giveBack = () => device.rider.giveBack(device.jobOf(delivery), { release_reason: 'Flat tyre' });

test('an order that the rider gives back is no news', async () => {
  await giveBack();
  expect([device.state.takenAwayId, device.alerts.chime.mock.calls]).toEqual([null, []]);
});

test('after a Can’t deliver that failed, losing the order is told', async () => {
  jest.spyOn(device.api, 'request').mockRejectedValueOnce(new RequestError('no_answer'));
  await expect(giveBack()).rejects.toMatchObject({ code: 'no_answer' });

  await shop.staff.patch(`/assignments/${delivery.assignment.id}`, { status: 'released', release_reason: 'No answer' });
  await eventually(() => device.state.takenAwayId === delivery.assignment.id);
  expect(device.alerts.chime).toHaveBeenCalledWith(expect.objectContaining({ title: 'rider.takenAway' }));
});
