import type { Position } from '@saltbush/core/api/common';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { createThumbnailPath } from '@saltbush/core/trips/thumbnail';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { IconTile } from '../ui/IconTile';

const SIZE = 58;
const PADDING = 9;

/** A recording in rust, or a plan in the route's blue. */
export function TripThumbnail({ lines, isPlan }: { lines: Position[][]; isPlan: boolean }): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => createThumbnailPath(lines, SIZE - 2 * PADDING), [lines]);
  if (!path) return <IconTile icon="map-outline" tone="neutral" size={SIZE} />;
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-PADDING} ${-PADDING} ${SIZE} ${SIZE}`} aria-hidden>
      <Rect
        x={-PADDING}
        y={-PADDING}
        width={SIZE}
        height={SIZE}
        rx={RADII.tile}
        fill={isPlan ? colors.inset : colors.accentTint}
      />
      <Path
        d={path}
        fill="none"
        stroke={isPlan ? OVERLAY_COLORS.route : colors.accentText}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
