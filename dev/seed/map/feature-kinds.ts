import type { OsmTags } from '@saltbush/core/roads/tags';

/** The sections of a data file that hold points, with the OSM tags of each. A junction has no feature of its own. */
export const POINT_KINDS = {
  junctions: null,
  towns: { place: 'town' },
  villages: { place: 'village' },
  localities: { place: 'locality' },
  campsites: { tourism: 'camp_site' },
  caravanParks: { tourism: 'caravan_site' },
  lookouts: { tourism: 'viewpoint' },
  walkInLookouts: { tourism: 'viewpoint' },
  picnicSites: { tourism: 'picnic_site' },
  huts: { tourism: 'wilderness_hut' },
  fuel: { amenity: 'fuel' },
  waterPoints: { amenity: 'water_point' },
  dumpPoints: { amenity: 'sanitary_dump_station' },
  hospitals: { amenity: 'hospital' },
  pubs: { amenity: 'pub' },
  groceries: { shop: 'general' },
  repairs: { shop: 'car_repair' },
  toilets: { amenity: 'toilets' },
  peaks: { natural: 'peak' },
  gorges: { natural: 'gorge' },
  deserts: { natural: 'desert' },
  rangeLabels: { natural: 'mountain_range' },
  lakes: null,
  saltLakes: null,
} as const satisfies Record<string, OsmTags | null>;
export type PointKind = keyof typeof POINT_KINDS;

export interface LineShape {
  /** The largest sideways offset of a bend, as a fraction of its length. */
  roughness: number;
  /** The length of the shortest bend outside the detailed area. */
  bendLengthKm: number;
}

const HIGHWAY_SHAPE = { roughness: 0.1, bendLengthKm: 7 };
const GRAVEL_SHAPE = { roughness: 0.18, bendLengthKm: 5 };
const TRACK_SHAPE = { roughness: 0.22, bendLengthKm: 3 };
const RIVER_SHAPE = { roughness: 0.28, bendLengthKm: 3 };
const BOUNDARY_SHAPE = { roughness: 0.3, bendLengthKm: 2.5 };
const STRAIGHT_SHAPE = { roughness: 0, bendLengthKm: Infinity };

/** The sections that hold lines. */
export const LINE_KINDS = {
  highways: { tags: { highway: 'trunk', surface: 'asphalt' }, shape: HIGHWAY_SHAPE },
  mainRoads: { tags: { highway: 'primary', surface: 'asphalt' }, shape: HIGHWAY_SHAPE },
  sealedRoads: { tags: { highway: 'secondary', surface: 'asphalt' }, shape: HIGHWAY_SHAPE },
  cityRoads: { tags: { highway: 'tertiary', surface: 'asphalt', maxspeed: '60' }, shape: STRAIGHT_SHAPE },
  gravelHighways: {
    tags: { highway: 'primary', surface: 'gravel', smoothness: 'intermediate' },
    shape: GRAVEL_SHAPE,
  },
  gravelRoads: { tags: { highway: 'tertiary', surface: 'gravel', smoothness: 'bad' }, shape: GRAVEL_SHAPE },
  desertTracks: {
    tags: { highway: 'track', surface: 'sand', '4wd_only': 'yes', access: 'yes' },
    shape: GRAVEL_SHAPE,
  },
  tracks: {
    tags: { highway: 'track', surface: 'dirt', '4wd_only': 'yes', access: 'yes' },
    shape: TRACK_SHAPE,
  },
  ferries: { tags: { route: 'ferry', motor_vehicle: 'yes' }, shape: { roughness: 0, bendLengthKm: 10 } },
  walkingTracks: { tags: { highway: 'path' }, shape: TRACK_SHAPE },
  railways: { tags: { railway: 'rail' }, shape: { roughness: 0.03, bendLengthKm: 10 } },
  runways: { tags: { aeroway: 'runway' }, shape: STRAIGHT_SHAPE },
  rivers: { tags: { waterway: 'river' }, shape: RIVER_SHAPE },
  seasonalRivers: { tags: { waterway: 'river', intermittent: 'yes' }, shape: RIVER_SHAPE },
  creeks: { tags: { waterway: 'river', intermittent: 'yes' }, shape: RIVER_SHAPE },
} as const satisfies Record<string, { tags: OsmTags; shape: LineShape }>;
export type LineKind = keyof typeof LINE_KINDS;

/** The sections that hold outlines. A null `shape` gives a surveyed boundary of north-south and east-west steps. */
export const AREA_KINDS = {
  nationalParks: { tags: { boundary: 'national_park' }, shape: null },
  reserves: { tags: { leisure: 'nature_reserve' }, shape: null },
  townParks: { tags: { leisure: 'park' }, shape: STRAIGHT_SHAPE },
  builtUpAreas: { tags: { landuse: 'residential' }, shape: null },
  woodlands: { tags: { natural: 'wood' }, shape: BOUNDARY_SHAPE },
} as const satisfies Record<string, { tags: OsmTags; shape: LineShape | null }>;
export type AreaKind = keyof typeof AREA_KINDS;
