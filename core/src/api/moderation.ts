import { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { conditionSchema, hazardKindSchema } from './conditions';
import { poiChangesSchema } from './poi-edits';

export const submissionKindSchema = z.enum(['review', 'photo', 'condition', 'place']);
export type SubmissionKind = z.infer<typeof submissionKindSchema>;

export const queueItemSchema = z.object({
  /** The id of the submitted record. */
  id: idSchema,
  kind: submissionKindSchema,
  revision: z.int(),
  submittedAt: timestampSchema,
  authorId: idSchema,
  authorName: z.string(),
  subject: z.object({ kind: z.enum(['poi', 'trip', 'track']), id: z.string(), name: z.string() }).nullable(),
  content: z.object({
    text: z.string().optional(),
    rating: z.int().optional(),
    remoteKey: z.string().optional(),
    condition: conditionSchema.optional(),
    hazard: hazardKindSchema.optional(),
    /** The report answers "Still there" or "Cleared" about a published hazard. */
    isAnswer: z.boolean().optional(),
    /** Of `hazard`. */
    position: latLonSchema.optional(),
    observedOn: z.string().optional(),
    visitedMonth: z.string().optional(),
    authorVehicle: z.string().optional(),
    changes: poiChangesSchema.optional(),
    /** The present values of the POI that `changes` corrects. */
    previousValues: poiChangesSchema.optional(),
    /** The kind of the POI that `changes` adds. */
    poiKind: z.string().optional(),
  }),
  /** Not empty when travellers reported the item after its approval. */
  reportReasons: z.array(z.string()),
  /** The text that was reported, when the author has edited it since. */
  reportedText: z.string().nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueCountsSchema = z.record(submissionKindSchema, z.int());
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const reasonSchema = textSchema.trim().max(500, 'Use 500 characters or fewer');

export const reasonInputSchema = z.object({ reason: reasonSchema.min(1, 'Choose or type a reason') });

export const decisionRequestSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  reason: reasonSchema.nullish(),
  revision: z.int().nonnegative(),
});
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;

export const revisionSchema = decisionRequestSchema.pick({ revision: true });

export const suspensionSchema = z.object({
  authorId: idSchema,
  authorName: z.string(),
  reason: z.string(),
  suspendedAt: timestampSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;
