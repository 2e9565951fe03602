import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

interface Props {
  stopIndex: number;
  stopCount: number;
  isEmpty?: boolean;
}

/** The numbered disc of a stop, in the colour of its pin on the map. */
export function StopNumber({ stopIndex, stopCount, isEmpty }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, stopIndex === stopCount - 1 && styles.last, isEmpty && styles.empty]}>
      <Text
        variant="smallStrong"
        color={isEmpty ? 'textSecondary' : 'onAccent'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {stopIndex + 1}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: OVERLAY_COLORS.routeCasing,
  },
  last: { backgroundColor: OVERLAY_COLORS.selection },
  empty: { backgroundColor: colors.transparent, borderWidth: 1.5, borderColor: colors.borderStrong },
}));
