import { RowGroup } from '@saltbush/mobile/components/ui/Card';
import { Dialog } from '@saltbush/mobile/components/ui/Dialog';
import { Column } from '@saltbush/mobile/components/ui/Layout';
import { SegmentedControl } from '@saltbush/mobile/components/ui/SegmentedControl';
import { SwitchRow } from '@saltbush/mobile/components/ui/SwitchRow';
import { Text } from '@saltbush/mobile/components/ui/Text';
import { Touchable } from '@saltbush/mobile/components/ui/Touchable';
import { createThemedStyles } from '@saltbush/mobile/lib/theme/theme';
import { SPACING } from '@saltbush/mobile/lib/theme/tokens';
import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { StoreControls } from './billing/StoreControls';
import { MovementControls } from './MovementControls';
import type { SimulatedGps } from './simulation/simulated-gps';

const PERMISSION_OPTIONS = [
  { value: 'always', label: 'Always' },
  { value: 'whileUsing', label: 'While using' },
  { value: 'approximate', label: 'Approx.' },
  { value: 'denied', label: 'Denied' },
] as const;

interface Props {
  gps: SimulatedGps;
  isOfflineStore: StoreApi<boolean>;
}

/** A button in the left gutter, where no screen has a control. It takes the accent colour while a fault is simulated. */
export function DevControl({ gps, isOfflineStore }: Props): ReactElement {
  const styles = useStyles();
  const { hasFix, permission, isControlOpen } = useStore(gps.store);
  const isOffline = useStore(isOfflineStore);
  const closeControl = (): void => gps.setControlOpen(false);
  return (
    <>
      <Touchable
        aria-label="Dev controls"
        onPress={() => gps.setControlOpen(true)}
        style={[styles.handle, (isOffline || !hasFix || permission !== 'always') && styles.fault]}
      >
        <Text variant="captionStrong" color="onAccent" align="center" allowFontScaling={false}>
          {'D\nE\nV'}
        </Text>
      </Touchable>
      {isControlOpen && (
        <Dialog title="Dev controls" subtitle="Simulated GPS, network and store" onClose={closeControl}>
          <MovementControls gps={gps} onChoose={closeControl} />
          <RowGroup>
            <SwitchRow
              title="Lose the fix"
              icon={{ material: 'crosshairs-off' }}
              value={!hasFix}
              onValueChange={(isLost) => gps.setHasFix(!isLost)}
            />
            <SwitchRow
              title="Go offline"
              icon="cloud-offline-outline"
              value={isOffline}
              onValueChange={(value) => isOfflineStore.setState(value)}
            />
          </RowGroup>
          <Column gap="xs">
            <Text variant="smallStrong" color="textSecondary">
              Location permission
            </Text>
            <SegmentedControl
              label="Location permission"
              options={PERMISSION_OPTIONS}
              value={permission}
              onChange={gps.setPermission}
            />
          </Column>
          <StoreControls />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '46%',
    left: 0,
    width: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.mapControl,
  },
  fault: { backgroundColor: colors.accent },
}));
