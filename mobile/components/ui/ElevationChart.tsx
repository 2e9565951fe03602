import type { ElevationSample } from '@saltbush/core/api/trips';
import { formatDistance, formatInteger } from '@saltbush/core/format/units';
import { downsampleProfile } from '@saltbush/core/trips/simplify';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../lib/theme/theme';
import { TYPOGRAPHY } from '../../lib/theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

const WIDTH = 300;
const HEIGHT = 124;
/** Half a label's height, which centres the top and bottom labels on their grid lines. */
const MARGIN = TYPOGRAPHY.caption.lineHeight / 2;
const BASELINE = HEIGHT - MARGIN;
const GRID_PATH = [MARGIN, HEIGHT / 2, BASELINE].map((y) => `M0,${y}H${WIDTH}`).join('');
const AXIS_STEP_M = 20;

interface Plot {
  linePath: string;
  areaPath: string;
  elevationLabels: string[];
  distanceLabels: string[];
  description: string;
}

function computePlot(profile: readonly ElevationSample[]): Plot | null {
  const samples = downsampleProfile(profile, WIDTH / 2);
  const lengthM = samples.at(-1)?.distanceM;
  if (samples.length < 2 || !lengthM) return null;
  const elevations = samples.map((sample) => sample.elevationM);
  const [lowestM, highestM] = [Math.min(...elevations), Math.max(...elevations)];
  const bottomM = (Math.ceil(lowestM / AXIS_STEP_M) - 1) * AXIS_STEP_M;
  const topM = (Math.floor(highestM / AXIS_STEP_M) + 1) * AXIS_STEP_M;
  const vertices = samples.map(({ distanceM, elevationM }) => [
    ((distanceM / lengthM) * WIDTH).toFixed(1),
    (BASELINE - ((elevationM - bottomM) / (topM - bottomM)) * (BASELINE - MARGIN)).toFixed(1),
  ]);
  const linePath = `M${vertices.join('L')}`;
  return {
    linePath,
    areaPath: `${linePath}V${BASELINE}H${vertices[0]?.[0]}Z`,
    elevationLabels: [topM, (topM + bottomM) / 2, bottomM].map((value) => `${formatInteger(value)} m`),
    distanceLabels: ['0', formatDistance(lengthM / 2), formatDistance(lengthM)],
    description: `Elevation profile: ${formatInteger(lowestM)} to ${formatInteger(highestM)} m over ${formatDistance(lengthM)}`,
  };
}

function renderLabels(labels: string[]): ReactElement[] {
  return labels.map((label, index) => (
    <Text key={index} variant="caption" color="textTertiary">
      {label}
    </Text>
  ));
}

/** Height against distance. Renders nothing for fewer than two samples. */
export function ElevationChart({ samples }: { samples: readonly ElevationSample[] }): ReactElement | null {
  const { colors } = useTheme();
  const plot = useMemo(() => computePlot(samples), [samples]);
  if (!plot) return null;
  return (
    <Card padding="md" role="img" accessible aria-label={plot.description}>
      <Row gap="sm" align="flex-start">
        <Column justify="space-between" align="flex-end" style={styles.axis}>
          {renderLabels(plot.elevationLabels)}
        </Column>
        <Column fill>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
            <Path d={GRID_PATH} stroke={colors.border} strokeWidth={1} />
            <Path d={plot.areaPath} fill={colors.accent} fillOpacity={0.2} />
            <Path
              d={plot.linePath}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={2}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
          <Row justify="space-between">{renderLabels(plot.distanceLabels)}</Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { height: HEIGHT } });
