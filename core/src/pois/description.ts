import type { Surface } from '../api/enums';
import {
  type AccessRoad,
  type Facility,
  facilitySchema,
  type NearbyPlace,
  type PoiDetails,
} from '../api/pois';
import { formatInteger } from '../format/units';
import { hasVehicleAccess } from './access-road';
import { FACILITY_LABELS } from './facility-labels';

type DescribedFields = Pick<
  PoiDetails,
  'kindLabel' | 'state' | 'facilities' | 'fuelTypes' | 'hasFee' | 'accessRoad' | 'nearby'
>;

const IN_TOWN_DISTANCE_M = 1500;
const NEAR_TOWN_DISTANCE_M = 30_000;
const DIRECTIONS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const PERMISSIONS: Facility[] = ['tents', 'caravans', 'campfires', 'dogs'];
const ROAD_PHRASES: Record<Surface, string> = {
  sealed: 'sealed',
  unsealed: 'unsealed',
  '4wd': 'a 4WD track',
};

/** "42 km north-east of Hawker". */
function describeOffset({ name, distanceM, bearingDeg }: NearbyPlace): string {
  if (distanceM < IN_TOWN_DISTANCE_M) return `in ${name}`;
  const direction = DIRECTIONS[Math.round((bearingDeg + 180) / 45) % DIRECTIONS.length];
  return `${formatInteger(distanceM / 1000)} km ${direction} of ${name}`;
}

function describeRoad(road: AccessRoad): string {
  if (!hasVehicleAccess(road)) return 'No public road to it is mapped';
  return `The nearest road is ${road.isSurfaceInferred ? 'probably ' : ''}${ROAD_PHRASES[road.surface]}`;
}

function formatFacilityList(prefix: string, facilities: Facility[], conjunction: string): string | null {
  const labels = facilities.map((facility) => FACILITY_LABELS[facility].toLowerCase());
  const lastLabel = labels.pop();
  if (!lastLabel) return null;
  return `${prefix} ${labels.length > 0 ? `${labels.join(', ')} ${conjunction} ` : ''}${lastLabel}`;
}

/** The title of a POI that has no name. */
export function composePoiTitle(kindLabel: string, town: NearbyPlace | undefined): string {
  if (!town) return kindLabel;
  const isNear = town.distanceM >= IN_TOWN_DISTANCE_M && town.distanceM < NEAR_TOWN_DISTANCE_M;
  return `${kindLabel} ${isNear ? `near ${town.name}` : describeOffset(town)}`;
}

/** States known facts only: an unknown value produces no sentence. */
export function composePoiDescription(facts: DescribedFields): string {
  const { kindLabel, state, facilities, fuelTypes, hasFee, accessRoad, nearby } = facts;
  const available = facilitySchema.options.filter((facility) => facilities[facility]);
  const unavailable = facilitySchema.options.filter((facility) => facilities[facility] === false);
  const location = nearby.town ? describeOffset(nearby.town) : state && `in ${state}`;
  return [
    location ? `${kindLabel} ${location}` : kindLabel,
    accessRoad && describeRoad(accessRoad),
    fuelTypes.diesel !== undefined && (fuelTypes.diesel ? 'Sells diesel' : 'Does not sell diesel'),
    formatFacilityList(
      'Has',
      available.filter((facility) => !PERMISSIONS.includes(facility)),
      'and',
    ),
    formatFacilityList(
      'Allows',
      PERMISSIONS.filter((facility) => facilities[facility]),
      'and',
    ),
    formatFacilityList('No', unavailable, 'or'),
    hasFee !== null && (hasFee ? 'Fees apply' : 'There is no fee'),
  ]
    .flatMap((sentence) => (sentence ? [`${sentence}.`] : []))
    .join(' ');
}
