import { z } from 'zod';
import { withFieldError } from './field-errors';
import {
  addressField,
  draftIdField,
  emailField,
  idField,
  nameField,
  optionalField,
  phoneField,
  pointShape,
  requiredText,
  timestampField,
} from './fields';
import { membershipSchema } from './members';

// ISO 4217 currencies with three or four decimals; every amount here has two.
const FINER_CURRENCIES = ['BHD', 'CLF', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND', 'UYW'];

const currencyField = requiredText(10)
  .toUpperCase()
  .refine(code => /^[A-Z]{3}$/.test(code) && !FINER_CURRENCIES.includes(code), withFieldError('not_currency'));

export const businessContactSchema = z.object({
  name: nameField,
  category: nameField,
  phone: phoneField,
  email: emailField,
  address: addressField,
});

// Whether a time zone exists is for the server to say: see `isTimeZone` in opening.ts.
const businessProfileSchema = businessContactSchema.extend({ ...pointShape, timezone: requiredText(64), currency: currencyField });

export const businessDraftSchema = businessProfileSchema.extend({ id: draftIdField, display_name: optionalField(nameField) });
export type BusinessDraft = z.infer<typeof businessDraftSchema>;

export const businessChangeSchema = businessProfileSchema.extend({ is_closed: z.boolean(), require_pin: z.boolean() }).partial();
export type BusinessChange = z.infer<typeof businessChangeSchema>;

export const businessSchema = z.object({
  id: idField,
  name: z.string(),
  category: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  ...pointShape,
  timezone: z.string(),
  currency: z.string(),
  is_closed: z.boolean(),
  /** For orders whose customer app does not say. */
  require_pin: z.boolean(),
  created_at: timestampField,
});
export type Business = z.infer<typeof businessSchema>;

export const foundedBusinessSchema = z.object({ business: businessSchema, membership: membershipSchema });
export type FoundedBusiness = z.infer<typeof foundedBusinessSchema>;

/** What a new shop needs before it can take an order. */
export const checklistSchema = z.object({ has_product: z.boolean(), has_hours: z.boolean(), has_zone: z.boolean() });
export type Checklist = z.infer<typeof checklistSchema>;
