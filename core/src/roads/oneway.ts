import { hasTag, type OsmTags } from './tags';

export function isRoundabout({ tags }: { tags: OsmTags }): boolean {
  return hasTag(tags, 'junction', ['roundabout', 'circular']);
}

/** 1 when a car may drive only in the direction of the way, -1 when only against it, and 0 for both. */
export function getOnewaySign({ tags, highway }: { tags: OsmTags; highway: string }): number {
  const isImplied = highway === 'motorway' || isRoundabout({ tags });
  const oneway =
    tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? (isImplied ? 'yes' : 'no');
  return Number(['yes', 'true', '1'].includes(oneway)) - Number(['-1', 'reverse'].includes(oneway));
}
