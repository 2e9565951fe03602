import type { MappedCondition } from '../api/conditions';
import type { PlanPart } from '../routing/plan-lines';

/** The first of `closures` on the part of the course after `alongM`. `parts` are in the direction of travel. */
export function findClosureAhead(
  parts: readonly PlanPart[],
  alongM: number,
  closures: readonly MappedCondition[],
): MappedCondition | null {
  let endM = 0;
  for (const { segment, distanceM } of parts) {
    endM += distanceM;
    const trackId = segment?.trackId;
    const closure = trackId && endM > alongM && closures.find(({ aliasIds }) => aliasIds.includes(trackId));
    if (closure) return closure;
  }
  return null;
}
