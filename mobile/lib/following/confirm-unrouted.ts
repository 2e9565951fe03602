import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import type { Runtime } from '../runtime/runtime';
import { readSetting } from '../settings/settings';
import { SOURCE_SETTING } from './session';

/** An unsaved route exists only while it is followed, so this requests confirmation before a plan with straight legs replaces one. */
export async function confirmUnroutedFollow({ database, feedback }: Runtime, plan: Plan): Promise<boolean> {
  const source = getUnroutedLegs(plan).length > 0 && (await readSetting(database, SOURCE_SETTING));
  if (!source || !('plan' in source) || !source.plan.details) return true;
  return feedback.requestConfirmation({
    title: 'Follow straight legs instead?',
    message: 'The route you’re following isn’t saved to a trip. You may need signal to get its roads back.',
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}
