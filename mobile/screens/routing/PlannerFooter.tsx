import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { confirmUnroutedFollow } from '../../lib/following/confirm-unrouted';
import { useStartFollowing } from '../../lib/following/use-start-following';
import type { Planner } from '../../lib/routing/use-planner';
import { useSavePlan } from '../../lib/routing/use-save-plan';
import { useRuntime } from '../../lib/runtime/context';
import { SavePlanDialog } from './SavePlanDialog';

export function PlannerFooter({
  planner: { plan, trip, isSaved, isLoading },
}: {
  planner: Planner;
}): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const startFollowing = useStartFollowing();
  const [isChoosingTrip, setIsChoosingTrip] = useState(false);
  const { mutate: savePlan, isPending } = useSavePlan(plan);

  function getMainAction(): ButtonProps {
    if (!trip)
      return { label: 'Save to trip', icon: 'bookmark-outline', onPress: () => setIsChoosingTrip(true) };
    if (isSaved)
      return { label: 'Open trip', icon: 'albums-outline', onPress: () => router.push(`/trips/${trip.id}`) };
    return { label: 'Save changes', icon: 'checkmark', isBusy: isPending, onPress: () => savePlan(trip) };
  }

  async function followPlan(): Promise<void> {
    if (plan && (await confirmUnroutedFollow(runtime, plan)))
      startFollowing(trip && isSaved ? { kind: 'plan', tripId: trip.id } : { kind: 'draft', plan });
  }

  return (
    <Row gap="sm">
      <Button
        fill
        icon="navigate-outline"
        label="Follow"
        disabled={isLoading}
        onPress={() => followPlan().catch(runtime.feedback.showError)}
      />
      <Button fill variant="filled" disabled={isLoading} {...getMainAction()} />
      {isChoosingTrip && plan && <SavePlanDialog plan={plan} onClose={() => setIsChoosingTrip(false)} />}
    </Row>
  );
}
