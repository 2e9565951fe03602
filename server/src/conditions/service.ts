import type {
  ConditionChanges,
  ConditionPage,
  ConditionQuery,
  TrackWithCondition,
} from '@saltbush/core/api/conditions';
import {
  getSeverity,
  hasEnded,
  isInForce,
  listTrackConditions,
} from '@saltbush/core/conditions/condition-rules';
import { intersectsBbox } from '@saltbush/core/geo/bbox';
import type { StorageContext } from '../context';
import { requireMapVersion } from '../map-data/versions';
import { createTrackNotFoundError, findTrack } from '../tracks/repository';
import { getConditionSnapshot } from './snapshot';

/** What a device that holds the partitions `digests` must add and remove. */
export async function listConditionChanges(
  context: StorageContext,
  digests: readonly string[],
): Promise<ConditionChanges> {
  const { partitions } = await getConditionSnapshot(context.database, await requireMapVersion(context));
  const clientDigests = new Set(digests);
  const currentDigests = new Set(partitions.map(({ digest }) => digest));
  return {
    partitions: partitions.filter(({ digest }) => !clientDigests.has(digest)),
    removedDigests: digests.filter((digest) => !currentDigests.has(digest)),
  };
}

export async function queryConditions(
  context: StorageContext,
  { bboxes = [], trackIds = [] }: ConditionQuery,
): Promise<ConditionPage> {
  const { conditions, sources } = await getConditionSnapshot(
    context.database,
    await requireMapVersion(context),
  );
  const requestedIds = new Set(trackIds);
  const nowMs = context.getTime().getTime();
  const matching = conditions.filter(
    (condition) =>
      (bboxes.some((bbox) => intersectsBbox(bbox, condition.bbox)) ||
        condition.trackIds.some((id) => requestedIds.has(id))) &&
      !hasEnded(condition, nowMs),
  );
  return {
    items: matching
      .filter(({ extent }) => extent === 'track')
      .map((condition) => ({
        ...condition,
        trackId: condition.id,
        trackName: condition.roadName,
        condition: getSeverity(condition),
        aliasIds: condition.trackIds,
      })),
    nextCursor: null,
    partialConditions: matching.filter(({ extent }) => extent !== 'track'),
    sources,
  };
}

export async function requireTrackWithCondition(
  context: StorageContext,
  id: string,
): Promise<TrackWithCondition> {
  const map = await requireMapVersion(context);
  const track = await findTrack(context.database, map, id);
  if (!track) throw createTrackNotFoundError();
  const nowMs = context.getTime().getTime();
  const snapshot = await getConditionSnapshot(context.database, map);
  const conditions = listTrackConditions(snapshot.conditions, track, nowMs);
  // An open section does not imply that the rest of the track is open.
  const current = conditions.find(
    (condition) =>
      isInForce(condition, nowMs) && (condition.effect !== 'open' || condition.extent === 'track'),
  );
  return {
    ...track,
    condition: current ? getSeverity(current) : 'unknown',
    conditionUpdatedAt: current ? new Date(current.observedOn).toISOString() : null,
    conditions,
  };
}
