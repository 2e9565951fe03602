import type { Position } from '@saltbush/core/api/common';
import FlatQueue from 'flatqueue';
import { drawCurve } from '../map/curves';
import { createNearestFinder, type SeedLine } from '../map/network';
import { measureKm } from '../map/plane';
import { createGrid, fillGrid, getSamplePosition, type Grid, sampleGrid, visitNearLine } from './grid';
import { type Landform, sampleHillNoise } from './relief';

const DRAINAGE_CENTER: Position = [138.52, -31.7];
const SAMPLES_PER_DEGREE = 300;
const MIN_CATCHMENT_SAMPLES = 14;
/** The catchment that makes a stream has doubled at this distance from the centre, so the network fades out. */
const FADE_DISTANCE_KM = 38;
const MIN_STREAM_SAMPLES = 5;
/** Perturbs flow directions on a plain, where streams would otherwise be parallel. */
const UNDULATION_M = 9;
const TOWN_MOUND = { radiusKm: 1, heightM: 30 };
const STREAM_SHAPE = { roughness: 0.2, bendLengthKm: 4 };
const OUTLET = -1;
const UNVISITED = -2;

/** Priority-flood from the outlets. Sets each sample's downstream neighbour in `receivers`, and returns the samples downstream first. */
function routeFlow({ values, columnCount }: Grid, receivers: Int32Array): number[] {
  const queue = new FlatQueue<number>();
  receivers.forEach((receiver, index) => receiver === OUTLET && queue.push(index, values[index]!));
  const steps = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * columnCount + column));
  const order: number[] = [];
  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    order.push(index);
    for (const step of steps) {
      if (receivers[index + step] !== UNVISITED) continue;
      receivers[index + step] = index;
      queue.push(index + step, values[index + step]!);
    }
  }
  return order;
}

/** The outlets are the named creeks and the western and eastern edges. */
function markOutlets(grid: Grid, creeks: SeedLine[]): Int32Array {
  const receivers = new Int32Array(grid.values.length).map((_value, index) =>
    (index + 1) % grid.columnCount <= 1 ? OUTLET : UNVISITED,
  );
  for (const { positions } of creeks)
    visitNearLine(grid, positions, 0.25, ({ index }) => (receivers[index] = OUTLET));
  return receivers;
}

/** Derives the unnamed tributaries of `creeks` from the way that water would run off `landform`, around `towns`. */
export function traceStreams(
  { plain, relief }: Landform,
  creeks: SeedLine[],
  towns: Position[],
): Position[][] {
  const grid = fillGrid(
    createGrid(relief.bbox, SAMPLES_PER_DEGREE),
    (lon, lat) =>
      sampleGrid(plain, lon, lat) +
      sampleGrid(relief, lon, lat) +
      UNDULATION_M * sampleHillNoise(lon, lat, 25),
  );
  for (const town of towns)
    visitNearLine(
      grid,
      [town, town],
      TOWN_MOUND.radiusKm,
      ({ index }) => (grid.values[index]! += TOWN_MOUND.heightM),
    );
  const receivers = markOutlets(grid, creeks);
  const catchments = new Float32Array(receivers.length).fill(1);
  // The longest stream arriving at a sample continues through it, and the others end there.
  const streamsByEnd = new Map<number, number[]>();
  const streams: number[][] = [];
  for (const index of routeFlow(grid, receivers).reverse()) {
    const receiver = receivers[index]!;
    if (receiver === OUTLET) continue;
    catchments[receiver]! += catchments[index]!;
    if (catchments[index]! < MIN_CATCHMENT_SAMPLES) continue;
    const fade = 1 + (measureKm(DRAINAGE_CENTER, getSamplePosition(grid, index)) / FADE_DISTANCE_KM) ** 5;
    if (!streamsByEnd.has(index) && catchments[index]! < MIN_CATCHMENT_SAMPLES * fade) continue;
    const stream = streamsByEnd.get(index) ?? [index];
    if (stream.length === 1) streams.push(stream);
    stream.push(receiver);
    if (stream.length > (streamsByEnd.get(receiver)?.length ?? 0)) streamsByEnd.set(receiver, stream);
  }

  const findNearestCreek = createNearestFinder(creeks);
  const longStreams = streams.filter(({ length }) => length >= MIN_STREAM_SAMPLES);
  const confluences = new Set(longStreams.map((stream) => stream.at(-1)));
  function toVertex(index: number): Position {
    const position = getSamplePosition(grid, index);
    const creekPosition = receivers[index] === OUTLET ? findNearestCreek(position).position : position;
    return measureKm(position, creekPosition) < 1 ? creekPosition : position;
  }
  // Skipping samples hides the eight directions of the grid.
  return longStreams.map((stream) =>
    drawCurve(
      stream.filter((index, order) => order % 3 === 0 || confluences.has(index)).map(toVertex),
      STREAM_SHAPE,
    ),
  );
}
