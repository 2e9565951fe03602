import type { Position } from '@saltbush/core/api/common';
import { classifyAccess, isFloodProne, isFord } from '@saltbush/core/roads/access';
import { parseSeasonalAccess, type SeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import type { OsmTags } from '@saltbush/core/roads/tags';

/** What a way's tags, or those of a ford or an unlocked gate on it, give a route to warn about. */
export interface Hazard extends SeasonalAccess {
  /** Null when the hazard applies to the whole way. */
  position: Position | null;
  isFord: boolean;
  isFloodProne: boolean;
  needsPermit: boolean;
}

function hasTimeRestriction({ closures, unparsedConditions, isSeasonal }: SeasonalAccess): boolean {
  return closures.length > 0 || unparsedConditions.length > 0 || isSeasonal;
}

export function parseHazard(tags: OsmTags, position: Position | null): Hazard | null {
  const seasonalAccess = parseSeasonalAccess(tags);
  const flags = {
    isFord: isFord(tags),
    isFloodProne: isFloodProne(tags),
    needsPermit: classifyAccess(tags) === 'permit',
  };
  return hasTimeRestriction(seasonalAccess) || Object.values(flags).includes(true)
    ? { position, ...seasonalAccess, ...flags }
    : null;
}
