import { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { vehicleShape } from './vehicle';

const shortTextSchema = textSchema
  .trim()
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer`);

export const homeSchema = latLonSchema.extend({ label: textSchema.max(200) });
export type Home = z.infer<typeof homeSchema>;

const FUEL_RANGE_MESSAGE = 'Enter a range between 50 and 5,000 km';
const fuelRangeKmSchema = z.int(FUEL_RANGE_MESSAGE).min(50, FUEL_RANGE_MESSAGE).max(5000, FUEL_RANGE_MESSAGE);

const authorSchema = z.object({ id: idSchema, name: shortTextSchema });
export type Author = z.infer<typeof authorSchema>;
export const MAX_BLOCKED_AUTHOR_COUNT = 500;
export const MAX_DAILY_DRIVING_HOURS = 16;

/** The traveller's editable details. They are stored on the device first and synced like any record. */
export const profileSchema = z.object({
  displayName: shortTextSchema.nullable(),
  homeTown: shortTextSchema.nullable(),
  vehicle: shortTextSchema.nullable(),
  home: homeSchema.nullable(),
  fuelRangeKm: fuelRangeKmSchema.nullable(),
  ...vehicleShape,
  dailyDrivingHours: z.number().min(1).max(MAX_DAILY_DRIVING_HOURS).nullable().default(null),
  blockedAuthors: z.array(authorSchema).max(MAX_BLOCKED_AUTHOR_COUNT).nullable().default(null),
});
export type Profile = z.infer<typeof profileSchema>;

/**
 * A quantity as typed in a form, with a unit of `unitFactors` or none: "1,200 km" is 1200, "2,8" is 2.8, and an
 * empty field is null.
 */
function createQuantityInputSchema(
  schema: z.ZodType<number, number>,
  unitFactors: Record<string, number>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => {
      const compact = text
        .toLowerCase()
        .replace(/,(?=\d{3})|\s/g, '')
        .replace(',', '.');
      const [, amount, unit] = /^([\d.]+)(?:([a-z]+?)s?)?$/.exec(compact) ?? [];
      return compact ? Number((Number(amount) * (unit ? Number(unitFactors[unit]) : 1)).toFixed(3)) : null;
    })
    .pipe(schema.nullable());
}

const HEIGHT_MESSAGE = 'Enter 1 to 5 m';
const WEIGHT_MESSAGE = 'Enter 100 to 50,000 kg';

export const vehicleFormSchema = profileSchema
  .pick({ vehicle: true, capability: true, towing: true, fuelType: true })
  .extend({
    fuelRangeKm: createQuantityInputSchema(fuelRangeKmSchema, { km: 1 }),
    heightM: createQuantityInputSchema(
      z.number(HEIGHT_MESSAGE).min(1, HEIGHT_MESSAGE).max(5, HEIGHT_MESSAGE),
      {
        m: 1,
        metre: 1,
        cm: 0.01,
        mm: 0.001,
      },
    ),
    weightKg: createQuantityInputSchema(
      z.number(WEIGHT_MESSAGE).min(100, WEIGHT_MESSAGE).max(50_000, WEIGHT_MESSAGE),
      { kg: 1, t: 1000, tonne: 1000 },
    ),
  });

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
