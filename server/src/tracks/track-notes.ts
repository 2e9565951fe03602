import { formatCount } from '@saltbush/core/format/units';
import { classifyAccess, isFloodProne, isFord } from '@saltbush/core/roads/access';
import { formatDateRange, parseSeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import type { OsmTags } from '@saltbush/core/roads/tags';

export interface TrackHazards {
  wayTags: OsmTags[];
  /** Of the fords and unlocked gates on the track. */
  nodeTags: OsmTags[];
  blockingBarrierCount: number;
  fordCount: number;
}

/** What a driver must know about any part of a track, most restrictive first. */
export function composeTrackNotes({
  wayTags,
  nodeTags,
  blockingBarrierCount,
  fordCount,
}: TrackHazards): string[] {
  const seasons = [...wayTags, ...nodeTags].map(parseSeasonalAccess);
  const closures = seasons.flatMap((season) => season.closures);
  const crossingCount = fordCount + wayTags.filter(isFord).length;
  const notes = [
    ...closures.map((range) => `Closed every year, ${formatDateRange(range)}`),
    ...seasons.flatMap((season) => season.unparsedConditions).map((rule) => `Restricted at times (${rule})`),
    closures.length === 0 && seasons.some((season) => season.isSeasonal) && 'Seasonal: may close in the wet',
    blockingBarrierCount > 0 &&
      formatCount(blockingBarrierCount, 'locked gate or barrier', 'locked gates or barriers'),
    nodeTags.some((tags) => classifyAccess(tags) === 'permit') && 'A gate needs a permit',
    crossingCount > 0 && formatCount(crossingCount, 'water crossing'),
    wayTags.some(isFloodProne) && 'Prone to flooding',
  ];
  return [...new Set(notes.filter((note) => note !== false))];
}
