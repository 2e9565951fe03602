import type { Position } from '@saltbush/core/api/common';
import type { Route } from '@saltbush/core/api/routing';
import { interpolatePosition, listLineSteps } from '@saltbush/core/geo/line-steps';
import { sliceGeometry } from '@saltbush/core/routing/segments';
import type { MapVersion } from '../map-data/versions';
import { readElevations } from '../terrain/elevation';

const MAX_INTERVAL_COUNT = 300;
/** The spacing of 3 arc-second elevation data. */
const MIN_INTERVAL_M = 90;

export async function readElevationProfile(
  map: MapVersion,
  route: Route,
): Promise<Route['elevationProfile']> {
  const { distanceM } = route;
  if (!map.metadata.terrainBbox || distanceM < MIN_INTERVAL_M) return [];
  const intervalCount = Math.min(MAX_INTERVAL_COUNT, Math.floor(distanceM / MIN_INTERVAL_M));
  const getSampleDistanceM = (index: number): number => Math.round((distanceM * index) / intervalCount);
  const positions: Position[] = [];
  const steps = route.legs.flatMap((leg) =>
    leg.distanceM > 0 ? listLineSteps(sliceGeometry(route, leg), leg.distanceM) : [],
  );
  let startM = 0;
  for (const { from, to, lengthM } of steps) {
    while (getSampleDistanceM(positions.length) <= Math.round(startM + lengthM)) {
      positions.push(
        interpolatePosition(from, to, (getSampleDistanceM(positions.length) - startM) / (lengthM || 1)),
      );
    }
    startM += lengthM;
  }
  const elevations = await readElevations(map, positions);
  if (elevations.every((elevationM) => elevationM === null)) return [];
  return elevations.map((elevationM, index) => ({
    distanceM: getSampleDistanceM(index),
    elevationM: elevationM && Math.round(elevationM),
  }));
}
