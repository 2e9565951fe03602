import { CONDITION_COLORS, POI_CATEGORY_COLORS, SYMBOL_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapPalette } from '@saltbush/core/map-style/palette';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MapSymbol, type MapSymbolName, SYMBOL_WIDTH } from './MapSymbol';

const SYMBOL_ENTRIES: [label: string, name: MapSymbolName][] = [
  ['Highway', 'highway'],
  ['Sealed main road', 'sealed'],
  ['Sealed minor road', 'minorRoad'],
  ['Unsealed road', 'unsealed'],
  ['4WD track', '4wd'],
  ['No public access', 'privateTrack'],
  ['Walking track (Explorer)', 'path'],
  ['Contours', 'contour'],
  ['Park or reserve', 'park'],
  ['Water', 'water'],
  ['Salt or dry lake', 'saltLake'],
];

const MARKER_ENTRIES: [label: string, icon: IconName, color: string][] = [
  ['Hospital', { material: 'hospital' }, SYMBOL_COLORS.restriction],
  ['Gate', { material: 'gate' }, POI_CATEGORY_COLORS.other],
  ['Locked gate or barrier', 'lock-closed', SYMBOL_COLORS.restriction],
  ['Water crossing', { material: 'waves' }, SYMBOL_COLORS.ford],
  ['Reported open', { material: 'check-bold' }, CONDITION_COLORS.open],
  ['Use caution', { material: 'alert' }, CONDITION_COLORS.caution],
  ['Reported closed', { material: 'close-thick' }, CONDITION_COLORS.closed],
];

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" style={styles.entry}>
      <Column align="center" style={styles.symbol}>
        {children}
      </Column>
      <Column fill>
        <Text variant="small">{label}</Text>
      </Column>
    </Row>
  );
}

export function MapLegend({ palette }: { palette: MapPalette }): ReactElement {
  return (
    <Card padding="md">
      <Row wrap>
        {SYMBOL_ENTRIES.map(([label, name]) => (
          <LegendEntry key={label} label={label}>
            <MapSymbol name={name} palette={palette} />
          </LegendEntry>
        ))}
        {MARKER_ENTRIES.map(([label, icon, backgroundColor]) => (
          <LegendEntry key={label} label={label}>
            <Row justify="center" style={[styles.marker, { backgroundColor }]}>
              <Icon name={icon} size={14} color="onAccent" />
            </Row>
          </LegendEntry>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { width: '50%', minHeight: 46, paddingRight: SPACING.xs },
  symbol: { width: SYMBOL_WIDTH },
  marker: { width: 24, height: 24, borderRadius: RADII.round },
});
