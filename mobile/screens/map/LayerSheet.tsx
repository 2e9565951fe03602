import { getMapPalette } from '@saltbush/core/map-style/build-style';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { BaseMapList } from '../../components/layers/BaseMapList';
import { MapLegend } from '../../components/layers/MapLegend';
import { OverlaySwitches } from '../../components/layers/OverlaySwitches';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { playHaptic } from '../../lib/feedback/haptics';
import { useBaseMapSelection } from '../../lib/layers/use-base-map';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import type { ProductListing } from '../../lib/products/repository';
import { useProducts } from '../../lib/products/use-products';
import { useTheme } from '../../lib/theme/theme';

export function LayerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { selectedProduct, hasImagery, metadata, isServerEmpty } = useBaseMapSelection();
  const router = useRouter();
  const { products } = useProducts();
  const { updateChoice } = useLayerChoice();
  const palette = getMapPalette(selectedProduct, useTheme().colorScheme);
  const paidProducts = products.filter(({ included }) => !included);
  const openSubscriptions = (): void => router.push('/subscriptions');

  function selectProduct({ id, isLocked }: ProductListing): void {
    if (isLocked) return openSubscriptions();
    playHaptic('selection');
    updateChoice(() => ({ productId: id }));
  }

  const hasServerAnswered = metadata !== null || isServerEmpty;
  const imageryCaption = hasServerAnswered ? 'No imagery' : 'Needs signal';
  const listProps = {
    selectedId: selectedProduct.id,
    missingImageryCaption: hasImagery ? null : imageryCaption,
    onSelect: selectProduct,
  };
  return (
    <Sheet title="Map layers" halfFraction={0.5} onClose={onClose}>
      <BaseMapList label="Base map" products={products.filter(({ included }) => included)} {...listProps} />
      {!hasImagery && (
        <Notice
          message={
            hasServerAnswered
              ? 'Satellite and Hybrid are unavailable because this server has no imagery.'
              : 'Satellite and Hybrid need a connection the first time.'
          }
        />
      )}
      {paidProducts.length > 0 && (
        <Section title="More maps" action={{ label: 'Subscriptions', onPress: openSubscriptions }}>
          <BaseMapList label="More maps" products={paidProducts} {...listProps} />
        </Section>
      )}
      <OverlaySwitches palette={palette} />
      <Section title="Legend">
        <MapLegend palette={palette} />
      </Section>
    </Sheet>
  );
}
