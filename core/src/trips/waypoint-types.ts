import type { Waypoint, WaypointType } from '../api/waypoints';

/** `symbol` is Garmin's name for the icon. Patterns are tried in order, so "Water Hazard" is a hazard. */
export const WAYPOINT_TYPES: Record<WaypointType, { label: string; symbol: string; pattern: RegExp }> = {
  hazard: {
    label: 'Hazard',
    symbol: 'Danger Area',
    pattern: /hazard|danger|skull|caution|warning|washout|crossing|\bford\b/i,
  },
  camp: { label: 'Camp', symbol: 'Campground', pattern: /camp(?!us)|\btent\b|caravan|\brv park/i },
  water: {
    label: 'Water',
    symbol: 'Drinking Water',
    pattern: /^water$|(drinking|^potable).?water|water.?(source|point|tap|tank)/i,
  },
  fuel: { label: 'Fuel', symbol: 'Gas Station', pattern: /fuel|petrol|diesel|\bgas(\b|_)/i },
  gate: { label: 'Gate', symbol: 'Gate', pattern: /\bgate\b|barrier/i },
  lookout: {
    label: 'Lookout',
    symbol: 'Scenic Area',
    pattern: /lookout|scenic|view.?point|overlook|binoculars/i,
  },
  other: { label: 'Other', symbol: '', pattern: /^$/ },
};

/** The type that the first recognised one of `descriptions` names. */
export function classifyWaypoint(...descriptions: string[]): WaypointType {
  for (const description of descriptions.filter(Boolean)) {
    const entry = Object.entries(WAYPOINT_TYPES).find(([, { pattern }]) => pattern.test(description));
    if (entry) return entry[0] as WaypointType;
  }
  return 'other';
}

/** The imported symbol, unless the waypoint's type was changed since. */
export function getExportedSymbol({ type, symbol }: Pick<Waypoint, 'type' | 'symbol'>): string {
  return classifyWaypoint(symbol) === type ? symbol : WAYPOINT_TYPES[type].symbol;
}
