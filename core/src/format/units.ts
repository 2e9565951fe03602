import type { LatLon } from '../api/common';

const integerFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 0 });
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** A formatted number with its unit kept apart, for displays that set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatInteger(value: number): string {
  // Adding 0 turns -0 into 0.
  return integerFormat.format(Math.round(value) + 0);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function toDistanceQuantity(distanceM: number): Quantity {
  if (distanceM < 999.5) return { value: formatInteger(distanceM), unit: 'm' };
  const distanceKm = distanceM / 1000;
  return { value: distanceKm < 99.95 ? distanceKm.toFixed(1) : formatInteger(distanceKm), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = toDistanceQuantity(distanceM);
  return `${value} ${unit}`;
}

/** Rounds to minutes: "45 min", "3 h", "21 h 5 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes === 0 && durationS > 0) return '< 1 min';
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatBytes(sizeBytes: number): string {
  if (sizeBytes < 999_000) return `${Math.ceil(sizeBytes / 1e3)} kB`;
  if (sizeBytes < 999_500_000) return `${Number((sizeBytes / 1e6).toFixed(sizeBytes < 1e8 ? 1 : 0))} MB`;
  return `${Number((sizeBytes / 1e9).toFixed(1))} GB`;
}

export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS.at(Math.round(bearingDeg / 45) % COMPASS_POINTS.length) ?? 'N';
}

/** Five decimal places resolve about one metre. */
export function formatDecimalCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
