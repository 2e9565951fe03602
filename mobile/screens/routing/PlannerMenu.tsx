import { type ReactElement, useState } from 'react';
import { FACILITY_ICONS } from '../../components/pois/FacilitySection';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { IconButton } from '../../components/ui/IconButton';
import { useProfile } from '../../lib/profile/use-profile';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import type { Planner } from '../../lib/routing/use-planner';
import { useDailyDrivingHours, useHasDog } from '../../lib/routing/use-travel-preferences';
import { HomePicker } from '../profile/HomePicker';
import { SavePlanDialog } from './SavePlanDialog';

export function PlannerMenu({
  planner: { plan, trip, isLoading },
  onSplit,
}: {
  planner: Planner;
  onSplit: () => void;
}): ReactElement {
  const { home } = useProfile().profile;
  const { startNewPlan } = useOpenPlanner();
  const { hasDog, toggleDog } = useHasDog();
  const limitHours = useDailyDrivingHours();
  const [dialog, setDialog] = useState<'menu' | 'home' | 'save' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const actions: MenuAction[] = [
    { title: 'New plan', icon: 'add-circle-outline', onPress: startNewPlan },
    {
      title: 'Home',
      subtitle: home?.label ?? 'Not set',
      icon: 'home-outline',
      onPress: () => setDialog('home'),
    },
    {
      title: hasDog ? 'Travelling without a dog' : 'Travelling with a dog',
      subtitle: hasDog
        ? 'Turns off the Dogs filter.'
        : 'Names national parks on the route, and filters camps.',
      icon: FACILITY_ICONS.dogs,
      onPress: toggleDog,
    },
  ];
  if (plan?.route && !isLoading)
    actions.push({
      title: 'Hours of driving a day',
      subtitle: `Up to ${limitHours} h`,
      icon: 'time-outline',
      onPress: onSplit,
    });
  if (trip && plan && !isLoading)
    actions.push({
      title: 'Save to another trip',
      icon: 'bookmark-outline',
      onPress: () => setDialog('save'),
    });

  return (
    <>
      <IconButton
        variant="inset"
        icon="ellipsis-vertical"
        label="Planner options"
        onPress={() => setDialog('menu')}
      />
      {dialog === 'menu' && <ActionMenu title="Planner options" actions={actions} onClose={closeDialog} />}
      {dialog === 'home' && <HomePicker onClose={closeDialog} />}
      {dialog === 'save' && plan && <SavePlanDialog plan={plan} onClose={closeDialog} />}
    </>
  );
}
