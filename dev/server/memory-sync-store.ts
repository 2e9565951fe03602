import type { StoredRecords } from '@saltbush/core/api/sync';
import type { TrackSample } from '@saltbush/core/api/trips';
import { createPrivacyZone, type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import type { FieldHashes } from '@saltbush/core/sync/merge';
import type { SyncStore, WriteReceipt } from '@saltbush/core/sync/store';

/** The records of every owner, by id. */
export type RecordMaps = { [Name in keyof StoredRecords]: Map<string, StoredRecords[Name]> };

export interface MemorySyncStore extends SyncStore {
  listRecords: <Name extends keyof StoredRecords>(collection: Name) => StoredRecords[Name][];
  getPoints: (segmentId: string) => TrackSample[];
  savePhoto: (photo: StoredRecords['photos']) => void;
  zones: PrivacyZone[];
}

/** One owner's storage. */
export function createMemorySyncStore(records: RecordMaps, ownerId: string): MemorySyncStore {
  const versions = new Map<string, FieldHashes>();
  const receipts = new Map<string, WriteReceipt>();
  const pointsBySegmentId = new Map<string, TrackSample[]>();
  const zones: PrivacyZone[] = [];
  let latestRevision = 0;

  const getPoints: MemorySyncStore['getPoints'] = (segmentId) => pointsBySegmentId.get(segmentId) ?? [];
  const listRecords: MemorySyncStore['listRecords'] = (collection) =>
    [...records[collection].values()].filter((record) => record.ownerId === ownerId);
  const listTripRecords: SyncStore['listTripRecords'] = async (collection, tripId) =>
    listRecords(collection).filter((record) => record.tripId === tripId);

  return {
    ownerId,
    zones,
    getPoints,
    listRecords,
    listTripRecords,
    getRevision: () => latestRevision,
    allocateRevision: () => ++latestRevision,
    findRecord: async (collection, id) => records[collection].get(id),
    saveRecord: (collection, record) => void records[collection].set(record.id, record),
    savePhoto: (photo) => records.photos.set(photo.id, photo),
    async moveAttachment(collection, id, tripId) {
      Object.assign(records[collection].get(id) ?? {}, { tripId, revision: ++latestRevision });
    },
    findFieldHashes: async (_collection, { id }, revision) => versions.get(`${id}/${revision}`) ?? null,
    saveFieldHashes: (_collection, id, revision, hashes) => versions.set(`${id}/${revision}`, hashes),
    findReceipt: async (writeId) => receipts.get(writeId),
    saveReceipt: (receipt) => receipts.set(receipt.writeId, receipt),
    countTripPoints: async (tripId) =>
      (await listTripRecords('segments', tripId)).reduce((sum, { pointCount }) => sum + pointCount, 0),
    appendPoints: async (segmentId, points) =>
      void pointsBySegmentId.set(segmentId, getPoints(segmentId).concat(points)),
    async ensureHomeZone(home) {
      if (!zones.some((zone) => protectsPoint(zone, home))) zones.push(createPrivacyZone(home, Math.random));
    },
  };
}
