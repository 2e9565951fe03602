import type { RouteRequest } from '../../api/routing';
import type { TimeSlice } from '../../scheduling/time-slice';
import type { GraphStore } from './graph-store';
import type { LegRules } from './leg-rules';
import type { RoutingData } from './routing-data';

/** The inputs that the steps of one route calculation share. */
export interface RouteJob {
  request: RouteRequest;
  nowMs: number;
  data: RoutingData;
  store: GraphStore;
  /** By leg index. */
  legRules: LegRules[];
  /** Its yield rejects once the request is aborted. */
  slice: TimeSlice;
}
