import type { LatLon } from '../api/common';
import geoidGrid from './geoid-grid.json' with { type: 'json' };

function interpolateSamples(readSample: (index: number) => number, position: number): number {
  const lowSample = readSample(Math.floor(position));
  return lowSample + (readSample(Math.ceil(position)) - lowSample) * (position % 1);
}

/** The height of sea level above the WGS 84 ellipsoid. `npm run geoid` writes the grid. */
export function getGeoidHeightM({ lat, lon }: LatLon): number {
  return interpolateSamples(
    (rowIndex) => interpolateSamples((columnIndex) => geoidGrid[rowIndex]?.[columnIndex] ?? NaN, lon + 180),
    lat + 90,
  );
}
