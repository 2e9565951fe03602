import type { RoadAccess, Surface } from '../api/enums';
import type { AccessRoad, PoiDetails } from '../api/pois';
import { formatDistance } from '../format/units';

/** A large campground's centre can be this far from the road that serves it. */
const MAX_VEHICLE_ACCESS_DISTANCE_M = 300;
const ROADSIDE_DISTANCE_M = 100;

const ROAD_LABELS: Record<Surface, string> = {
  sealed: 'Sealed road',
  unsealed: 'Unsealed road',
  '4wd': '4WD track',
};

const ROAD_ACCESS_NOTES: Partial<Record<RoadAccess, string>> = {
  permit: 'Permit required',
  unconfirmed: 'Public access not confirmed',
};

const ENCLOSED_ROAD_NOTE = 'The nearest road is behind a locked gate, a barrier or a private road';

const RESTRICTION_WARNINGS = {
  private: 'Mapped as private. Get permission before you go in.',
  permit: 'You need a permit to visit this place.',
  customers: 'For customers only.',
};

export function hasVehicleAccess(road: AccessRoad): boolean {
  return road.access !== 'private' && road.distanceM <= MAX_VEHICLE_ACCESS_DISTANCE_M;
}

/** A road reaches the POI, but the public cannot drive to that road. */
export function isAccessBlocked(road: AccessRoad): boolean {
  return road.access === 'private' && road.distanceM <= MAX_VEHICLE_ACCESS_DISTANCE_M;
}

export function describeAccessRoad(road: AccessRoad): { title: string; subtitle: string } {
  const distance = formatDistance(road.distanceM);
  if (!hasVehicleAccess(road)) {
    return {
      title: 'No vehicle access mapped',
      subtitle: isAccessBlocked(road)
        ? ENCLOSED_ROAD_NOTE
        : `The nearest road on the map is ${distance} away`,
    };
  }
  const notes = [
    road.name,
    road.distanceM > ROADSIDE_DISTANCE_M && `${distance} away`,
    road.isSurfaceInferred && 'Surface estimated',
    ROAD_ACCESS_NOTES[road.access],
  ];
  return { title: ROAD_LABELS[road.surface], subtitle: notes.filter(Boolean).join(' · ') || 'Access road' };
}

/** The user-facing warning about access to the POI, if there is one. */
export function getAccessWarning({ isClosed, restriction, accessRoad }: PoiDetails): string | null {
  if (isClosed) return 'This place has closed for good.';
  if (restriction) return RESTRICTION_WARNINGS[restriction];
  if (accessRoad && isAccessBlocked(accessRoad)) return `${ENCLOSED_ROAD_NOTE}.`;
  return accessRoad?.access === 'permit' ? 'You need a permit to drive the road in.' : null;
}
