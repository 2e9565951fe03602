import type { MapProduct } from '@saltbush/core/api/products';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useOpenTab } from '../../lib/navigation/use-open-tab';

export function OwnedProductActions({
  product: { id: productId, raster },
}: {
  product: MapProduct;
}): ReactElement {
  const openTab = useOpenTab();
  const showOnMap = useShowOnMap();
  const { updateChoice } = useLayerChoice();

  function showProduct(): void {
    updateChoice(() => ({ productId }));
    showOnMap(raster ? { bbox: raster.bbox } : 'position');
  }

  return (
    <Row gap="sm">
      <Button label="Use map" icon="map-outline" fill onPress={showProduct} />
      <Button label="Download" icon="cloud-download-outline" fill onPress={() => openTab('/offline')} />
    </Row>
  );
}
