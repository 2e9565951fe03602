import type { Route, RouteStop } from '@saltbush/core/api/routing';
import {
  findMinCostInsertionIndex,
  insertStop,
  relocateStop,
  type StopSlots,
} from '@saltbush/core/routing/stop-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';

interface Props {
  stop: RouteStop;
  stops: StopSlots;
  route: Route | null | undefined;
  onChange: (computeStops: (current: StopSlots) => StopSlots) => void;
  onClose: () => void;
}

/** The ways to add a place that was pressed on the map. */
export function MapStopMenu({ stop, stops, route, onChange, onClose }: Props): ReactElement {
  const router = useRouter();
  const actions: MenuAction[] = stops.includes(null)
    ? [
        {
          title: 'Start here',
          icon: 'radio-button-on-outline',
          onPress: () => onChange((current) => relocateStop(current, 0, stop)),
        },
        {
          title: 'Route here',
          icon: 'flag-outline',
          onPress: () => onChange((current) => relocateStop(current, current.length - 1, stop)),
        },
      ]
    : [
        {
          title: 'Stop here on the way',
          icon: 'git-commit-outline',
          onPress: () =>
            onChange((current) =>
              insertStop(current, findMinCostInsertionIndex(current, stop, { route }), stop),
            ),
        },
        {
          title: 'Add as the last stop',
          icon: 'flag-outline',
          onPress: () => onChange((current) => insertStop(current, current.length, stop)),
        },
      ];
  if (stop.kind === 'poi') {
    actions.push({
      title: 'Details and reviews',
      icon: 'information-circle-outline',
      onPress: () => router.push(`/pois/${stop.refId}`),
    });
  }
  return <ActionMenu title={stop.label} actions={actions} onClose={onClose} />;
}
