import { isBlockingBarrier, isFord, isUnlockedFence } from '@saltbush/core/roads/access';
import { hasTag, type OsmTags } from '@saltbush/core/roads/tags';
import { getOpenSeasonTags, parseSeasonalAccess } from '../osm/conditional-access';

type FeatureShape = 'point' | 'line' | 'area';

/** One use of an OSM entity other than as a road. A named lake, for example, is an `area` and a `place`. */
export interface FeatureClass {
  role: 'town' | 'poi' | 'place' | 'address' | 'road_node' | 'area' | 'line' | 'state';
  kind: string;
  /** Parsed tag values, which the SQL steps read by name. */
  attributes?: Record<string, number | boolean | object | null>;
}

/** The first matching rule decides. Without a `kind`, the tag's value is the kind. */
type KindRule = readonly [key: string, values: readonly string[], kind?: string];

interface IndexedRule {
  order: number;
  kind: string;
}

/** By tag key, then by value. */
type RuleIndex = Map<string, Map<string, IndexedRule>>;

function indexRules(rules: KindRule[]): RuleIndex {
  const index: RuleIndex = new Map(rules.map(([key]) => [key, new Map()]));
  for (const [order, [key, values, kind]] of rules.entries()) {
    for (const value of values) index.get(key)!.set(value, { order, kind: kind ?? value });
  }
  return index;
}

const TOWN_RULES = indexRules([
  ['place', ['city', 'town', 'village', 'hamlet', 'suburb', 'locality']],
  ['place', ['isolated_dwelling', 'farm'], 'locality'],
]);

const POI_RULES = indexRules([
  ['tourism', ['camp_site'], 'campsite'],
  ['tourism', ['caravan_site'], 'caravan_park'],
  ['amenity', ['sanitary_dump_station'], 'dump_point'],
  ['tourism', ['viewpoint'], 'lookout'],
  ['amenity', ['fuel']],
  ['amenity', ['drinking_water', 'water_point'], 'water'],
  ['highway', ['rest_area']],
  ['amenity', ['toilets', 'hospital']],
  ['tourism', ['picnic_site']],
  ['tourism', ['wilderness_hut', 'alpine_hut'], 'hut'],
  ['shelter_type', ['basic_hut'], 'hut'],
  ['shop', ['car_repair', 'truck_repair'], 'repairs'],
  ['shop', ['tyres', 'gas']],
  ['amenity', ['pub', 'police', 'pharmacy']],
  ['shop', ['supermarket', 'convenience', 'general'], 'groceries'],
  ['amenity', ['clinic', 'doctors'], 'clinic'],
  ['amenity', ['shower'], 'showers'],
  ['information', ['office', 'visitor_centre'], 'visitor_centre'],
  ['amenity', ['telephone'], 'phone'],
  ['leisure', ['slipway'], 'boat_ramp'],
  ['aeroway', ['aerodrome', 'airstrip'], 'airstrip'],
]);

const PLACE_RULES = indexRules([
  ['natural', ['peak', 'volcano', 'hill'], 'peak'],
  ['natural', ['water'], 'lake'],
  ['natural', ['spring', 'hot_spring'], 'spring'],
  ['natural', ['cave_entrance'], 'cave'],
  ['natural', ['rock', 'stone', 'bare_rock'], 'rock'],
  ['natural', ['saddle', 'gorge', 'valley', 'ridge', 'cliff', 'dune', 'desert', 'mountain_range']],
  ['natural', ['beach', 'bay', 'cape', 'peninsula', 'wetland']],
  ['waterway', ['waterfall', 'river']],
  ['waterway', ['stream'], 'creek'],
  ['place', ['island', 'islet'], 'island'],
  ['place', ['sea', 'ocean'], 'sea'],
  ['landuse', ['forest']],
]);

const RESERVE_RULES = indexRules([
  ['boundary', ['protected_area'], 'reserve'],
  ['leisure', ['nature_reserve'], 'reserve'],
]);

const COVER_RULES = indexRules([
  ['natural', ['water']],
  ['landuse', ['reservoir'], 'water'],
  ['waterway', ['riverbank'], 'water'],
  ['natural', ['wetland']],
  ['natural', ['wood'], 'forest'],
  ['landuse', ['forest']],
  ['natural', ['sand', 'beach', 'dune', 'desert'], 'sand'],
  ['landuse', ['residential', 'commercial', 'industrial', 'retail'], 'urban'],
  ['leisure', ['park', 'golf_course'], 'park'],
]);

const LINE_RULES = indexRules([
  ['natural', ['coastline']],
  ['waterway', ['river', 'stream', 'canal']],
  ['railway', ['rail', 'narrow_gauge'], 'railway'],
  ['aeroway', ['runway']],
  ['highway', ['path', 'bridleway'], 'path'],
]);

const METRES_PER_FOOT = 0.3048;

/** An entity has few tags, so each is looked up in the index rather than each rule in its tags. */
function findKind(tags: OsmTags, index: RuleIndex): string | undefined {
  let first: IndexedRule | undefined;
  for (const key in tags) {
    const rule = index.get(key)?.get(tags[key]!);
    if (rule && (!first || rule.order < first.order)) first = rule;
  }
  return first?.kind;
}

function isNationalPark(tags: OsmTags): boolean {
  return (
    tags.boundary === 'national_park' || (tags.boundary === 'protected_area' && tags.protect_class === '2')
  );
}

/** State forests and Aboriginal land have no single tag in Australia, so their titles are matched too. */
function findTenureKind(tags: OsmTags): 'state_forest' | 'aboriginal_land' | undefined {
  if (tags.boundary === 'aboriginal_lands') return 'aboriginal_land';
  const isBounded = findKind(tags, RESERVE_RULES) || tags.boundary === 'forest' || tags.landuse === 'forest';
  if (!isBounded) return undefined;
  const title = `${tags.protection_title} ${tags.name}`;
  if (tags.protect_class === '24' || /indigenous protected area|aboriginal (land|reserve)/i.test(title))
    return 'aboriginal_land';
  return /state forest|timber reserve/i.test(title) ? 'state_forest' : undefined;
}

/** Most inland lakes that are tagged as intermittent are dry pans. */
function isSaltLake(tags: OsmTags): boolean {
  if (tags.wetland === 'saltpan' || hasTag(tags, 'water', ['salt_lake', 'salt_pan'])) return true;
  const isLake = tags.natural === 'water' && (tags.water ?? 'lake') === 'lake' && tags.tidal !== 'yes';
  return isLake && (tags.intermittent ?? tags.salt) === 'yes';
}

function findPoiKind(tags: OsmTags): string | undefined {
  const kind = findKind(tags, POI_RULES) ?? (isNationalPark(tags) ? 'national_park' : undefined);
  return kind === 'water' && tags.drinking_water === 'no' ? undefined : kind;
}

function findPlaceKind(tags: OsmTags): string | undefined {
  // A national park is a POI, and a river's centre line already names its banks.
  if (isNationalPark(tags) || hasTag(tags, 'water', ['river', 'stream', 'canal'])) return undefined;
  return findTenureKind(tags) ?? findKind(tags, PLACE_RULES) ?? findKind(tags, RESERVE_RULES);
}

function findLineKind(tags: OsmTags): string | undefined {
  // An unnamed footway is almost always a suburban footpath.
  if (tags.highway === 'footway' && !tags.footway && (tags.name || tags.sac_scale)) return 'path';
  return findKind(tags, LINE_RULES);
}

/** Reads `1,913`, `1913 m` and `1 200`. Returns null for text or a magnitude above `limit`. */
function parseQuantity(text: string | undefined, limit: number): number | null {
  const value = Number.parseFloat(text?.replace(/[, ](?=\d{3}\b)/g, '') ?? '');
  return Math.abs(value) <= limit ? value : null;
}

function parseElevationM({ ele }: OsmTags): number | null {
  const value = parseQuantity(ele, 30_000);
  return value !== null && /ft|feet|'/.test(ele ?? '') ? value * METRES_PER_FOOT : value;
}

const ATTRIBUTE_PARSERS: Partial<
  Record<FeatureClass['role'], (tags: OsmTags) => FeatureClass['attributes']>
> = {
  town: (tags) => ({ population: parseQuantity(tags.population, 1e9) }),
  place: (tags) => ({ elevationM: parseElevationM(tags) }),
  road_node: (tags) => ({
    isBlocking: isBlockingBarrier(getOpenSeasonTags(tags)),
    isUnlockedFence: isUnlockedFence(tags),
    seasonalAccess: parseSeasonalAccess(tags),
  }),
};

function addClass(
  classes: FeatureClass[],
  tags: OsmTags,
  role: FeatureClass['role'],
  kind: string | undefined,
): void {
  if (kind) classes.push({ role, kind, attributes: ATTRIBUTE_PARSERS[role]?.(tags) });
}

/** A closed way has the shape `area`, and can still be a `line`. */
export function classifyFeature(tags: OsmTags, shape: FeatureShape): FeatureClass[] {
  const classes: FeatureClass[] = [];

  addClass(classes, tags, 'poi', findPoiKind(tags));
  if (tags.name?.trim()) {
    addClass(classes, tags, 'town', findKind(tags, TOWN_RULES));
    addClass(classes, tags, 'place', findPlaceKind(tags));
  }
  if (tags['addr:housenumber'] && tags['addr:street']) addClass(classes, tags, 'address', 'address');
  if (shape === 'point')
    addClass(classes, tags, 'road_node', tags.barrier ?? (isFord(tags) ? 'ford' : undefined));
  else addClass(classes, tags, 'line', findLineKind(tags));
  if (shape === 'area') {
    addClass(
      classes,
      tags,
      'area',
      isNationalPark(tags) ? 'national_park' : (findTenureKind(tags) ?? findKind(tags, RESERVE_RULES)),
    );
    addClass(classes, tags, 'area', isSaltLake(tags) ? 'salt_lake' : findKind(tags, COVER_RULES));
    if (tags.boundary === 'administrative' && tags.admin_level === '4')
      addClass(classes, tags, 'state', 'state');
  }
  return classes;
}
