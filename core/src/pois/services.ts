import type { LatLon } from '../api/common';
import type { NearbyPlace, PoiDetails } from '../api/pois';
import { measureBearingDeg, measureDistanceM } from '../geo/distance';

export const SERVICE_KINDS = ['fuel', 'water', 'dump_point'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** The facility through which a POI of another category provides a service. */
export const SERVICE_FACILITIES = { fuel: null, water: 'drinkingWater', dump_point: 'dumpPoint' } as const;

/** How many of the nearest providers to read in order to find one that is open and public. */
export const PROVIDER_CANDIDATE_COUNT = 20;

/** True when the POI is open, and is of that category or has it as a facility. */
export function providesService(
  { category, facilities, isClosed }: Pick<PoiDetails, 'category' | 'facilities' | 'isClosed'>,
  kind: ServiceKind,
): boolean {
  if (isClosed) return false;
  if (category === kind) return true;
  const facility = SERVICE_FACILITIES[kind];
  return facility !== null && facilities[facility] === true;
}

export function toNearbyPlace(
  origin: LatLon,
  place: Omit<NearbyPlace, 'distanceM' | 'bearingDeg'>,
): NearbyPlace {
  const { id, name, lat, lon } = place;
  const distanceM = Math.round(measureDistanceM(origin, place));
  return { id, name, lat, lon, distanceM, bearingDeg: Math.round(measureBearingDeg(origin, place)) };
}

/**
 * Applies `editedPois` to the nearest services of `poi`. One that no longer provides its service is replaced by the
 * nearest result of `listCandidates` that does.
 */
export async function updateNearbyServices(
  poi: PoiDetails,
  editedPois: readonly PoiDetails[],
  listCandidates: (kind: ServiceKind) => Promise<PoiDetails[]>,
): Promise<PoiDetails> {
  const nearby = { ...poi.nearby };
  for (const kind of SERVICE_KINDS) {
    const edited = editedPois.find(({ id }) => id === nearby[kind]?.id);
    if (!edited) continue;
    const [nearest] = (providesService(edited, kind) ? [edited] : await listCandidates(kind))
      .filter(
        (other) => other.id !== poi.id && other.restriction !== 'private' && providesService(other, kind),
      )
      .map((provider) => toNearbyPlace(poi, provider))
      .sort((first, second) => first.distanceM - second.distanceM);
    if (nearest) nearby[kind] = nearest;
    else delete nearby[kind];
  }
  return { ...poi, nearby };
}
