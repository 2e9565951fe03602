import type { Plan } from '@saltbush/core/routing/plan';
import { playHaptic } from '../../lib/feedback/haptics';
import { saveDraftToTrip } from '../../lib/routing/save-draft';
import { useRuntime } from '../../lib/runtime/context';

/** Returns a function that saves `plan` to a trip and confirms it with a toast. */
export function useSavePlan(plan: Plan | null): (trip: { id: string; name: string }) => Promise<void> {
  const runtime = useRuntime();
  return async (trip) => {
    if (!plan || !(await saveDraftToTrip(runtime, plan, trip))) return;
    playHaptic('success');
    runtime.feedback.showToast({ message: 'Plan saved', tone: 'success' });
  };
}
