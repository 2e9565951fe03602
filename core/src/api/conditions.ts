import { z } from 'zod';
import {
  bboxSchema,
  createPageSchema,
  dateSchema,
  idSchema,
  latLonSchema,
  osmIdSchema,
  poiIdSchema,
  textSchema,
  timestampSchema,
} from './common';
import { moderationStatusSchema } from './enums';
import { trackSchema } from './tracks';
import { createEnumWithFallback } from './unknown-values';

export const CONDITION_NOTE_LENGTH = 500;
export const OWN_CONDITION_COUNT = 500;
export const CONDITION_QUERY_LIMITS = { bboxCount: 64, trackCount: 20_000 } as const;

/** What a traveller reports. A track without an approved report is "unknown", which is never stored. */
export const conditionSchema = z.enum(['open', 'caution', 'closed'], 'Choose open, caution or closed');
export type Condition = z.infer<typeof conditionSchema>;

/** Most serious first. */
export const effectSchema = createEnumWithFallback(
  ['closed', 'four_wheel_drive_only', 'no_towing', 'load_limit', 'caution', 'open'],
  'caution',
);
export type Effect = z.infer<typeof effectSchema>;

export const hazardKindSchema = z.enum([
  'washout',
  'deep_water',
  'boggy',
  'soft_sand',
  'corrugations',
  'tree_down',
  'locked_gate',
  'road_blocked',
  'no_fuel',
]);
export type HazardKind = z.infer<typeof hazardKindSchema>;

/** The one model that the map, a track's page and routing read. It has geometry, so it fits any map version. */
export const roadConditionSchema = latLonSchema.extend({
  /** The track id with the extent `track`, and the `hazardId` of a traveller's hazard. */
  id: z.string(),
  /** Null for travellers' reports. */
  authority: z.string().nullable(),
  /** The `ConditionSource` of an official condition. */
  sourceId: z.string().optional(),
  /** `area` is the roads inside `outlines`, `station` is the POI `poiId`, and `unmatched` is on no mapped road. */
  extent: createEnumWithFallback(['track', 'section', 'area', 'point', 'station', 'unmatched'], 'unmatched'),
  effect: effectSchema,
  /** With the effect `load_limit`. */
  maxWeightKg: z.number().positive().optional(),
  hazard: hazardKindSchema.optional(),
  isPassable: z.boolean().optional(),
  /** Or the name of the area or station. */
  roadName: z.string().nullable(),
  /** With the extent `track`, every id that the track can have in another map version. */
  trackIds: z.array(osmIdSchema),
  poiId: poiIdSchema.optional(),
  polylines: z.array(z.string()),
  /** It applies only in the direction of `polylines`. */
  isDirected: z.boolean().optional(),
  outlines: z.array(z.string()).optional(),
  bbox: bboxSchema,
  note: z.string(),
  /** The `remoteKey` of an approved photo. */
  photoKey: z.string().optional(),
  /** When a traveller last saw it, or the authority last updated it. */
  observedOn: dateSchema,
  startsAt: timestampSchema.optional(),
  endsAt: timestampSchema.optional(),
  /** Set by the app on its user's report that awaits moderation. The server never sets it. */
  isOwn: z.boolean().optional(),
});
export type RoadCondition = z.infer<typeof roadConditionSchema>;

/** A report that applies to its author's route before moderation, in place of the condition of the same `id`. */
export const ownConditionSchema = roadConditionSchema
  .pick({ effect: true, hazard: true, poiId: true, lat: true, lon: true, observedOn: true })
  .extend({
    id: textSchema.max(100),
    extent: roadConditionSchema.shape.extent.exclude(['section', 'area']),
    trackIds: z.array(osmIdSchema).max(CONDITION_QUERY_LIMITS.trackCount),
  });
export type OwnCondition = z.infer<typeof ownConditionSchema>;

export const conditionSourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  credit: z.string(),
  /** The code of the state whose roads it covers; null for a shire or a park. */
  state: z.string().nullable(),
  importedAt: timestampSchema,
});
export type ConditionSource = z.infer<typeof conditionSourceSchema>;

/** Each polygon is its rings as encoded polylines. */
const stateOutlineSchema = z.object({
  code: z.string(),
  name: z.string(),
  polygons: z.array(z.array(z.string())),
});
export type StateOutline = z.infer<typeof stateOutlineSchema>;

/** A part of the nationwide list. `digest` changes with its content. */
export const conditionPartitionSchema = z.object({
  digest: z.string(),
  conditions: z.array(roadConditionSchema),
  sources: z.array(conditionSourceSchema).optional(),
  states: z.array(stateOutlineSchema).optional(),
});
export type ConditionPartition = z.infer<typeof conditionPartitionSchema>;

export const conditionChangesRequestSchema = z.object({
  digests: z.array(z.string().max(64)).max(5000).default([]),
});
export const conditionChangesSchema = z.object({
  partitions: z.array(conditionPartitionSchema),
  removedDigests: z.array(z.string()),
});
export type ConditionChanges = z.infer<typeof conditionChangesSchema>;

export const trackWithConditionSchema = trackSchema.extend({
  /** The most serious in force on any part of the track. */
  condition: z.enum([...conditionSchema.options, 'unknown']),
  /** Midnight UTC of the date seen, which is the same date throughout Australia. Null when unknown. */
  conditionUpdatedAt: timestampSchema.nullable(),
  conditions: z.array(roadConditionSchema),
});
export type TrackWithCondition = z.infer<typeof trackWithConditionSchema>;

/** A condition of the extent `track`, as POST /conditions/query and /offline/community list it. */
export const mappedConditionSchema = z.object({
  trackId: osmIdSchema,
  trackName: z.string().nullable(),
  condition: conditionSchema,
  aliasIds: z.array(osmIdSchema),
  ...roadConditionSchema.pick({
    note: true,
    observedOn: true,
    lat: true,
    lon: true,
    bbox: true,
    polylines: true,
  }).shape,
});

export const conditionPageSchema = createPageSchema(mappedConditionSchema).extend({
  /** The matching conditions of every extent but `track`. */
  partialConditions: z.array(roadConditionSchema),
  sources: z.array(conditionSourceSchema),
});
export type ConditionPage = z.infer<typeof conditionPageSchema>;

/** Matches the conditions whose `bbox` meets one of `bboxes`, and those on one of `trackIds`. */
export const conditionQuerySchema = z.object({
  bboxes: z.array(bboxSchema).max(CONDITION_QUERY_LIMITS.bboxCount).default([]),
  trackIds: z.array(osmIdSchema).max(CONDITION_QUERY_LIMITS.trackCount).default([]),
});
export type ConditionQuery = z.input<typeof conditionQuerySchema>;

export const observationSchema = z.object({
  condition: conditionSchema,
  note: textSchema.trim().max(CONDITION_NOTE_LENGTH, `Use ${CONDITION_NOTE_LENGTH} characters or fewer`),
  observedOn: dateSchema,
});
export type Observation = z.infer<typeof observationSchema>;

/**
 * With `hazard` it describes the point `lat`, `lon`; without, the whole track `trackId`. `trackName` and the point
 * identify the track when `trackId` comes from an older map.
 */
export const conditionReportRequestSchema = observationSchema.extend({
  ...latLonSchema.shape,
  /** Generated by the client, so that a retry adds nothing. */
  id: idSchema,
  trackId: osmIdSchema.nullish(),
  trackName: textSchema.max(1000).nullish(),
  /** When the report was written, which orders observations of the same date. */
  reportedAt: timestampSchema,
  hazard: hazardKindSchema.nullish(),
  /** The hazard that this report updates: "Cleared" with the condition `open`, and otherwise "Still there". */
  hazardId: idSchema.nullish(),
  isPassable: z.boolean().nullish(),
  /** The station, with the hazard `no_fuel`. */
  poiId: poiIdSchema.nullish(),
  /** One of the author's photos, which is uploaded and moderated separately. */
  photoId: idSchema.nullish(),
});
export type ConditionReportRequest = z.infer<typeof conditionReportRequestSchema>;

/** A hazard's first report has its own `id` as `hazardId`. */
export const conditionReportSchema = conditionReportRequestSchema.extend({
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
});
export type ConditionReport = z.infer<typeof conditionReportSchema>;
export const conditionReportPageSchema = createPageSchema(conditionReportSchema);
