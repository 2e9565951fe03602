import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import {
  BLOCK_ENTITY_COUNT,
  ENTITY_TYPES,
  type OsmEntity,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  UNITS_PER_DEGREE,
} from './types';

// Field numbers follow fileformat.proto and osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

type InternString = (text: string) => number;

function encodeMessage(writeFields: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeDenseNodes(nodes: OsmNode[], internString: InternString): Uint8Array {
  return encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, encodeDeltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
    pbf.writePackedSVarint(9, encodeDeltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(internString), 0]),
    );
  });
}

function encodeWayOrRelation(entity: OsmWay | OsmRelation, internString: InternString): Uint8Array {
  return encodeMessage((pbf) => {
    pbf.writeVarintField(1, entity.id);
    pbf.writePackedVarint(2, Object.keys(entity.tags).map(internString));
    pbf.writePackedVarint(3, Object.values(entity.tags).map(internString));
    if (entity.type === 'way') return pbf.writePackedSVarint(8, encodeDeltas(entity.nodeIds));
    pbf.writePackedVarint(
      8,
      entity.members.map(({ role }) => internString(role)),
    );
    pbf.writePackedSVarint(9, encodeDeltas(entity.members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      entity.members.map(({ type }) => ENTITY_TYPES.indexOf(type)),
    );
  });
}

function encodeFileBlock(blockType: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, blockType);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** `entities` are all of one type. */
function encodeDataBlock(entities: OsmEntity[]): Buffer {
  const stringIndexes = new Map<string, number>();
  const internString: InternString = (text) => {
    // Index 0 is reserved as the delimiter of dense node tags.
    const index = stringIndexes.get(text) ?? stringIndexes.size + 1;
    stringIndexes.set(text, index);
    return index;
  };
  const group = encodeMessage((pbf) => {
    const nodes = entities.filter((entity) => entity.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, encodeDenseNodes(nodes, internString));
    for (const entity of entities) {
      if (entity.type === 'node') continue;
      pbf.writeBytesField(entity.type === 'way' ? 3 : 4, encodeWayOrRelation(entity, internString));
    }
  });
  const stringTable = encodeMessage((pbf) => {
    for (const text of ['', ...stringIndexes.keys()]) pbf.writeStringField(1, text);
  });
  const content = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', content);
}

async function* encodeFile(entities: Iterable<OsmEntity> | AsyncIterable<OsmEntity>): AsyncGenerator<Buffer> {
  const header = encodeMessage((pbf) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
  });
  yield encodeFileBlock('OSMHeader', header);
  let pending: OsmEntity[] = [];
  for await (const entity of entities) {
    // Blocks have one entity fewer than a full one, because the importer treats a full last block as truncation.
    if (pending[0] && (pending[0].type !== entity.type || pending.length === BLOCK_ENTITY_COUNT - 1)) {
      yield encodeDataBlock(pending);
      pending = [];
    }
    pending.push(entity);
  }
  if (pending.length > 0) yield encodeDataBlock(pending);
}

/**
 * Streams `entities` to an OSM PBF file in the order given. The importer accepts any order; Valhalla
 * requires nodes, then ways, then relations, each by ascending id.
 */
export async function writeOsmPbf(
  filePath: string,
  entities: Iterable<OsmEntity> | AsyncIterable<OsmEntity>,
): Promise<void> {
  await pipeline(encodeFile(entities), createWriteStream(filePath));
}
