import type { LatLon } from '../api/common';
import { formatCompassPoint, formatInteger } from '../format/units';
import { measureBearingDeg, measureDistanceM } from '../geo/distance';
import { fitRecordName } from './names';

const TOWN_RADIUS_M = 5_000;
const CAMP_RADIUS_M = 1_000;

type NamedPoint = LatLon & { name: string };

/** "Hawker", "Koolamon Campground" or "42 km NE of Hawker"; null when no place is known. */
export async function describePlace(
  point: LatLon,
  listNearby: (kind: 'town' | 'camp') => Promise<NamedPoint[]>,
): Promise<string | null> {
  const findNearest = async (kind: 'town' | 'camp'): Promise<NamedPoint | undefined> =>
    (await listNearby(kind)).sort(
      (first, second) => measureDistanceM(first, point) - measureDistanceM(second, point),
    )[0];
  const town = await findNearest('town');
  if (town && measureDistanceM(town, point) <= TOWN_RADIUS_M) return town.name;
  const camp = await findNearest('camp');
  if (camp && measureDistanceM(camp, point) <= CAMP_RADIUS_M) return camp.name;
  if (!town) return null;
  const direction = formatCompassPoint(measureBearingDeg(town, point));
  return `${formatInteger(measureDistanceM(town, point) / 1000)} km ${direction} of ${town.name}`;
}

/** `farthest` is the place farthest from `start`, which names a round trip. */
export function formatRecordingName(start: string, farthest: string, end: string): string {
  if (start !== end) return fitRecordName(`${start} to ${end}`);
  return fitRecordName(start === farthest ? `Around ${start}` : `${start} to ${farthest} and back`);
}
