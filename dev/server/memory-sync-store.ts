import type { StoredRecords } from '@saltbush/core/api/sync';
import type { TrackSample } from '@saltbush/core/api/trips';
import { createPrivacyZone, type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import type { FieldHashes } from '@saltbush/core/sync/merge';
import type { SyncStore, TripContent, WriteReceipt } from '@saltbush/core/sync/store';

/** The records of every owner, by id. */
export type RecordMaps = { [Name in keyof StoredRecords]: Map<string, StoredRecords[Name]> };

export interface MemorySyncStore extends SyncStore {
  getRevision: () => number;
  listRecords: <Name extends keyof StoredRecords>(collection: Name) => StoredRecords[Name][];
  getPoints: (segmentId: string) => TrackSample[];
  zones: PrivacyZone[];
}

/** One owner's storage. It holds no photos. */
export function createMemorySyncStore(records: RecordMaps, ownerId: string): MemorySyncStore {
  const versions = new Map<string, FieldHashes>();
  const receipts = new Map<string, WriteReceipt>();
  const pointsBySegmentId = new Map<string, TrackSample[]>();
  const zones: PrivacyZone[] = [];
  let latestRevision = 0;

  const getPoints: MemorySyncStore['getPoints'] = (segmentId) => pointsBySegmentId.get(segmentId) ?? [];
  const listRecords: MemorySyncStore['listRecords'] = (collection) =>
    [...records[collection].values()].filter((record) => record.ownerId === ownerId);
  const listContent = (collection: 'waypoints' | 'routePlans' | 'segments', tripId: string): TripContent[] =>
    listRecords(collection)
      .filter((record) => record.tripId === tripId && !('deleted' in record && record.deleted))
      .map((record) => ({
        collection,
        id: record.id,
        version: 'pointCount' in record ? record.pointCount : record.revision,
      }));

  return {
    ownerId,
    zones,
    getPoints,
    listRecords,
    getRevision: () => latestRevision,
    allocateRevision: async () => ++latestRevision,
    findRecord: async (collection, id) => records[collection].get(id),
    saveRecord: async (collection, record) => void records[collection].set(record.id, record),
    findFieldHashes: async (recordId, revision) => versions.get(`${recordId}/${revision}`) ?? null,
    saveFieldHashes: async (recordId, revision, hashes) =>
      void versions.set(`${recordId}/${revision}`, hashes),
    findReceipt: async (writeId) => receipts.get(writeId),
    saveReceipt: async (receipt) => void receipts.set(receipt.writeId, receipt),
    listTripContent: async (tripId) =>
      (['waypoints', 'routePlans', 'segments'] as const).flatMap((collection) =>
        listContent(collection, tripId),
      ),
    movePhoto: (photoId) => Promise.reject(new Error(`The in-memory store has no photo ${photoId}`)),
    countTripPoints: async (tripId) =>
      listContent('segments', tripId).reduce((sum, { version }) => sum + version, 0),
    appendPoints: async (segmentId, points) =>
      void pointsBySegmentId.set(segmentId, getPoints(segmentId).concat(points)),
    async ensureHomeZone(home) {
      if (!zones.some((zone) => protectsPoint(zone, home))) zones.push(createPrivacyZone(home, Math.random));
    },
  };
}
