import type { MapProduct } from '@saltbush/core/api/products';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useOpenAreaPicker } from '../../lib/offline/chosen-area';

export function OwnedProductActions({ product }: { product: MapProduct }): ReactElement {
  const { id: productId, raster } = product;
  const openPicker = useOpenAreaPicker();
  const showOnMap = useShowOnMap();
  const { updateChoice } = useLayerChoice();

  function showProduct(): void {
    updateChoice(() => ({ productId }));
    showOnMap(raster ? { bbox: raster.bbox } : 'position');
  }

  return (
    <Row gap="sm">
      <Button label="Use map" icon="map-outline" fill onPress={showProduct} />
      <Button label="Download" icon="cloud-download-outline" fill onPress={() => openPicker({ product })} />
    </Row>
  );
}
