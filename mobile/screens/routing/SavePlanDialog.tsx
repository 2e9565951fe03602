import type { Plan } from '@saltbush/core/routing/plan';
import { suggestTripName } from '@saltbush/core/routing/plan-text';
import type { ReactElement } from 'react';
import { TripPickerDialog } from '../../components/trips/TripPickerDialog';
import { useSavePlan } from './use-save-plan';

export function SavePlanDialog({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  return (
    <TripPickerDialog
      title="Save to trip"
      defaultName={suggestTripName(plan.stops)}
      onSelect={useSavePlan(plan)}
      onClose={onClose}
    />
  );
}
