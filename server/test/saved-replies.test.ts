import { randomUUID } from 'node:crypto';
import { openShop } from './shop';
import { ENGINES, serverOn, tally, times } from './suite';

describe.each(ENGINES)('saved replies on %s', engine => {
  const server = serverOn(engine);

  test('owner and staff share them, in the order in which they were saved', async () => {
    const { owner, staff } = await openShop(server);
    const socket = await owner.socket();
    const first = await staff.post('/saved-replies', { body: '  We close at nine ' });
    expect(await socket.next('shop.changed')).toEqual({ topic: 'saved_replies' });
    const second = await owner.post('/saved-replies', { body: 'We take cards' });
    await owner.patch(`/saved-replies/${first.id}`, { body: 'We close at ten' });
    expect(await staff.all('/saved-replies')).toEqual([{ id: first.id, body: 'We close at ten' }, second]);
    await staff.delete(`/saved-replies/${first.id}`);
    expect(await owner.all('/saved-replies')).toEqual([second]);
    for (const body of [' ', 'x'.repeat(1001)]) expect(await owner.outcome('POST', '/saved-replies', { body })).toBe('400 invalid');
  });

  test('a business keeps 30, however many are saved at once, and a repeat is still answered', async () => {
    const { owner, staff } = await openShop(server);
    const draft = { id: randomUUID(), body: 'Thank you' };
    await owner.post('/saved-replies', draft);
    const outcomes = await times(33, index => staff.outcome('POST', '/saved-replies', { body: `Reply ${index}` }));
    expect(tally(outcomes)).toEqual({ 201: 29, '409 limit_reached': 4 });
    expect(await owner.outcome('POST', '/saved-replies', draft)).toBe('200');
  });
});
