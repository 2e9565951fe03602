import { z } from 'zod';

const capabilitySchema = z.enum([
  'two_wheel_drive',
  'all_wheel_drive',
  'four_wheel_drive',
  'modified_four_wheel_drive',
]);
export type Capability = z.infer<typeof capabilitySchema>;

const towingSchema = z.enum(['none', 'camper', 'caravan']);
export type Towing = z.infer<typeof towingSchema>;

export const vehicleFuelTypeSchema = z.enum(['diesel', 'petrol']);
export type VehicleFuelType = z.infer<typeof vehicleFuelTypeSchema>;

/** A null field sets no limit. `heightM` and `weightKg` are of the whole combination. */
export const vehicleShape = {
  capability: capabilitySchema.nullable().default(null),
  towing: towingSchema.nullable().default(null),
  heightM: z.number().positive().max(10).nullable().default(null),
  weightKg: z.number().positive().max(200_000).nullable().default(null),
  fuelType: vehicleFuelTypeSchema.nullable().default(null),
};
export const vehicleSchema = z.object(vehicleShape).partial();
export type Vehicle = z.infer<typeof vehicleSchema>;

/** Signed limits, which a route never exceeds. */
export const vehicleLimitsSchema = z.object({
  maxHeightM: z.number().nullable(),
  maxWeightKg: z.number().nullable(),
  bansTrailers: z.boolean(),
  bansCaravans: z.boolean(),
});
export type VehicleLimits = z.infer<typeof vehicleLimitsSchema>;
