import { isImageryProduct, type SourceOptions } from '@saltbush/core/map-style/sources';
import { useMapMetadata } from '../map-data/use-map-metadata';
import { type MapSourceState, useMapSource } from '../offline/use-map-source';
import type { ProductListing } from '../products/repository';
import { useProducts } from '../products/use-products';
import { useRuntime } from '../runtime/context';
import type { Viewport } from '../services/map-renderer';
import { useLayerChoice } from './use-layer-choice';

export const TOURING_PRODUCT: SourceOptions['product'] = { id: 'touring', kind: 'touring', raster: null };

export interface BaseMap extends MapSourceState, SourceOptions {
  /** Undefined when the chosen product is no longer offered. `product` is the one that is drawn. */
  chosenProduct: ProductListing | undefined;
  hasImagery: boolean;
  isServerEmpty: boolean;
}

/** The chosen base map, or touring when that is locked or cannot be had. Null while the device database is read. */
export function useBaseMap(viewport: Viewport | null): BaseMap | null {
  const usesMapboxImagery = useRuntime().services.imageryPacks !== null;
  const { choice, isLoaded: isChoiceLoaded } = useLayerChoice();
  const { products, isLoaded: areProductsLoaded } = useProducts();
  const { metadata, isServerEmpty, isLoaded: isMetadataLoaded } = useMapMetadata();

  const hasImagery = usesMapboxImagery || Boolean(metadata?.imagery);
  const chosenProduct = products.find(({ id }) => id === choice.productId);
  const isUsable =
    chosenProduct && !chosenProduct.isLocked && (hasImagery || !isImageryProduct(chosenProduct));
  const sourceState = useMapSource(viewport, isUsable ? chosenProduct.id : TOURING_PRODUCT.id);
  if (!sourceState || !isChoiceLoaded || !areProductsLoaded || !isMetadataLoaded) return null;

  const product = sourceState.drawnProductId === chosenProduct?.id ? chosenProduct : TOURING_PRODUCT;
  return { ...sourceState, product, chosenProduct, metadata, usesMapboxImagery, hasImagery, isServerEmpty };
}
