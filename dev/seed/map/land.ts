import { readFile } from 'node:fs/promises';
import type { Position } from '@saltbush/core/api/common';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { getPackageFilePath } from '../package-files';
import { drawCurve } from './curves';
import type { SeedLine } from './network';
import { parseCoordinates, type SeedData } from './seed-data';

const MIN_ISLAND_AREA_M2 = 2e6;
const MIN_LAKE_AREA_M2 = 6e6;
const SHORE_SHAPE = { roughness: 0.08, bendLengthKm: 5 };

export interface Land {
  coasts: Position[][];
  lakes: Position[][];
}

function toPolygon(ring: Position[]): Polygon {
  return { type: 'Polygon', coordinates: [ring] };
}

export async function readLand(): Promise<Land> {
  // The 52 MB file has one country to a line, so only Australia's line is parsed.
  const file = await readFile(getPackageFilePath('@geo-maps/countries-land-500m', 'map.geo.json'));
  const propertiesOffset = file.indexOf('{"A3":"AUS"}');
  const line = file.toString(
    'utf8',
    file.lastIndexOf('\n', propertiesOffset),
    file.indexOf(',\n', propertiesOffset),
  );
  const polygons: Position[][][] = JSON.parse(line).geometry.coordinates;
  return {
    coasts: polygons
      .flatMap((rings) => rings.slice(0, 1))
      .filter((ring) => area(toPolygon(ring)) >= MIN_ISLAND_AREA_M2),
    lakes: polygons
      .flatMap((rings) => rings.slice(1))
      .filter((ring) => area(toPolygon(ring)) >= MIN_LAKE_AREA_M2),
  };
}

/** An unnamed lake in the arid interior is assumed to be a salt lake. */
function isInAridZone([lon, lat]: Position): boolean {
  return lon > 116.5 && lon < 145 && lat < -18 && lat > (lon < 138.5 ? -33.5 : -32);
}

export function buildShorelines({ coasts, lakes }: Land, data: SeedData): SeedLine[] {
  const labels = data.points.flatMap(({ kind, name, steps }) => {
    const position = parseCoordinates(steps.join());
    return position && (kind === 'lakes' || kind === 'saltLakes') ? [{ kind, name, position }] : [];
  });
  const lakeLines = lakes.map((ring) => {
    const label = labels.find(({ position }) => booleanPointInPolygon(position, toPolygon(ring)));
    const isSalt = label ? label.kind === 'saltLakes' : ring.every(isInAridZone);
    return {
      positions: label ? drawCurve(ring, SHORE_SHAPE) : ring,
      tags: {
        natural: 'water',
        water: 'lake',
        ...(label && { name: label.name }),
        ...(isSalt && { salt: 'yes', intermittent: 'yes' }),
      },
    };
  });
  return [...coasts.map((positions) => ({ positions, tags: { natural: 'coastline' } })), ...lakeLines];
}
