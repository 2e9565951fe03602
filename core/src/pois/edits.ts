import type { LatLon } from '../api/common';
import type { EditMarker, PoiChanges, PublicPoiEdit } from '../api/poi-edits';
import { facilitySchema, fuelTypeSchema, type PoiDetails } from '../api/pois';
import { formatOffset } from '../format/coordinates';
import { formatDecimalCoordinates } from '../format/units';
import { measureDistanceM } from '../geo/distance';
import { isInAustralia } from '../search/embedded-coordinates';
import { composePoiDescription } from './description';
import { getPoiCategory, getPoiKind, getPoiKindLabel } from './kinds';
import { FACILITY_LABELS, FUEL_TYPE_LABELS } from './facility-labels';
import { SERVICE_KINDS } from './services';
import { parsePoiTags } from './tags';

/** A POI that a traveller added has no `mapped`. `edits` are oldest first. */
export interface PoiRecord {
  id: string;
  mapped: PoiDetails | null;
  edits: PublicPoiEdit[];
}

/** Of the id of a POI that a traveller added. */
export const ADDED_POI_PREFIX = 'u';
const MAX_MOVE_DISTANCE_M = 5_000;

export const POI_FIELD_LABELS: Record<keyof PoiChanges, string> = {
  name: 'Name',
  position: 'Position',
  isClosed: 'Status',
  hasFee: 'Cost',
  charge: 'Price',
  phone: 'Phone',
  ...FACILITY_LABELS,
  ...FUEL_TYPE_LABELS,
};
export const POI_FIELDS = Object.keys(POI_FIELD_LABELS) as (keyof PoiChanges)[];

export function getAddedPoiId(editId: string): string {
  return ADDED_POI_PREFIX + editId.toLowerCase();
}

export function isAddedPoi(poiId: string): boolean {
  return poiId.startsWith(ADDED_POI_PREFIX);
}

/** The message for a position that a POI cannot take. `current` is null for a new POI. */
export function findPositionError(position: LatLon, current: LatLon | null): string | null {
  if (!isInAustralia(position)) return 'That position is outside Australia.';
  return current && measureDistanceM(current, position) > MAX_MOVE_DISTANCE_M
    ? `A place can move up to ${MAX_MOVE_DISTANCE_M / 1000} km. Mark this one closed, and add a new place instead.`
    : null;
}

function createBlankPoi(id: string, kind: string): PoiDetails {
  return {
    id,
    kind,
    category: getPoiCategory(kind),
    kindLabel: getPoiKindLabel(kind),
    name: '',
    lat: 0,
    lon: 0,
    description: '',
    threeWords: '',
    town: '',
    state: null,
    accessRoad: null,
    nearby: {},
    ...parsePoiTags({}),
  };
}

function pickFlags<Flag extends keyof PoiChanges>(
  changes: PoiChanges,
  flags: Flag[],
): Pick<PoiChanges, Flag> {
  const entries = flags.filter((flag) => changes[flag] !== undefined).map((flag) => [flag, changes[flag]]);
  return Object.fromEntries(entries) as Pick<PoiChanges, Flag>;
}

function applyEdit(poi: PoiDetails, { changes, observedOn, surroundings }: PublicPoiEdit): PoiDetails {
  const {
    name = poi.name,
    position,
    isClosed = poi.isClosed,
    hasFee = poi.hasFee,
    phone = poi.phone,
  } = changes;
  const charge = changes.charge ?? (changes.hasFee === false ? null : poi.charge);
  const confirmedOn = { ...poi.confirmedOn };
  for (const field of POI_FIELDS) if (changes[field] !== undefined) confirmedOn[field] = observedOn;
  return {
    ...poi,
    ...(position && { ...position, threeWords: '', parkName: undefined, facilityDistancesM: undefined }),
    ...surroundings,
    name,
    isClosed,
    hasFee,
    charge: charge || null,
    phone: phone || null,
    facilities: { ...poi.facilities, ...pickFlags(changes, facilitySchema.options) },
    fuelTypes: { ...poi.fuelTypes, ...pickFlags(changes, fuelTypeSchema.options) },
    confirmedOn,
  };
}

/** Returns null when the POI is neither mapped nor added by one of `edits`. */
export function applyPoiEdits({ id, mapped, edits }: PoiRecord): PoiDetails | null {
  if (edits.length === 0) return mapped;
  const addedKind = edits.find(({ kind }) => kind)?.kind;
  const original = mapped ?? (addedKind ? createBlankPoi(id, addedKind) : null);
  if (!original) return null;
  // Once OpenStreetMap has an added POI, its mapped position replaces the one that it was added at.
  const poi = edits
    .map((edit) =>
      mapped && edit.kind
        ? { ...edit, changes: { ...edit.changes, position: undefined }, surroundings: null }
        : edit,
    )
    .reduce(applyEdit, original);
  const hasOwnDescription = mapped && mapped.description !== composePoiDescription(mapped);
  return hasOwnDescription ? poi : { ...poi, description: composePoiDescription(poi) };
}

export function listNearbyServiceIds({ nearby }: PoiDetails): string[] {
  return SERVICE_KINDS.flatMap((kind) => nearby[kind]?.id ?? []);
}

/** Empty when the tiles already draw the POI correctly. */
export function listEditMarkers(record: PoiRecord): EditMarker[] {
  const { id, mapped } = record;
  const poi = applyPoiEdits(record);
  if (!poi) return [];
  const { name, lat, lon, isClosed } = poi;
  const marker: EditMarker = {
    id,
    name,
    lat,
    lon,
    kind: getPoiKind(poi),
    state: isClosed ? 'closed' : 'open',
  };
  if (mapped && (mapped.lat !== lat || mapped.lon !== lon))
    return [
      marker,
      {
        ...marker,
        name: `Moved ${formatOffset(mapped, poi)}`,
        lat: mapped.lat,
        lon: mapped.lon,
        state: 'vacated',
      },
    ];
  return isClosed || name !== mapped?.name ? [marker] : [];
}

/** The known values of `poi`. */
export function getPoiValues(poi: PoiDetails): PoiChanges {
  const { name, lat, lon, isClosed = false, hasFee, charge, phone, facilities, fuelTypes } = poi;
  return {
    name,
    position: { lat, lon },
    isClosed,
    hasFee: hasFee ?? undefined,
    charge: charge ?? '',
    phone: phone ?? '',
    ...facilities,
    ...fuelTypes,
  };
}

function formatFieldValue(field: keyof PoiChanges, value: PoiChanges[keyof PoiChanges]): string {
  if (value === undefined) return 'Unknown';
  if (typeof value === 'string') return value || 'None';
  if (typeof value === 'object') return formatDecimalCoordinates(value);
  if (field === 'isClosed') return value ? 'Closed for good' : 'Open';
  if (field === 'hasFee') return value ? 'Paid' : 'Free';
  return value ? 'Yes' : 'No';
}

/** `before` is null without `previous`. */
export function describePoiChanges(
  changes: PoiChanges,
  previous?: PoiChanges,
): { label: string; before: string | null; after: string }[] {
  const move =
    previous?.position && changes.position ? ` (${formatOffset(previous.position, changes.position)})` : '';
  return POI_FIELDS.filter((field) => changes[field] !== undefined).map((field) => ({
    label: POI_FIELD_LABELS[field],
    before: previous ? formatFieldValue(field, previous[field]) : null,
    after: formatFieldValue(field, changes[field]) + (field === 'position' ? move : ''),
  }));
}

/** True for a POI that only its author can see, which has no approved edit and so no confirmation date. */
export function isUnapprovedPoi({ id, confirmedOn }: PoiDetails): boolean {
  return isAddedPoi(id) && !confirmedOn;
}
