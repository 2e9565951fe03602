import type { WaypointType } from '@saltbush/core/api/waypoints';
import type { IconName } from '../ui/Icon';

export const WAYPOINT_ICONS: Record<WaypointType, IconName> = {
  camp: { material: 'tent' },
  water: { material: 'water' },
  fuel: { material: 'gas-station' },
  hazard: { material: 'alert' },
  gate: { material: 'gate' },
  lookout: { material: 'binoculars' },
  other: 'flag',
};
