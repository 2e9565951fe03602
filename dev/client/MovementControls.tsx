import { Button, type ButtonProps } from '@saltbush/mobile/components/ui/Button';
import { Column, Row } from '@saltbush/mobile/components/ui/Layout';
import { Text } from '@saltbush/mobile/components/ui/Text';
import { getRemainingLine } from '@saltbush/mobile/lib/following/route-follower';
import { getMainMapStore } from '@saltbush/mobile/lib/map/main-map-store';
import { useRuntime } from '@saltbush/mobile/lib/runtime/context';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEMO_DRIVE } from '../seed/map/demo-drive';
import type { SimulatedGps } from './simulation/simulated-gps';

export function MovementControls({
  gps,
  onChoose,
}: {
  gps: SimulatedGps;
  onChoose: () => void;
}): ReactElement {
  const runtime = useRuntime();
  const mapStore = getMainMapStore(runtime);
  const selectedPoint = useStore(mapStore, ({ selection }) =>
    !selection || selection.kind === 'layers'
      ? null
      : 'point' in selection
        ? selection.point
        : selection.result,
  );
  const activeLine = getRemainingLine(runtime);

  function moveToSelection(): void {
    if (!selectedPoint) return;
    gps.moveTo(selectedPoint);
    mapStore.getState().showTarget('position');
  }

  const actions: ButtonProps[] = [
    { label: 'Walk 200 m', icon: 'walk', onPress: gps.startWalk },
    { label: 'Park', icon: 'hand-left-outline', onPress: gps.stopMoving },
    {
      label: `Drive ${DEMO_DRIVE.name}`,
      icon: 'car-outline',
      onPress: () => gps.startDrive(DEMO_DRIVE.positions),
    },
    {
      label: 'Drive the route',
      icon: 'navigate-outline',
      disabled: !activeLine,
      onPress: () => gps.startDrive(activeLine ?? []),
    },
    { label: 'Move here', icon: 'pin-outline', disabled: !selectedPoint, onPress: moveToSelection },
  ];
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        {actions.map(({ onPress, ...action }) => (
          <Button
            key={action.label}
            {...action}
            fill
            onPress={() => {
              onPress();
              onChoose();
            }}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        Follow a route to drive it. Select a place or drop a pin on the map to move there.
      </Text>
    </Column>
  );
}
