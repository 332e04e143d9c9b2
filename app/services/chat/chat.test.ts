import { startTestServer } from '../../../server/test/harness';
import { openShop, placeOrder, say } from '../../../server/test/shop';
import { eventually } from '../../../server/test/wait';
import { unreadTally } from '../../stores/threadStore';
import { ChatDevice } from '../../tests/ChatDevice';

let server, shop, order, threadId, device;
beforeAll(async () => (server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '1000' } })));
afterAll(() => server.close());
beforeEach(async () => {
  shop = await openShop(server);
  order = await placeOrder(shop);
  threadId = order.thread_id;
  device = await new ChatDevice(shop.owner).start().ready();
});
afterEach(() => device.stop());

const heldSeqs = () => device.chat.threads.logOf(threadId).map(message => message.seq);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const customerSays = count => Promise.all(range(1, count).map(n => say(order.customer, threadId, `Message ${n}`)));
const storedThread = () => shop.owner.get(`/threads/${threadId}`);

describe('reading', () => {
  test('goes no further than what was seen', async () => {
    await customerSays(5);
    (await device.open(threadId)).see(2);
    await eventually(() => device.state.threads[threadId].unread === 3);
    expect(await storedThread()).toMatchObject({ read_seq: 2, unread: 3 });
  });

  test('does not pass a gap until it is filled', async () => {
    const reader = await device.open(threadId);
    const heldWhenMarking = [];
    const request = device.live.request.bind(device.live);
    device.live.request = (type, data) => (heldWhenMarking.push([data.seq, heldSeqs()]), request(type, data));
    device.copies['message.new'].push(0);
    reader.see(2);
    await customerSays(2);
    await eventually(async () => (await storedThread()).unread === 0);
    expect(heldWhenMarking).toEqual([[2, [1, 2]]]);
  });

  test('gives each message its own time when a receipt goes missing', async () => {
    await device.open(threadId);
    device.copies['message.read'].push(0);
    for (const seq of [1, 2]) {
      await say(shop.owner, threadId, 'Hello');
      await order.customer.post(`/threads/${threadId}/read`, { seq });
      server.clock.advance(60_000);
    }
    const times = messages => messages.map(message => message.read_at).join();
    const { items } = await shop.owner.get(`/threads/${threadId}/messages`);
    await eventually(() => times(device.chat.threads.logOf(threadId)) === times(items));
    expect(items[0].read_at).not.toBe(items[1].read_at);
  });
});

describe('a long thread', () => {
  beforeEach(async () => {
    device.stop();
    await customerSays(320);
  });

  test('opens on its latest page, and loads older ones on request', async () => {
    await shop.staff.post(`/threads/${threadId}/read`, { seq: 320 });
    await (await device.start().ready()).open(threadId);
    expect(heldSeqs()).toEqual(range(271, 320));
    device.chat.reading.loadOlder(threadId);
    device.chat.reading.loadOlder(threadId);
    await eventually(() => heldSeqs()[0] < 271);
    expect(heldSeqs()).toEqual(range(221, 320));
  });

  test('opens just above its first unread message, and fills up to its last', async () => {
    await shop.staff.post(`/threads/${threadId}/read`, { seq: 30 });
    await (await device.start().ready()).open(threadId);
    await eventually(() => heldSeqs().length === 310);
    expect(heldSeqs()).toEqual(range(11, 320));
  });
});

test('the count takes in unread threads that are older than the first page of the list', async () => {
  device.stop();
  await customerSays(2);
  const later = await Promise.all(range(1, 55).map(() => placeOrder(shop)));
  await Promise.all(later.map(({ thread_id }) => say(shop.staff, thread_id, 'Thank you')));
  await device.start().ready();
  expect(unreadTally(device.state.threads)).toEqual({ total: 2, byOrder: new Map([[order.id, 2]]) });
  device.chat.list.loadMore();
  await eventually(() => Object.keys(device.state.threads).length === 56);
});

describe('a message whose ack is lost', () => {
  beforeEach(async () => {
    device.copies = { ack: [0], 'message.new': [0] };
    device.type(threadId, 'Did this arrive?');
    await eventually(async () => (await storedThread()).last_seq === 1);
    device.cutOff();
    await eventually(() => device.outgoing[0].errorCode === 'no_answer');
  });

  test('turns to sent after a restart, however many have followed it', async () => {
    await customerSays(60);
    device.isCutOff = false;
    await device.restart().ready();
    await eventually(() => ![...device.disk.keys()].some(key => key.startsWith('outgoing/')));
    expect(device.outgoing).toEqual([]);
    expect((await storedThread()).last_seq).toBe(61);
  });
});

describe('alerts', () => {
  const bodies = () => device.alerts.chime.mock.calls.map(([notification]) => notification.body);

  test('sound once for a message, also a repeated one, and end when another device reads it', async () => {
    device.copies['message.new'].push(2);
    await say(order.customer, threadId, 'No onions');
    await eventually(() => bodies().length > 0);
    await say(shop.staff, threadId, 'Noted');
    await shop.staff.post(`/threads/${threadId}/read`, { seq: 2 });
    await eventually(() => device.alerts.dismiss.mock.calls.length > 0);
    expect(bodies()).toEqual(['No onions']);
  });

  test('keep quiet for the thread on screen, unless the app is in the background', async () => {
    (await device.open(threadId)).see(0);
    await say(order.customer, threadId, 'In sight');
    await eventually(() => heldSeqs().length === 1);
    device.foreground.setState({ isInFront: false });
    await say(order.customer, threadId, 'Out of sight');
    await eventually(() => heldSeqs().length === 2);
    expect(bodies()).toEqual(['Out of sight']);
  });

  test('sound for what came while the socket was down, but not again after a restart', async () => {
    device.cutOff();
    await say(order.customer, threadId, 'Are you there?');
    device.reconnect();
    await eventually(() => bodies().length > 0);
    await device.restart().ready();
    expect(bodies()).toEqual(['Are you there?']);
  });
});
