import { createHash } from 'node:crypto';
import type {
  ConditionPartition,
  ConditionSource,
  RoadCondition,
  StateOutline,
} from '@saltbush/core/api/conditions';
import { groupByKey } from '@saltbush/core/arrays/group';
import { toReportedCondition } from '@saltbush/core/conditions/own-conditions';
import { toPosition } from '@saltbush/core/geo/distance';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import type { MapStorage } from '../map-data/versions';
import { type ConditionGeometry, encodeGeometry } from './geometry';
import { listSources, listStateOutlines } from './official/repository';
import { listHazardReports, listTrackReports, listTrackShapes, readConditionRevision } from './repository';

/** Australia spans about 40 partitions, whose digests a device sends with each refresh. */
const PARTITION_SIZE_DEG = 5;
const DIGEST_LENGTH = 10;
const CACHED_VERSION_COUNT = 4;

/** Every published condition. */
export interface ConditionSnapshot {
  revision: string;
  conditions: RoadCondition[];
  sources: ConditionSource[];
  partitions: ConditionPartition[];
}

/** What depends only on the map version, so that an approval does not read it again. */
interface MapShapes {
  states: StateOutline[];
  tracks: Map<string, ConditionGeometry & Pick<RoadCondition, 'id' | 'roadName' | 'trackIds'>>;
}

function createCache<Value extends object>(): LRUCache<string, Value, () => Promise<Value>> {
  return new LRUCache({
    max: CACHED_VERSION_COUNT,
    // A read that is evicted while in flight must still resolve.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: readValue }) => readValue(),
  });
}

const mapShapes = createCache<MapShapes>();
const snapshots = createCache<ConditionSnapshot>();

async function listWholeTrackConditions(
  database: Database,
  map: MapStorage,
  { tracks }: MapShapes,
): Promise<RoadCondition[]> {
  const reports = await listTrackReports(database, map);
  const unreadIds = reports.map((report) => report.matchedTrackId).filter((id) => !tracks.has(id));
  for (const shape of await listTrackShapes(database, map, unreadIds)) {
    const { id, name, aliasIds } = shape;
    tracks.set(id, { id, roadName: name, trackIds: aliasIds, ...encodeGeometry(decodeTrackLines(shape)) });
  }
  return reports.map((report) => {
    const track = tracks.get(report.matchedTrackId)!;
    return { ...toReportedCondition(report), ...track, trackIds: [...track.trackIds, ...report.retiredIds] };
  });
}

/** A hazard's newest report gives its effect and date. Its note and photo are the newest that it has. */
async function listHazardConditions(database: Database, map: MapStorage): Promise<RoadCondition[]> {
  const hazards = new Map<string, RoadCondition>();
  for (const { trackIds, photoKey, ...report } of await listHazardReports(database, map)) {
    const reported = toReportedCondition(report);
    const hazard = hazards.get(reported.id) ?? {
      ...reported,
      ...encodeGeometry([], { position: toPosition(report) }),
      ...(reported.extent === 'point' && { trackIds, extent: trackIds.length > 0 ? 'point' : 'unmatched' }),
    };
    hazard.note ||= report.note;
    hazard.photoKey ??= photoKey ?? undefined;
    hazards.set(hazard.id, hazard);
  }
  return [...hazards.values()].filter(({ effect }) => effect !== 'open');
}

function createPartition(content: Omit<ConditionPartition, 'digest'>): ConditionPartition {
  const hash = createHash('sha256').update(JSON.stringify(content)).digest('base64url');
  return { digest: hash.slice(0, DIGEST_LENGTH), ...content };
}

async function buildSnapshot(
  database: Database,
  map: MapStorage,
  revision: string,
): Promise<ConditionSnapshot> {
  const shapes = await mapShapes.forceFetch(map.directory, {
    context: async () => ({ states: await listStateOutlines(database, map), tracks: new Map() }),
  });
  const sourceRows = await listSources(database);
  const sources = sourceRows.map(({ conditions, ...source }) => source);
  const conditions = [
    ...sourceRows.flatMap((source) => source.conditions),
    ...(await listHazardConditions(database, map)),
    ...(await listWholeTrackConditions(database, map, shapes)),
  ];
  const groups = groupByKey(conditions, (condition) =>
    toPosition(condition)
      .map((degrees) => Math.floor(degrees / PARTITION_SIZE_DEG))
      .join(),
  );
  const partitions = [
    { conditions: [], sources },
    { conditions: [], states: shapes.states },
    ...[...groups.values()].map((group) => ({ conditions: group })),
  ].map(createPartition);
  return { revision, conditions, sources, partitions };
}

/** Costs one single-row query while nothing has changed, or none with `currentRevision`. Callers must not modify the result. */
export async function getConditionSnapshot(
  database: Database,
  map: MapStorage,
  currentRevision?: string,
): Promise<ConditionSnapshot> {
  const revision = currentRevision ?? (await readConditionRevision(database));
  return snapshots.forceFetch(`${map.directory}:${revision}`, {
    context: () => buildSnapshot(database, map, revision),
  });
}
