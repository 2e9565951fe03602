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
