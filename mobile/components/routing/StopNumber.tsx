import type { RouteStop } from '@saltbush/core/api/routing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStopColor } from '../../lib/routing/route-overlays';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

interface Props {
  stop: RouteStop | null;
  /** Null for a shaping point. */
  stopNumber: number | null | undefined;
  isLast: boolean;
}

/** The disc of a stop, as its pin on the map. */
export function StopNumber({ stop, stopNumber, isLast }: Props): ReactElement {
  const styles = useStyles();
  const fill = stop ? { backgroundColor: getStopColor(stop, isLast) } : styles.empty;
  if (!stopNumber) return <View style={[styles.dot, fill]} />;
  return (
    <View style={[styles.disc, fill]}>
      <Text
        variant={stopNumber > 99 ? 'captionStrong' : 'smallStrong'}
        color={stop ? 'onAccent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {stopNumber}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  dot: {
    width: 12,
    height: 12,
    margin: 8,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  empty: { borderWidth: 1.5, borderColor: colors.borderStrong },
}));
