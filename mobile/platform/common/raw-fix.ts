import type { RawFix } from '@saltbush/core/recording/fix';
import type { LocationObject } from 'expo-location';

/** expo-location and the browser's Geolocation API report positions in the same shape. */
export function toRawFix(
  { coords, timestamp }: LocationObject,
  altitudeDatum: RawFix['altitudeDatum'],
): RawFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altM: coords.altitude,
    altitudeDatum,
    speedMps: coords.speed,
    headingDeg: coords.heading,
    t: timestamp,
  };
}
