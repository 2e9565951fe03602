import { formatInteger } from '@saltbush/core/format/units';
import { getMetresPerPixel } from '@saltbush/core/geo/mercator';

/** The longest round distance that fits in `maxWidthPx`. */
export function computeScaleBar(
  lat: number,
  zoom: number,
  maxWidthPx: number,
): { label: string; widthPx: number } {
  const metresPerPixel = getMetresPerPixel(lat, zoom);
  const maxDistanceM = metresPerPixel * maxWidthPx;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistanceM) ?? 1);
  return {
    label: distanceM < 1000 ? `${distanceM} m` : `${formatInteger(distanceM / 1000)} km`,
    widthPx: Math.round(distanceM / metresPerPixel),
  };
}
