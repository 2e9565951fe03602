import { latLonSchema } from '@saltbush/core/api/common';
import { routePlanSchema } from '@saltbush/core/api/routing';
import { createTrackSnapshot } from '@saltbush/core/following/create-course';
import { matcherStateSchema } from '@saltbush/core/following/matcher';
import { encodePlan, type Plan } from '@saltbush/core/routing/plan';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL, LOCAL_OWNER_ID } from '../database/ownership';
import { UserFacingError } from '../feedback/errors';
import { readTripPlan } from '../routing/plan-repository';
import type { Runtime } from '../runtime/runtime';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import { readTrip } from '../trips/repository';
import { readTrackSummary, type TrackFilter } from '../trips/track-repository';

/** A trip's saved plan, a trip's recorded track or named line, the planner's unsaved `draft`, or a temporary `route` to a POI. */
export type FollowTarget =
  ({ kind: 'plan' | 'track'; tripId: string } & TrackFilter) | { kind: 'draft' | 'route'; plan: Plan };

const encodedPlanSchema = routePlanSchema.omit({ id: true, tripId: true, updatedAt: true, deleted: true });

// A saved plan is read live, so that edits apply. A track is copied, because it may be the one being recorded.
const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('plan'), tripId: z.string() }),
  z.object({
    kind: z.enum(['draft', 'route']),
    plan: encodedPlanSchema,
  }),
  z.object({
    kind: z.literal('track'),
    polylines: z.array(z.string()),
    secondsPerMetre: z.number(),
  }),
]);
export type FollowSource = z.infer<typeof sourceSchema>;

const sessionSchema = matcherStateSchema.extend({ isReversed: z.boolean() });
export type FollowSession = z.infer<typeof sessionSchema>;

export function createSession(fields: z.input<typeof sessionSchema>): FollowSession {
  return sessionSchema.parse(fields);
}

/** A `CourseChange` to the course as the earlier changes left it, in the direction `isReversed`. */
const changeSchema = z.object({
  isReversed: z.boolean(),
  span: z.object({ startM: z.number(), endM: z.number() }),
  /** The ends of `span`. The change is dropped once an edit of the plan moves either. */
  endPoints: z.tuple([latLonSchema, latLonSchema]),
  plan: encodedPlanSchema.nullable(),
  /** Null for a change that the traveller did not request. */
  undoLabel: z.string().nullable(),
});
export type StoredChange = z.infer<typeof changeSchema>;

const suspendedSchema = z.object({
  source: sourceSchema,
  session: sessionSchema,
  changes: z.array(changeSchema).default([]),
});

/** The source can be megabytes, so it is stored apart from the session, which is rewritten while driving. */
export const SOURCE_SETTING: Setting<FollowSource | null> = {
  key: 'followSource',
  scope: 'account',
  schema: sourceSchema.nullable(),
  defaultValue: null,
};
export const SESSION_SETTING: Setting<FollowSession> = {
  key: 'followSession',
  scope: 'account',
  schema: sessionSchema,
  defaultValue: createSession({ isReversed: false, alongM: 0 }),
};
/** Detours and skipped stops, oldest first. They never alter the trip's plan. */
export const CHANGES_SETTING: Setting<StoredChange[]> = {
  key: 'followChanges',
  scope: 'account',
  schema: z.array(changeSchema),
  defaultValue: [],
};
/** The source that a temporary route interrupted. */
const SUSPENDED_SETTING: Setting<z.infer<typeof suspendedSchema> | null> = {
  key: 'followSuspended',
  scope: 'account',
  schema: suspendedSchema.nullable(),
  defaultValue: null,
};

async function createSource(executor: SqlExecutor, target: FollowTarget): Promise<FollowSource> {
  if ('plan' in target) return { kind: target.kind, plan: encodePlan(target.plan) };
  if (target.kind === 'plan') {
    if (!(await readTripPlan(executor, target.tripId)))
      throw new UserFacingError('This trip has no plan to follow.');
    return { kind: 'plan', tripId: target.tripId };
  }
  const summary = await readTrackSummary(executor, target.tripId, target);
  if (summary.lines.length === 0) throw new UserFacingError('This trip has no recorded track to follow yet.');
  return { kind: 'track', ...createTrackSnapshot(summary) };
}

async function suspendCurrentSource(executor: SqlExecutor, nextPlan: Plan): Promise<void> {
  const source = await readSetting(executor, SOURCE_SETTING);
  if (!source) return;
  if (source.kind === 'route') {
    // One temporary route replaces another, unless straight legs would discard roads that cannot be recalculated offline.
    const discardsRoads = source.plan.details !== null && !nextPlan.route;
    if (!discardsRoads || (await readSetting(executor, SUSPENDED_SETTING))) return;
  }
  const session = await readSetting(executor, SESSION_SETTING);
  const changes = await readSetting(executor, CHANGES_SETTING);
  await writeSetting(executor, SUSPENDED_SETTING, { source, session, changes });
}

/** The drive on the temporary route was observed, so the resumed session takes over its last fix. */
async function readSuspended(executor: SqlExecutor): Promise<z.infer<typeof suspendedSchema> | null> {
  const suspended = await readSetting(executor, SUSPENDED_SETTING);
  const { lastFix } = await readSetting(executor, SESSION_SETTING);
  return suspended && lastFix ? { ...suspended, session: { ...suspended.session, lastFix } } : suspended;
}

/** Stores what to follow. Null stops following, or resumes what a temporary route interrupted. */
export async function saveFollowTarget(
  { database }: Runtime,
  target: FollowTarget | null,
  isReversed = false,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const next = target
      ? {
          source: await createSource(transaction, target),
          session: createSession({ isReversed, alongM: 0 }),
          changes: [],
        }
      : await readSuspended(transaction);
    if (target?.kind === 'route') await suspendCurrentSource(transaction, target.plan);
    else await writeSetting(transaction, SUSPENDED_SETTING, null);
    await writeSetting(transaction, SOURCE_SETTING, next?.source ?? null);
    await writeSetting(transaction, SESSION_SETTING, next?.session ?? SESSION_SETTING.defaultValue);
    await writeSetting(transaction, CHANGES_SETTING, next?.changes ?? []);
  });
}

/** Replaces a reference to a trip's plan with a copy of the plan. */
async function detachSource(
  executor: SqlExecutor,
  source: FollowSource | null,
): Promise<FollowSource | null> {
  if (source?.kind !== 'plan') return source;
  const plan = (await readTrip(executor, source.tripId)) && (await readTripPlan(executor, source.tripId));
  return plan && { kind: 'draft', plan: encodePlan(plan) };
}

/** Moves what the active account follows to the signed-out owner, so that it continues after signing out. */
export async function releaseFollowing(transaction: SqlExecutor): Promise<void> {
  const source = await detachSource(transaction, await readSetting(transaction, SOURCE_SETTING));
  const suspended = await readSetting(transaction, SUSPENDED_SETTING);
  const suspendedSource = suspended && (await detachSource(transaction, suspended.source));
  await writeSetting(transaction, SOURCE_SETTING, source);
  await writeSetting(
    transaction,
    SUSPENDED_SETTING,
    suspended && suspendedSource && { ...suspended, source: suspendedSource },
  );
  await transaction.runStatement(
    `UPDATE OR REPLACE settings SET ownerId = ? WHERE ownerId = ${ACTIVE_OWNER_SQL} AND key IN (?, ?, ?, ?)`,
    [LOCAL_OWNER_ID, SOURCE_SETTING.key, SESSION_SETTING.key, CHANGES_SETTING.key, SUSPENDED_SETTING.key],
  );
}
