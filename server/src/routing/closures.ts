import type { Position } from '@saltbush/core/api/common';
import { formatDate } from '@saltbush/core/format/dates';
import { findClosureOnDate, formatAnnualRange } from '@saltbush/core/roads/seasonal-access';
import { getRoadName } from '@saltbush/core/routing/segments';
import type { CurrentCondition } from '../conditions/repository';
import type { Section } from './repository';

export interface Closure {
  trackId: string;
  name: string;
  /** Completes a sentence that starts with `name`. */
  reason: string;
  /** The traveller chose to plan through it. */
  isAllowed: boolean;
  /** Set when only the seasonal gates at these positions are closed, not the whole section. */
  gatePositions: Position[] | null;
}

/** The reported conditions and seasonal closures that apply to one request. */
export interface ClosureRules {
  reportedWayIds: number[];
  findCondition: (road: Pick<Section, 'trackId'>) => CurrentCondition | undefined;
  findClosure: (section: Section) => Closure | null;
}

export function createClosureRules(
  conditions: readonly CurrentCondition[],
  departureDate: string,
  allowedClosureIds: readonly string[],
): ClosureRules {
  const conditionsByTrack = new Map<string | null, CurrentCondition>(
    conditions.map((condition) => [condition.trackId, condition]),
  );
  const findCondition: ClosureRules['findCondition'] = ({ trackId }) => conditionsByTrack.get(trackId);

  function findCause(section: Section): Pick<Closure, 'reason' | 'gatePositions'> | null {
    const report = findCondition(section);
    if (report?.condition === 'closed') {
      return { reason: `was reported closed on ${formatDate(report.observedOn)}`, gatePositions: null };
    }
    const range = findClosureOnDate(
      section.hazards.flatMap((hazard) => hazard.closures),
      departureDate,
    );
    if (!range) return null;
    const positions = section.hazards
      .filter(({ closures }) => findClosureOnDate(closures, departureDate))
      .map((hazard) => hazard.position);
    return {
      reason: `has a seasonal closure from ${formatAnnualRange(range)}`,
      gatePositions: positions.every((position) => position !== null) ? positions : null,
    };
  }

  return {
    reportedWayIds: conditions.flatMap(({ condition, wayIds }) => (condition === 'closed' ? wayIds : [])),
    findCondition,
    findClosure(section) {
      const cause = findCause(section);
      if (!cause) return null;
      const trackId = section.trackId ?? `w${section.wayId}`;
      return {
        ...cause,
        trackId,
        name: getRoadName(section),
        isAllowed: allowedClosureIds.includes(trackId),
      };
    },
  };
}

/** One closure per track. */
export function deduplicateClosures(closures: readonly Closure[]): Closure[] {
  return [...new Map(closures.map((closure) => [closure.trackId, closure])).values()];
}
