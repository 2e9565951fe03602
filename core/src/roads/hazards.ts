import type { Position } from '../api/common';
import type { VehicleLimits } from '../api/vehicle';
import type { SeasonalAccess } from './seasonal-access';

/** The restrictions and warnings derived from the tags of a way, or of a passable node on it. JSON-serialisable. */
export interface Hazard extends SeasonalAccess {
  /** Null when the hazard applies to the whole way. */
  position: Position | null;
  isFord: boolean;
  isFloodProne: boolean;
  needsPermit: boolean;
  /** A fence is mapped across the road, which passes through a gap or a grid. */
  isFence: boolean;
  limits: VehicleLimits | null;
}
