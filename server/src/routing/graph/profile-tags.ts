import type { RouteProfile } from '@saltbush/core/api/routing';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { estimateSpeedKmh, type Road } from './speeds';

// Valhalla's own costing ignores `4wd_only` and all but refuses unsealed roads. Each profile therefore
// has a graph in which every road is asphalt and its speed is a preference weight.

/** Valhalla ignores a tagged speed below this. */
const MIN_WEIGHT_KMH = 10;
const ONROAD_SPEED_FACTORS = { sealed: 1, unsealed: 0.75, '4wd': 0.5 };
/** preferred / maxSealed is the detour that the off-road profile accepts. */
const OFFROAD_WEIGHTS_KMH = { preferred: 100, maxSealed: 65, minor: 40 };
const PROMOTED_HIGHWAYS = ['secondary', 'tertiary', 'unclassified', 'road'];
const DIRECTION_KEYS = ['oneway', 'junction'];

/** Hierarchy pruning drops minor classes far from the stops, which in the outback are the only roads. */
function isPromoted({ highway, name, isUrban }: Road): boolean {
  return !isUrban && (PROMOTED_HIGHWAYS.includes(highway) || (highway === 'track' && name !== null));
}

function getOffroadWeightKmh(road: Road): number {
  if (road.surface === 'sealed') return Math.min(estimateSpeedKmh(road), OFFROAD_WEIGHTS_KMH.maxSealed);
  if (road.isUrban || road.tags.service) return MIN_WEIGHT_KMH;
  const isThroughRoad = isPromoted(road) || road.highway === 'primary' || road.highway === 'trunk';
  return isThroughRoad ? OFFROAD_WEIGHTS_KMH.preferred : OFFROAD_WEIGHTS_KMH.minor;
}

function getClassTags(road: Road, profile: RouteProfile): OsmTags {
  // The request's `alley_factor` multiplies the cost of these ways alone.
  if (profile === 'onroad' && road.surface === '4wd') return { highway: 'service', service: 'alley' };
  if (isPromoted(road)) return { highway: 'primary' };
  return { highway: road.highway === 'track' || road.highway === 'road' ? 'unclassified' : road.highway };
}

/** The tags that `road` has in the graph of `profile`. */
export function createProfileTags(road: Road, profile: RouteProfile): OsmTags {
  const sharedTags = {
    ...Object.fromEntries(Object.entries(road.tags).filter(([key]) => DIRECTION_KEYS.includes(key))),
    ...(road.access === 'destination' && { access: 'destination' }),
  };
  if (road.highway === 'ferry') return { ...sharedTags, route: 'ferry', motorcar: 'yes' };
  const weightKmh =
    profile === 'onroad'
      ? estimateSpeedKmh(road) * ONROAD_SPEED_FACTORS[road.surface]
      : getOffroadWeightKmh(road);
  return {
    ...sharedTags,
    ...getClassTags(road, profile),
    surface: 'asphalt',
    'maxspeed:practical': String(Math.max(MIN_WEIGHT_KMH, Math.round(weightKmh))),
  };
}
