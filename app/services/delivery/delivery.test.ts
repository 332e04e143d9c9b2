import { DAY_MS, HOUR_MS } from '@merchant-delivery/domain/time';
import i18next from 'i18next';
import { startTestServer } from '../../../server/test/harness';
import { openShop, orderAt } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import { doorPhoto, RiderDevice } from '../../tests/RiderDevice';
import { RequestError } from '../../utils/errors';

let server, shop, delivery, device;
// In this mode a text is its key.
beforeAll(() => i18next.init({ lng: 'cimode' }));
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server);
  delivery = await orderAt(shop, 'picked_up');
  device = await new RiderDevice(shop.rider).start().ready();
  await eventually(() => device.disk.has('rider'));
});
afterEach(async () => {
  device.stop();
  await server.close();
});

const stored = async () => (await shop.owner.get(`/orders/${delivery.id}`)).assignment;
const take = () => device.proofs.take(device.jobOf(delivery), 'camera');
const deliver = () => device.proofs.deliver(device.jobOf(delivery));
const reach = stage => eventually(() => device.proofOf(delivery)?.stage === stage);
const leavesNothingBehind = () => eventually(() => device.storage.size === 0 && [...device.disk.keys()].join() === 'rider');

async function restartAfter(meanwhile) {
  device.stop();
  await meanwhile();
  await device.start().ready();
}

async function deliverWithUnsentPhoto() {
  await deliver();
  jest.spyOn(device.api, 'request').mockRejectedValueOnce(new RequestError('no_answer'));
  await take();
  await reach('unsent');
}

describe('a proof photo', () => {
  test('comes from the gallery where the camera is refused', async () => {
    device.picker.mayUseCamera.mockResolvedValue(false);
    await take();
    expect(device.picker.pick.mock.calls).toEqual([['gallery']]);
    expect(device.photos.store.getState().isCameraRefused).toBe(true);
    await reach('uploaded');
  });

  test('finds its assignment when the app was killed behind the camera', async () => {
    device.picker.pick.mockReturnValue(new Promise(() => {}));
    void take();
    await eventually(() => device.picker.pick.mock.calls.length === 1);
    await restartAfter(() => device.picker.recover.mockImplementation(doorPhoto));
    await reach('uploaded');
    await deliver();
    expect((await stored()).proof_photo_url).not.toBeNull();
    await leavesNothingBehind();
  });

  test('that is still in the camera when Delivered is tapped follows it', async () => {
    let shoot;
    device.picker.pick.mockReturnValue(new Promise(resolve => (shoot = resolve)));
    void take();
    await deliver();
    shoot(doorPhoto());
    await eventually(async () => (await stored()).proof_photo_url);
    await leavesNothingBehind();
  });

  test('is attached when the shop confirmed while the phone was dead', async () => {
    await take();
    await reach('uploaded');
    await restartAfter(() => shop.owner.post(`/orders/${delivery.id}/transition`, { to: 'delivered' }));
    await eventually(async () => (await stored()).proof_photo_url);
  });

  test('whose upload the server no longer has neither blocks Delivered nor is lost', async () => {
    await take();
    await reach('uploaded');
    const key = `proofs/${delivery.assignment.id}`;
    await restartAfter(() => device.disk.set(key, device.disk.get(key).replace(/uploads\/[\w-]+/, `uploads/${delivery.id}`)));
    await deliver();
    expect((await stored()).status).toBe('delivered');
    await reach('unsent');
    await device.proofs.send(delivery.assignment.id);
    expect((await stored()).proof_photo_url).not.toBeNull();
  });

  test('can be sent the next morning, when its delivery has left the day’s list', async () => {
    server.clock.set(new Date(Date.now() + DAY_MS).setUTCHours(20));
    await deliverWithUnsentPhoto();
    await restartAfter(() => server.clock.advance(12 * HOUR_MS));
    await device.proofs.send(delivery.assignment.id);
    expect((await stored()).proof_photo_url).not.toBeNull();
    await leavesNothingBehind();
  });

  test('says why it is too late after 24 hours, and stays until it is discarded', async () => {
    await deliverWithUnsentPhoto();
    server.clock.advance(DAY_MS);
    await device.proofs.send(delivery.assignment.id);
    expect(device.proofOf(delivery)).toMatchObject({ stage: 'unsent', error: 'errors.proof_closed' });
    await device.proofs.discard(delivery.assignment.id);
    await leavesNothingBehind();
  });

  test('is sent from a device that is full', async () => {
    device.disk.isFull = device.storage.isFull = true;
    await take();
    await reach('uploaded');
    await deliver();
    expect((await stored()).proof_photo_url).not.toBeNull();
  });

  test('that is still in the camera at sign-out is not kept', async () => {
    device.picker.pick.mockImplementation(() => (device.stop(), doorPhoto()));
    await take();
    expect(device.storage.size).toBe(0);
  });

  test('goes with an assignment that is released', async () => {
    await take();
    await shop.owner.post(`/orders/${delivery.id}/close`, { reason: 'Called off' });
    await leavesNothingBehind();
  });
});

describe('after a restart', () => {
  test('the rider learns of a release that happened on an earlier day', async () => {
    await restartAfter(async () => {
      await shop.owner.post(`/orders/${delivery.id}/close`, { reason: 'Called off' });
      server.clock.advance(2 * DAY_MS);
    });
    expect(device.state.takenAwayId).toBe(delivery.assignment.id);
    expect(device.jobOf(delivery)).toMatchObject({ status: 'released', order: { customer_phone: null } });
    expect(device.alerts.chime).toHaveBeenCalledTimes(1);
  });

  test('an assignment made meanwhile rings, and only once', async () => {
    let next;
    await restartAfter(async () => {
      await shop.rider.patch(`/assignments/${delivery.assignment.id}`, { status: 'delivered' });
      next = await orderAt(shop, 'assigned');
    });
    await eventually(() => device.disk.get('rider').includes(next.id));
    await restartAfter(() => {});
    expect(device.jobOf(next).status).toBe('assigned');
    expect(device.alerts.ring).toHaveBeenCalledTimes(1);
  });
});
