import { type CellId, getCellTile } from '@saltbush/core/offline/cells';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, TONE_COLORS } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';

const DRAWING_SIZE = 36;
/** Past this many cells across, the gaps between them would be thinner than a pixel. */
const MAX_GRID_SPAN = 8;

/** The shape of a region, drawn from its cells. */
export function RegionThumbnail({ cells, tone }: { cells: readonly CellId[]; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const tiles = cells.map(getCellTile);
  const [columns, rows] = [tiles.map(({ x }) => x), tiles.map(({ y }) => y)];
  const [minX, minY] = [Math.min(...columns), Math.min(...rows)];
  const [width, height] = [Math.max(...columns) - minX, Math.max(...rows) - minY];
  const side = Math.max(width, height) < MAX_GRID_SPAN ? 0.86 : 1;
  return (
    <View
      aria-hidden
      style={{
        padding: SPACING.sm,
        borderRadius: RADII.tile,
        backgroundColor: colors[TONE_COLORS[tone].background],
      }}
    >
      <Svg
        width={DRAWING_SIZE}
        height={DRAWING_SIZE}
        viewBox={`${minX} ${minY} ${width + side} ${height + side}`}
      >
        <Path
          d={tiles.map(({ x, y }) => `M${x} ${y}h${side}v${side}h-${side}z`).join('')}
          fill={colors[TONE_COLORS[tone].foreground]}
          fillOpacity={0.75}
        />
      </Svg>
    </View>
  );
}
