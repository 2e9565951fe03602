import type { PoiDetails } from '@saltbush/core/api/pois';
import { createStop, isSamePlace } from '@saltbush/core/routing/plan';
import { fitRecordName } from '@saltbush/core/trips/names';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { createWaypoint, listWaypoints } from '../waypoints/repository';
import { addStopToTripPlan } from './add-stop';

async function addWaypoint(
  runtime: Runtime,
  tripId: string,
  poi: PoiDetails,
): Promise<'waypoint' | 'duplicate'> {
  const { lat, lon } = poi;
  const name = fitRecordName(poi.name);
  const waypoints = await listWaypoints(runtime.database, tripId);
  if (waypoints.some((waypoint) => waypoint.name === name && isSamePlace(waypoint, poi))) return 'duplicate';
  const waypoint = {
    id: runtime.services.createId(),
    tripId,
    lat,
    lon,
    name,
    threeWords: poi.threeWords || null,
  };
  await createWaypoint(runtime.database, waypoint, getTimestamp(runtime));
  return 'waypoint';
}

/** Adds `poi` as a stop of a trip's plan, or as a waypoint of a trip without one. */
export async function addPoiToTrip(
  runtime: Runtime,
  tripId: string,
  poi: PoiDetails,
  signal: AbortSignal,
  firstLegIndex: number,
): Promise<'routed' | 'unrouted' | 'waypoint' | 'duplicate' | 'cancelled'> {
  const stop = createStop('poi', poi, poi.name, poi.id);
  const outcome = await addStopToTripPlan(runtime, tripId, stop, signal, firstLegIndex);
  return outcome === 'noPlan' ? addWaypoint(runtime, tripId, poi) : outcome;
}
