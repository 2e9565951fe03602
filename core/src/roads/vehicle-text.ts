import type { Profile } from '../api/account';
import type { Capability, Towing, Vehicle, VehicleFuelType } from '../api/vehicle';
import { formatInteger } from '../format/units';

export const CAPABILITY_LABELS: Record<Capability, string> = {
  two_wheel_drive: '2WD',
  all_wheel_drive: 'AWD',
  four_wheel_drive: '4WD',
  modified_four_wheel_drive: 'Modified 4WD',
};
export const TOWING_LABELS: Record<Towing, string> = {
  none: 'Nothing',
  camper: 'Camper',
  caravan: 'Caravan',
};
export const VEHICLE_FUEL_LABELS: Record<VehicleFuelType, string> = { diesel: 'Diesel', petrol: 'Petrol' };

/** "4WD + caravan". Null when neither capability nor towing is set. */
export function formatVehicleType({ capability, towing }: Vehicle): string | null {
  const label = capability ? CAPABILITY_LABELS[capability] : null;
  if (!towing || towing === 'none') return label;
  return label ? `${label} + ${towing}` : `Towing a ${towing}`;
}

/** "3.1 m · 5,800 kg · Diesel · 700 km range", or an empty string. */
export function formatVehicleSpecifications({ heightM, weightKg, fuelType, fuelRangeKm }: Profile): string {
  return [
    heightM && `${heightM} m`,
    weightKg && `${formatInteger(weightKg)} kg`,
    fuelType && VEHICLE_FUEL_LABELS[fuelType],
    fuelRangeKm && `${formatInteger(fuelRangeKm)} km range`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Describes how `capability` and `towing` affect routing. It never calls a road suitable, because most are unrated. */
export function describeVehicleRules({ capability, towing }: Vehicle): string {
  if (towing === 'caravan') return 'Routes avoid 4WD tracks, and roads closed to caravans or trailers.';
  const trailerRule = towing === 'camper' ? ', and roads closed to trailers' : '';
  if (capability === 'two_wheel_drive') return `Routes avoid 4WD tracks${trailerRule}.`;
  if (capability === 'all_wheel_drive') return `Routes avoid 4WD tracks not rated easy${trailerRule}.`;
  if (capability === 'four_wheel_drive' || trailerRule)
    return `Routes avoid tracks rated hard${trailerRule}.`;
  return 'Routes may use any public track, however rough.';
}
