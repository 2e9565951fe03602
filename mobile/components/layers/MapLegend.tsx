import type { MapPalette } from '@saltbush/core/map-style/palette';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { RowGroup } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { LEGEND_CATEGORIES, type LegendSymbol } from './legend-categories';
import { MapSymbol } from './MapSymbol';

const SYMBOL_SCALE = 1.25;

function renderSymbol(symbol: LegendSymbol, palette: MapPalette): ReactElement {
  if (typeof symbol === 'string') return <MapSymbol name={symbol} palette={palette} scale={SYMBOL_SCALE} />;
  return (
    <Row justify="center" style={[styles.marker, { backgroundColor: symbol.color }]}>
      <Icon name={symbol.icon} size={17} color="onAccent" />
    </Row>
  );
}

export function MapLegend({ palette }: { palette: MapPalette }): ReactElement {
  const [category, setCategory] = useState(LEGEND_CATEGORIES[0]!);
  return (
    <Column gap="md">
      <Row wrap style={styles.categories}>
        {LEGEND_CATEGORIES.map((option) => (
          <Chip
            key={option.title}
            label={option.title}
            icon={option.icon}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </Row>
      <RowGroup>
        {category.entries.map(([symbol, title, explanation]) => (
          <ListRow key={title} title={title} subtitle={explanation} leading={renderSymbol(symbol, palette)} />
        ))}
      </RowGroup>
      <Notice message={category.caveat} />
    </Column>
  );
}

const styles = StyleSheet.create({
  categories: { columnGap: SPACING.sm },
  marker: { width: 30, height: 30, borderRadius: RADII.round },
});
