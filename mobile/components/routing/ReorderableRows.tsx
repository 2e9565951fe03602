import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { playHaptic } from '../../lib/feedback/haptics';
import { createThemedStyles } from '../../lib/theme/theme';
import { FLOATING_SHADOW, SIZES } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface Props {
  /** The consecutive indexes of the rows. */
  indexes: readonly number[];
  /** The row can be dragged by `handle`, and must offer another way to move for a keyboard or a screen reader. */
  renderRow: (index: number, handle: ReactElement) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function ReorderableRows({ indexes, renderRow, onMove }: Props): ReactElement {
  const styles = useStyles();
  const [heights] = useState(() => new Map<number, number>());
  const [translateY] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const getHeight = (index: number): number => (indexes.includes(index) && heights.get(index)) || Infinity;

  function findDropIndex(fromIndex: number, translationY: number): number {
    const step = translationY < 0 ? -1 : 1;
    let index = fromIndex;
    for (let remaining = Math.abs(translationY); remaining > getHeight(index + step) / 2;)
      remaining -= getHeight((index += step));
    return index;
  }

  function renderHandle(fromIndex: number): ReactElement {
    // It activates before the sheet or the list can claim the touch.
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onStart(() => playHaptic('selection'))
      .onUpdate(({ translationY }) => {
        const toIndex = findDropIndex(fromIndex, translationY);
        translateY.setValue(translationY);
        setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex, toIndex }));
      })
      .onFinalize(({ translationY }, isCompleted) => {
        const toIndex = findDropIndex(fromIndex, translationY);
        if (isCompleted && toIndex !== fromIndex) onMove(fromIndex, toIndex);
        setDrag(null);
      });
    return (
      <GestureDetector gesture={gesture}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon name="reorder-two" size={22} color="textTertiary" />
        </View>
      </GestureDetector>
    );
  }

  function getOffset(index: number): number | Animated.Value {
    if (!drag) return 0;
    const { fromIndex, toIndex } = drag;
    if (index === fromIndex) return translateY;
    return (index - fromIndex) * (toIndex - index) >= 0
      ? Math.sign(fromIndex - index) * getHeight(fromIndex)
      : 0;
  }

  return (
    <Card>
      {indexes.map((index) => (
        <Animated.View
          key={index}
          onLayout={({ nativeEvent }) => heights.set(index, nativeEvent.layout.height)}
          style={[
            index !== indexes[0] && styles.divided,
            index === drag?.fromIndex && styles.dragged,
            { transform: [{ translateY: getOffset(index) }] },
          ]}
        >
          {renderRow(index, renderHandle(index))}
        </Animated.View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  dragged: { zIndex: 1, backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
  handle: {
    width: 44,
    height: SIZES.target,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
