import type { OsmTags } from '@saltbush/core/roads/tags';

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  nodeIds: readonly number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: OsmEntityType;
  ref: number;
  role: string;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: readonly OsmMember[];
  tags: OsmTags;
}

export type OsmEntity = OsmNode | OsmWay | OsmRelation;

/** Indexed by the PBF format's `MemberType`. */
export const ENTITY_TYPES = ['node', 'way', 'relation'] as const;
export type OsmEntityType = (typeof ENTITY_TYPES)[number];

/** OpenStreetMap stores coordinates as integer multiples of 1e-7 degrees. */
export const UNITS_PER_DEGREE = 1e7;
/** The number of entities in a full block, by the convention of Osmium and Osmosis. */
export const BLOCK_ENTITY_COUNT = 8000;

/** `n123`, `w45` or `r6` */
export function formatOsmId({ type, id }: Pick<OsmEntity, 'type' | 'id'>): string {
  return `${type[0]}${id}`;
}
