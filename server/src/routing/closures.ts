import type { Position } from '@saltbush/core/api/common';
import { findClosureOnDate } from '@saltbush/core/roads/seasonal-access';
import type { ClosureCause } from '@saltbush/core/routing/list-warnings';
import { getRoadName } from '@saltbush/core/routing/segments';
import type { Section } from './repository';
import type { RouteJob } from './route-job';

export interface Closure extends ClosureCause {
  /** The traveller chose to plan through it. */
  isAllowed: boolean;
  /** Set when only the seasonal gates at these positions are closed, not the whole section. */
  gatePositions: Position[] | null;
}

function findClosureCause(
  { observation, hazards }: Section,
  departureDate: string,
): Pick<Closure, 'observedOn' | 'closedDates' | 'gatePositions'> | null {
  if (observation?.condition === 'closed') {
    return { observedOn: observation.observedOn, gatePositions: null };
  }
  const range = findClosureOnDate(
    hazards.flatMap((hazard) => hazard.closures),
    departureDate,
  );
  if (!range) return null;
  const positions = hazards
    .filter(({ closures }) => findClosureOnDate(closures, departureDate))
    .map((hazard) => hazard.position);
  return {
    closedDates: range,
    gatePositions: positions.every((position) => position !== null) ? positions : null,
  };
}

/** The reported or seasonal closure of `section` on the job's departure date. */
export function findClosure(
  { departureDate, allowedClosureIds }: RouteJob,
  section: Section,
): Closure | null {
  const cause = findClosureCause(section, departureDate);
  if (!cause) return null;
  const trackId = section.trackId ?? `w${section.wayId}`;
  return {
    ...cause,
    trackId,
    roadName: getRoadName(section),
    isAllowed: allowedClosureIds.includes(trackId),
  };
}

/** One closure per track. */
export function deduplicateClosures(closures: readonly Closure[]): Closure[] {
  return [...new Map(closures.map((closure) => [closure.trackId, closure])).values()];
}
