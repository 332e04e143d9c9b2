import { distance } from '@turf/distance';
import { z } from 'zod';
import { idField, pointShape, timestampField, type Point } from './fields';
import { MINUTE_MS, SECOND_MS } from './time';

export const FIX_INTERVAL_MS = 10 * SECOND_MS;
const MAX_FIX_ACCURACY_M = 200;
const FIX_STALE_AFTER_MS = 2 * MINUTE_MS;
/** 15 km/h as the crow flies: a bicycle or scooter that follows a town's streets. */
const RIDER_METRES_PER_MINUTE = 250;

export const availabilitySchema = z.object({ available: z.boolean() });

export const riderStatusSchema = availabilitySchema.extend({ rider_id: idField, last_seen: timestampField.nullable() });
export type RiderStatus = z.infer<typeof riderStatusSchema>;

export const assignableRiderSchema = z.object({
  rider_id: idField,
  display_name: z.string(),
  last_seen: timestampField,
  distance_m: z.number().nullable(),
  located_at: timestampField.nullable(),
});
export type AssignableRider = z.infer<typeof assignableRiderSchema>;

export const fixSchema = z.object({ ...pointShape, accuracy_m: z.number().min(0) });
export type Fix = z.infer<typeof fixSchema>;

export const riderLocationSchema = fixSchema.extend({ rider_id: idField, order_id: idField, recorded_at: timestampField });
export type RiderLocation = z.infer<typeof riderLocationSchema>;

export const isAccurateEnough = (fix: Fix): boolean => fix.accuracy_m <= MAX_FIX_ACCURACY_M;

/** `since` is the time of the last fix or, before the first one, of the assignment. */
export const isLocationStale = (since: string, now: number): boolean => now - Date.parse(since) >= FIX_STALE_AFTER_MS;

export const metresBetween = (from: Point, to: Point): number =>
  Math.round(distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' }));

export const etaMinutes = (metres: number): number => Math.max(1, Math.ceil(metres / RIDER_METRES_PER_MINUTE));
