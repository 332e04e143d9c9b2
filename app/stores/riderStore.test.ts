import fc from 'fast-check';
import { withJobs } from './riderStore';

const STEPS = [
  { status: 'assigned' },
  { status: 'picked_up', picked_up_at: '2030-01-01T10:00:00Z' },
  { status: 'delivered', delivered_at: '2030-01-01T10:20:00Z' },
  { proof_photo_url: '/uploads/1' },
  { proof_photo_url: null },
];

const jobAt = (step, version = step) => Object.assign({ id: 'job', order: { version } }, ...STEPS.slice(0, step + 1));

test('whatever the order of events, the last step stays, also when it erased the photo', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(STEPS.length - 1), { minLength: 1 }), steps => {
      expect(steps.reduce((jobs, step) => withJobs(jobs, [jobAt(step)]), {}).job).toEqual(jobAt(Math.max(...steps)));
    }),
    { seed: 1 }
  );
});

test('the response to a step, stored with an old version, is not undone by a late event or list', () => {
  const before = { job: jobAt(0) };
  const pickedUp = withJobs(before, [jobAt(1, 0)], before);
  expect(withJobs(pickedUp, [jobAt(0, 1)])).toBe(pickedUp);

  const delivered = { job: jobAt(2) };
  const withPhoto = withJobs(delivered, [jobAt(3, 2)], delivered);
  expect(withJobs(withPhoto, [jobAt(2)], delivered).job.proof_photo_url).toBe('/uploads/1');
});
