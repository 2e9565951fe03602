import type { Position } from '@saltbush/core/api/common';
import { intersectsZones, type PrivacyZone } from '@saltbush/core/sharing/privacy-zones';
import { listVisibleParts, type VisiblePart } from '@saltbush/core/sharing/redact-tracks';
import type { SectionDetail, TrackSection } from '@saltbush/core/trips/track-sections';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { type BlockKey, type BlockRow, findTrackBlock, listBlockKeys } from './repository';

/** A million noisy points take about 30 MB. */
const BLOCK_CACHE_BYTES = 150_000_000;
const PART_CACHE_BYTES = 40_000_000;
/** A section's outline and profiles. */
const SECTION_BYTES = 12_000;
const VERTEX_BYTES = 2 * Float64Array.BYTES_PER_ELEMENT;

/** By block version. */
const blockCache = new LRUCache<string, BlockRow>({
  maxSize: BLOCK_CACHE_BYTES,
  sizeCalculation: ({ encodedPoints, summary }) =>
    encodedPoints.length + measureSectionBytes(summary.sections),
});

/** By block version and the zones that touch the block. */
const partCache = new LRUCache<string, VisiblePart[]>({
  maxSize: PART_CACHE_BYTES,
  sizeCalculation: (parts) => SECTION_BYTES + measureSectionBytes(parts.flatMap(({ sections }) => sections)),
});

function measureSectionBytes(sections: TrackSection[]): number {
  const vertexCount = sections
    .flatMap(({ outline }) => outline.vertexCounts)
    .reduce((sum, count) => sum + count, 0);
  return sections.length * SECTION_BYTES + vertexCount * VERTEX_BYTES;
}

function unpackPairs<Item>(
  values: Float64Array,
  createItem: (first: number, second: number) => Item,
): Item[] {
  return Array.from({ length: values.length / 2 }, (_value, index) =>
    createItem(values[2 * index]!, values[2 * index + 1]!),
  );
}

/** A detail in typed arrays, outside the JavaScript heap. A view unpacks only the level that it draws. */
class PackedDetail implements SectionDetail {
  private readonly coordinates: Float64Array;
  private readonly samples: Float64Array;

  constructor({ positions, profile }: SectionDetail) {
    this.coordinates = new Float64Array(positions.flat());
    this.samples = new Float64Array(profile.flatMap(({ distanceM, elevationM }) => [distanceM, elevationM]));
  }

  get positions(): Position[] {
    return unpackPairs(this.coordinates, (lon, lat) => [lon, lat]);
  }

  get profile(): SectionDetail['profile'] {
    return unpackPairs(this.samples, (distanceM, elevationM) => ({ distanceM, elevationM }));
  }
}

function packSections<Owner extends { sections: TrackSection[] }>(owner: Owner): Owner {
  const sections = owner.sections.map(({ outline, details }) => ({
    outline,
    details: details.map((detail) => new PackedDetail(detail)),
  }));
  return { ...owner, sections };
}

/** The block may be newer than `key`, or purged since `key` was read. */
async function loadBlock(database: Database, key: BlockKey): Promise<BlockRow | undefined> {
  const row = await findTrackBlock(database, key);
  const block = row && { ...row, summary: packSections(row.summary) };
  if (block) blockCache.set(block.version, block);
  return block;
}

/** Reads only the blocks that are new or changed, one at a time so that a long trip never blocks the event loop. */
export async function loadTrackBlocks(database: Database, tripId: string): Promise<BlockRow[]> {
  const blocks: BlockRow[] = [];
  for (const key of await listBlockKeys(database, tripId)) {
    const block = blockCache.get(key.version) ?? (await loadBlock(database, key));
    if (block) blocks.push(block);
  }
  return blocks;
}

/** `listVisibleParts`, decoding a block only when a zone touches it, and then once. */
export function getVisibleParts(block: BlockRow, zones: readonly PrivacyZone[]): VisiblePart[] {
  const touchingZones = zones.filter((zone) => intersectsZones(block.bbox, [zone]));
  if (touchingZones.length === 0) return [{ start: 0, sections: block.summary.sections }];
  const key = [block.version, ...touchingZones.flatMap(({ lat, lon }) => [lat, lon])].join();
  const parts = partCache.get(key) ?? listVisibleParts(block, touchingZones).map(packSections);
  partCache.set(key, parts);
  return parts;
}
