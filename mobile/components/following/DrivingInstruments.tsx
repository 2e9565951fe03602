import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { toSpeedQuantity } from '@saltbush/core/trips/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentRoad } from '../../lib/following/driving-view';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { SURFACE_COLORS } from '../tracks/SurfaceBar';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { PanelSurface, PanelText } from './PanelParts';

/** The name and surface of the road being driven. */
export function RoadChip({ isLarge }: { isLarge: boolean }): ReactElement {
  const road = useCurrentRoad();
  const { isOnline } = useConnectivity();
  const caption = [road && !road.isFerry && SURFACE_LABELS[road.surface], !isOnline && 'Offline']
    .filter(Boolean)
    .join(' · ');
  return (
    <PanelSurface role="group" aria-label="Current road" style={[styles.road, isLarge && styles.largeRoad]}>
      <PanelText variant={isLarge ? 'title' : 'bodyStrong'} color={road ? 'text' : 'onMapControlSecondary'}>
        {road ? (road.name ?? (road.isFerry ? 'Car ferry' : 'Unnamed road')) : 'No mapped road'}
      </PanelText>
      {caption ? (
        <Row gap="xs">
          {road && (
            <Icon
              name={{ material: 'road-variant' }}
              size={isLarge ? 22 : 14}
              color={SURFACE_COLORS[road.surface]}
            />
          )}
          <PanelText variant={isLarge ? 'subheading' : 'captionStrong'} color="onMapControlSecondary">
            {caption}
          </PanelText>
        </Row>
      ) : null}
    </PanelSurface>
  );
}

export function Speedometer({ isLarge }: { isLarge: boolean }): ReactElement {
  const { fix, staleFixTimeMs } = useCurrentLocation();
  // A receiver reports no speed while stationary.
  const { value, unit } = toSpeedQuantity(fix?.speedMps ?? 0);
  const text = fix && staleFixTimeMs === null ? value : '–';
  return (
    <PanelSurface
      role="group"
      accessible
      aria-label={`Speed: ${text} ${unit}`}
      style={[styles.speed, isLarge && styles.largeSpeed]}
    >
      <PanelText variant={isLarge ? 'hero' : 'display'} maxFontSizeMultiplier={1}>
        {text}
      </PanelText>
      <PanelText
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color="onMapControlSecondary"
        style={styles.unit}
      >
        {unit}
      </PanelText>
    </PanelSurface>
  );
}

const styles = StyleSheet.create({
  road: {
    flex: 1,
    height: SIZES.drivingTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
  largeRoad: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  speed: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  largeSpeed: { width: 116, height: 116 },
  unit: { marginTop: -6, marginBottom: SPACING.xs },
});
