import type { PoiDetails } from '../api/pois';

export const SERVICE_KINDS = ['fuel', 'water', 'dump_point'] as const;

/** True when the POI is open, and is of that category or has it as a facility. */
export function providesService(
  { category, facilities, isClosed }: Pick<PoiDetails, 'category' | 'facilities' | 'isClosed'>,
  kind: (typeof SERVICE_KINDS)[number],
): boolean {
  if (isClosed) return false;
  if (category === kind) return true;
  return kind !== 'fuel' && facilities[kind === 'water' ? 'drinkingWater' : 'dumpPoint'] === true;
}
