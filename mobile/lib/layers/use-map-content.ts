import type { PoiCategory } from '@saltbush/core/api/enums';
import { buildMapStyle, getMapPalette, type StyleOptions } from '@saltbush/core/map-style/build-style';
import { createEmptyStyle } from '@saltbush/core/map-style/empty-style';
import type { MapPalette } from '@saltbush/core/map-style/palette';
import { formatAttribution } from '@saltbush/core/map-style/sources';
import type { MapOverlay, MapStyle } from '@saltbush/core/map-style/types';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useMapMetadata, useServerMapMetadata } from '../map-data/use-map-metadata';
import { useRuntime } from '../runtime/context';
import type { Viewport } from '../services/map-renderer';
import { useTheme } from '../theme/theme';
import { TOURING_PRODUCT, useBaseMap } from './use-base-map';
import { DEFAULT_LAYER_CHOICE, useLayerChoice } from './use-layer-choice';

export interface MapContent {
  mapStyle: MapStyle;
  palette: MapPalette;
  attribution: string;
  /** Drawn under the screen's own overlays: the "Not downloaded" mask. */
  overlays: readonly MapOverlay[];
}

interface ContentOptions extends StyleOptions {
  revision: number;
}

function createStyledMap(options: ContentOptions): Omit<MapContent, 'overlays'> {
  const style = buildMapStyle(options);
  const hasTiles = options.source.isLocal || options.metadata !== null;
  return {
    // The Mapbox view caches missing tiles, and remounts only when the style differs.
    mapStyle: hasTiles
      ? { ...style, metadata: { revision: options.revision } }
      : createEmptyStyle(style, options.colorScheme),
    palette: getMapPalette(options.product, options.colorScheme),
    attribution: formatAttribution(options),
  };
}

/**
 * Rebuilds the style only when `options` differs in value, and keeps the previous style while `options`
 * is null, so that a change of map does not unmount the renderer and lose its camera.
 */
function useStyledMap(
  options: ContentOptions | null,
  overlays: readonly MapOverlay[] = [],
): MapContent | null {
  const [appliedOptions, setAppliedOptions] = useState(options);
  const nextOptions = replaceEqualDeep(appliedOptions, options ?? appliedOptions);
  if (nextOptions !== appliedOptions) setAppliedOptions(nextOptions);
  const styledMap = useMemo(() => nextOptions && createStyledMap(nextOptions), [nextOptions]);
  return styledMap && { ...styledMap, overlays };
}

/** The traveller's chosen layers, from downloaded or remote tiles. It waits on no request. */
export function useMapContent(
  viewport: Viewport | null,
  replacedPoiCategories: readonly PoiCategory[] = [],
): MapContent | null {
  const baseMap = useBaseMap(viewport);
  const { hiddenSurfaces, hiddenPoiCategories } = useLayerChoice().choice;
  const { colorScheme } = useTheme();
  const options = baseMap && {
    source: baseMap.source,
    rasterSource: baseMap.rasterSource,
    metadata: baseMap.isServerEmpty && !baseMap.source.isLocal ? null : baseMap.metadata,
    product: baseMap.product,
    usesMapboxImagery: baseMap.usesMapboxImagery,
    revision: baseMap.rasterSource.isLocal ? baseMap.revision : 0,
    colorScheme,
    hiddenSurfaces,
    hiddenPoiCategories: [...new Set([...hiddenPoiCategories, ...replacedPoiCategories])],
  };
  return useStyledMap(options, baseMap?.overlays);
}

function useTouringMap({ source, metadata }: Pick<StyleOptions, 'source' | 'metadata'>): MapContent | null {
  return useStyledMap({
    ...DEFAULT_LAYER_CHOICE,
    source,
    metadata,
    product: TOURING_PRODUCT,
    usesMapboxImagery: false,
    revision: 0,
    colorScheme: useTheme().colorScheme,
  });
}

/** The touring map from downloaded files alone, whatever the connection. */
export function useDownloadedMapContent(): MapContent | null {
  return useTouringMap({
    source: { rootUrl: useRuntime().services.chunkStorage.getRootUrl(0), isLocal: true },
    metadata: useMapMetadata().metadata,
  });
}

/** The touring map from the server. It must not open SQLite, because share links use it. */
export function useOnlineMapContent(): MapContent | null {
  return useTouringMap({
    source: { rootUrl: useRuntime().services.apiUrl, isLocal: false },
    metadata: useServerMapMetadata() ?? null,
  });
}
