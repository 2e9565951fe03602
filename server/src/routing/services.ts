import type { Position } from '@saltbush/core/api/common';
import type { RouteService } from '@saltbush/core/api/routing';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import {
  interpolatePosition,
  type LineStep,
  listLineSteps,
  projectOntoStep,
} from '@saltbush/core/geo/line-steps';
import { simplifyLine } from '@saltbush/core/trips/simplify';
import Flatbush from 'flatbush';
import type { Database } from '../database/connection';
import type { MapStorage } from '../map-data/versions';
import { listServicePois, type ServicePoi } from './repository';

const CORRIDOR_RADIUS_M = 5000;
const LINE_TOLERANCE_M = 25;
/** Only the nearest POI of a category is kept in each stretch, which thins cities and bounds a plan's size. */
const MIN_STRETCH_M = 2000;
const MAX_STRETCH_COUNT = 2000;

type PoiSearch = (step: LineStep) => ServicePoi[];

/** For each database, the index of the latest map version that was routed on. */
const cachedIndexes = new WeakMap<Database, { mapDirectory: string; searchPois: PoiSearch }>();

function createPoiSearch(pois: readonly ServicePoi[]): PoiSearch {
  if (pois.length === 0) return () => [];
  const index = new Flatbush(pois.length);
  for (const { lon, lat } of pois) index.add(lon, lat);
  index.finish();
  return ({ from, to, lengthM }) => {
    const bbox = createBboxAround(
      toLatLon(interpolatePosition(from, to, 0.5)),
      lengthM / 2 + CORRIDOR_RADIUS_M,
    );
    return index.search(...bbox).map((poiIndex) => pois[poiIndex] as ServicePoi);
  };
}

/** One entry for each time that the line comes within CORRIDOR_RADIUS_M of a POI, at its nearest point. */
function listPasses(steps: readonly LineStep[], searchPois: PoiSearch): RouteService[] {
  const passes: { poi: ServicePoi; offsetM: number; routeDistanceM: number }[] = [];
  const latestPasses = new Map<ServicePoi, (typeof passes)[number]>();
  for (const step of steps) {
    for (const poi of searchPois(step)) {
      const { fraction, offsetM } = projectOntoStep(poi, step.from, step.to);
      if (offsetM > CORRIDOR_RADIUS_M) continue;
      let pass = latestPasses.get(poi);
      if (!pass || measureDistanceM(poi, toLatLon(step.from)) > CORRIDOR_RADIUS_M) {
        pass = { poi, offsetM: Infinity, routeDistanceM: 0 };
        passes.push(pass);
        latestPasses.set(poi, pass);
      }
      if (offsetM < pass.offsetM)
        Object.assign(pass, { offsetM, routeDistanceM: step.startM + step.lengthM * fraction });
    }
  }
  return passes.map(({ poi, offsetM, routeDistanceM }) => ({
    ...poi,
    offsetM: Math.round(offsetM),
    routeDistanceM: Math.round(routeDistanceM),
  }));
}

/** Fuel, water, dump points and camps along `line`, in travel order. */
export async function listRouteServices(
  database: Database,
  map: MapStorage,
  line: readonly Position[],
  distanceM: number,
): Promise<RouteService[]> {
  let cachedIndex = cachedIndexes.get(database);
  if (cachedIndex?.mapDirectory !== map.directory) {
    cachedIndex = {
      mapDirectory: map.directory,
      searchPois: createPoiSearch(await listServicePois(database, map)),
    };
    cachedIndexes.set(database, cachedIndex);
  }
  const stretchM = Math.max(MIN_STRETCH_M, distanceM / MAX_STRETCH_COUNT);
  const nearestPasses = new Map<string, RouteService>();
  for (const pass of listPasses(
    listLineSteps(simplifyLine(line, LINE_TOLERANCE_M), distanceM),
    cachedIndex.searchPois,
  )) {
    const key = `${pass.category}:${Math.floor(pass.routeDistanceM / stretchM)}`;
    if (pass.offsetM < (nearestPasses.get(key)?.offsetM ?? Infinity)) nearestPasses.set(key, pass);
  }
  return [...nearestPasses.values()].sort((first, second) => first.routeDistanceM - second.routeDistanceM);
}
