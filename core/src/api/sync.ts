import { z } from 'zod';
import { DAY_MS } from '../format/dates';
import { type Collection, COLLECTIONS, DEFINITIONS, mapCollections } from '../sync/collections';
import { idSchema, latLonSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { type Photo, photoSchema } from './photos';
import { recordNameSchema, revisionSchema, tripSchema } from './trips';

/** A page at these limits transfers in about 30 s at 20 kbit/s. A larger record is sent in its own page. */
export const SYNC_PAGE = { recordCount: 200, recordBytes: 64_000, pointCount: 5_000 } as const;
/** How long the server and each device keep the content of a deleted record. */
export const RETENTION_MS = 30 * DAY_MS;
export const MAX_FORMER_HOME_COUNT = 100;
const MAX_PUSHED_RECORD_COUNT = 5_000;

const seqSchema = z.int().nonnegative().max(LIMITS.tripPointCount);
const cursorSchema = z.string().regex(/^\d{0,15}$/, 'Expected a cursor returned by an earlier sync request');

const revisionRangeSchema = z.tuple([revisionSchema, revisionSchema]);
/** The first and last revision, inclusive. */
export type RevisionRange = z.infer<typeof revisionRangeSchema>;
/** The revisions from `since` on that belong to no stored write. A device that holds one must send it again. */
const skippedRangesSchema = z.array(revisionRangeSchema).optional();

const writeSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  baseRevision: revisionSchema.nullable(),
  /** When each merge group was last edited. A group that is absent was edited at `updatedAt`. */
  editedAt: z.record(z.string(), timestampSchema).optional(),
});
const recordingStateSchema = tripSchema.shape.state.extract(['recording', 'paused']);
const METADATA_SHAPES = {
  profiles: {
    /** Homes that were replaced before they were synced. Each still gets a privacy zone. */
    formerHomes: z.array(latLonSchema).max(MAX_FORMER_HOME_COUNT).optional(),
  },
  trips: {
    /** The device holds unsynced content for this trip, so it needs a conflict copy if the trip is deleted. */
    hasUnsyncedContent: z.boolean().optional(),
    /** The version at `baseRevision` has a share link. */
    isShared: z.boolean().optional(),
    /** With a deletion: the version of each content id that the device holds. See `TRIP_CONTENT`. */
    knownContent: z.record(idSchema, revisionSchema).optional(),
    /** Present while the device that pushes is recording into this trip. */
    recordingState: recordingStateSchema.optional(),
  },
};
/** The parts of a write that guide the merge and are not stored. */
export type WriteMetadata = z.infer<
  z.ZodObject<typeof METADATA_SHAPES.profiles & typeof METADATA_SHAPES.trips>
>;
/** It also holds any of its collection's fields. */
export type Write = z.infer<typeof writeSchema> & WriteMetadata;

export const WRITE_SCHEMAS = mapCollections((name) => {
  const schema: z.ZodObject = DEFINITIONS[name].schema;
  const shape = { ...writeSchema.shape, ...Reflect.get(METADATA_SHAPES, name) };
  return schema.partial().extend(shape) as unknown as z.ZodType<Write> & { shape: object };
});

/** `points` is in the format of core/sync/point-codec. */
const pointRangeSchema = z.object({ segmentId: idSchema, firstSeq: seqSchema, points: z.string() });
export type PointRange = z.infer<typeof pointRangeSchema>;
/** `createdAt` is the segment's, and orders it within its trip. */
export const pointBatchSchema = pointRangeSchema.extend({ tripId: idSchema, createdAt: timestampSchema });
export type PointBatch = z.infer<typeof pointBatchSchema>;

const segmentSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  revision: revisionSchema,
  tripId: idSchema,
  createdAt: timestampSchema,
  pointCount: z.int(),
});

/** A record of any collection, as the server stores it. Responses omit `editedAt`, `isPurged` and `recorders`. */
export interface StoredRecord extends Pick<Write, 'id' | 'updatedAt' | 'editedAt'> {
  ownerId: string;
  revision: number;
  deleted: boolean;
  tripId?: string | null;
  /** The content of this deleted trip has been erased. */
  isPurged?: true;
  /** The devices that are recording into this trip. */
  recorders?: { deviceId: string; state: z.infer<typeof recordingStateSchema>; updatedAt: string }[];
}

type StoredSchemas = { [Name in Collection]: (typeof DEFINITIONS)[Name]['storedSchema'] };
export type StoredRecords = { [Name in Collection]: z.infer<StoredSchemas[Name]> & StoredRecord } & {
  /** `deviceId` is the device that recorded the segment. */
  segments: z.infer<typeof segmentSchema> & { deviceId?: string | null };
  photos: Omit<Photo, 'authorName'>;
};

const recordListsSchema = z.object({
  ...(mapCollections((name) => z.array(DEFINITIONS[name].storedSchema)) as {
    [Name in Collection]: z.ZodArray<StoredSchemas[Name]>;
  }),
  segments: z.array(segmentSchema),
});
export type RecordLists = z.infer<typeof recordListsSchema>;

/** Items pass here unparsed, so that an invalid one gets a `rejected` result of its own. `schema` documents them. */
function createPushListSchema(schema: z.ZodType): z.ZodOptional<z.ZodArray<z.ZodType>> {
  return z
    .array(z.union([z.unknown(), schema]))
    .max(MAX_PUSHED_RECORD_COUNT, 'A push is limited to 5,000 records of each kind')
    .optional();
}

export const pushRequestSchema = z.object({
  ...mapCollections((name) => createPushListSchema(WRITE_SCHEMAS[name])),
  trackPoints: createPushListSchema(pointBatchSchema),
  /** Names the conflict copy of a trip that the server has already purged. */
  tripNames: z.record(idSchema, recordNameSchema).optional(),
  /** Distinguishes the devices that record into one trip. */
  deviceId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
  /** The device's pull cursor, which the response advances past the device's own writes when it can. */
  since: cursorSchema.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const writeResultSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: idSchema,
  /**
   * `applied`: stored as pushed. `merged`: the stored record differs. `conflict`: a conflict copy stores the
   * overwritten values.
   */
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
