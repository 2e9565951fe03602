import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { computeScaleBar } from '../../lib/map/scale';
import type { EdgeInsets, Viewport } from '../../lib/services/map-renderer';
import { createThemedStyles } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MAX_SCALE_WIDTH_PX = 72;

interface Props {
  viewportStore: StoreApi<Viewport | null>;
  attribution: string;
  insets: EdgeInsets;
}

/** The scale bar and data attribution, along the bottom of the uncovered map. */
export function MapCaption({
  viewportStore,
  attribution,
  insets: { left, right, bottom },
}: Props): ReactElement {
  const styles = useStyles();
  const scale = useStore(
    viewportStore,
    useShallow(
      (viewport) => viewport && computeScaleBar(viewport.center.lat, viewport.zoom, MAX_SCALE_WIDTH_PX),
    ),
  );
  return (
    <Row justify="space-between" align="flex-end" gap="sm" style={[styles.caption, { left, right, bottom }]}>
      {scale ? (
        <Row gap="xs" role="img" accessible aria-label={`Scale: ${scale.label}`} style={styles.label}>
          <View style={[styles.scaleBar, { width: scale.widthPx }]} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1}>
            {scale.label}
          </Text>
        </Row>
      ) : (
        <View />
      )}
      {attribution ? (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {attribution}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { position: 'absolute', paddingHorizontal: SPACING.sm, paddingBottom: 6, pointerEvents: 'none' },
  label: { paddingHorizontal: 6, borderRadius: 6, backgroundColor: colors.mapCaption, overflow: 'hidden' },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
