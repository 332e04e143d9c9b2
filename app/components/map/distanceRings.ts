import L from 'leaflet';

const RING_COUNT = 8;
/** Room for a label between two rings. */
const MIN_GAP_PX = 36;
const STEPS_M = [10, 100, 1000, 10_000, 100_000].flatMap(unit => [unit, 2 * unit, 5 * unit]);

function labelOf(metres: number, locale: string): HTMLElement {
  const label = document.createElement('span');
  // The style sheet draws it, so that a screen reader passes it by.
  label.dataset.distance = metres < 1000 ? `${metres} m` : `${(metres / 1000).toLocaleString(locale)} km`;
  label.ariaHidden = 'true';
  return label;
}

/** Labelled rings round a point, as close together as the map's zoom allows. They give a map without streets its scale. */
export function distanceRings(map: L.Map, centre: L.LatLng, locale: string): L.Layer[] {
  const origin = map.project(centre);
  const pixelsOf = (metres: number): number => map.project([centre.toBounds(2 * metres).getSouth(), centre.lng]).y - origin.y;
  const step = STEPS_M.find(metres => pixelsOf(metres) >= MIN_GAP_PX);
  if (step === undefined) return [];

  // The labels run along a diagonal, to the side of the view that has more room. A centred shop has them below it.
  const room = map.project(map.getCenter()).subtract(origin);
  const diagonal = L.point(room.x < -MIN_GAP_PX ? -1 : 1, room.y < -MIN_GAP_PX ? -1 : 1).divideBy(Math.SQRT2);
  return Array.from({ length: RING_COUNT }, (_, index) => (index + 1) * step).flatMap(radius => [
    L.circle(centre, { radius, className: 'map-ring', weight: 1, fill: false, interactive: false }),
    L.marker(map.unproject(origin.add(diagonal.multiplyBy(pixelsOf(radius)))), {
      icon: L.divIcon({ html: labelOf(radius, locale), className: 'map-ring-label', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: -1000,
    }),
  ]);
}
