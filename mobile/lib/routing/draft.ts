import { idSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import {
  type AvoidedStretch,
  planOptionsSchema,
  routeStopSchema,
  STOP_LIMIT_MESSAGE,
} from '@saltbush/core/api/routing';
import { addAvoidedStretch, removeAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { createPlanOptions, pickPlanOptions, type PlanOptions } from '@saltbush/core/routing/plan';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import type { Runtime } from '../runtime/runtime';
import { readSetting, type Setting, updateSetting, writeSetting } from '../settings/settings';
import { readTripPlan } from './plan-repository';

const draftSchema = planOptionsSchema.extend({
  stops: z.array(routeStopSchema.nullable()).min(2).max(LIMITS.routeStopCount, STOP_LIMIT_MESSAGE),
  /** The trip whose plan is being edited. */
  tripId: idSchema.nullable(),
  /** Until this is set, the planner shows the trip's saved plan, which sync or another screen may change. */
  isEdited: z.boolean(),
  /** `hashPlanOptions` of the trip's plan when the edits began; null if it had none. */
  baseHash: z.string().nullable().default(null),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftOptions = Pick<Draft, keyof PlanOptions>;
export type DraftUpdate = (options: DraftOptions) => Partial<DraftOptions>;

export const EMPTY_DRAFT: Draft = {
  ...createPlanOptions([]),
  stops: [null, null],
  tripId: null,
  isEdited: false,
  baseHash: null,
};

export const DRAFT_SETTING: Setting<Draft> = {
  key: 'routeDraft',
  scope: 'account',
  schema: draftSchema,
  defaultValue: EMPTY_DRAFT,
};

export function toPlanOptions(options: DraftOptions): PlanOptions {
  return pickPlanOptions({ ...options, stops: options.stops.filter((stop) => stop !== null) });
}

export function hashPlanOptions(options: DraftOptions): string {
  return hashKey([toPlanOptions(options)]);
}

export interface DraftEdit {
  before: Draft;
  afterHash: string;
}

/** The first edit of a trip's draft starts from that trip's saved plan. */
export function updateDraft(executor: SqlExecutor, computeChanges: DraftUpdate): Promise<DraftEdit> {
  return executor.runTransaction(async (transaction) => {
    const before = await readSetting(transaction, DRAFT_SETTING);
    const savedPlan =
      before.tripId && !before.isEdited ? await readTripPlan(transaction, before.tripId) : null;
    const current = savedPlan
      ? { ...before, ...toPlanOptions(savedPlan), baseHash: hashPlanOptions(savedPlan) }
      : before;
    const after = draftSchema.parse({ ...current, ...computeChanges(current), isEdited: true });
    await writeSetting(transaction, DRAFT_SETTING, after);
    return { before, afterHash: hashKey([after]) };
  });
}

/** False once anything else has changed the draft, such as saving it, because undoing would discard that too. */
export function canUndoEdit(draft: Draft, edit: DraftEdit): boolean {
  return hashKey([draft]) === edit.afterHash;
}

export function undoDraftEdit(executor: SqlExecutor, edit: DraftEdit): Promise<void> {
  return updateSetting(executor, DRAFT_SETTING, (draft) => (canUndoEdit(draft, edit) ? edit.before : draft));
}

/** Excludes `stretch` from the planner's plan, and offers to undo that. */
export async function avoidStretch({ database, feedback }: Runtime, stretch: AvoidedStretch): Promise<void> {
  const updateStretches = (computeStretches: typeof addAvoidedStretch): Promise<DraftEdit> =>
    updateDraft(database, ({ avoidedStretches }) => ({
      avoidedStretches: computeStretches(avoidedStretches, stretch),
    }));
  await updateStretches(addAvoidedStretch);
  feedback.showToast({
    message: `This plan now avoids ${stretch.name}`,
    action: {
      label: 'Undo',
      onPress: () => void updateStretches(removeAvoidedStretch).catch(feedback.showError),
    },
  });
}
