import { MINUTE_MS } from '@merchant-delivery/domain/time';

/** Every time zone's hours begin on a quarter of an hour, so counts by quarter can be folded into any zone's. */
export const QUARTER_MS = 15 * MINUTE_MS;

export const quarterOf = (epochMs: number): number => Math.floor(epochMs / QUARTER_MS);
