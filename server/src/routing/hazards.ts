import type { Position } from '@saltbush/core/api/common';
import { classifyAccess, isFloodProne, isFord } from '@saltbush/core/roads/access';
import type { Hazard } from '@saltbush/core/roads/hazards';
import type { SeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { parseVehicleLimits } from '@saltbush/core/roads/vehicle-limits';
import { getOpenSeasonTags, parseSeasonalAccess } from '../osm/conditional-access';

const ALWAYS_OPEN: SeasonalAccess = { closures: [], unparsedConditions: [], isSeasonal: false };

/** Reads the tags of a way, with a null `position`, or of a passable node. Null when they hold no hazard. */
export function parseHazard(tags: OsmTags, position: Position | null): Hazard | null {
  const seasonalAccess = parseSeasonalAccess(tags);
  const attributes = {
    isFord: isFord(tags),
    isFloodProne: isFloodProne(tags),
    needsPermit: classifyAccess(getOpenSeasonTags(tags)) === 'permit',
    isFence: position !== null && tags.barrier === 'fence',
    limits: parseVehicleLimits(tags),
  };
  return seasonalAccess || Object.values(attributes).some(Boolean)
    ? { position, ...(seasonalAccess ?? ALWAYS_OPEN), ...attributes }
    : null;
}
