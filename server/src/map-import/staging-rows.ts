import type { Position } from '@saltbush/core/api/common';
import { classifyRoad } from '@saltbush/core/roads/classify';
import { hasTag } from '@saltbush/core/roads/tags';
import { OperatorError } from '../operator-error';
import { getOpenSeasonTags, parseSeasonalAccess } from '../osm/conditional-access';
import type { NodeIndex } from '../osm/node-index';
import { formatOsmId, type OsmEntity, type OsmNode, type OsmRelation, type OsmWay } from '../osm/types';
import { classifyFeature, type FeatureClass } from './classify-features';
import type { CopyRow } from './import-session';

// Each function returns the rows, possibly none, that one entity adds to a table of sql/staging.sql.

/** Little-endian EWKB: a LineString with SRID 4326. */
const LINE_HEADER_HEX = '0102000020e6100000';

/** Hexadecimal EWKB, which is several times faster to write and to parse than decimal text. */
function encodeLine(positions: Position[]): string {
  const bytes = Buffer.allocUnsafe(4 + 16 * positions.length);
  let offset = bytes.writeUInt32LE(positions.length);
  for (const [lon, lat] of positions) offset = bytes.writeDoubleLE(lat, bytes.writeDoubleLE(lon, offset));
  return LINE_HEADER_HEX + bytes.toString('hex');
}

/**
 * The longest run of the way's nodes that the file holds. Joining the runs of a clipped way would invent
 * a road across the gap.
 */
function resolveLine(way: OsmWay, nodeIndex: NodeIndex): { nodeIds: number[]; geometry: string } | null {
  const positions = way.nodeIds.map((id) => nodeIndex.getPosition(id));
  let [start, end, runStart] = [0, 0, 0];
  positions.forEach((position, index) => {
    if (!position) runStart = index + 1;
    else if (index + 1 - runStart > end - start) [start, end] = [runStart, index + 1];
  });
  if (end - start < 2) return null;
  return {
    nodeIds: way.nodeIds.slice(start, end),
    geometry: encodeLine(positions.slice(start, end) as Position[]),
  };
}

function checkPositiveId({ type, id }: OsmEntity): void {
  if (id < 0)
    throw new OperatorError(`The ${type} id ${id} is negative. Run "osmium renumber" on the file first.`);
}

function createFeatureColumns(entity: OsmEntity, { role, kind, attributes }: FeatureClass): CopyRow {
  checkPositiveId(entity);
  const tags = role === 'area' || role === 'line' ? null : entity.tags;
  return [formatOsmId(entity), role, kind, entity.tags.name?.trim() || null, tags, attributes];
}

export function classifyWay({ tags, nodeIds }: OsmWay): FeatureClass[] {
  return classifyFeature(tags, nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1) ? 'area' : 'line');
}

export function classifyRelation({ tags }: OsmRelation): FeatureClass[] {
  if (!hasTag(tags, 'type', ['multipolygon', 'boundary'])) return [];
  return classifyFeature(tags, 'area').filter(({ role }) => role !== 'line');
}

export function listMemberWayIds({ members }: OsmRelation, roles = ['outer', 'inner', '']): number[] {
  return members.filter(({ type, role }) => type === 'way' && roles.includes(role)).map(({ ref }) => ref);
}

export function createNodeFeatureRows(node: OsmNode): CopyRow[] {
  return classifyFeature(node.tags, 'point').map((featureClass) => [
    ...createFeatureColumns(node, featureClass),
    `SRID=4326;POINT(${node.lon} ${node.lat})`,
  ]);
}

export function createWayFeatureRows(way: OsmWay, nodeIndex: NodeIndex): CopyRow[] {
  const classes = classifyWay(way);
  const line = classes.length > 0 && resolveLine(way, nodeIndex);
  return line
    ? classes.map((featureClass) => [...createFeatureColumns(way, featureClass), line.geometry])
    : [];
}

export function createMemberWayRows(way: OsmWay, nodeIndex: NodeIndex): CopyRow[] {
  const line = resolveLine(way, nodeIndex);
  return line ? [[way.id, line.geometry]] : [];
}

export function createRoadRows(way: OsmWay, nodeIndex: NodeIndex): CopyRow[] {
  const { id, tags } = way;
  const road = classifyRoad(tags.highway ? getOpenSeasonTags(tags) : tags, false);
  const line = road && resolveLine(way, nodeIndex);
  if (!line) return [];
  checkPositiveId(way);
  const names = [tags.name?.trim() || null, tags.ref?.trim() || null];
  const surfaces = [road.surface, classifyRoad(tags, true)?.surface, road.isSurfaceInferred];
  const shape = [`{${line.nodeIds.join()}}`, line.geometry];
  const access = [road.access, parseSeasonalAccess(tags)];
  return [[id, ...names, road.highway, ...surfaces, road.difficulty, ...access, tags, ...shape]];
}

export function createRelationRows(relation: OsmRelation): CopyRow[] {
  return classifyRelation(relation).map((featureClass) => [
    ...createFeatureColumns(relation, featureClass),
    `{${listMemberWayIds(relation).join()}}`,
    `{${listMemberWayIds(relation, ['inner']).join()}}`,
  ]);
}

export function createRestrictionRows({ id, tags, members }: OsmRelation): CopyRow[] {
  const isRestriction =
    tags.type?.startsWith('restriction') && members.every(({ type }) => type !== 'relation');
  return isRestriction ? [[id, tags, members]] : [];
}
