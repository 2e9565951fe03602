import Ionicons from '@expo/vector-icons/Ionicons';
import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import type { PhotoViewerProps } from '../../lib/services/photo-viewer';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';

const MIN_SWIPE_DISTANCE = 48;
const STEP_CONTROLS = [
  { step: -1, key: 'ArrowLeft', label: 'Previous photo', icon: 'chevron-back', side: 'left' },
  { step: 1, key: 'ArrowRight', label: 'Next photo', icon: 'chevron-forward', side: 'right' },
] as const;

export function PhotoViewer({
  sources,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [index, setIndex] = useState(initialIndex);
  const swipeStartX = useRef(0);
  const moveBy = (step: number): void => setIndex(sources[index + step] ? index + step : index);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) =>
    moveBy(STEP_CONTROLS.find(({ key }) => key === event.key)?.step ?? 0),
  );
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('keydown', (event) => handleKeyDown(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  return (
    <Modal aria-label="Photo gallery" onRequestClose={onClose}>
      <View
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (swipeStartX.current = nativeEvent.pageX)}
        onResponderRelease={({ nativeEvent }) => {
          const distance = swipeStartX.current - nativeEvent.pageX;
          if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) moveBy(Math.sign(distance));
        }}
      >
        <Image
          key={index}
          source={sources[index]}
          contentFit="contain"
          accessibilityLabel={`Photo ${index + 1} of ${sources.length}`}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.bar, { top: 0 }]}>{renderHeader(index)}</View>
      {STEP_CONTROLS.filter(({ step }) => sources[index + step]).map(({ step, label, icon, side }) => (
        <Pressable
          key={step}
          role="button"
          aria-label={label}
          onPress={() => moveBy(step)}
          style={({ pressed }) => [styles.arrow, { [side]: SPACING.md, opacity: pressed ? 0.6 : 1 }]}
        >
          <Ionicons aria-hidden name={icon} size={24} color={colors.onAccent} />
        </Pressable>
      ))}
      <View style={[styles.bar, { bottom: 0 }]}>{renderFooter(index)}</View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: { position: 'absolute', left: 0, right: 0 },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -SIZES.target / 2,
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
