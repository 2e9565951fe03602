import { LIMITS } from '@saltbush/core/api/limits';
import type { TrackSample } from '@saltbush/core/api/trips';
import { formatDate } from '@saltbush/core/format/dates';
import type { SampleRuns, SamplerState } from '@saltbush/core/recording/sampler';
import { fitRecordName } from '@saltbush/core/trips/names';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { createTrip, requireTrip, updateTrip } from '../trips/repository';
import { appendTrackPoints } from '../trips/track-repository';

export type RecordingStatus = 'recording' | 'paused';

export interface ActiveRecording {
  tripId: string;
  /** The segment that the next sample joins. Its row exists once it has a point. */
  segmentId: string;
  status: RecordingStatus;
  sampler: SamplerState;
}

type RecordingTarget = Omit<ActiveRecording, 'sampler'>;

/** `name` and `deleted` are null once the trip is purged, and `segmentTripId` until the segment has a point. */
interface TargetRow extends RecordingTarget {
  ownerId: string;
  name: string | null;
  deleted: number | null;
  segmentTripId: string | null;
  tripPointCount: number;
}

export interface RecordingProgress {
  status: RecordingStatus | 'completed';
  sampler: SamplerState;
  unsavedRuns: SampleRuns;
}

export async function readActiveRecording(executor: SqlExecutor): Promise<ActiveRecording | null> {
  const row = await executor.selectRow<Omit<ActiveRecording, 'sampler'> & { samplerJson: string }>(
    'SELECT tripId, segmentId, status, samplerJson FROM activeRecording',
  );
  if (!row) return null;
  const { samplerJson, ...recording } = row;
  return { ...recording, sampler: JSON.parse(samplerJson) };
}

/** Null until the segment being recorded has a stored point. */
export function readLastRecordedSample(executor: SqlExecutor): Promise<TrackSample | null> {
  return executor.selectRow(
    `SELECT lat, lon, altM, accuracyM, speedMps, t FROM trackPoints
     WHERE segmentId = (SELECT segmentId FROM activeRecording) ORDER BY seq DESC LIMIT 1`,
  );
}

/** Does nothing unless `fromTripId` is being recorded. */
export async function moveActiveRecording(
  executor: SqlExecutor,
  fromTripId: string,
  toTripId: string,
): Promise<void> {
  await executor.runStatement('UPDATE activeRecording SET tripId = ? WHERE tripId = ?', [
    toTripId,
    fromTripId,
  ]);
}

/** Records into `existingTripId`, or into a new trip. Resolves to the trip's id. */
export function insertActiveRecording(
  runtime: Runtime,
  sampler: SamplerState,
  existingTripId?: string,
): Promise<string> {
  const timestamp = getTimestamp(runtime);
  const tripId = existingTripId ?? runtime.services.createId();
  return runtime.database.runTransaction(async (transaction) => {
    if (existingTripId) {
      await requireTrip(transaction, tripId);
      await updateTrip(transaction, tripId, { state: 'recording' }, timestamp);
    } else {
      const name = `Trip on ${formatDate(timestamp)}`;
      await createTrip(transaction, { id: tripId, name, state: 'recording' }, timestamp);
      await transaction.runStatement('UPDATE trips SET generatedName = name WHERE id = ?', [tripId]);
    }
    await transaction.runStatement(
      `INSERT INTO activeRecording (id, ownerId, tripId, segmentId, status, samplerJson)
       VALUES (1, ${ACTIVE_OWNER_SQL}, ?, ?, 'recording', ?)`,
      [tripId, runtime.services.createId(), JSON.stringify(sampler)],
    );
    return tripId;
  });
}

/** Moves the recording to a new trip of the same owner, who may not be the active account. Resolves to its id. */
async function createContinuationTrip(
  runtime: Runtime,
  transaction: SqlExecutor,
  row: TargetRow,
): Promise<string> {
  const id = runtime.services.createId();
  const name = fitRecordName(row.name ?? 'Trip', ' (continued)');
  await createTrip(transaction, { id, name, state: row.status }, getTimestamp(runtime));
  await transaction.runStatement('UPDATE trips SET ownerId = ? WHERE id = ?', [row.ownerId, id]);
  await moveActiveRecording(transaction, row.tripId, id);
  return id;
}

/** A trip that another device deleted, or that `sampleCount` more points would take past the limit, is continued in a new one. */
async function resolveTarget(
  runtime: Runtime,
  transaction: SqlExecutor,
  sampleCount: number,
): Promise<RecordingTarget | null> {
  const row = await transaction.selectRow<TargetRow>(
    `SELECT activeRecording.tripId, activeRecording.ownerId, segmentId, status, name, deleted,
       recordingSegments.tripId AS segmentTripId,
       (SELECT total(pointCount) FROM recordingSegments WHERE tripId = trips.id) AS tripPointCount
     FROM activeRecording
     LEFT JOIN trips ON trips.id = activeRecording.tripId
     LEFT JOIN recordingSegments ON recordingSegments.id = segmentId`,
  );
  if (!row) return null;
  const isTripFull = row.tripPointCount + sampleCount > LIMITS.tripPointCount;
  if (isTripFull) await updateTrip(transaction, row.tripId, { state: 'completed' }, getTimestamp(runtime));
  const tripId =
    row.deleted !== 0 || isTripFull ? await createContinuationTrip(runtime, transaction, row) : row.tripId;
  const isSegmentInTrip = row.segmentTripId === tripId;
  return {
    tripId,
    status: row.status,
    segmentId: isSegmentInTrip ? row.segmentId : runtime.services.createId(),
  };
}

/** Later than every segment of the trip, so that segments stay in order when the device clock goes back. */
async function getNextSegmentTimestamp(
  runtime: Runtime,
  transaction: SqlExecutor,
  tripId: string,
): Promise<string> {
  const latest = await transaction.selectRow<{ createdAt: string }>(
    'SELECT createdAt FROM recordingSegments WHERE tripId = ? ORDER BY createdAt DESC LIMIT 1',
    [tripId],
  );
  return new Date(
    Math.max(runtime.services.getTimeMs(), latest ? Date.parse(latest.createdAt) + 1 : 0),
  ).toISOString();
}

/** Commits `progress` atomically. Resolves to the trip's id, or null when the recording's account was deleted. */
export function saveProgress(runtime: Runtime, progress: RecordingProgress): Promise<string | null> {
  const { status, sampler, unsavedRuns } = progress;
  return runtime.database.runTransaction(async (transaction) => {
    const target = await resolveTarget(runtime, transaction, unsavedRuns.flat().length);
    if (!target) return null;
    const { tripId } = target;
    let { segmentId } = target;
    for (const [runIndex, samples] of unsavedRuns.entries()) {
      if (runIndex > 0) segmentId = runtime.services.createId();
      if (samples.length === 0) continue;
      const createdAt = await getNextSegmentTimestamp(runtime, transaction, tripId);
      await appendTrackPoints(transaction, { id: segmentId, tripId, createdAt }, samples);
    }
    if (status !== target.status)
      await updateTrip(transaction, tripId, { state: status }, getTimestamp(runtime));
    if (status === 'completed') {
      await transaction.runStatement('DELETE FROM activeRecording');
    } else {
      await transaction.runStatement(
        'UPDATE activeRecording SET segmentId = ?, status = ?, samplerJson = ?',
        [segmentId, status, JSON.stringify(sampler)],
      );
    }
    return tripId;
  });
}
