import { getMapPalette } from '@saltbush/core/map-style/build-style';
import { useRouter } from 'expo-router';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { BaseMapList } from '../../components/layers/BaseMapList';
import { MapLegend } from '../../components/layers/MapLegend';
import { OverlaySwitches } from '../../components/layers/OverlaySwitches';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import type { PanelHeaderProps } from '../../components/ui/PanelHeader';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { playHaptic } from '../../lib/feedback/haptics';
import { useBaseMapSelection } from '../../lib/layers/use-base-map';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import type { ProductListing } from '../../lib/products/repository';
import { useProducts } from '../../lib/products/use-products';
import { useTheme } from '../../lib/theme/theme';

interface Props {
  onClose: () => void;
  /** A Dialog, on a screen that has a sheet of its own. */
  Panel?: ComponentType<
    PanelHeaderProps & { onClose: () => void; halfFraction: number; children: ReactNode }
  >;
}

/** The Layer picker, which leads to the legend. */
export function LayerSheet({ onClose, Panel = Sheet }: Props): ReactElement {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const { selectedProduct, hasImagery, metadata, isServerEmpty } = useBaseMapSelection();
  const router = useRouter();
  const { products } = useProducts();
  const { updateChoice } = useLayerChoice();
  const palette = getMapPalette(selectedProduct, useTheme().colorScheme);
  const paidProducts = products.filter(({ included }) => !included);

  function openSubscriptions(): void {
    // A dialog would stay above the next screen.
    if (Panel !== Sheet) onClose();
    router.push('/subscriptions');
  }

  function selectProduct({ id, isLocked }: ProductListing): void {
    if (isLocked) return openSubscriptions();
    playHaptic('selection');
    updateChoice(() => ({ productId: id }));
  }

  if (isLegendOpen) {
    return (
      <Panel
        key="legend"
        title="Map legend"
        leading={
          <IconButton
            icon="chevron-back"
            label="Back to layers"
            variant="inset"
            onPress={() => setIsLegendOpen(false)}
          />
        }
        halfFraction={0.62}
        onClose={onClose}
      >
        <MapLegend palette={palette} />
      </Panel>
    );
  }
  const hasServerAnswered = metadata !== null || isServerEmpty;
  const imageryCaption = hasServerAnswered ? 'No imagery' : 'Needs signal';
  const listProps = {
    selectedId: selectedProduct.id,
    missingImageryCaption: hasImagery ? null : imageryCaption,
    onSelect: selectProduct,
  };
  return (
    <Panel
      title="Map layers"
      actions={
        <Button variant="text" icon="list-outline" label="Legend" onPress={() => setIsLegendOpen(true)} />
      }
      halfFraction={0.5}
      onClose={onClose}
    >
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
    </Panel>
  );
}
