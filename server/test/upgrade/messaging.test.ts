import { ENGINES } from '../suite';
import { upgradedServerOn } from './upgraded';

describe.each(ENGINES)('threads from 0.1.0 on %s', engine => {
  const server = upgradedServerOn(engine);

  test('each waits from its first message after the shop’s last one', async () => {
    const shop = server.as('olga');
    const waits = [];
    for (const { id, waiting_since } of await shop.all('/threads')) {
      const messages = await shop.all(`/threads/${id}/messages?after=0`);
      const unanswered = messages[messages.findLastIndex(message => message.sender_side === 'merchant') + 1];
      expect(waiting_since).toBe(unanswered?.sent_at ?? null);
      waits.push(waiting_since !== null);
    }
    expect(new Set(waits)).toEqual(new Set([true, false]));
    expect((await shop.all('/threads?waiting=true')).map(thread => thread.id)).toContain(server.ids.newThread);
  });

  test('their messages are found', async () => {
    expect(await server.as('sam').all('/threads?q=donde+ESTA')).toMatchObject([{ id: server.ids.deliveredThread, match: { seq: 1 } }]);
  });
});
