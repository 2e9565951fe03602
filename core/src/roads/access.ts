import type { RoadAccess } from '../api/enums';
import { hasTag, type OsmTags } from './tags';

/** Most specific first: the first key with a recognised value decides. */
export const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'] as const;

const PRIVATE_VALUES = [
  'no',
  'private',
  'forestry',
  'agricultural',
  'military',
  'emergency',
  'delivery',
  'restricted',
  'authorised',
  'authorized',
  'management',
  'employees',
  'staff',
  'bus',
  'psv',
];
const PUBLIC_VALUES = ['yes', 'public', 'permissive', 'designated', 'discouraged'];
const DESTINATION_VALUES = ['customers', 'destination', 'residents'];
/** Barriers that block cars unless a vehicle access tag allows them. */
const FIXED_BARRIERS = [
  'bollard',
  'block',
  'fence',
  'wall',
  'jersey_barrier',
  'log',
  'debris',
  'cycle_barrier',
  'motorcycle_barrier',
  'kissing_gate',
  'stile',
  'horse_stile',
  'turnstile',
  'bus_trap',
];

/** Classifies an access value, which may be a list such as `agricultural;forestry`. Null when it is not recognised. */
export function parseAccessValue(value: string): RoadAccess | null {
  const items = value.split(';').map((item) => item.trim().toLowerCase());
  if (items.includes('permit')) return 'permit';
  if (items.some((item) => DESTINATION_VALUES.includes(item))) return 'destination';
  if (items.some((item) => PUBLIC_VALUES.includes(item))) return 'public';
  return items.some((item) => PRIVATE_VALUES.includes(item)) ? 'private' : null;
}

function findTaggedAccess(tags: OsmTags, keys: readonly string[] = ACCESS_KEYS): RoadAccess | null {
  return keys.map((key) => (tags[key] ? parseAccessValue(tags[key]) : null)).find(Boolean) ?? null;
}

export function classifyAccess(tags: OsmTags): RoadAccess {
  if (tags.smoothness === 'impassable') return 'private';
  return findTaggedAccess(tags) ?? (tags.highway === 'track' ? 'unconfirmed' : 'public');
}

function isLockedOrPrivate(tags: OsmTags): boolean {
  return tags.locked === 'yes' || findTaggedAccess(tags) === 'private';
}

/** True for a node that a public tertiary or larger road passes through, as at a gap in the dog fence. */
export function isUnlockedFence(tags: OsmTags): boolean {
  return tags.barrier === 'fence' && !isLockedOrPrivate(tags);
}

/** True when a node with these tags stops a car, unless it is an unlocked fence on a main road. */
export function isBlockingBarrier(tags: OsmTags): boolean {
  if (!tags.barrier) return false;
  if (isLockedOrPrivate(tags)) return true;
  // On a bollard, a plain `access=yes` describes pedestrians.
  return hasTag(tags, 'barrier', FIXED_BARRIERS) && !findTaggedAccess(tags, ACCESS_KEYS.slice(0, -1));
}

/** True for a node or a way. */
export function isFord(tags: OsmTags): boolean {
  return (tags.ford !== undefined && tags.ford !== 'no') || tags.highway === 'ford';
}

export function isFloodProne(tags: OsmTags): boolean {
  return tags.flood_prone !== undefined && tags.flood_prone !== 'no';
}
