import type { Surface } from '../api/enums';
import type { AccessRoad } from '../api/pois';

/** A large campground's centre can be this far from the road that serves it. */
const MAX_VEHICLE_ACCESS_DISTANCE_M = 300;

export const ACCESS_ROAD_LABELS: Record<Surface, string> = {
  sealed: 'Sealed road',
  unsealed: 'Unsealed road',
  '4wd': '4WD track',
};

export function hasVehicleAccess(road: AccessRoad): boolean {
  return road.distanceM <= MAX_VEHICLE_ACCESS_DISTANCE_M;
}
