import { WORLD_SIZE_PX } from '@saltbush/core/geo/mercator';
import { MAX_BASELINE_ZOOM, RENDERED_TILESETS } from '@saltbush/core/map-style/tilesets';
import simplify from 'simplify-js';
import {
  getPixelSize,
  measureSeparation,
  type Point,
  ProjectedLine,
} from '../../road-network/projected-line';
import type { CopyRow } from '../import-session';
import { type Label, LabelIndex, overlapsAny } from './label-index';
import { getClassRule, isArterial } from './road-classes';
import type { RoadHierarchy } from './road-hierarchy';
import { listSpans, type Stroke } from './strokes';

// Renderers drop a name where its line bends, ends or leaves the tile. So each name gets straight baselines of
// its own, for each zoom, beside the straightest parts of its road. Lengths below are in screen points.

const MAX_TILE_ZOOM = RENDERED_TILESETS.base.maxZoom;
const MIN_ZOOM = 4;
/** From this zoom a road is named even when it is shorter than its name. */
const DETAIL_ZOOM = 11;
const MIN_ROAD_LENGTH_PX = { overview: 70, detail: 6 };
/** Below the width of a phone, so that one name is always in view. */
const SPACING_PX = 270;
const MIN_SEPARATION_PX = 150;
const CANDIDATE_SHIFTS_PX = [0, -20, 20, -40, 40, -60, 60, -85, 85, -110, 110];
const CLEARANCE_PX = 9;
const HALF_HEIGHT_PX = { name: 7.5, marker: 16 };
/** A marker's name wraps at about this width, to its right. */
const MAX_MARKER_NAME_PX = 95;
/** A name overlaps a wider bend, because further out it would seem to belong to another road. */
const MAX_AVOIDED_BEND_PX = 14;
/** A renderer requires the baseline to hold the name at its largest text size. */
const CHARACTER_WIDTH_PX = { drawn: 6.3, reserved: 11 };

/** A town or POI, which the renderer places before any road name. */
export interface Marker extends Point {
  minZoom: number;
  nameLength: number;
}

interface NamedSpan {
  name: string;
  arcs: Stroke;
  lengthM: number;
}

interface Baseline extends Label {
  /** Lower is better: how far the road departs from it, and how far it is from its even spacing. */
  cost: number;
}

/** The baselines above and below `line` around `offset`. Near an end of the line they extend past it. */
function fitBaselines(line: ProjectedLine, offset: number, roadName: string, pixelSize: number): Baseline[] {
  const halfHeight = HALF_HEIGHT_PX.name * pixelSize;
  const halfTextWidth = (roadName.length * CHARACTER_WIDTH_PX.drawn * pixelSize) / 2;
  const start = Math.max(0, Math.min(offset - halfTextWidth, line.length - halfTextWidth));
  const end = Math.min(line.length, Math.max(offset + halfTextWidth, halfTextWidth));
  const overhang = offset - (start + end) / 2;
  if (Math.abs(overhang) > halfTextWidth) return [];
  const from = line.getPoint(start);
  const to = line.getPoint(end);
  const chordLength = measureSeparation(from, to);
  const direction =
    chordLength > 0 ? { x: (to.x - from.x) / chordLength, y: (to.y - from.y) / chordLength } : { x: 1, y: 0 };
  const vertices = line.listVerticesBetween(start, end);
  return [1, -1].map((side) => {
    const bend = vertices.reduce(
      (max, { x, y }) => Math.max(max, side * (direction.x * (y - from.y) - direction.y * (x - from.x))),
      0,
    );
    const shift = side * (Math.min(bend, MAX_AVOIDED_BEND_PX * pixelSize) + CLEARANCE_PX * pixelSize);
    const center = {
      x: (from.x + to.x) / 2 + direction.x * overhang - direction.y * shift,
      y: (from.y + to.y) / 2 + direction.y * overhang + direction.x * shift,
    };
    const isBelow = side * direction.x < 0;
    const cost = bend + (end - start - chordLength) + Math.abs(overhang) / 2 + (isBelow ? 3 * pixelSize : 0);
    return {
      center,
      direction,
      halfLength: Math.max(pixelSize, halfTextWidth - halfHeight / 2),
      halfHeight,
      roadName,
      cost,
    };
  });
}

/** The best baseline near `offset`; `isCrowded` when every one overlaps a label. Null where the name is already shown. */
function chooseBaseline(
  line: ProjectedLine,
  offset: number,
  name: string,
  { index, pixelSize }: { index: LabelIndex; pixelSize: number },
): { baseline: Baseline; isCrowded: boolean } | null {
  const point = line.getPoint(offset);
  const labels = index.listNear(point);
  const sameNameLabels = labels.filter(({ roadName }) => roadName === name);
  const candidates: Baseline[] = [];
  for (const shiftPx of CANDIDATE_SHIFTS_PX) {
    for (const baseline of fitBaselines(line, offset + shiftPx * pixelSize, name, pixelSize)) {
      if (
        sameNameLabels.some(
          ({ center }) => measureSeparation(center, baseline.center) < MIN_SEPARATION_PX * pixelSize,
        )
      )
        continue;
      if (baseline.cost < 3 * pixelSize && !overlapsAny(baseline, labels))
        return { baseline, isCrowded: false };
      baseline.cost += (shiftPx / 15) ** 2 * pixelSize;
      candidates.push(baseline);
    }
  }
  candidates.sort((first, second) => first.cost - second.cost);
  const clearBaseline = candidates.find((baseline) => !overlapsAny(baseline, labels));
  const baseline = clearBaseline ?? candidates[0];
  return baseline ? { baseline, isCrowded: !clearBaseline } : null;
}

/** The edge at `fraction` of the length of `span`. */
function findEdgeAt({ network }: RoadHierarchy, { arcs, lengthM }: NamedSpan, fraction: number): number {
  let remainingM = lengthM * fraction;
  return (arcs.find((arc) => (remainingM -= network.lengthsM[arc >> 1]!) <= 0) ?? arcs[0]!) >> 1;
}

function formatBaseline({ center, direction }: Label, halfLength: number): string {
  const ends = [-halfLength, halfLength].map(
    (distance) =>
      `${Math.round(center.x + direction.x * distance)} ${Math.round(center.y + direction.y * distance)}`,
  );
  return `(${ends.join()})`;
}

/** Adds the baselines of `span` to `index`, and returns one `tile_features` row for each tile and appearance. */
function placeName(hierarchy: RoadHierarchy, span: NamedSpan, zoom: number, index: LabelIndex): CopyRow[] {
  const { network, openEdges, throughEdges, firstZooms } = hierarchy;
  const { name } = span;
  const pixelSize = getPixelSize(zoom);
  const tileZoom = Math.min(zoom, MAX_TILE_ZOOM);
  const tileSize = getPixelSize(tileZoom) * WORLD_SIZE_PX;
  const line = new ProjectedLine(simplify(network.listPoints(span.arcs), 3 * pixelSize));
  const count = Math.max(1, Math.round(line.length / pixelSize / SPACING_PX + 0.2));
  const groups = new Map<string, { properties: object; lines: string[] }>();
  for (let fraction = 0.5 / count; fraction < 1; fraction += 1 / count) {
    const edge = findEdgeAt(hierarchy, span, fraction);
    const way = network.ways[edge]!;
    // Past the last tile zoom, the renderer names urban roads along their own lines.
    if (firstZooms[edge]! > zoom || (zoom > MAX_TILE_ZOOM && way.isUrban)) continue;
    const choice = chooseBaseline(line, line.length * fraction, name, { index, pixelSize });
    if (!choice) continue;
    const { baseline, isCrowded } = choice;
    if (!isCrowded) index.addLabel(baseline);
    const properties = {
      name,
      zoom,
      trackId: way.track.id,
      class: getClassRule(way).roadClass,
      surface: way.surface,
      isPrivate: openEdges[edge] ? undefined : true,
      isThrough: throughEdges[edge] ? true : undefined,
      isCrowded: isCrowded || undefined,
    };
    const key = [
      Math.floor(baseline.center.x / tileSize),
      Math.floor(baseline.center.y / tileSize),
      way.surface,
      isCrowded,
    ].join();
    const group = groups.get(key) ?? { properties, lines: [] };
    group.lines.push(
      formatBaseline(baseline, ((name.length + 2) * CHARACTER_WIDTH_PX.reserved * pixelSize) / 2),
    );
    groups.set(key, group);
  }
  return [...groups.values()].map(({ properties, lines }) => [
    'road_names',
    tileZoom,
    tileZoom,
    properties,
    `SRID=3857;MULTILINESTRING(${lines.join()})`,
  ]);
}

/** The `tile_features` rows that name rural and arterial roads. Through roads are placed first, then open roads by length. */
export function* listRoadNameRows(hierarchy: RoadHierarchy, markers: readonly Marker[]): Generator<CopyRow> {
  const { network, strokes, openEdges, throughEdges } = hierarchy;
  const spans: (NamedSpan & { priority: number })[] = [];
  for (const stroke of strokes) {
    for (const { key: name, arcs } of listSpans(network, stroke, (way) =>
      !way.isUrban || isArterial(way) ? way.track.name : null,
    )) {
      const edge = arcs[arcs.length >> 1]! >> 1;
      spans.push({
        name,
        arcs,
        lengthM: network.measureLengthM(arcs),
        priority: openEdges[edge]! + throughEdges[edge]!,
      });
    }
  }
  spans.sort((first, second) => second.priority - first.priority || second.lengthM - first.lengthM);

  for (let zoom = MIN_ZOOM; zoom <= MAX_BASELINE_ZOOM; zoom++) {
    const pixelSize = getPixelSize(zoom);
    const index = new LabelIndex(SPACING_PX * pixelSize);
    for (const { x, y, nameLength } of markers.filter(({ minZoom }) => minZoom <= zoom)) {
      const halfLength =
        (Math.min(MAX_MARKER_NAME_PX, nameLength * CHARACTER_WIDTH_PX.drawn) * pixelSize) / 2;
      index.addLabel({
        center: { x: x + halfLength, y },
        direction: { x: 1, y: 0 },
        halfLength,
        halfHeight: HALF_HEIGHT_PX.marker * pixelSize,
      });
    }
    for (const span of spans) {
      const roadLengthM = Math.max(span.lengthM, network.ways[span.arcs[0]! >> 1]!.track.lengthM);
      const meetsMinLength = zoom >= DETAIL_ZOOM || roadLengthM >= MIN_ROAD_LENGTH_PX.overview * pixelSize;
      if (meetsMinLength && span.lengthM >= MIN_ROAD_LENGTH_PX.detail * pixelSize)
        yield* placeName(hierarchy, span, zoom, index);
    }
  }
}
