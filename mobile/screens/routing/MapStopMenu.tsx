import type { RouteStop } from '@saltbush/core/api/routing';
import {
  findCheapestInsertionIndex,
  insertStop,
  replaceStop,
  type StopSlots,
} from '@saltbush/core/routing/stop-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';

interface Props {
  stop: RouteStop;
  stops: StopSlots;
  onChange: (stops: StopSlots) => void;
  onClose: () => void;
}

/** The ways to add a place that was pressed on the map. */
export function MapStopMenu({ stop, stops, onChange, onClose }: Props): ReactElement {
  const router = useRouter();
  const actions: MenuAction[] = stops.includes(null)
    ? [
        {
          title: 'Start here',
          icon: 'radio-button-on-outline',
          onPress: () => onChange(replaceStop(stops, 0, stop)),
        },
        {
          title: 'Route here',
          icon: 'flag-outline',
          onPress: () => onChange(replaceStop(stops, stops.length - 1, stop)),
        },
      ]
    : [
        {
          title: 'Stop here on the way',
          icon: 'git-commit-outline',
          onPress: () => onChange(insertStop(stops, findCheapestInsertionIndex(stops, stop), stop)),
        },
        { title: 'Add as the last stop', icon: 'flag-outline', onPress: () => onChange([...stops, stop]) },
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
