import type { Difficulty, RoadAccess, Surface } from '../api/enums';
import { classifyAccess } from './access';
import { hasTag, type OsmTags } from './tags';

export interface RoadClass {
  /** The OSM `highway` value, or `ferry`. */
  highway: string;
  surface: Surface;
  isSurfaceInferred: boolean;
  /** Null when no tag gives evidence. */
  difficulty: Difficulty | null;
  access: RoadAccess;
}

const MAJOR_HIGHWAYS = ['motorway', 'motorway_link', 'trunk', 'trunk_link', 'primary', 'primary_link'];
const DRIVABLE_HIGHWAYS = [
  ...MAJOR_HIGHWAYS,
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
  'track',
];
const SEALED_SURFACES = [
  'paved',
  'asphalt',
  'bitumen',
  'sealed',
  'chipseal',
  'concrete',
  'cement',
  'tarmac',
  'paving_stones',
  'sett',
  'cobblestone',
  'unhewn_cobblestone',
  'brick',
  'bricks',
  'metal',
  'metal_grid',
  'wood',
];
const ROUGH_SURFACES = ['sand', 'mud', 'rock'];
const ROUGH_GRADES = ['grade4', 'grade5'];
const FIRM_GRADES = ['grade1', 'grade2', 'grade3'];
const HARD_SMOOTHNESS = ['horrible', 'very_horrible', 'impassable'];
const EASY_SMOOTHNESS = ['excellent', 'good', 'intermediate', 'bad'];

/** The materials that `surface` names: `Asphalt;gravel`, `dirt/sand` or `concrete:plates`. */
function listMaterials({ surface = '' }: OsmTags): string[] {
  return surface
    .toLowerCase()
    .split(/[;,/]/)
    .map((material) => material.replace(/:.*/, '').trim())
    .filter(Boolean);
}

function findRoughDifficulty(tags: OsmTags): Difficulty | null {
  if (hasTag(tags, 'smoothness', HARD_SMOOTHNESS) || tags['4wd_only'] === 'extreme') return 'hard';
  const isMedium =
    tags.smoothness === 'very_bad' ||
    tags['4wd_only'] === 'yes' ||
    hasTag(tags, 'tracktype', ROUGH_GRADES) ||
    listMaterials(tags).some((material) => ROUGH_SURFACES.includes(material));
  return isMedium ? 'medium' : null;
}

function findTaggedSurface(tags: OsmTags): Surface | null {
  if (findRoughDifficulty(tags) || tags['4wd_only'] === 'recommended') return '4wd';
  const materials = listMaterials(tags);
  if (materials.length === 0) return hasTag(tags, 'tracktype', FIRM_GRADES) ? 'unsealed' : null;
  // An unrecognised material, such as `laterite`, must never be classified as sealed.
  return materials.every((material) => SEALED_SURFACES.includes(material)) ? 'sealed' : 'unsealed';
}

function inferSurface(highway: string, isUrban: boolean): Surface {
  if (highway === 'track') return '4wd';
  return isUrban || MAJOR_HIGHWAYS.includes(highway) ? 'sealed' : 'unsealed';
}

function classifyDifficulty(tags: OsmTags, taggedSurface: Surface | null): Difficulty | null {
  const isEasy =
    taggedSurface === 'sealed' ||
    tags['4wd_only'] === 'recommended' ||
    hasTag(tags, 'smoothness', EASY_SMOOTHNESS) ||
    hasTag(tags, 'tracktype', FIRM_GRADES);
  return findRoughDifficulty(tags) ?? (isEasy ? 'easy' : null);
}

function isCarFerry(tags: OsmTags): boolean {
  const vehicleAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? 'no';
  return tags.route === 'ferry' && vehicleAccess !== 'no';
}

/**
 * Classifies a way for tiles, search and routing alike. Returns null unless it is a road or a car ferry.
 * `isUrban` comes from the density of residential streets around the way.
 */
export function classifyRoad(tags: OsmTags, isUrban: boolean): RoadClass | null {
  if (isCarFerry(tags)) {
    const access = classifyAccess(tags);
    return { highway: 'ferry', surface: 'sealed', isSurfaceInferred: false, difficulty: null, access };
  }
  const { highway } = tags;
  if (!highway || !DRIVABLE_HIGHWAYS.includes(highway) || tags.area === 'yes') return null;
  const taggedSurface = findTaggedSurface(tags);
  return {
    highway,
    surface: taggedSurface ?? inferSurface(highway, isUrban),
    isSurfaceInferred: taggedSurface === null,
    difficulty: classifyDifficulty(tags, taggedSurface),
    access: classifyAccess(tags),
  };
}
