import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bbox, Position } from '@saltbush/core/api/common';
import { containsPoint } from '@saltbush/core/geo/bbox';
import { toLatLon } from '@saltbush/core/geo/distance';
import { encodeHgt, formatGridName } from '@saltbush/server/terrain/height-grid';
import type { LineInputs } from '../map/lines';
import type { SeedLine } from '../map/network';
import { DETAILED_BBOX, type Ridge } from '../map/seed-data';
import { createGrid, fillGrid, type Grid, sampleGrid } from './grid';
import { carveValley, fitPeak, type Landform, raiseRidge, sampleHillNoise } from './relief';
import { traceStreams } from './streams';

/** Three arc-seconds. */
export const SRTM_SAMPLES_PER_DEGREE = 1200;
/** Only the central ranges are generated at full resolution, because the cost is per sample. */
const CENTRAL_BBOX: Bbox = [137.9, -32.5, 139.2, -30.75];
const OUTER_SAMPLES_PER_DEGREE = 300;
const BLEND_WIDTH_DEG = 0.04;
const PLAIN_SAMPLES_PER_DEGREE = 40;
/** Plains above this height roll, by HILL_SCALE of the excess. */
const FLAT_BELOW_M = 120;
const HILL_SCALE = 0.2;

/** The height in metres at a position within DETAILED_BBOX. */
export type HeightSampler = (lon: number, lat: number) => number;

const isDetailed = (position: Position): boolean => containsPoint(DETAILED_BBOX, toLatLon(position));

function buildPlain({ data, isOnLand }: LineInputs): Grid {
  const table = createGrid(DETAILED_BBOX, 2);
  table.values.set(data.plainHeightsM.flat());
  return fillGrid(createGrid(DETAILED_BBOX, PLAIN_SAMPLES_PER_DEGREE), (lon, lat) => {
    const heightM = sampleGrid(table, lon, lat);
    // The water north of Spencer Gulf is salt lakes, which lie no higher than 30 m.
    return isOnLand([lon, lat]) ? heightM : Math.min(heightM, lat > -32.4 ? 30 : 0);
  });
}

function buildLandform(plain: Grid, relief: Grid, ridges: Ridge[], creeks: SeedLine[]): Landform {
  fillGrid(relief, (lon, lat) => {
    const excessM = sampleGrid(plain, lon, lat) - FLAT_BELOW_M;
    return excessM > 0 ? excessM * HILL_SCALE * sampleHillNoise(lon, lat * 0.75, 10) : 0;
  });
  for (const ridge of ridges) raiseRidge({ plain, relief }, ridge);
  for (const { positions } of creeks) carveValley(relief, positions, 0.9, 0.9);
  return { plain, relief };
}

function createHeightSampler(central: Landform, outer: Landform): HeightSampler {
  const [west, south, east, north] = CENTRAL_BBOX;
  return (lon, lat) => {
    const weight = Math.min(1, Math.min(lon - west, east - lon, lat - south, north - lat) / BLEND_WIDTH_DEG);
    const outerM = sampleGrid(outer.relief, lon, lat);
    const detailM = weight > 0 ? weight * (sampleGrid(central.relief, lon, lat) - outerM) : 0;
    return sampleGrid(outer.plain, lon, lat) + outerM + detailM;
  };
}

/** Synthetic heights for the detailed area, shaped by the ridges, peaks and creeks of the data files, with their streams. */
export function buildTerrain(
  inputs: LineInputs,
  lines: SeedLine[],
): { sampleHeight: HeightSampler; streams: SeedLine[] } {
  const plain = buildPlain(inputs);
  const ridges = Object.values(inputs.data.ridges);
  const creeks = lines.filter(({ tags, positions }) => tags.waterway && positions.every(isDetailed));
  const central = buildLandform(plain, createGrid(CENTRAL_BBOX, SRTM_SAMPLES_PER_DEGREE), ridges, creeks);
  const outer = buildLandform(plain, createGrid(DETAILED_BBOX, OUTER_SAMPLES_PER_DEGREE), ridges, creeks);
  const streams = traceStreams(
    central,
    creeks,
    Object.values(inputs.data.streetGrids).map(({ at }) => at),
  );
  for (const positions of streams) carveValley(central.relief, positions, 0.45, 0.25);
  for (const { position, tags } of inputs.points) {
    if (!tags?.ele) continue;
    for (const landform of [central, outer])
      if (containsPoint(landform.relief.bbox, toLatLon(position)))
        fitPeak(landform, position, Number(tags.ele));
  }
  return {
    sampleHeight: createHeightSampler(central, outer),
    streams: streams.map((positions) => ({ positions, tags: { waterway: 'stream', intermittent: 'yes' } })),
  };
}

/** Writes the detailed area to `directory` as SRTM tiles. */
export async function writeHgtFiles(directory: string, sampleHeight: HeightSampler): Promise<void> {
  for (let south = DETAILED_BBOX[1]; south < DETAILED_BBOX[3]; south++) {
    for (let west = DETAILED_BBOX[0]; west < DETAILED_BBOX[2]; west++) {
      const grid = fillGrid(
        createGrid([west, south, west + 1, south + 1], SRTM_SAMPLES_PER_DEGREE),
        sampleHeight,
      );
      const content = encodeHgt({ size: grid.rowCount, heights: new Int16Array(grid.values) });
      await writeFile(path.join(directory, `${formatGridName(west, south)}.hgt`), content);
    }
  }
}
