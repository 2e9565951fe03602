import type { Plan } from '@saltbush/core/routing/plan';
import { suggestTripName } from '@saltbush/core/routing/plan-text';
import type { ReactElement } from 'react';
import { TripPickerDialog } from '../../components/trips/TripPickerDialog';
import { savePlan } from '../../lib/routing/use-save-plan';
import { useRuntime } from '../../lib/runtime/context';

export function SavePlanDialog({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  return (
    <TripPickerDialog
      title="Save to trip"
      defaultName={suggestTripName(plan.stops)}
      onSelect={(trip) => savePlan(runtime, plan, trip)}
      onClose={onClose}
    />
  );
}
