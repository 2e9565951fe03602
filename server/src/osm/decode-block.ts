import type { OsmTags } from '@saltbush/core/roads/tags';
import { PbfReader } from 'pbf';
import {
  ENTITY_TYPES,
  type OsmEntityType,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  UNITS_PER_DEGREE,
} from './types';

// Field numbers follow osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

export interface OsmBlock {
  /** Every node, as parallel columns in units of 1e-7 degrees, so that an untagged node needs no object. */
  nodeColumns: { ids: number[]; lats: number[]; lons: number[] };
  taggedNodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
  /** Set whether or not those types were decoded. */
  wayCount: number;
  relationCount: number;
  hasNodes: boolean;
}

interface BlockHeader {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;

/** PostgreSQL cannot store U+0000. */
function readText(pbf: PbfReader): string {
  return pbf.readString().replaceAll('\0', '');
}

function decodeHeader(content: Uint8Array): BlockHeader {
  const header: BlockHeader = { strings: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  return new PbfReader(content).readFields((field, _header, pbf) => {
    if (field === 1) pbf.readMessage(() => void header.strings.push(readText(pbf)), null);
    else if (field === 2) header.groups.push(pbf.readBytes());
    else if (field === 17) header.granularity = pbf.readVarint();
    else if (field === 19) header.latOffset = pbf.readVarint(true);
    else if (field === 20) header.lonOffset = pbf.readVarint(true);
  }, header);
}

function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index]! += values[index - 1]!;
  return values;
}

/** Reads the fields that Node, Way and Relation share, and passes the others to `readOtherField`. */
function readTags(
  pbf: PbfReader,
  { strings }: BlockHeader,
  readOtherField: (field: number) => void,
): OsmTags {
  const keys: number[] = [];
  const values: number[] = [];
  pbf.readMessage((field) => {
    if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else readOtherField(field);
  }, null);
  const tags: Record<string, string> = {};
  keys.forEach((key, index) => (tags[strings[key]!] = strings[values[index]!]!));
  return tags;
}

function readWay(pbf: PbfReader, header: BlockHeader): OsmWay {
  let id = 0;
  let nodeIds: number[] = [];
  const tags = readTags(pbf, header, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 8) nodeIds = readDeltas(pbf);
  });
  return { type: 'way', id, nodeIds, tags };
}

function readRelation(pbf: PbfReader, header: BlockHeader): OsmRelation {
  let id = 0;
  let refs: number[] = [];
  const roles: number[] = [];
  const types: number[] = [];
  const tags = readTags(pbf, header, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 8) pbf.readPackedVarint(roles);
    else if (field === 9) refs = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(types);
  });
  const members = refs.map((ref, index) => ({
    type: ENTITY_TYPES[types[index]!]!,
    ref,
    role: header.strings[roles[index]!]!,
  }));
  return { type: 'relation', id, members, tags };
}

function appendNode(
  block: OsmBlock,
  header: BlockHeader,
  id: number,
  rawLat: number,
  rawLon: number,
  tags: OsmTags | null,
): void {
  const lat = Math.round((header.latOffset + header.granularity * rawLat) / NANODEGREES_PER_UNIT);
  const lon = Math.round((header.lonOffset + header.granularity * rawLon) / NANODEGREES_PER_UNIT);
  block.nodeColumns.ids.push(id);
  block.nodeColumns.lats.push(lat);
  block.nodeColumns.lons.push(lon);
  if (tags)
    block.taggedNodes.push({
      type: 'node',
      id,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      tags,
    });
}

function readPlainNode(pbf: PbfReader, header: BlockHeader, block: OsmBlock): void {
  let [id, lat, lon] = [0, 0, 0];
  const tags = readTags(pbf, header, (field) => {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 8) lat = pbf.readSVarint();
    else if (field === 9) lon = pbf.readSVarint();
  });
  appendNode(block, header, id, lat, lon, Object.keys(tags).length > 0 ? tags : null);
}

function readDenseNodes(pbf: PbfReader, header: BlockHeader, block: OsmBlock): void {
  const columns: Record<'ids' | 'lats' | 'lons' | 'tags', number[]> = {
    ids: [],
    lats: [],
    lons: [],
    tags: [],
  };
  pbf.readMessage((field) => {
    if (field === 1) columns.ids = readDeltas(pbf);
    else if (field === 8) columns.lats = readDeltas(pbf);
    else if (field === 9) columns.lons = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(columns.tags);
  }, null);
  let tagOffset = 0;
  columns.ids.forEach((id, index) => {
    let tags: Record<string, string> | null = null;
    for (; columns.tags[tagOffset]; tagOffset += 2) {
      tags ??= {};
      tags[header.strings[columns.tags[tagOffset]!]!] = header.strings[columns.tags[tagOffset + 1]!]!;
    }
    tagOffset++;
    appendNode(block, header, id, columns.lats[index]!, columns.lons[index]!, tags);
  });
}

/** Decodes the entities of `types` in one PrimitiveBlock. */
export function decodeBlock(content: Uint8Array, types: readonly OsmEntityType[]): OsmBlock {
  const header = decodeHeader(content);
  const block: OsmBlock = {
    nodeColumns: { ids: [], lats: [], lons: [] },
    taggedNodes: [],
    ways: [],
    relations: [],
    wayCount: 0,
    relationCount: 0,
    hasNodes: false,
  };
  for (const group of header.groups) {
    new PbfReader(group).readFields((field, _block, pbf) => {
      if (field === 1 || field === 2) block.hasNodes = true;
      if (field === 3) block.wayCount++;
      if (field === 4) block.relationCount++;
      if (field === 1 && types.includes('node')) readPlainNode(pbf, header, block);
      else if (field === 2 && types.includes('node')) readDenseNodes(pbf, header, block);
      else if (field === 3 && types.includes('way')) block.ways.push(readWay(pbf, header));
      else if (field === 4 && types.includes('relation')) block.relations.push(readRelation(pbf, header));
    }, block);
  }
  return block;
}
