import type { Point } from './fields';
import { crossesItself } from './zones';

export interface Drawing {
  corners: Point[];
  /** The corners in the order of their taps, while an outline is being drawn from nothing. */
  taps?: Point[];
}

/** On a flat map around the point, which is exact enough to compare edges. */
function distanceToEdge(point: Point, from: Point, to: Point): number {
  const widthOfDegree = Math.cos((point.lat * Math.PI) / 180);
  const [x, y] = [(from.lng - point.lng) * widthOfDegree, from.lat - point.lat];
  const [dx, dy] = [(to.lng - from.lng) * widthOfDegree, to.lat - from.lat];
  const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x + along * dx, y + along * dy);
}

function joinNearestEdge(corners: Point[], point: Point): Point[] {
  const outlines = corners
    .map((from, index) => ({ index, distance: distanceToEdge(point, from, corners[index + 1] ?? corners[0]!) }))
    .sort((one, other) => one.distance - other.distance)
    .map(({ index }) => [...corners.slice(0, index + 1), point, ...corners.slice(index + 1)]);
  return outlines.find(outline => !crossesItself(outline)) ?? outlines[0]!;
}

/**
 * A new outline follows its taps whenever that makes no crossing, so a U can be drawn in one go.
 * Otherwise, and in an outline that was there before, the point joins the nearest edge.
 */
export function addCorner({ corners, taps }: Drawing, point: Point): Drawing {
  if (corners.length < 3) return { corners: [...corners, point], taps: [...corners, point] };
  const tapped = taps && [...taps, point];
  return { corners: tapped && !crossesItself(tapped) ? tapped : joinNearestEdge(corners, point), taps: tapped };
}

export function moveCorner({ corners, taps }: Drawing, index: number, point: Point): Drawing {
  const moved = (corner: Point): Point => (corner === corners[index] ? point : corner);
  return { corners: corners.map(moved), taps: taps?.map(moved) };
}
