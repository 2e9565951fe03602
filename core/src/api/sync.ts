import { z } from 'zod';
import { DAY_MS } from '../format/dates';
import { profileSchema } from './account';
import { idSchema, latLonSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { photoSchema } from './photos';
import { routePlanSchema } from './routing';
import { recordNameSchema, syncedRecordSchema, tripSchema } from './trips';
import { waypointSchema } from './waypoints';

/** A page at these sizes crosses a 20 kbit/s link in about half a minute. One larger record travels alone. */
export const SYNC_PAGE = { recordCount: 200, recordBytes: 64_000, pointCount: 5_000 } as const;
/** How long the server and each device keep the content of a deleted record. */
export const RETENTION_MS = 30 * DAY_MS;
export const MAX_FORMER_HOME_COUNT = 100;
const MAX_PUSHED_RECORD_COUNT = 5_000;

const revisionSchema = z.int().nonnegative();
const seqSchema = z.int().nonnegative().max(LIMITS.tripPointCount);
const cursorSchema = z.string().regex(/^\d{0,15}$/, 'Expected a cursor returned by an earlier sync request');

const revisionRangeSchema = z.tuple([revisionSchema, revisionSchema]);
/** The first and last revision, inclusive. */
export type RevisionRange = z.infer<typeof revisionRangeSchema>;
/** The revisions from `since` on that belong to no stored write. A device that holds one must send it again. */
const skippedRangesSchema = z.array(revisionRangeSchema).optional();

/** A profile's `id` is its user's id. */
const profileRecordSchema = syncedRecordSchema.extend(profileSchema.shape);

const baseShape = { baseRevision: revisionSchema.nullable() };
export const WRITE_SCHEMAS = {
  profiles: profileRecordSchema.extend({
    ...baseShape,
    /** Homes that were replaced before they were synced. Each still gets a privacy zone. */
    formerHomes: z.array(latLonSchema).max(MAX_FORMER_HOME_COUNT).optional(),
  }),
  trips: tripSchema.partial({ createdAt: true }).extend({
    ...baseShape,
    /** The device holds unsynced content for this trip, so it needs a conflict copy if the trip is deleted. */
    hasUnsyncedContent: z.boolean().optional(),
    /** The version at `baseRevision` has a share link. */
    isShared: z.boolean().optional(),
    /** With a deletion: the version of each content id that the device holds. See `TripContent`. */
    knownContent: z.record(idSchema, revisionSchema).optional(),
  }),
  waypoints: waypointSchema.extend(baseShape),
  routePlans: routePlanSchema.extend(baseShape),
};
export type Collection = keyof typeof WRITE_SCHEMAS;
export type Writes = { [Name in Collection]: z.infer<(typeof WRITE_SCHEMAS)[Name]> };
/** The parts of a write that guide the merge and are not stored. */
export type WriteMetadata = Pick<Writes['trips'], 'hasUnsyncedContent' | 'isShared' | 'knownContent'> &
  Pick<Writes['profiles'], 'formerHomes'>;
/** A record's parent comes before it. */
export const COLLECTIONS = Object.keys(WRITE_SCHEMAS) as Collection[];

/** `points` is in the format of core/sync/point-codec. */
const pointRangeSchema = z.object({ segmentId: idSchema, firstSeq: seqSchema, points: z.string() });
export type PointRange = z.infer<typeof pointRangeSchema>;
/** `createdAt` is the segment's, and orders it within its trip. */
export const pointBatchSchema = pointRangeSchema.extend({ tripId: idSchema, createdAt: timestampSchema });
export type PointBatch = z.infer<typeof pointBatchSchema>;

const conflictReasonSchema = z.enum(['edited', 'plan_edited', 'deleted', 'restored']);
export type ConflictReason = z.infer<typeof conflictReasonSchema>;

const serverShape = { ownerId: idSchema, revision: revisionSchema };
const STORED_SCHEMAS = {
  profiles: profileRecordSchema.extend(serverShape),
  trips: tripSchema.extend({
    ...serverShape,
    shareToken: z.string().nullable(),
    /** Set on a conflict copy until it is renamed. */
    conflictReason: conflictReasonSchema.nullable(),
  }),
  waypoints: waypointSchema.extend(serverShape),
  routePlans: routePlanSchema.extend(serverShape),
  segments: z.object({
    ...serverShape,
    id: idSchema,
    tripId: idSchema,
    createdAt: timestampSchema,
    pointCount: z.int(),
  }),
};
export type StoredRecords = { [Name in keyof typeof STORED_SCHEMAS]: z.infer<(typeof STORED_SCHEMAS)[Name]> };

const recordListsSchema = z.object({
  profiles: z.array(STORED_SCHEMAS.profiles),
  trips: z.array(STORED_SCHEMAS.trips),
  waypoints: z.array(STORED_SCHEMAS.waypoints),
  routePlans: z.array(STORED_SCHEMAS.routePlans),
  segments: z.array(STORED_SCHEMAS.segments),
});
export type RecordLists = { [Name in keyof StoredRecords]: StoredRecords[Name][] };

/** An item that fails `schema` passes here, and gets a `rejected` result of its own. */
function createPushListSchema(schema: z.ZodType): z.ZodOptional<z.ZodArray<z.ZodType>> {
  return z
    .array(z.union([schema, z.unknown()]))
    .max(MAX_PUSHED_RECORD_COUNT, 'A push is limited to 5,000 records of each kind')
    .optional();
}

export const pushRequestSchema = z.object({
  profiles: createPushListSchema(WRITE_SCHEMAS.profiles),
  trips: createPushListSchema(WRITE_SCHEMAS.trips),
  waypoints: createPushListSchema(WRITE_SCHEMAS.waypoints),
  routePlans: createPushListSchema(WRITE_SCHEMAS.routePlans),
  trackPoints: createPushListSchema(pointBatchSchema),
  /** Names the conflict copy of a trip that the server has already purged. */
  tripNames: z.record(idSchema, recordNameSchema).optional(),
  /** The device's pull cursor, which the response advances past the device's own writes when it can. */
  since: cursorSchema.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const writeResultSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: idSchema,
  /** `applied`: stored as pushed. `merged`: the stored record differs. `conflict`: a conflict copy holds the loser. */
  status: z.enum(['applied', 'merged', 'conflict']),
  revision: revisionSchema,
  /** The `baseRevision` for an edit of the pushed version, made before this result arrived. */
  writeRevision: revisionSchema,
  conflictCopyId: idSchema.nullable(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

const pointResultSchema = z.object({
  collection: z.literal('trackPoints'),
  id: idSchema,
  /** `moved`: the segment is now in another trip. `gap`: `firstSeq` exceeds `pointCount`, so nothing was stored. */
  status: z.enum(['applied', 'moved', 'gap']),
  tripId: idSchema,
  pointCount: z.int(),
});
export type PointResult = z.infer<typeof pointResultSchema>;

const rejectionSchema = z.object({
  collection: z.enum([...COLLECTIONS, 'trackPoints']),
  id: z.string().nullable(),
  status: z.literal('rejected'),
  code: z.string(),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({
  results: z.array(z.union([writeResultSchema, pointResultSchema, rejectionSchema])),
  /** The stored records that differ from what was pushed, and the conflict copies. */
  records: recordListsSchema,
  cursor: cursorSchema.optional(),
  skippedRanges: skippedRangesSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ since: cursorSchema.optional() });
export const pullResponseSchema = recordListsSchema.extend({
  photos: z.array(photoSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  skippedRanges: skippedRangesSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pointsRequestSchema = z.object({
  ranges: z.array(pointRangeSchema.omit({ points: true })).max(SYNC_PAGE.recordCount),
});
export type PointsRequest = z.infer<typeof pointsRequestSchema>;
export const pointsResponseSchema = z.object({ ranges: z.array(pointRangeSchema) });
