import type { Review } from '@saltbush/core/api/reviews';
import { formatDate, formatMonth } from '@saltbush/core/format/dates';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

const COLLAPSED_LINE_COUNT = 4;
const CHARACTER_WIDTH = 7;

/** The browser has no `onTextLayout`. The estimate is biased low, so a borderline text is not truncated. */
function estimateLineCount(text: string, charactersPerLine: number): number {
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}

/** Stars, date and text. A long text shows four lines and "More". */
export function ReviewBody({
  review: { rating, text, submittedAt, visitedMonth },
}: {
  review: Pick<Review, 'rating' | 'text' | 'submittedAt' | 'visitedMonth'>;
}): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = estimateLineCount(text, width / (CHARACTER_WIDTH * window.fontScale)) > COLLAPSED_LINE_COUNT;
  return (
    <Column gap="xs" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Row gap="sm">
        <Stars rating={rating} />
        <Text variant="small" color="textTertiary">
          {visitedMonth ? `Visited ${formatMonth(visitedMonth)}` : formatDate(submittedAt)}
        </Text>
      </Row>
      {text ? (
        <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      ) : null}
      {isLong && (
        <Button
          variant="text"
          label={isExpanded ? 'Less' : 'More'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginVertical: -SPACING.md },
});
