import type { Point } from '@merchant-delivery/domain/fields';
import { metresBetween } from '@merchant-delivery/domain/riders';

/** The map's padding shows this much beyond its frame. */
const MARGIN_M = 50;

const metresFrom = (points: Point[], at: Point): number => Math.min(...points.map(point => metresBetween(point, at)));

function isInFrame(frame: Point[], at: Point): boolean {
  const spans = (axis: keyof Point): boolean =>
    frame.some(point => point[axis] <= at[axis]) && frame.some(point => point[axis] >= at[axis]);
  return (spans('lat') && spans('lng')) || metresFrom(frame, at) < MARGIN_M;
}

/**
 * The point that a map must fit beside its fixed `ends` to show the rider, given the one that it fits now. It stays the same while it
 * can, so that the marker is what moves. Once the rider is more than half-way back, the map closes in again.
 */
export function extraFramePoint(ends: Point[], extra: Point | null, rider: Point | null): Point | null {
  if (!rider || isInFrame(ends, rider)) return null;
  if (extra && isInFrame([...ends, extra], rider) && 2 * metresFrom(ends, rider) >= metresFrom(ends, extra)) return extra;
  return { lat: rider.lat, lng: rider.lng };
}
