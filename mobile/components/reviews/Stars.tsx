import { formatCount } from '@saltbush/core/format/units';
import { RATINGS } from '@saltbush/core/pois/rating-summary';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarIcon, type StarIconProps, StarRatingDisplay } from 'react-native-star-rating-widget';
import { playHaptic } from '../../lib/feedback/haptics';
import { useTheme } from '../../lib/theme/theme';
import { SIZES } from '../../lib/theme/tokens';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

let nextGradientIndex = 0;

/**
 * The library derives an SVG gradient id from `index`. A browser resolves a duplicate id to its first
 * element, and draws no fill when that element is in a hidden screen.
 */
function UniqueStarIcon(props: StarIconProps): ReactElement {
  const [gradientIndex] = useState(() => nextGradientIndex++);
  return <StarIcon {...props} index={gradientIndex} />;
}

export function Stars({ rating, size = 18 }: { rating: number; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="img" accessible aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}>
      <View aria-hidden>
        <StarRatingDisplay
          rating={Math.round(rating * 2) / 2}
          starSize={size}
          color={colors.star}
          emptyColor={colors.borderStrong}
          StarIconComponent={UniqueStarIcon}
          starStyle={styles.star}
        />
      </View>
    </View>
  );
}

/** Five radio buttons: the library's own input is one slider that a keyboard cannot operate. */
export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (rating: number) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Rating">
      {RATINGS.map((rating, index) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={formatCount(rating, 'star')}
          aria-checked={rating === value}
          onPress={() => {
            playHaptic('selection');
            onChange(rating);
          }}
          style={styles.target}
        >
          <UniqueStarIcon
            index={index}
            size={SIZES.target}
            type={rating <= value ? 'full' : 'empty'}
            color={rating <= value ? colors.star : colors.borderStrong}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { marginHorizontal: 0 }, target: { padding: 4 } });
