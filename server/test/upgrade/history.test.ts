import { ENGINES } from '../suite';
import { upgradedServerOn } from './upgraded';

const SENT_OUT = (rider: string) => ['placed by customer', 'accepted 20', 'assigned', `picked_up by rider ${rider}`];

const HISTORIES = {
  new: ['placed by customer'],
  accepted: ['placed by customer', 'accepted 45'],
  assigned: ['placed by customer', 'accepted 10', 'assigned'],
  pickedUp: SENT_OUT('remy'),
  rejected: ['placed by customer', 'rejected Sold out'],
  cancelled: ['placed by customer', 'cancelled by customer'],
  delivered: [...SENT_OUT('rita'), 'delivered by rider rita photo'],
  lateProof: [...SENT_OUT('rita'), 'delivered by merchant sam', 'proof_attached by rider rita photo'],
  reassigned: [
    ...SENT_OUT('rita'),
    ...['released Flat "tyre"', 'assigned', 'released reassigned', 'assigned', 'picked_up by rider rita', 'delivered by rider rita'],
  ],
  closed: [...SENT_OUT('remy'), 'released order_closed', 'closed Nobody home'],
  byDeletedRider: [...SENT_OUT('gone'), 'delivered by rider gone'],
  riderRemoved: [...SENT_OUT('gone'), 'released rider_removed', 'closed No rider'],
  ofDeletedBusiness: [...SENT_OUT('dan'), 'released', 'assigned', 'picked_up by rider dan', 'delivered by rider dan'],
};

describe.each(ENGINES)('the history of orders from 0.1.0 on %s', engine => {
  const server = upgradedServerOn(engine);
  const entriesOf = (order: string) =>
    server.context.reader.selectFrom('order_history').selectAll().where('order_id', '=', server.ids[order]).orderBy('seq').execute();

  test.each(Object.entries(HISTORIES))('%s has its steps in their true order, and no actor who is not known', async (order, expected) => {
    const entries = await entriesOf(order);
    const lines = entries.map(({ kind, actor_side, actor_id, data }) => {
      const { prep_minutes, reason, proof_photo_url } = data as Record<string, unknown>;
      const name = Object.keys(server.ids).find(name => server.ids[name] === actor_id);
      return [kind, actor_side && `by ${actor_side}`, name, prep_minutes, reason, proof_photo_url && 'photo'].filter(Boolean).join(' ');
    });
    expect(lines).toEqual(expected);
    expect(entries.map(entry => entry.seq)).toEqual(expected.map((_line, index) => index + 1));
  });

  test('each step has the time and the assignment that were stored', async () => {
    const { created_at, accepted_at, assignment } = await server.as('olga').get(`/orders/${server.ids.lateProof}`);
    const { id, assigned_at, picked_up_at, delivered_at, proof_attached_at } = assignment;
    expect((await entriesOf('lateProof')).map(entry => [entry.at, entry.assignment_id])).toEqual([
      ...[created_at, accepted_at].map(at => [at, null]),
      ...[assigned_at, picked_up_at, delivered_at, proof_attached_at].map(at => [at, id]),
    ]);
  });
});
