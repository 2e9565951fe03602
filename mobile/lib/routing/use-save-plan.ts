import type { Plan } from '@saltbush/core/routing/plan';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { playHaptic } from '../feedback/haptics';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { saveDraftToTrip } from './save-draft';

interface NamedTrip {
  id: string;
  name: string;
}

/** Saves `plan` to `trip` and confirms it with a toast. */
export async function savePlan(runtime: Runtime, plan: Plan | null, trip: NamedTrip): Promise<void> {
  if (!plan || !(await saveDraftToTrip(runtime, plan, trip))) return;
  playHaptic('success');
  runtime.feedback.showToast({ message: 'Plan saved', tone: 'success' });
}

export function useSavePlan(plan: Plan | null): UseMutationResult<void, Error, NamedTrip> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (trip) => savePlan(runtime, plan, trip) });
}
