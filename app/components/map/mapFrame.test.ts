import { extraFramePoint } from './mapFrame';

const at = offset => ({ lat: 40 + offset, lng: -3 + offset });
const ends = [at(0), at(0.01)];

function framesAlong(offsets) {
  let extra = null;
  return offsets.map(offset => (extra = extraFramePoint(ends, extra, at(offset))));
}

test('the map holds still for a rider between the store and the door', () => {
  expect(framesAlong([-0.0002, 0.005, 0.01])).toEqual([null, null, null]);
});

test('it widens for a rider who is further out, and closes in by steps as they come back', () => {
  expect(framesAlong([-0.04, -0.03, -0.015, -0.01, 0.001])).toEqual([at(-0.04), at(-0.04), at(-0.015), at(-0.015), null]);
});

test('it recovers at once from a position 500 km away', () => {
  expect(framesAlong([-0.002, -4, -0.001])).toEqual([at(-0.002), at(-4), at(-0.001)]);
});
