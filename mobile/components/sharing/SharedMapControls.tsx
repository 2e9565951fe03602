import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { BrandMark } from '../ui/BrandMark';
import { IconButton, useFloatingStyles } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { useSheetInsets } from '../ui/SheetHost';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const SHARED_MAP_CONTROLS_HEIGHT = SPACING.md + SIZES.target;

export function SharedMapControls({
  onOpenApp,
  onShowTrip,
}: {
  onOpenApp: () => void;
  onShowTrip: () => void;
}): ReactElement {
  const { top, right, left } = useSafeAreaInsets();
  const sheetInsets = useSheetInsets();
  return (
    <Row
      justify="space-between"
      padding="md"
      style={[styles.bar, { top, right, left: Math.max(left, sheetInsets.left) }]}
    >
      <Touchable
        aria-label="Open Saltbush"
        onPress={onOpenApp}
        style={[useFloatingStyles().surface, styles.brand]}
      >
        <BrandMark size={28} />
        <Text variant="heading" color="onAccent">
          Saltbush
        </Text>
      </Touchable>
      <IconButton variant="floating" icon="scan-outline" label="Show the whole trip" onPress={onShowTrip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', pointerEvents: 'box-none' },
  brand: {
    height: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.round,
  },
});
