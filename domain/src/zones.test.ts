import fc from 'fast-check';
import { fieldErrorIn, holds } from './testing/checks';
import { cornersOf, polygonField, polygonOf, zoneAt } from './zones';

/** Takes corners as `"lng,lat lng,lat …"`. */
const shape = corners =>
  polygonOf(
    corners
      .split(' ')
      .map(corner => corner.split(',').map(Number))
      .map(([lng, lat]) => ({ lng, lat }))
  );

const isInside = (polygon, lng, lat) => zoneAt([{ polygon }], { lng, lat }) !== undefined;

const square = shape('0,0 4,0 4,4 0,4');

/** Corners at even angles round a centre, each at its own distance, which can never cross. */
const star = ({ lng, lat }, radii) =>
  radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return { lng: lng + radius * Math.cos(angle), lat: lat + radius * Math.sin(angle) };
  });

test('the edge and the corners of a zone are inside it', () => {
  expect([isInside(square, 2, 2), isInside(square, 4, 2), isInside(square, 0, 0)]).toEqual([true, true, true]);
  expect(isInside(square, 4.000001, 2)).toBe(false);
});

test('the notch of a concave zone is outside it', () => {
  const letterU = shape('0,0 3,0 3,3 2,3 2,1 1,1 1,3 0,3');
  expect([isInside(letterU, 0.5, 2), isInside(letterU, 1.5, 2)]).toEqual([true, false]);
});

test('where zones overlap, the first wins', () => {
  const zones = [{ polygon: square }, { polygon: shape('2,2 6,2 6,6 2,6') }];
  expect(zoneAt(zones, { lng: 3, lat: 3 })).toBe(zones[0]);
  expect(zoneAt(zones, { lng: 5, lat: 5 })).toBe(zones[1]);
});

test('a polygon holds longitude first, and closes its ring', () => {
  expect(JSON.stringify(shape('1,2 3,4 5,0'))).toBe('{"type":"Polygon","coordinates":[[[1,2],[3,4],[5,0],[1,2]]]}');
});

test.each([
  ['two corners', shape('0,0 1,1'), 'too_few'],
  ['51 corners', polygonOf(star({ lng: 0, lat: 0 }, Array(51).fill(1))), 'too_many'],
  ['a bow tie', shape('0,0 2,2 2,0 0,2'), 'crosses_itself'],
  ['corners in a line', shape('0,0 1,1 2,2'), 'not_polygon'],
  ['one corner three times', shape('1,1 1,1 1,1'), 'not_polygon'],
  ['an open ring', { ...square, coordinates: [square.coordinates[0].slice(0, -1)] }, 'not_polygon'],
  ['a hole', { ...square, coordinates: [...square.coordinates, ...shape('1,1 2,1 2,2').coordinates] }, 'not_polygon'],
  ['no ring', { ...square, coordinates: [] }, 'not_polygon'],
  ['a latitude past the pole', shape('0,0 1,0 1,91'), 'too_big'],
  ['corners on both sides of the 180th meridian', shape('179,-17 -179,-17 -179,-16 179,-16'), 'too_wide'],
  ['two parts', { type: 'MultiPolygon', coordinates: [square.coordinates, square.coordinates] }, 'several_outlines'],
  ['a corner tapped twice', shape('0,0 4,0 4,0 4,4'), undefined],
])('the fault of a polygon with %s', (_title, polygon, code) => {
  expect(fieldErrorIn(polygonField, polygon)).toBe(code);
});

test('one outline is taken in whatever a map editor wraps it', () => {
  const multiPolygon = { type: 'MultiPolygon', coordinates: [square.coordinates] };
  const feature = { type: 'Feature', properties: {}, geometry: multiPolygon };
  for (const wrapped of [multiPolygon, feature, { type: 'FeatureCollection', features: [feature] }]) {
    expect(polygonField.parse(wrapped)).toEqual(square);
  }
});

test('any simple zone of 3 to 50 corners, drawn either way round, is valid and holds what it should', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
  const centres = fc.record({ lng: degrees(-179, 179), lat: degrees(-80, 80) });
  const radii = fc.array(degrees(0.001, 0.25), { minLength: 3, maxLength: 50, size: 'max' });

  holds(centres, radii, fc.boolean(), (centre, distances, isClockwise) => {
    const drawn = scale =>
      star(
        centre,
        distances.map(distance => distance * scale)
      );
    const corners = isClockwise ? drawn(1).reverse() : drawn(1);
    const polygon = polygonOf(corners);
    const holdsPoint = ({ lng, lat }) => isInside(polygon, lng, lat);

    expect(fieldErrorIn(polygonField, polygon)).toBeUndefined();
    expect(cornersOf(polygon)).toEqual(corners);
    expect([centre, ...corners, ...drawn(0.99)].every(holdsPoint)).toBe(true);
    expect(drawn(1.01).some(holdsPoint)).toBe(false);
  });
});
