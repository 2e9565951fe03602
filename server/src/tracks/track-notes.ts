import { formatCount } from '@saltbush/core/format/units';
import { classifyAccess, isFloodProne, isFord, isUnlockedFence } from '@saltbush/core/roads/access';
import { formatDateRange, isAnnualRange, type SeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import type { OsmTags } from '@saltbush/core/roads/tags';

/** A closure with moving dates has one range for each year. */
const DATED_CLOSURE_COUNT = 2;

export interface TrackHazards {
  wayTags: OsmTags[];
  /** Of the fords and unlocked gates on the track. */
  nodeTags: OsmTags[];
  seasons: SeasonalAccess[];
  blockingBarrierCount: number;
  fordCount: number;
}

/** The user-facing notes for any part of a track, most restrictive first. */
export function composeTrackNotes({
  wayTags,
  nodeTags,
  seasons,
  blockingBarrierCount,
  fordCount,
}: TrackHazards): string[] {
  const closures = seasons.flatMap((season) =>
    season.closures.filter((range, index) => isAnnualRange(range) || index < DATED_CLOSURE_COUNT),
  );
  const crossingCount = fordCount + wayTags.filter(isFord).length;
  const notes = [
    ...closures.map(
      (range) => `Closed ${isAnnualRange(range) ? 'every year, ' : ''}${formatDateRange(range)}`,
    ),
    ...seasons.flatMap((season) => season.unparsedConditions).map((rule) => `Restricted at times (${rule})`),
    closures.length === 0 && seasons.some((season) => season.isSeasonal) && 'Seasonal: may close in the wet',
    blockingBarrierCount > 0 &&
      formatCount(blockingBarrierCount, 'locked gate or barrier', 'locked gates or barriers'),
    nodeTags.some((tags) => classifyAccess(tags) === 'permit') && 'A gate needs a permit',
    nodeTags.some(isUnlockedFence) && 'A fence crosses it',
    crossingCount > 0 && formatCount(crossingCount, 'water crossing'),
    wayTags.some(isFloodProne) && 'Prone to flooding',
  ];
  return [...new Set(notes.filter((note) => note !== false))];
}
