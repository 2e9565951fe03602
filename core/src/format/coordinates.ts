import { fromLatLon } from 'utm';
import type { LatLon } from '../api/common';
import { measureBearingDeg, measureDistanceM } from '../geo/distance';
import { formatCompassPoint, formatDecimalCoordinates, formatDistance } from './units';

export const WORDS_LABEL = 'Saltbush words';

function formatAngle(angleDeg: number, hemisphere: string): string {
  // Rounding before the split keeps 59.96 seconds from printing as 60.0.
  const tenthsOfSecond = Math.round(Math.abs(angleDeg) * 36_000);
  const degrees = Math.floor(tenthsOfSecond / 36_000);
  const minutes = String(Math.floor(tenthsOfSecond / 600) % 60).padStart(2, '0');
  const seconds = ((tenthsOfSecond % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}° ${minutes}' ${seconds}" ${hemisphere}`;
}

/** Latitude and longitude in degrees, minutes and seconds: `31° 53' 19.0" S`. */
export function formatDmsCoordinates({ lat, lon }: LatLon): [string, string] {
  return [formatAngle(lat, lat < 0 ? 'S' : 'N'), formatAngle(lon, lon < 0 ? 'W' : 'E')];
}

/** The MGA (UTM) zone and latitude band, easting and northing: `55H 693000 6093000`. */
export function formatGridReference({ lat, lon }: LatLon): string {
  const { zoneNum, zoneLetter, easting, northing } = fromLatLon(lat, lon);
  return `${zoneNum}${zoneLetter} ${Math.round(easting)} ${Math.round(northing)}`;
}

/** Text for copying and sharing. It always has coordinates, because only Saltbush can decode the words. */
export function formatLocationText(title: string, point: LatLon, threeWords: string | null): string {
  const lines = [title, formatDecimalCoordinates(point), formatDmsCoordinates(point).join(', ')];
  return (threeWords ? [...lines, `${WORDS_LABEL}: ${threeWords}`] : lines).join('\n');
}

/** "12.4 km NE": the straight line from `from` to `to`. */
export function formatOffset(from: LatLon, to: LatLon): string {
  return `${formatDistance(measureDistanceM(from, to))} ${formatCompassPoint(measureBearingDeg(from, to))}`;
}
