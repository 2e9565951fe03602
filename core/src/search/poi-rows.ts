import type { PoiDetails, PoiRatingSummary } from '../api/pois';
import type { SearchRow } from '../api/search';
import { computePoiFacts } from '../pois/filters';
import { CAMP_KINDS, getPoiCategory, getPoiKind } from '../pois/kinds';

export function getPoiProminence(kind: string, isNamed: boolean): number {
  if (kind === 'national_park') return 30;
  if (!isNamed || getPoiCategory(kind) === 'other') return 1.5;
  return CAMP_KINDS.includes(kind) ? 4 : 3;
}

/** The search row of `poi` with travellers' edits and ratings. A POI that a traveller added has no `mappedRow`. */
export function createCommunityRow(
  poi: PoiDetails,
  { ratingAvg, ratingCount }: Pick<PoiRatingSummary, 'ratingAvg' | 'ratingCount'>,
  mappedRow?: SearchRow | null,
): SearchRow {
  const { id, category, lat, lon, town, state, isClosed } = poi;
  const kind = getPoiKind(poi);
  // The row of an unnamed POI is named by its kind, not by the title in `poi.name`.
  const name = mappedRow && !poi.confirmedOn?.name ? mappedRow.name : poi.name;
  return {
    id,
    group: 'pois',
    kind,
    category,
    prominence: getPoiProminence(kind, true),
    ...(town && { town }),
    ...(state && { state }),
    ...mappedRow,
    ...(mappedRow && name !== mappedRow.name && { aliases: [mappedRow.name, ...(mappedRow.aliases ?? [])] }),
    name,
    lat,
    lon,
    facts: computePoiFacts(poi, ratingCount > 0 ? ratingAvg : undefined),
    ...(ratingCount > 0 && { ratingAvg }),
    ...(isClosed && { isClosed }),
  };
}
