import { isImageryProduct, type SourceOptions } from '@saltbush/core/map-style/sources';
import { useSession } from '../auth/use-session';
import { useMapMetadata } from '../map-data/use-map-metadata';
import { useInstalledCells } from '../offline/use-installed-chunks';
import { type MapSourceState, useMapSource } from '../offline/use-map-source';
import type { ProductListing } from '../products/repository';
import { useProducts } from '../products/use-products';
import { useRuntime } from '../runtime/context';
import type { Viewport } from '../services/map-renderer';
import { useLayerChoice } from './use-layer-choice';

export const TOURING_PRODUCT: SourceOptions['product'] = { id: 'touring', kind: 'touring', raster: null };

interface BaseMapSelection extends Pick<SourceOptions, 'metadata' | 'usesMapboxImagery'> {
  /** The product that the traveller selected; undefined when the server no longer offers it. */
  chosenProduct: ProductListing | undefined;
  /** `chosenProduct`, or touring when that is locked or lacks imagery. */
  selectedProduct: SourceOptions['product'];
  /** Imagery is available from Mapbox, the server or a download. */
  hasImagery: boolean;
  /** False when only downloads can supply the raster of `selectedProduct`. */
  isRasterServed: boolean;
  isServerEmpty: boolean;
  isLoaded: boolean;
}

/** `product` is the map that is drawn: `selectedProduct`, or touring where that is unavailable. */
export type BaseMap = BaseMapSelection & MapSourceState & SourceOptions;

export function useBaseMapSelection(): BaseMapSelection {
  const usesMapboxImagery = useRuntime().services.imageryPacks !== null;
  const { choice, isLoaded: isChoiceLoaded } = useLayerChoice();
  const { products, isLoaded: areProductsLoaded } = useProducts();
  const { metadata, isImageryServed, isServerEmpty, isLoaded: isMetadataLoaded } = useMapMetadata();
  const imageryCells = useInstalledCells('hybrid');
  const { token } = useSession();

  const hasRemoteImagery = usesMapboxImagery || isImageryServed;
  const hasImagery = hasRemoteImagery || Boolean(metadata?.imagery && imageryCells?.size);
  const chosenProduct = products.find(({ id }) => id === choice.productId);
  const isUsable =
    chosenProduct && !chosenProduct.isLocked && (hasImagery || !isImageryProduct(chosenProduct));
  const selectedProduct = isUsable ? chosenProduct : TOURING_PRODUCT;
  return {
    chosenProduct,
    selectedProduct,
    isRasterServed: selectedProduct.raster
      ? token !== null
      : hasRemoteImagery || !isImageryProduct(selectedProduct),
    metadata,
    usesMapboxImagery,
    hasImagery,
    isServerEmpty,
    isLoaded: isChoiceLoaded && areProductsLoaded && isMetadataLoaded && imageryCells !== undefined,
  };
}

/** Null while the device database is read. */
export function useBaseMap(viewport: Viewport | null): BaseMap | null {
  const selection = useBaseMapSelection();
  const { selectedProduct } = selection;
  const sourceState = useMapSource(viewport, selectedProduct.id, selection.isRasterServed);
  if (!sourceState || !selection.isLoaded) return null;
  const product = sourceState.drawnProductId === selectedProduct.id ? selectedProduct : TOURING_PRODUCT;
  return { ...selection, ...sourceState, product };
}
