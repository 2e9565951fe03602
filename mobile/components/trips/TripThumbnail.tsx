import type { Position } from '@saltbush/core/api/common';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { createThumbnailPath } from '@saltbush/core/trips/thumbnail';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const SIZE = 58;
const PADDING = 9;

interface Props {
  lines: Position[][];
  /** Takes the colour that the map gives it. */
  kind: 'recording' | 'route' | 'line';
  /** Shown when `lines` have no extent. */
  emptyIcon?: IconName;
}

export function TripThumbnail({ lines, kind, emptyIcon = 'map-outline' }: Props): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => createThumbnailPath(lines, SIZE - 2 * PADDING), [lines]);
  if (!path) return <IconTile icon={emptyIcon} tone="neutral" size={SIZE} />;
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-PADDING} ${-PADDING} ${SIZE} ${SIZE}`} aria-hidden>
      <Rect
        x={-PADDING}
        y={-PADDING}
        width={SIZE}
        height={SIZE}
        rx={RADII.tile}
        fill={kind === 'recording' ? colors.accentTint : colors.inset}
      />
      <Path
        d={path}
        fill="none"
        stroke={kind === 'recording' ? colors.accentText : OVERLAY_COLORS[kind]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
