import type { Vehicle, VehicleLimits } from '../api/vehicle';
import { parseAccessValue } from './access';
import type { OsmTags } from './tags';

const HEIGHT_KEYS = ['maxheight', 'maxheight:physical', 'maxheight:forward', 'maxheight:backward'];
const WEIGHT_KEYS = [
  'maxweight',
  'maxweightrating',
  'maxgcweight',
  'maxweight:forward',
  'maxweight:backward',
];
const METRES_PER_UNIT = new Map([
  ['', 1],
  ['m', 1],
  ['metre', 1],
  ['meter', 1],
  ['cm', 0.01],
  ['mm', 0.001],
  ['ft', 0.3048],
  ["'", 0.3048],
  ['in', 0.0254],
  ['"', 0.0254],
]);
const KILOGRAMS_PER_UNIT = new Map([
  ['', 1000],
  ['t', 1000],
  ['ton', 1000],
  ['tonne', 1000],
  ['kg', 1],
  ['st', 907.185],
  ['lb', 0.453592],
]);
const QUANTITY = /(\d+(?:\.\d+)?)\s*([a-z]+|['"])?/g;

/** Parses `4.2`, `4,2 m`, `4,500 kg` or `13'6"`. Null for a value without a quantity, such as `default`. */
function parseQuantity(value: string, unitFactors: ReadonlyMap<string, number>): number | null {
  const text = value
    .toLowerCase()
    .replace(/,(?=\d{3})/g, '')
    .replace(',', '.');
  let total = 0;
  for (const [, amount, unit = ''] of text.matchAll(QUANTITY)) {
    // Only inches continue a quantity, and they may follow feet without a unit.
    const singularUnit = total > 0 && !unit ? 'in' : unit.replace(/s$/, '');
    total += Number(amount) * (unitFactors.get(singularUnit) ?? NaN);
    if (unit !== "'" && unit !== 'ft') break;
  }
  return total > 0 ? Number(total.toFixed(2)) : null;
}

function findLowestLimit(
  tags: OsmTags,
  keys: readonly string[],
  unitFactors: ReadonlyMap<string, number>,
): number | null {
  let lowestLimit = Infinity;
  for (const key of keys) {
    if (tags[key] === undefined) continue;
    for (const value of tags[key].split(';'))
      lowestLimit = Math.min(lowestLimit, parseQuantity(value, unitFactors) ?? Infinity);
  }
  return lowestLimit < Infinity ? lowestLimit : null;
}

function isBanned(value: string | undefined): boolean {
  return value !== undefined && (value === 'unsuitable' || parseAccessValue(value) === 'private');
}

/** Reads the tags of a way or of a node on it. Null when they set no limit. */
export function parseVehicleLimits(tags: OsmTags): VehicleLimits | null {
  const limits = {
    maxHeightM: findLowestLimit(tags, HEIGHT_KEYS, METRES_PER_UNIT),
    maxWeightKg: findLowestLimit(tags, WEIGHT_KEYS, KILOGRAMS_PER_UNIT),
    bansTrailers: isBanned(tags.trailer ?? tags.trailers),
    bansCaravans: isBanned(tags.caravan ?? tags.caravans),
  };
  return Object.values(limits).some(Boolean) ? limits : null;
}

/** The strictest of each kind in `allLimits`. */
export function mergeLimits(allLimits: readonly VehicleLimits[]): VehicleLimits {
  const findLowest = (key: 'maxHeightM' | 'maxWeightKg'): number | null => {
    const values = allLimits.flatMap((limits) => limits[key] ?? []);
    return values.length > 0 ? Math.min(...values) : null;
  };
  return {
    maxHeightM: findLowest('maxHeightM'),
    maxWeightKg: findLowest('maxWeightKg'),
    bansTrailers: allLimits.some((limits) => limits.bansTrailers),
    bansCaravans: allLimits.some((limits) => limits.bansCaravans),
  };
}

export function exceedsLimits(limits: VehicleLimits, { heightM, weightKg, towing }: Vehicle): boolean {
  return (
    (heightM ?? 0) > (limits.maxHeightM ?? Infinity) ||
    (weightKg ?? 0) > (limits.maxWeightKg ?? Infinity) ||
    (limits.bansTrailers && (towing === 'camper' || towing === 'caravan')) ||
    (limits.bansCaravans && towing === 'caravan')
  );
}
