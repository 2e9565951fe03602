import type { LatLon } from '@saltbush/core/api/common';
import {
  type ConditionReport,
  type ConditionReportRequest,
  conditionReportRequestSchema,
  conditionReportSchema,
  type HazardKind,
  OWN_CONDITION_COUNT,
  type OwnCondition,
  ownConditionSchema,
  type RoadCondition,
} from '@saltbush/core/api/conditions';
import { applyOwnReports } from '@saltbush/core/conditions/own-conditions';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { offsetPoint } from '@saltbush/core/geo/distance';
import { MATCH_TOLERANCES } from '@saltbush/core/routing/engine/restriction-index';
import { findNearestTrack, snapToTrack } from '@saltbush/core/tracks/track-geometry';
import type { SqlExecutor } from '../database/database';
import { defineOutbox } from '../outbox/outbox';
import { deletePhoto, storePhoto } from '../photos/files';
import { startOnlineTask } from '../runtime/online-task';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { defineOwnSubmissions } from '../submissions/own-submissions';
import { listOfflineTracks } from '../tracks/repository';
import { readPublishedConditions, refreshConditions } from './repository';

const STATUS_REFRESH_INTERVAL_MS = 1_800_000;
export const HAZARD_AHEAD_M = 30;
/** These close the road unless the traveller marks it as passable. */
const IMPASSABLE_HAZARDS: readonly HazardKind[] = ['locked_gate', 'road_blocked'];

export const OWN_REPORT_TABLE_NAMES = ['ownSubmissions', 'outbox'];
/** The tables that `listConditions` reads. */
export const CONDITION_TABLE_NAMES = ['conditionPartitions', ...OWN_REPORT_TABLE_NAMES];

/** A `local` report waits to be sent; a `failed` one was rejected by the server, for `rejectionReason`. */
export interface OwnReport extends Omit<ConditionReport, 'status'> {
  status: ConditionReport['status'] | 'local' | 'failed';
}

/** `observedOn` defaults to today. */
export type ReportDraft = Omit<ConditionReportRequest, 'id' | 'reportedAt' | 'observedOn'> & {
  observedOn?: string;
};

export interface HazardDraft {
  point: LatLon;
  /** From a vehicle at `point` towards the hazard. An impassable one is placed that way, so that a route can turn back. */
  bearingDeg?: number | null;
  hazard: HazardKind;
  isPassable?: boolean;
  note?: string;
  /** A temporary JPEG, which is moved into the app's storage. */
  photoUri?: string;
  /** Required with the hazard `no_fuel`. */
  station?: LatLon & { id: string; name: string };
}

// A report stops applying once it is known to be approved, so the condition that it gave must arrive first.
export const sentReports = defineOwnSubmissions(
  'conditionReport',
  '/conditions/reports',
  conditionReportSchema,
  refreshConditions,
);

export const reportOutbox = defineOutbox({
  kind: 'conditionReport',
  schema: conditionReportRequestSchema,
  getKey: ({ id }) => id,
  async send({ runtime, api, ownerId }, body) {
    const report = await api.requestJson('/conditions/reports', conditionReportSchema, { body });
    await sentReports.replaceItems(runtime, ownerId, { id: report.id }, [report]);
  },
  async retract({ runtime, api, ownerId }, { id }) {
    await api.requestNoContent(`/conditions/reports/${id}`, { method: 'DELETE' });
    await sentReports.replaceItems(runtime, ownerId, { id }, []);
  },
});

/** The active account's sent and unsent reports, other than withdrawn ones, newest first. */
export async function listOwnReports(executor: SqlExecutor): Promise<OwnReport[]> {
  const withdrawnIds = await reportOutbox.listCancelledKeys(executor);
  const queuedReports = await reportOutbox.listItems(executor);
  const reports: OwnReport[] = await sentReports.listItems(executor);
  for (const { sendError, ownerId, ...report } of queuedReports) {
    if (reports.some(({ id }) => id === report.id)) continue;
    reports.unshift({ ...report, status: sendError ? 'failed' : 'local', rejectionReason: sendError });
  }
  return reports
    .filter(({ id }) => !withdrawnIds.includes(id))
    .sort((first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt));
}

export function isUndecided({ status }: OwnReport): boolean {
  return status !== 'approved' && status !== 'rejected';
}

/** The published conditions, as the traveller's undecided reports change them. */
export async function listConditions(executor: SqlExecutor): Promise<readonly RoadCondition[]> {
  const reports = (await listOwnReports(executor)).filter(isUndecided);
  return applyOwnReports((await readPublishedConditions(executor)).conditions, reports);
}

/** The value of `ownConditions` for a route request. Notes are omitted, because a plan can be shared. */
export async function listOwnConditions(executor: SqlExecutor): Promise<OwnCondition[]> {
  const ownConditions = (await listConditions(executor)).filter(({ isOwn }) => isOwn);
  return ownConditions.slice(0, OWN_CONDITION_COUNT).map((condition) => ownConditionSchema.parse(condition));
}

/** Saves a report on the device. It is sent when there is a connection and a session. */
export async function queueReport(runtime: Runtime, draft: ReportDraft): Promise<ConditionReportRequest> {
  const reportedAt = getTimestamp(runtime);
  const report = {
    observedOn: formatIsoDate(reportedAt),
    ...draft,
    id: runtime.services.createId(),
    reportedAt,
  };
  await reportOutbox.enqueueItem(runtime.database, report);
  return report;
}

async function locateHazard(
  executor: SqlExecutor,
  { point, hazard, station }: HazardDraft,
): Promise<Pick<ReportDraft, 'lat' | 'lon' | 'trackId' | 'trackName' | 'poiId'>> {
  if (hazard === 'no_fuel') {
    if (!station) throw new Error('station is required when hazard is no_fuel');
    return { lat: station.lat, lon: station.lon, poiId: station.id, trackName: station.name };
  }
  const radiusM = MATCH_TOLERANCES.pointM;
  const track = findNearestTrack(
    await listOfflineTracks(executor, createBboxAround(point, radiusM)),
    point,
    radiusM,
  );
  const { lat, lon } = track ? snapToTrack(track, point) : point;
  return { lat, lon, trackId: track?.id, trackName: track?.name };
}

export function isImpassable({ hazard, isPassable }: Pick<HazardDraft, 'hazard' | 'isPassable'>): boolean {
  return hazard !== 'no_fuel' && !(isPassable ?? !IMPASSABLE_HAZARDS.includes(hazard));
}

/** Queues a hazard report at a point. It applies to this device's routes immediately. */
export async function queueHazardReport(
  runtime: Runtime,
  draft: HazardDraft,
): Promise<ConditionReportRequest> {
  const { hazard, bearingDeg = null, isPassable, note = '', photoUri } = draft;
  const isClosed = isImpassable(draft);
  const point =
    isClosed && bearingDeg !== null ? offsetPoint(draft.point, HAZARD_AHEAD_M, bearingDeg) : draft.point;
  const location = await locateHazard(runtime.database, { ...draft, point });
  const photoColumns = { lat: null, lon: null, takenAt: getTimestamp(runtime) };
  return queueReport(runtime, {
    ...location,
    hazard,
    condition: isClosed ? 'closed' : 'caution',
    isPassable: location.poiId ? undefined : isPassable,
    note,
    photoId: photoUri && (await storePhoto(runtime, photoUri, photoColumns)),
  });
}

/** Withdraws a report that is not yet approved, whether or not it has been sent. */
export async function withdrawReport(runtime: Runtime, report: ConditionReportRequest): Promise<void> {
  await reportOutbox.cancelItem(runtime.database, report);
  if (report.photoId) await deletePhoto(runtime, report.photoId);
}

/** Fetches the moderation status of pending reports while online. */
export function startReportRefresh(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    requiresSession: true,
    intervalMs: STATUS_REFRESH_INTERVAL_MS,
    async run() {
      const reports = await listOwnReports(runtime.database);
      if (reports.some(({ status }) => status === 'pending')) await sentReports.refreshItems(runtime);
    },
  });
}
