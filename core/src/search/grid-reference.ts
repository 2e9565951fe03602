import { fromLatLon, toLatLon } from 'utm';
import type { LatLon } from '../api/common';

const ZONE = String.raw`(?:zone|z)?[\s:]*([45]\d)\s*([c-ms](?![a-z])|south)?`;
const EASTING = String.raw`(?:e(?:asting)?[\s:]*)?0?([1-8]\d{5}(?:\.\d+)?)(?:\s*m?\s*e\b|\s*m\b)?`;
const NORTHING = String.raw`(?:n(?:orthing)?[\s:]*)?([4-9]\d{6}(?:\.\d+)?)(?!\d)(?:\s*m?\s*[ns]\b|\s*m\b)?`;
const GRID_REFERENCE = new RegExp(
  String.raw`(?:^|[^\d.])(?:${ZONE}[\s,;:/]*)?${EASTING}[\s,;/]+${NORTHING}(?:[\s,(]+(?:mga|utm|zone|z)\s*${ZONE})?`,
  'g',
);
/** A position this close to the edge of a latitude band may be written with the letter of either side. */
const BAND_TOLERANCE_DEG = 0.01;

/**
 * The MGA (UTM) references in lower-case `text`, such as "55h 693000 6093000". Both coordinates of a point are
 * NaN when its zone is missing, or when its northing lies outside its latitude band.
 */
export function listGridReferences(text: string): LatLon[] {
  return [...text.matchAll(GRID_REFERENCE)].map((match) => {
    const [, leadingZone, leadingBand, easting, northing, zone = leadingZone, band = leadingBand] = match;
    if (!zone) return { lat: NaN, lon: NaN };
    const { latitude, longitude } = toLatLon(
      Number(easting),
      Number(northing),
      Number(zone),
      undefined,
      false,
    );
    // "S" is the hemisphere: the latitude band S is north of the equator.
    const isInBand =
      !band ||
      band.startsWith('s') ||
      [-BAND_TOLERANCE_DEG, BAND_TOLERANCE_DEG].some(
        (offsetDeg) => fromLatLon(latitude + offsetDeg, longitude).zoneLetter === band.toUpperCase(),
      );
    return isInBand
      ? { lat: Number(latitude.toFixed(7)), lon: Number(longitude.toFixed(7)) }
      : { lat: NaN, lon: NaN };
  });
}
