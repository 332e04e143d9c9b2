import { z } from 'zod';
import { addressField, optionalField, pointShape, textField } from './fields';

export const geocodeQuerySchema = z.object({
  address: addressField,
  /** The device's country, as ISO 3166 alpha-2. */
  region: optionalField(textField(8).toUpperCase()),
  timezone: optionalField(textField(64)),
});

/** Where the device is, which helps to choose between towns of one name. A value that is not known is ignored. */
export type PlaceHints = Omit<z.infer<typeof geocodeQuerySchema>, 'address'>;

export const placeSchema = z.object({
  label: z.string(),
  ...pointShape,
  timezone: z.string(),
  precision: z.literal('town'),
  /** ISO 3166 alpha-2. */
  country: z.string(),
  /** True for the first place alone, when no other comes close. Otherwise ask. */
  is_sure: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;
