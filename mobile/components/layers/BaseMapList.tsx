import { isImageryProduct } from '@saltbush/core/map-style/sources';
import type { ColorScheme } from '@saltbush/core/map-style/types';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import explorerDark from '../../assets/map-previews/explorer-dark.png';
import explorerLight from '../../assets/map-previews/explorer-light.png';
import hybrid from '../../assets/map-previews/hybrid-light.png';
import satellite from '../../assets/map-previews/satellite-light.png';
import touringDark from '../../assets/map-previews/touring-dark.png';
import touringLight from '../../assets/map-previews/touring-light.png';
import type { ProductListing } from '../../lib/products/repository';
import { getProductPreviewUrl } from '../../lib/products/use-products';
import { useRuntime } from '../../lib/runtime/context';
import { useIsWideLayout, useTheme } from '../../lib/theme/theme';
import { HorizontalList } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { BaseMapCard } from './BaseMapCard';

/** The previews are bundled images, so they work offline and need no map view. */
const INCLUDED_CARDS: Record<string, { caption: string } & Record<ColorScheme, number>> = {
  touring: { caption: 'Tracks and camps', light: touringLight, dark: touringDark },
  explorer: { caption: 'Online only', light: explorerLight, dark: explorerDark },
  satellite: { caption: 'Imagery', light: satellite, dark: satellite },
  hybrid: { caption: 'Imagery and roads', light: hybrid, dark: hybrid },
};

interface Props {
  label: string;
  products: ProductListing[];
  selectedId: string;
  /** Disables the imagery cards and replaces their caption; null when they are usable. */
  missingImageryCaption: string | null;
  onSelect: (product: ProductListing) => void;
}

function CardGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}

export function BaseMapList({
  label,
  products,
  selectedId,
  missingImageryCaption,
  onSelect,
}: Props): ReactElement {
  const { apiUrl } = useRuntime().services;
  const { colorScheme } = useTheme();
  // A mouse cannot easily scroll sideways, so the side panel shows every card.
  const CardList = useIsWideLayout() ? CardGrid : HorizontalList;
  return (
    <View role="radiogroup" aria-label={label}>
      <CardList>
        {products.map((product) => {
          const card = INCLUDED_CARDS[product.kind];
          const lacksImagery = isImageryProduct(product) && missingImageryCaption !== null;
          const caption = card?.caption ?? (product.isLocked ? 'Locked' : 'Subscribed');
          return (
            <BaseMapCard
              key={product.id}
              name={product.name}
              caption={lacksImagery ? missingImageryCaption : caption}
              preview={card?.[colorScheme] ?? getProductPreviewUrl(apiUrl, product)}
              isSelected={product.id === selectedId}
              isLocked={product.isLocked}
              disabled={lacksImagery}
              onPress={() => onSelect(product)}
            />
          );
        })}
      </CardList>
    </View>
  );
}
