import type { AvoidOption, RouteRequest, RouteSegment } from '../api/routing';
import type { Vehicle } from '../api/vehicle';
import type { Hazard } from './hazards';

/** A soft constraint, which is relaxed where no other road reaches a stop. */
export type Preference = 'capability' | 'towing' | AvoidOption | 'avoided_stretch';

export type RoadPreferences = Pick<RouteRequest, 'vehicle' | 'avoid' | 'avoidedStretches'>;

export interface RatedRoad extends Pick<RouteSegment, 'surface' | 'difficulty' | 'isFerry'> {
  hazards: readonly Hazard[];
}

function exceedsCapability({ surface, difficulty }: RatedRoad, { capability }: Vehicle): boolean {
  if (surface !== '4wd') return false;
  if (capability === 'all_wheel_drive') return difficulty !== 'easy';
  return capability === 'two_wheel_drive' || (capability === 'four_wheel_drive' && difficulty === 'hard');
}

function exceedsTowing({ surface, difficulty }: RatedRoad, { towing }: Vehicle): boolean {
  return surface === '4wd' && (towing === 'caravan' || (towing === 'camper' && difficulty === 'hard'));
}

const AVOID_RULES: Record<AvoidOption, (road: RatedRoad) => boolean> = {
  unsealed: (road) => road.surface !== 'sealed',
  permit: (road) => road.hazards.some((hazard) => hazard.needsPermit),
  water_crossing: (road) => road.hazards.some((hazard) => hazard.isFord),
  ferry: (road) => road.isFerry,
};

/** Omits `avoided_stretch`, which depends on the road's geometry. */
export function listUnmetPreferences(
  road: RatedRoad,
  { vehicle, avoid = [] }: RoadPreferences,
): Preference[] {
  const preferences: Preference[] = avoid.filter((option) => AVOID_RULES[option](road));
  if (vehicle && exceedsCapability(road, vehicle)) preferences.push('capability');
  if (vehicle && exceedsTowing(road, vehicle)) preferences.push('towing');
  return preferences;
}
