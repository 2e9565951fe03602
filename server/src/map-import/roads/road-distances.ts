import { RENDERED_TILESETS } from '@saltbush/core/map-style/tilesets';
import {
  getPixelSize,
  measureSeparation,
  type Point,
  ProjectedLine,
} from '../../road-network/projected-line';
import type { RoadNetwork } from '../../road-network/road-network';
import type { CopyRow } from '../import-session';
import type { PointIndex } from './point-index';
import type { RoadHierarchy } from './road-hierarchy';

/** The distances of the last zoom are reused at every higher one, where side tracks would fragment them. */
const ZOOMS = [5, 6, 7, 8, 9];
const MIN_LENGTH_PX = 60;
/** A town is measured to the nearest drawn node within this distance. */
const TOWN_RADIUS = 3_000;
const UNMEASURED_HIGHWAYS = new Set(['motorway', 'ferry']);
/** The `text-anchor` that puts a label below a road heading east, north-east, north and north-west. */
const TEXT_ANCHORS = ['top', 'top-left', 'left', 'top-right'];

/** The nodes around each town, nearest first. */
function listTownNodes({ network, firstZooms }: RoadHierarchy, towns: PointIndex<Point>): number[][] {
  const candidates = new Map<Point, { node: number; distance: number }[]>();
  const visitedNodes = new Uint8Array(network.nodeCount);
  for (let arc = 0; arc < 2 * network.edgeCount; arc++) {
    const node = network.startNodes[arc]!;
    if (visitedNodes[node] || firstZooms[arc >> 1]! > ZOOMS.at(-1)!) continue;
    visitedNodes[node] = 1;
    const point = network.getArcPoint(arc);
    for (const town of towns.listAround([point], TOWN_RADIUS)) {
      if (!candidates.has(town)) candidates.set(town, []);
      candidates.get(town)!.push({ node, distance: measureSeparation(town, point) });
    }
  }
  return [...candidates.values()].map((entries) =>
    entries.sort((first, second) => first.distance - second.distance).map(({ node }) => node),
  );
}

/** The runs of drawn arcs between towns, junctions and dead ends. */
function* listSections(
  network: RoadNetwork,
  drawnEdges: Uint8Array,
  townNodes: number[][],
): Generator<number[]> {
  const { startNodes } = network;
  const degrees = new Uint8Array(network.nodeCount);
  for (let arc = 0; arc < 2 * network.edgeCount; arc++) degrees[startNodes[arc]!]! += drawnEdges[arc >> 1]!;
  const townCenters = new Set(townNodes.map((nodes) => nodes.find((node) => degrees[node]! > 0)));
  const isBoundary = (node: number): boolean => degrees[node] !== 2 || townCenters.has(node);
  const remainingEdges = drawnEdges.slice();
  for (let firstArc = 0; firstArc < 2 * network.edgeCount; firstArc++) {
    if (!remainingEdges[firstArc >> 1] || !isBoundary(startNodes[firstArc]!)) continue;
    const arcs: number[] = [];
    let arc: number | undefined = firstArc;
    while (arc !== undefined) {
      arcs.push(arc);
      remainingEdges[arc >> 1] = 0;
      const node: number = startNodes[arc ^ 1]!;
      arc = isBoundary(node) ? undefined : network.listArcs(node).find((next) => remainingEdges[next >> 1]);
    }
    yield arcs;
  }
}

/** The `tile_features` rows of rural distances: a label midway along each section, and a marker at each end. */
export function* listDistanceRows(hierarchy: RoadHierarchy, towns: PointIndex<Point>): Generator<CopyRow> {
  const { network, openEdges, firstZooms } = hierarchy;
  const { ways } = network;
  const townNodes = listTownNodes(hierarchy, towns);
  for (const zoom of ZOOMS) {
    const maxZoom = zoom === ZOOMS.at(-1) ? RENDERED_TILESETS.base.maxZoom : zoom;
    const createRow = ({ x, y }: Point, properties: object): CopyRow => [
      'distances',
      zoom,
      maxZoom,
      properties,
      `SRID=3857;POINT(${x} ${y})`,
    ];
    const minLength = MIN_LENGTH_PX * getPixelSize(zoom);
    const drawnEdges = openEdges.map((isOpen, edge) => (firstZooms[edge]! <= zoom ? isOpen : 0));
    const markers = new Map<number, Point>();
    for (const arcs of listSections(network, drawnEdges, townNodes)) {
      const ruralLengthM = network.measureLengthM(
        arcs,
        (edge) => !ways[edge]!.isUrban && !UNMEASURED_HIGHWAYS.has(ways[edge]!.highway),
      );
      if (ruralLengthM < minLength) continue;
      const line = new ProjectedLine(network.listPoints(arcs));
      const from = line.getPoint((line.length - minLength / 2) / 2);
      const to = line.getPoint((line.length + minLength / 2) / 2);
      const anchor = TEXT_ANCHORS[Math.round(Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 4)) & 3];
      yield createRow(line.getPoint(line.length / 2), {
        distanceKm: Math.round(network.measureLengthM(arcs) / 1000),
        anchor,
      });
      for (const arc of [arcs[0]!, arcs.at(-1)! ^ 1])
        markers.set(network.startNodes[arc]!, network.getArcPoint(arc));
    }
    for (const point of markers.values()) yield createRow(point, {});
  }
}
