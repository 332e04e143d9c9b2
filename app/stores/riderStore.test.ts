import fc from 'fast-check';
import { withJobs } from './riderStore';

const STEPS = [
  { status: 'assigned' },
  { status: 'picked_up', picked_up_at: '2030-01-01T10:00:00Z' },
  { status: 'delivered', delivered_at: '2030-01-01T10:20:00Z' },
  { proof_photo_url: '/uploads/1' },
];

/** An answer to a step carries no order, so it comes with whichever version the app held. */
const jobAt = (step, version) => Object.assign({ id: 'job', order: { version } }, ...STEPS.slice(0, step + 1));

test('whatever the order of answers and events, the furthest step and the highest version stay', () => {
  const news = fc.array(fc.tuple(fc.nat(STEPS.length - 1), fc.nat(5)), { minLength: 1 });
  fc.assert(
    fc.property(news, arrivals => {
      const held = arrivals.reduce((jobs, arrival) => withJobs(jobs, [jobAt(...arrival)]), {});
      expect(held.job).toEqual(jobAt(...[0, 1].map(part => Math.max(...arrivals.map(arrival => arrival[part])))));
    }),
    { seed: 1 }
  );
});
