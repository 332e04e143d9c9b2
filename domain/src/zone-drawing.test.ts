import fc from 'fast-check';
import { holds } from './testing/checks';
import { addCorner, moveCorner } from './zone-drawing';
import { crossesItself } from './zones';

const points = (...pairs) => pairs.map(([lng, lat]) => ({ lng, lat }));
const tap = (...pairs) => points(...pairs).reduce(addCorner, { corners: [] });
const SQUARE = points([0, 0], [2, 0], [2, 2], [0, 2]);

test.each([
  [[1, -1], 1],
  [[3, 1], 2],
  [[1, 1.8], 3],
  [[-1, 1], 4],
])('the point %j joins the nearest edge of a saved zone', (pair, index) => {
  const [point] = points(pair);
  expect(addCorner({ corners: SQUARE }, point).corners).toEqual(SQUARE.toSpliced(index, 0, point));
});

test('a U is drawn in the order of its taps, though it would cross itself on the way', () => {
  // prettier-ignore
  const u = [[1, 3], [0, 3], [0, 0], [3, 0], [3, 3], [2, 3], [2, 1], [1, 1]];
  for (let start = 0; start < u.length; start++) {
    const taps = [...u.slice(start), ...u.slice(0, start)];
    expect(tap(...taps).corners).toEqual(points(...taps));
  }
});

test('four taps in a Z make a box, and a dragged corner stays where it was put', () => {
  const box = tap([0, 2], [2, 2], [0, 0], [2, 0]);
  expect(box.corners).toEqual(points([0, 2], [2, 2], [2, 0], [0, 0]));
  const [far, next] = points([3, -1], [-1, 1]);
  expect(addCorner(moveCorner(box, 2, far), next).corners).toContain(far);
});

test('no tap makes a saved zone cross itself', () => {
  const degrees = fc.integer({ min: -3e6, max: 5e6 }).map(millionths => millionths / 1e6 + Math.PI / 1e3);
  holds(fc.record({ lat: degrees, lng: degrees }), point =>
    expect(crossesItself(addCorner({ corners: SQUARE }, point).corners)).toBe(false)
  );
});
