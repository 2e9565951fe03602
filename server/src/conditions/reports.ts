import type { ConditionReport, ConditionReportRequest } from '@saltbush/core/api/conditions';
import { toLatLon, toPosition } from '@saltbush/core/geo/distance';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { requireMapVersion } from '../map-data/versions';
import { requirePoiDetails } from '../submissions/poi-details';
import { createTrackNotFoundError } from '../tracks/repository';
import { snapReportedPoint } from './matching/match-point';
import { listRoadsNear } from './matching/repository';
import { RoadIndex } from './matching/road-index';
import {
  deleteUnapprovedReport,
  findApprovedHazardReport,
  findOwnReport,
  findReportedTrack,
  insertReport,
  type ReportLocation,
} from './repository';

/** No time zone is further ahead of UTC than this. */
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

type ReportSubject = ReportLocation & Pick<ConditionReportRequest, 'hazard' | 'hazardId' | 'poiId'>;

function createInvalidReportError(message: string): HttpError {
  return new HttpError(400, 'invalid_request', message);
}

/** A hazard that is on no mapped road keeps its position. */
async function locateHazard(
  context: StorageContext,
  request: ConditionReportRequest,
): Promise<ReportSubject> {
  const { id: hazardId, hazard, poiId, lat, lon } = request;
  const subject = { hazardId, poiId: null, trackId: null, trackName: null, wayIds: [], lengthM: 0, lat, lon };
  if (request.condition === 'open') throw createInvalidReportError('A cleared hazard needs its hazardId.');
  if (hazard === 'no_fuel') {
    if (!poiId) throw createInvalidReportError('The hazard no_fuel needs the poiId of the station.');
    const poi = await requirePoiDetails(context, poiId);
    return { ...subject, poiId: poi.id, trackName: poi.name, lat: poi.lat, lon: poi.lon };
  }
  const position = toPosition(request);
  const roads = await listRoadsNear(context.database, await requireMapVersion(context), {
    points: [position],
  });
  const match = snapReportedPoint(new RoadIndex(roads), position, request.trackId);
  if (!match) return subject;
  const { trackId, name, wayId } = match.road;
  return { ...subject, trackId, trackName: name, wayIds: [wayId], ...toLatLon(match.position) };
}

async function resolveSubject(
  context: StorageContext,
  request: ConditionReportRequest,
): Promise<ReportSubject> {
  const { id, hazard, hazardId, trackId } = request;
  if (hazardId && hazardId !== id) {
    const answered = await findApprovedHazardReport(context.database, hazardId);
    if (!answered) throw new HttpError(404, 'hazard_not_found', 'That report is no longer on the map.');
    const { trackName, wayIds, lengthM, lat, lon, poiId } = answered;
    return {
      hazard: answered.hazard,
      trackId: answered.trackId,
      trackName,
      wayIds,
      lengthM,
      lat,
      lon,
      poiId,
    };
  }
  if (hazard) return locateHazard(context, request);
  if (!trackId) throw createInvalidReportError('A report needs a trackId or a hazard.');
  const map = await requireMapVersion(context);
  const location = await findReportedTrack(context.database, map, { ...request, trackId });
  if (!location) throw createTrackNotFoundError();
  return { ...location, hazardId: null, poiId: null };
}

/** Stores a pending report. Sending the same `id` again returns the stored report unchanged. */
export async function submitReport(
  context: StorageContext,
  userId: string,
  request: ConditionReportRequest,
): Promise<ConditionReport> {
  const nowMs = context.getTime().getTime();
  // A future date would outrank every true observation until then.
  if (Date.parse(request.observedOn) > nowMs + MAX_UTC_OFFSET_MS) {
    throw new HttpError(
      400,
      'future_observation',
      'The date seen is in the future. Check the date on this device.',
    );
  }
  const subject = await resolveSubject(context, request);
  await insertReport(context, {
    ...request,
    ...subject,
    // A station without fuel closes no road.
    condition: subject.poiId && request.condition === 'closed' ? 'caution' : request.condition,
    userId,
    reportedAt: new Date(Math.min(nowMs, Date.parse(request.reportedAt))).toISOString(),
    submittedAt: new Date(nowMs).toISOString(),
  });
  const report = await findOwnReport(context.database, userId, request.id);
  if (!report) throw new HttpError(409, 'report_id_taken', 'Another account has already sent this report.');
  return report;
}

/** An approved report stays, because deleting it would reopen a road without moderation. */
export async function withdrawReport(
  { database }: StorageContext,
  userId: string,
  id: string,
): Promise<void> {
  await deleteUnapprovedReport(database, userId, id);
  if (await findOwnReport(database, userId, id))
    throw new HttpError(
      409,
      'report_approved',
      'This report is already public. Send a new one to correct it.',
    );
}
