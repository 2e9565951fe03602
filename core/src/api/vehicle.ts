import { z } from 'zod';

export const capabilitySchema = z.enum([
  'two_wheel_drive',
  'all_wheel_drive',
  'four_wheel_drive',
  'modified_four_wheel_drive',
]);
export type Capability = z.infer<typeof capabilitySchema>;

export const towingSchema = z.enum(['none', 'camper', 'caravan']);
export type Towing = z.infer<typeof towingSchema>;

export const vehicleFuelTypeSchema = z.enum(['diesel', 'petrol']);
export type VehicleFuelType = z.infer<typeof vehicleFuelTypeSchema>;

/** An absent field sets no limit. `heightM` and `weightKg` are of the whole combination. */
export const vehicleSchema = z.object({
  capability: capabilitySchema.nullish(),
  towing: towingSchema.nullish(),
  heightM: z.number().positive().max(10).nullish(),
  weightKg: z.number().positive().max(200_000).nullish(),
  fuelType: vehicleFuelTypeSchema.nullish(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
