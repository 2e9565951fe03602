import { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { LIMITS } from './limits';

const shortTextSchema = textSchema
  .trim()
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer`);

export const homeSchema = latLonSchema.extend({ label: textSchema.max(200) });
export type Home = z.infer<typeof homeSchema>;

const FUEL_RANGE_MESSAGE = 'Enter a range between 50 and 5,000 km';
const fuelRangeKmSchema = z.int(FUEL_RANGE_MESSAGE).min(50, FUEL_RANGE_MESSAGE).max(5000, FUEL_RANGE_MESSAGE);

/** The fuel range as typed in a form: "1,200 km" is 1200, and an empty field is null. */
export const fuelRangeInputSchema = z
  .string()
  .transform((text) => (text.trim() ? Number(text.replace(/,(?=\d{3})|\s|kms?\s*$/gi, '')) : null))
  .pipe(fuelRangeKmSchema.nullable());

/** The traveller's editable details. They are stored on the device first and synced like any record. */
export const profileSchema = z.object({
  displayName: shortTextSchema.nullable(),
  homeTown: shortTextSchema.nullable(),
  vehicle: shortTextSchema.nullable(),
  home: homeSchema.nullable(),
  fuelRangeKm: fuelRangeKmSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Shown for an account without a display name, so that nothing public derives from its email. */
export const DEFAULT_DISPLAY_NAME = 'Traveller';

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  homeTown: z.string().nullable(),
  vehicle: z.string().nullable(),
  role: z.enum(['traveller', 'moderator']),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@example.com').max(254, 'That email address is too long'));

export const CODE_LIFETIME_MINUTES = 10;

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the email')),
});

/** The `code` of a 401 for a token whose account was deleted. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
