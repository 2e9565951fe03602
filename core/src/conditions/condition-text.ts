import type { Effect, HazardKind, RoadCondition } from '../api/conditions';
import { formatDate } from '../format/dates';
import { formatDistance } from '../format/units';
import { measureLengthM } from '../geo/line-steps';
import { decodeTrackLines } from '../tracks/track-geometry';

export const EFFECT_LABELS: Record<Effect, string> = {
  closed: 'Closed',
  four_wheel_drive_only: '4WD only',
  no_towing: 'No towing',
  load_limit: 'Load limit',
  caution: 'Caution',
  open: 'Open',
};

export const HAZARD_LABELS: Record<HazardKind, string> = {
  washout: 'Washout',
  deep_water: 'Deep water',
  boggy: 'Boggy',
  soft_sand: 'Soft sand',
  corrugations: 'Corrugations',
  tree_down: 'Tree down',
  locked_gate: 'Locked gate',
  road_blocked: 'Road blocked',
  no_fuel: 'No fuel',
};

/** The fields that a condition and a route's warning about it share. */
export type ConditionFacts = Partial<
  Pick<RoadCondition, 'effect' | 'hazard' | 'maxWeightKg' | 'authority' | 'roadName' | 'observedOn'>
>;

/** "Deep water", "Closed" or "5 t load limit" */
export function getConditionTitle({ effect = 'caution', hazard, maxWeightKg }: ConditionFacts): string {
  if (hazard) return effect === 'open' ? `${HAZARD_LABELS[hazard]}: cleared` : HAZARD_LABELS[hazard];
  return effect === 'load_limit' && maxWeightKg
    ? `${maxWeightKg / 1000} t load limit`
    : EFFECT_LABELS[effect];
}

function describeEffect(facts: ConditionFacts): string {
  switch (facts.effect) {
    case 'four_wheel_drive_only':
      return 'is 4WD only';
    case 'no_towing':
      return 'is closed to towing';
    case 'load_limit':
      return `has a ${getConditionTitle(facts).toLowerCase()}`;
    case 'caution':
      return 'needs caution';
    default:
      return `is ${facts.effect ?? 'closed'}`;
  }
}

/** "Gorge Road was reported closed on 7 Jan 2027", without a full stop. */
export function describeCondition(facts: ConditionFacts): string {
  const { effect = 'closed', hazard, authority, observedOn } = facts;
  const roadName = facts.roadName ?? 'An unnamed road';
  if (authority) return `${roadName} ${describeEffect(facts)} (${authority})`;
  const date = observedOn ? ` on ${formatDate(observedOn)}` : '';
  if (!hazard) return `${roadName} was reported ${effect === 'caution' ? 'to need caution' : effect}${date}`;
  return effect === 'closed'
    ? `${roadName} was reported impassable${date} (${HAZARD_LABELS[hazard].toLowerCase()})`
    : `${roadName}: ${getConditionTitle(facts).toLowerCase()}, reported${date}`;
}

/** "Whole track", "12 km section" or "Impassable at one spot" */
export function describeExtent(condition: RoadCondition): string {
  switch (condition.extent) {
    case 'track':
      return 'Whole track';
    case 'section': {
      const lengthM = decodeTrackLines(condition).reduce((sum, line) => sum + measureLengthM(line), 0);
      return `${formatDistance(lengthM)} section${condition.isDirected ? ', one direction' : ''}`;
    }
    case 'area':
      return `In ${condition.roadName ?? 'this area'}`;
    case 'point':
      if (condition.hazard && condition.effect === 'closed') return 'Impassable at one spot';
      return condition.isPassable ? 'One spot, passable' : 'One spot';
    case 'station':
      return 'Not a fuel stop now';
    case 'unmatched':
      return 'Not on a mapped road';
  }
}
