import type { Route } from '../api/routing';
import type { Vehicle } from '../api/vehicle';
import { listUnmetPreferences } from '../roads/preferences';
import { exceedsLimits } from '../roads/vehicle-limits';
import { sumDistanceM } from './segments';

/** The distance of a stored route that exceeds `vehicle` without a warning, because it was routed for another vehicle. */
export function measureUnsuitableM({ segments, warnings }: Route, vehicle: Vehicle): number {
  const warnedKinds = warnings.flatMap(({ code, kind }) => (code === 'preference_unmet' ? kind : []));
  return sumDistanceM(
    segments.filter((segment) =>
      listUnmetPreferences({ ...segment, hazards: [] }, { vehicle }).some(
        (kind) => !warnedKinds.includes(kind),
      ),
    ),
  );
}

/** True when a stored route has a signed limit that `vehicle` exceeds, because it was routed for another vehicle. */
export function exceedsRouteLimits({ legs }: Route, vehicle: Vehicle): boolean {
  return legs.some(({ limits }) => limits && exceedsLimits(limits, vehicle));
}
