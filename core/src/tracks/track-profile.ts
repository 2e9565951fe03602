import type { TrackProfile } from '../api/tracks';
import type { ElevationSample } from '../api/trips';
import { sumDistanceM } from '../routing/segments';

/** A track with less than this before its gate counts as wholly obstructed. */
export const MIN_OPEN_LENGTH_M = 100;

export function measureProfileLengthM({ surfaceRuns }: TrackProfile): number {
  return sumDistanceM(surfaceRuns);
}

export function listElevationSamples(profile: TrackProfile): ElevationSample[] {
  const intervalM = measureProfileLengthM(profile) / (profile.elevationsM.length - 1);
  return profile.elevationsM.map((elevationM, index) => ({ distanceM: index * intervalM, elevationM }));
}
