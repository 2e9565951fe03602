import type { RouteRequest } from '@saltbush/core/api/routing';
import type { Database } from '../database/connection';
import type { MapVersion } from '../map-data/versions';
import type { RoadGraph } from './engine';

/** The inputs of one route calculation. */
export interface RouteJob extends Pick<RouteRequest, 'stops' | 'profile'> {
  database: Database;
  map: MapVersion;
  graph: RoadGraph;
  /** `YYYY-MM-DD` */
  departureDate: string;
  allowedClosureIds: string[];
  /** Aborted when the client disconnects. A native call cannot be cancelled, so it is checked between calls. */
  signal: AbortSignal;
}

/** "stop 2 (Birdsville)", or "stop 2" without a label. */
export function describeStop({ stops }: Pick<RouteJob, 'stops'>, stopIndex: number): string {
  const label = stops[stopIndex]?.label;
  return `stop ${stopIndex + 1}${label ? ` (${label})` : ''}`;
}
