import { idSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { routePlanSchema, routeStopSchema, STOP_LIMIT_MESSAGE } from '@saltbush/core/api/routing';
import { createPlanOptions, type PlanOptions } from '@saltbush/core/routing/plan';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Setting } from '../settings/settings';

const draftSchema = routePlanSchema
  .pick({ profile: true, departureDate: true, allowedClosureIds: true })
  .extend({
    stops: z.array(routeStopSchema.nullable()).min(2).max(LIMITS.routeStopCount, STOP_LIMIT_MESSAGE),
    /** The trip whose plan is being edited. */
    tripId: idSchema.nullable(),
    /** Until this is set, the planner shows the trip's saved plan, which sync or another screen may change. */
    isEdited: z.boolean(),
  });
export type Draft = z.infer<typeof draftSchema>;
export type DraftOptions = Pick<Draft, keyof PlanOptions>;

export const EMPTY_DRAFT: Draft = {
  ...createPlanOptions([]),
  stops: [null, null],
  tripId: null,
  isEdited: false,
};

export const DRAFT_SETTING: Setting<Draft> = {
  key: 'routeDraft',
  scope: 'account',
  schema: draftSchema,
  defaultValue: EMPTY_DRAFT,
};

export function toPlanOptions({
  stops,
  profile,
  departureDate,
  allowedClosureIds,
}: DraftOptions): PlanOptions {
  return { stops: stops.filter((stop) => stop !== null), profile, departureDate, allowedClosureIds };
}

export function hashPlanOptions(options: DraftOptions): string {
  return hashKey([toPlanOptions(options)]);
}
