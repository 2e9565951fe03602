import type { Route } from '../api/routing';
import type { ElevationSample } from '../api/trips';

interface ElevationRun {
  startM: number;
  endM: number;
  /** Distances count from `startM`. */
  samples: ElevationSample[];
}

/** The longest part of `profile` without missing heights, so that a chart never draws across a gap. */
export function findLongestElevationRun(profile: Route['elevationProfile']): ElevationRun | null {
  let longest: ElevationSample[] = [];
  let current: ElevationSample[] = [];
  for (const { distanceM, elevationM } of profile) {
    if (elevationM === null) current = [];
    else current.push({ distanceM, elevationM });
    if (current.length > longest.length) longest = current;
  }
  const [first, last] = [longest[0], longest.at(-1)];
  if (!first || !last || first === last) return null;
  return {
    startM: first.distanceM,
    endM: last.distanceM,
    samples: longest.map((sample) => ({ ...sample, distanceM: sample.distanceM - first.distanceM })),
  };
}
