import { formatInteger, type Quantity } from '../format/units';

const KMH_PER_MPS = 3.6;

export function toSpeedQuantity(speedMps: number): Quantity {
  return { value: formatInteger(speedMps * KMH_PER_MPS), unit: 'km/h' };
}

export function toElevationQuantity(elevationM: number): Quantity {
  return { value: formatInteger(elevationM), unit: 'm' };
}

/** "4:05" under an hour, then "26:04:05". */
export function formatElapsedTime(durationS: number): string {
  const seconds = Math.max(0, Math.floor(durationS));
  const minutes = Math.floor(seconds / 60);
  const padPart = (value: number): string => String(value % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}:${padPart(seconds)}`
    : `${Math.floor(minutes / 60)}:${padPart(minutes)}:${padPart(seconds)}`;
}
