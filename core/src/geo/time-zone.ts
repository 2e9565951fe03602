import type { Bbox, LatLon } from '../api/common';
import type { StateOutline } from '../api/conditions';
import { listCrossedStates } from '../conditions/official-coverage';
import { containsPoint } from './bbox';
import { offsetPoint, toPosition } from './distance';

/** `id` is an IANA name. */
export interface TimeZone {
  id: string;
  /** "WA time" */
  label: string;
}

/** A point on the coast or an island can lie this far outside its state's simplified outline. */
const COAST_MARGINS_M = [5_000, 20_000, 60_000];

const STATE_ZONE_IDS: Partial<Record<string, string>> = {
  ACT: 'Australia/Sydney',
  NSW: 'Australia/Sydney',
  NT: 'Australia/Darwin',
  QLD: 'Australia/Brisbane',
  SA: 'Australia/Adelaide',
  TAS: 'Australia/Hobart',
  VIC: 'Australia/Melbourne',
  WA: 'Australia/Perth',
};

/** The districts that do not keep their state's time. */
const DISTRICT_ZONES: (TimeZone & { bbox: Bbox })[] = [
  { id: 'Australia/Broken_Hill', label: 'Broken Hill time', bbox: [141, -32.45, 141.95, -31.5] },
  { id: 'Australia/Eucla', label: 'Eucla time', bbox: [125.5, -32.5, 129.02, -31.3] },
  { id: 'Australia/Lord_Howe', label: 'Lord Howe time', bbox: [158.9, -31.9, 159.4, -31.4] },
];

/** Null outside `states`. The coordinate look-up libraries are too coarse: they misplace outback towns near a border. */
export function findTimeZone(point: LatLon, states: readonly StateOutline[]): TimeZone | null {
  const district = DISTRICT_ZONES.find(({ bbox }) => containsPoint(bbox, point));
  if (district) return district;
  const neighbours = COAST_MARGINS_M.flatMap((marginM) =>
    [0, 90, 180, 270].map((bearingDeg) => offsetPoint(point, marginM, bearingDeg)),
  );
  for (const candidate of [point, ...neighbours]) {
    const [state] = listCrossedStates([toPosition(candidate)], states);
    const id = state && STATE_ZONE_IDS[state.code];
    if (id) return { id, label: `${state.code} time` };
  }
  return null;
}
