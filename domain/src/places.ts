import { z } from 'zod';
import { addressField, pointShape } from './fields';

export const geocodeQuerySchema = z.object({ address: addressField });

export const placeSchema = z.object({
  label: z.string(),
  ...pointShape,
  timezone: z.string(),
  precision: z.literal('town'),
  /** ISO 3166 alpha-2. */
  country: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
