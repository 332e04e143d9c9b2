import { sql } from 'kysely';
import { assign, openShop, orderAt } from './shop';
import { ENGINES, serverOn } from './suite';

describe.each(ENGINES)('allow-lists on %s', engine => {
  const server = serverOn(engine);

  test('a column that no list names reaches nobody, over HTTP or the socket', async () => {
    // One table at a time, or this could deadlock with a job that the server starts with.
    for (const table of ['orders', 'order_items', 'assignments', 'businesses', 'order_history']) {
      await server.context.write(({ tx }) => sql`alter table ${sql.table(table)} add column unlisted text default 'unlisted'`.execute(tx));
    }
    const shop = await openShop(server);
    const { owner, rider, business } = shop;
    const sockets = [await owner.socket(), await rider.socket()];
    const order = await orderAt(shop, 'accepted');
    const { id, customer } = order;
    sockets.push(await customer.socket());
    const { assignment } = await assign(shop, order);
    await server.context.write(({ tx }) => tx.updateTable('order_history').set({ data: '{"unlisted": true}' }).execute());

    const answers = [
      order.order,
      assignment,
      await owner.post(`/orders/${id}/transition`, { to: 'ready' }),
      await rider.patch(`/assignments/${assignment.id}`, { status: 'picked_up' }),
      await owner.patch('/business', { name: 'Sol' }),
    ];
    const reads = new Map([
      [owner, ['/orders', `/orders/${id}`, `/orders/${id}/history`, '/business']],
      [rider, ['/assignments', `/orders/${id}`, `/assignments/${assignment.id}/history`, '/business']],
      [customer, ['/customer/order', '/customer/order/history']],
      [server.customerApp, ['/customer/businesses', `/customer/businesses/${business.id}`]],
    ]);
    for (const [client, paths] of reads) for (const path of paths) answers.push(await client.get(path));
    answers.push(await owner.post(`/orders/${id}/close`, { reason: 'Nobody home' }));
    for (const socket of sockets) await socket.next('order.updated', ({ finished_at }) => finished_at !== null);

    expect(sockets.map(socket => socket.heard('assignment.created').length)).toEqual([1, 1, 0]);
    expect(sockets[0].heard('order.new')).toHaveLength(1);
    expect(JSON.stringify([answers, sockets.map(socket => socket.events)])).not.toContain('unlisted');
  });
});
