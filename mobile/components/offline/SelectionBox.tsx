import type { Bbox } from '@saltbush/core/api/common';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { type BoxCorner, getBoxBbox, INITIAL_BOX, moveBoxCorner } from '../../lib/offline/selection-box';
import type { Camera } from '../../lib/services/map-renderer';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { FLOATING_SHADOW, RADII, SIZES } from '../../lib/theme/tokens';
import { useSheetInsets } from '../ui/SheetHost';

const HANDLE_SIZE = 30;
const CORNERS: BoxCorner[] = [
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'left', vertical: 'bottom' },
  { horizontal: 'right', vertical: 'bottom' },
];

interface Props {
  camera: Camera;
  topInset: number;
  isInvalid: boolean;
  onChange: (bbox: Bbox) => void;
}

/** A box with corner handles over a map that fills the same parent. The map pans and zooms beneath it. */
export function SelectionBox({ camera, topInset: top, isInvalid, onChange }: Props): ReactElement {
  const styles = useStyles();
  const borderColor = useTheme().colors[isInvalid ? 'star' : 'accent'];
  const { left, bottom } = useSheetInsets();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [box, setBox] = useState(INITIAL_BOX);
  const dragStartRef = useRef({ box, pageX: 0, pageY: 0 });
  const [frameWidth, frameHeight] = [width - left, height - top - bottom];

  useEffect(() => {
    const frame = {
      left: left - width / 2,
      top: top - height / 2,
      right: width / 2,
      bottom: height / 2 - bottom,
    };
    if (width > 0) onChange(getBoxBbox(box, frame, camera));
  }, [box, camera, width, height, left, top, bottom, onChange]);

  function dragCorner(corner: BoxCorner, { nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStartRef.current;
    setBox(
      moveBoxCorner(
        start.box,
        corner,
        (pageX - start.pageX) / frameWidth,
        (pageY - start.pageY) / frameHeight,
      ),
    );
  }
  const getOffset = (offsetX: number, offsetY: number): { left: number; top: number } => ({
    left: left + offsetX * frameWidth,
    top: top + offsetY * frameHeight,
  });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View
        style={[
          styles.box,
          getOffset(box.left, box.top),
          {
            borderColor,
            width: (box.right - box.left) * frameWidth,
            height: (box.bottom - box.top) * frameHeight,
          },
        ]}
      />
      {CORNERS.map((corner) => (
        <View
          key={`${corner.vertical} ${corner.horizontal}`}
          role="img"
          aria-label={`Drag handle, ${corner.vertical} ${corner.horizontal}`}
          style={[styles.handleTarget, getOffset(box[corner.horizontal], box[corner.vertical])]}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
            void (dragStartRef.current = { box, pageX, pageY })
          }
          onResponderMove={(event) => dragCorner(corner, event)}
        >
          <View style={[styles.handle, { borderColor }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { pointerEvents: 'box-none' },
  box: { position: 'absolute', borderWidth: 3, pointerEvents: 'none' },
  handleTarget: {
    position: 'absolute',
    width: SIZES.target,
    height: SIZES.target,
    margin: -SIZES.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    userSelect: 'none',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.round,
    borderWidth: 4,
    backgroundColor: colors.onAccent,
    boxShadow: FLOATING_SHADOW,
  },
}));
