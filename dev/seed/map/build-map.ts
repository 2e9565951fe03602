import { buildTerrain, type HeightSampler } from '../terrain/build-terrain';
import { drawCurve, drawSteppedLine } from './curves';
import { AREA_KINDS } from './feature-kinds';
import { buildShorelines, readLand } from './land';
import { buildLines, type LineInputs } from './lines';
import {
  createInsideTest,
  findCrossings,
  insertVertices,
  isLandRoad,
  type SeedLine,
  splitIntoWays,
  type TaggedPosition,
} from './network';
import { buildPoints, resolveSteps } from './points';
import { buildAccessRoads, buildFords, buildGates, buildTownServices } from './roadside';
import type { SeedData } from './seed-data';
import { buildAddresses, buildStreets, buildTownOutline } from './streets';
import type { SeedPoint } from './towns';

export interface SampleMap {
  points: TaggedPosition[];
  /** A closed line is an area. */
  lines: SeedLine[];
  sampleHeight: HeightSampler;
}

function buildAreas(data: SeedData, points: SeedPoint[]): SeedLine[] {
  return data.areas.map(({ kind, name, steps, tags }) => {
    const corners = resolveSteps(points, [...steps, ...steps.slice(0, 1)]);
    const { shape, tags: kindTags } = AREA_KINDS[kind];
    return {
      tags: { ...kindTags, name, ...tags },
      positions: shape ? drawCurve(corners, shape) : drawSteppedLine(corners),
    };
  });
}

/** Roads end on the streets of a city, so those come first. They run through a town, whose streets then fill in around them. */
function buildLinesAndStreets(inputs: LineInputs): SeedLine[] {
  const grids = Object.values(inputs.data.streetGrids);
  const cityStreets = grids.filter(({ isCity }) => isCity).flatMap((grid) => buildStreets(grid));
  const lines = buildLines(inputs, cityStreets);
  const roadVertices = new Set(lines.filter(isLandRoad).flatMap(({ positions }) => positions.map(String)));
  const townStreets = grids
    .filter(({ isCity }) => !isCity)
    .flatMap((grid) => buildStreets(grid, roadVertices));
  return [...lines, ...cityStreets, ...townStreets];
}

/** Builds the tagged geometry and the terrain of the sample map. The result is the same on every run. */
export async function buildSampleMap(data: SeedData): Promise<SampleMap> {
  const namedPoints = await buildPoints(data);
  const shorelines = buildShorelines(await readLand(), data);
  const inputs = { data, points: namedPoints, isOnLand: createInsideTest(shorelines) };
  const lines = buildLinesAndStreets(inputs);
  const { sampleHeight, streams } = buildTerrain(inputs, lines);
  const points = [...namedPoints, ...buildTownServices(namedPoints, lines.filter(isLandRoad))];
  lines.push(...buildAccessRoads(data, points, lines.filter(isLandRoad)));
  const roads = lines.filter(isLandRoad);
  insertVertices(findCrossings(roads));
  const grids = Object.entries(data.streetGrids);
  return {
    points: [
      ...points.flatMap(({ name, position, tags }) => (tags ? [{ position, tags: { name, ...tags } }] : [])),
      ...buildGates(roads),
      ...buildFords(roads, lines),
      ...grids.flatMap(([townName, grid]) =>
        buildStreets(grid).flatMap((street) => buildAddresses(townName, grid, street)),
      ),
    ],
    lines: [
      ...lines.flatMap((line) => (isLandRoad(line) ? splitIntoWays(line) : [line])),
      ...buildAreas(data, points),
      ...grids.map(([, grid]) => buildTownOutline(grid)),
      ...shorelines,
      ...streams,
    ],
    sampleHeight,
  };
}
