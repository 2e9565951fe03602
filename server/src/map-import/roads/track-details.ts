import polyline from '@mapbox/polyline';
import type { LatLon } from '@saltbush/core/api/common';
import type { TrackCamp, TrackEnd, TrackObstruction, TrackProfile } from '@saltbush/core/api/tracks';
import { formatOffset } from '@saltbush/core/format/coordinates';
import { toPosition } from '@saltbush/core/geo/distance';
import { listLineSteps, projectOntoStep } from '@saltbush/core/geo/line-steps';
import type { MapVersion } from '../../map-data/versions';
import { type Point, ProjectedLine, unprojectPoint } from '../../road-network/projected-line';
import type { NetworkTrack } from '../../road-network/road-network';
import { readElevations } from '../../terrain/elevation';
import type { CopyRow } from '../import-session';
import type { PointIndex } from './point-index';
import { getClassRule } from './road-classes';
import type { RoadHierarchy } from './road-hierarchy';
import { listSpans, type Stroke } from './strokes';

const MIN_PROFILE_LENGTH_M = { named: 300, unnamed: 1_000 };
/** The main line of a dual carriageway is half of its length. A smaller share would misrepresent the track. */
const MIN_MAIN_LINE_FRACTION = 0.4;
const CAMP_RADIUS_M = 1_000;
const ELEVATION_INTERVAL_M = 200;
const MAX_ELEVATION_INTERVAL_COUNT = 80;
const STEERING_INTERVAL_M = 2_000;
const STEERING_INTERVAL_COUNTS = { min: 3, max: 12 };
/** Keeps an end point off the road or gate that the track meets. */
const STEERING_END_INSET_M = 15;

export type Town = Point & LatLon & { name: string };
export type Camp = Point & LatLon & Omit<TrackCamp, 'distanceM'>;

interface Surroundings {
  map: MapVersion;
  towns: PointIndex<Town>;
  camps: PointIndex<Camp>;
}

/** Describes the track end at the start of `arc`, which points into the main line of its track. */
function describeEnd(
  { network, openEdges, firstZooms }: RoadHierarchy,
  towns: PointIndex<Town>,
  arc: number,
): TrackEnd {
  const node = network.startNodes[arc]!;
  const { track } = network.ways[arc >> 1]!;
  const point = network.getArcPoint(arc);
  const town = track.name === null ? undefined : towns.findNearest(point);
  const locality = town && `${formatOffset(town, unprojectPoint(point))} of ${town.name}`;
  if (network.blockedNodes[node]) return { kind: 'locked_gate', locality };

  const edges = network.listArcs(node).flatMap((other) => (other === arc ? [] : other >> 1));
  const rankEdge = (edge: number): number => {
    const other = network.ways[edge]!.track;
    return (
      firstZooms[edge]! +
      getClassRule(network.ways[edge]!).ruralZoom +
      (other.name === null ? 20 : 0) +
      (other === track ? 40 : 0)
    );
  };
  const [edge] = edges
    .filter((other) => openEdges[other])
    .sort((first, second) => rankEdge(first) - rankEdge(second));
  if (edge === undefined) return { kind: edges.length > 0 ? 'private_road' : 'dead_end', locality };
  const way = network.ways[edge]!;
  return { kind: 'road', road: { id: way.track.id, name: way.track.name, surface: way.surface }, locality };
}

function listCamps(camps: PointIndex<Camp>, points: Point[], lengthM: number): TrackCamp[] {
  // A projected unit is at least half a metre anywhere in Australia.
  const candidates = camps.listAround(points, 2 * CAMP_RADIUS_M);
  const steps =
    candidates.length > 0 ? listLineSteps(points.map(unprojectPoint).map(toPosition), lengthM) : [];
  return candidates
    .flatMap((camp) => {
      let nearest = { offsetM: Infinity, distanceM: 0 };
      for (const step of steps) {
        const { fraction, offsetM } = projectOntoStep(camp, step.from, step.to);
        if (offsetM < nearest.offsetM)
          nearest = { offsetM, distanceM: Math.round(step.startM + fraction * step.lengthM) };
      }
      const { id, name, category } = camp;
      return nearest.offsetM <= CAMP_RADIUS_M ? { id, name, category, distanceM: nearest.distanceM } : [];
    })
    .sort((first, second) => first.distanceM - second.distanceM || first.id.localeCompare(second.id));
}

/** Empty unless the elevation data covers the whole line. */
async function sampleElevations(map: MapVersion, points: Point[], lengthM: number): Promise<number[]> {
  const line = new ProjectedLine(points);
  const intervalCount = Math.min(MAX_ELEVATION_INTERVAL_COUNT, Math.ceil(lengthM / ELEVATION_INTERVAL_M));
  const positions = Array.from({ length: intervalCount + 1 }, (_value, index) =>
    toPosition(unprojectPoint(line.getPoint((line.length * index) / intervalCount))),
  );
  const elevationsM = await readElevations(map, positions);
  return elevationsM.every((elevationM) => elevationM !== null) ? elevationsM.map(Math.round) : [];
}

function encodeSteeringPoints(points: Point[], lengthM: number): string {
  const line = new ProjectedLine(points);
  const { min, max } = STEERING_INTERVAL_COUNTS;
  const intervalCount = Math.max(min, Math.min(max, Math.round(lengthM / STEERING_INTERVAL_M)));
  return polyline.encode(
    Array.from({ length: intervalCount + 1 }, (_value, index) => {
      const distanceM = STEERING_END_INSET_M + ((lengthM - 2 * STEERING_END_INSET_M) * index) / intervalCount;
      const { lat, lon } = unprojectPoint(line.getPoint((line.length * distanceM) / lengthM));
      return [lat, lon];
    }),
  );
}

/** The longest unbroken open part of each track that qualifies for a profile. */
function listMainLines({ network, openEdges, strokes }: RoadHierarchy): [NetworkTrack, Stroke][] {
  const mainLines = new Map<NetworkTrack, { arcs: Stroke; lengthM: number; openLengthM: number }>();
  const getMinLengthM = ({ name }: NetworkTrack): number =>
    MIN_PROFILE_LENGTH_M[name === null ? 'unnamed' : 'named'];
  for (const stroke of strokes) {
    if (!openEdges[stroke[0]! >> 1]) continue;
    const spans = listSpans(network, stroke, ({ track }) =>
      track.lengthM >= getMinLengthM(track) ? track : null,
    );
    for (const { key: track, arcs } of spans) {
      const lengthM = network.measureLengthM(arcs);
      const previous = mainLines.get(track);
      const longest = previous && previous.lengthM >= lengthM ? previous : { arcs, lengthM };
      mainLines.set(track, { ...longest, openLengthM: lengthM + (previous?.openLengthM ?? 0) });
    }
  }
  const isStreet = (arc: number): boolean =>
    network.ways[arc >> 1]!.isUrban && network.ways[arc >> 1]!.surface === 'sealed';
  return [...mainLines].flatMap(([track, { arcs, lengthM, openLengthM }]): [NetworkTrack, Stroke][] =>
    lengthM >= Math.max(getMinLengthM(track), openLengthM * MIN_MAIN_LINE_FRACTION) && !arcs.every(isStreet)
      ? [[track, arcs]]
      : [],
  );
}

function sumObstructions({ network, obstructions }: RoadHierarchy): Map<NetworkTrack, TrackObstruction> {
  const totals = new Map<NetworkTrack, TrackObstruction>();
  for (const [edge, kind] of obstructions) {
    const { track } = network.ways[edge]!;
    const total = totals.get(track) ?? { kind, lengthM: 0 };
    totals.set(track, { ...total, lengthM: Math.round(total.lengthM + network.lengthsM[edge]!) });
  }
  return totals;
}

/** The rows of `track_details`. */
export async function* streamTrackDetailRows(
  hierarchy: RoadHierarchy,
  { map, towns, camps }: Surroundings,
): AsyncGenerator<CopyRow> {
  const { network } = hierarchy;
  const obstructions = sumObstructions(hierarchy);
  // Ordering by degree square reads each elevation grid about once.
  const mainLines = listMainLines(hierarchy)
    .map(([track, arcs]) => {
      const { lat, lon } = unprojectPoint(network.getArcPoint(arcs[0]!));
      return { track, arcs, square: Math.floor(lon) * 180 + Math.floor(lat) };
    })
    .sort((first, second) => first.square - second.square);
  for (const { track, arcs: strokeArcs } of mainLines) {
    const ends = [strokeArcs[0]!, strokeArcs.at(-1)! ^ 1].map((arc) => describeEnd(hierarchy, towns, arc));
    // A track is described from an end at which it can be entered.
    const isReversed = ends[0]!.kind !== 'road' && ends[1]!.kind === 'road';
    const arcs = isReversed ? strokeArcs.map((arc) => arc ^ 1).reverse() : strokeArcs;
    const points = network.listPoints(arcs);
    const lengthM = network.measureLengthM(arcs);
    const profile: TrackProfile = {
      ends: isReversed ? ends.reverse() : ends,
      surfaceRuns: listSpans(network, arcs, (way) => way.surface).map((run) => ({
        surface: run.key,
        distanceM: Math.round(network.measureLengthM(run.arcs)),
      })),
      elevationsM: map.metadata.terrainBbox ? await sampleElevations(map, points, lengthM) : [],
      steeringPolyline: encodeSteeringPoints(points, lengthM),
      camps: listCamps(camps, points, lengthM),
    };
    yield [track.id, obstructions.get(track), profile];
    obstructions.delete(track);
  }
  for (const [track, obstruction] of obstructions) yield [track.id, obstruction, null];
}
