import { startTestServer } from '../../../server/test/harness';
import { foundBusiness, openShop } from '../../../server/test/shop';
import { Disk } from '../../tests/Disk';
import { ServerClock } from '../live/ServerClock';
import { SessionService } from './SessionService';

let server, shop, disk;
beforeAll(async () => (server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '1000' } })));
afterAll(() => server.close());
beforeEach(async () => {
  shop = await openShop(server);
  disk = new Disk();
});

/** A browser's tab that hears nothing of the others, as when it sleeps. */
function openTab(serverUrl = server.url) {
  const storage = disk.open();
  const vault = { read: () => storage.read('token'), write: token => storage.write('token', token), clear: () => storage.remove('token') };
  return new SessionService({
    serverUrl,
    vault,
    storage,
    clock: new ServerClock(),
    forgetAllBut: ids => storage.folder('members').clear(ids),
  });
}

async function tabOf(member) {
  const tab = openTab();
  await tab.begin({ token: member.token, ...(await member.get('/me')) });
  return tab;
}

const sessionOf = tab => tab.store.getState().session;

test('a tab that learns late of its sign-out leaves the next user’s session and drafts alone', async () => {
  const [asleep, awake] = [await tabOf(shop.owner), await tabOf(shop.owner)];
  await awake.signOut();
  await tabOf(shop.staff);
  disk.set(`members/${shop.staff.id}/draft`, '"Half a sentence"');

  await asleep.end();
  expect(disk.get('token')).toContain(shop.staff.token);
  expect(disk.has(`members/${shop.staff.id}/draft`)).toBe(true);
  expect(sessionOf(asleep).membershipId).toBe(shop.staff.id);
});

test('switching in one tab keeps the drafts of a membership that another has just gained', async () => {
  const tab = await tabOf(shop.owner);
  const { owner: gained } = await foundBusiness(server, {}, shop.owner);
  disk.set(`members/${gained.id}/draft`, '"Half a sentence"');
  await tab.enter(sessionOf(tab).memberships[0]);
  expect(disk.has(`members/${gained.id}/draft`)).toBe(true);
});

test('an answer that was on its way at sign-out does not sign in again', async () => {
  const tab = await tabOf(shop.owner);
  await Promise.all([tab.recheck(), tab.end(), tab.end()]);
  expect(sessionOf(tab)).toBeNull();
  expect([...disk.keys()].filter(key => key !== 'config')).toEqual([]);
});

test('a session opens without the server', async () => {
  await tabOf(shop.rider);
  const gone = await startTestServer();
  await gone.close();
  const tab = openTab(gone.url);
  await tab.restore();
  await tab.recheck();
  expect(tab.store.getState()).toMatchObject({ isUnreachable: true, session: { membershipId: shop.rider.id } });
});

test('a session whose record is damaged is fetched again, also on a full device', async () => {
  await tabOf(shop.staff);
  disk.set('session', '{"user":');
  disk.isFull = true;
  const tab = openTab();
  await tab.restore();
  expect(sessionOf(tab).membershipId).toBe(shop.staff.id);
});
