import type { ConditionReportRequest, RoadCondition } from '../api/conditions';

function findReportedCondition(
  conditions: readonly RoadCondition[],
  { id, hazard, hazardId, trackId }: ConditionReportRequest,
): RoadCondition | undefined {
  return conditions.find((condition) =>
    hazard
      ? condition.id === (hazardId ?? id)
      : condition.extent === 'track' && trackId && condition.trackIds.includes(trackId),
  );
}

/** The condition derived from `report` alone. */
export function toReportedCondition(report: ConditionReportRequest): RoadCondition {
  const { id, hazard, hazardId, trackId, poiId, lat, lon, note, observedOn } = report;
  return {
    id: (hazard ? hazardId : trackId) ?? id,
    authority: null,
    extent: hazard ? (poiId ? 'station' : 'point') : 'track',
    effect: report.condition,
    hazard: hazard ?? undefined,
    isPassable: report.isPassable ?? undefined,
    roadName: report.trackName ?? null,
    trackIds: trackId ? [trackId] : [],
    poiId: poiId ?? undefined,
    polylines: [],
    lat,
    lon,
    bbox: [lon, lat, lon, lat],
    note,
    observedOn,
  };
}

/**
 * `conditions` as they will be once `reports`, which are newest first, are approved. A report changes only a
 * traveller's condition that is no newer than itself, and never an official one.
 */
export function applyOwnReports(
  conditions: readonly RoadCondition[],
  reports: readonly ConditionReportRequest[],
): readonly RoadCondition[] {
  if (reports.length === 0) return conditions;
  const ownConditions = new Map<string, RoadCondition>();
  for (const report of [...reports].reverse()) {
    const reported = toReportedCondition(report);
    const published = findReportedCondition(conditions, report) ?? reported;
    const current = ownConditions.get(published.id) ?? published;
    if (current.observedOn > report.observedOn) continue;
    const { effect, observedOn } = reported;
    const note = report.note || (report.hazard ? current.note : '');
    ownConditions.set(current.id, { ...current, effect, observedOn, note, isOwn: true });
  }
  return [...ownConditions.values(), ...conditions.filter(({ id }) => !ownConditions.has(id))];
}
