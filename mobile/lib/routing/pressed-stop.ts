import { poiSchema } from '@saltbush/core/api/pois';
import type { RouteStop } from '@saltbush/core/api/routing';
import { createStop } from '@saltbush/core/routing/plan';
import { findPressedFeature } from '../map/main-map-store';
import { readOfflinePoi } from '../pois/repository';
import type { Runtime } from '../runtime/runtime';
import type { MapPress } from '../services/map-renderer';
import { readWaypoint } from '../waypoints/repository';

/** The waypoint or POI under a press, at its own position: zoomed out, the pressed point is kilometres from it. */
export async function findPressedStop(
  { api, database }: Runtime,
  press: MapPress,
): Promise<RouteStop | null> {
  const feature = findPressedFeature(press);
  if (feature?.kind !== 'waypoint' && feature?.kind !== 'poi') return null;
  const { kind, id } = feature;
  const record =
    kind === 'waypoint'
      ? await readWaypoint(database, id)
      : ((await readOfflinePoi(database, id)) ?? (await api.requestJson(`/pois/${id}`, poiSchema)));
  return record && createStop(kind, record, record.name, id);
}
