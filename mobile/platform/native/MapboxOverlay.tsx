import { CircleLayer, FillLayer, LineLayer, PointAnnotation, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Position } from '@saltbush/core/api/common';
import { toLatLon, toPosition } from '@saltbush/core/geo/distance';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { isLayerLowered } from '@saltbush/core/map-style/overlay-order';
import type { LineDrag, MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { type ComponentProps, memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const LAYER_COMPONENTS = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };

/** About 250 positions. iOS decodes a `shape` on the main thread, at up to 1 ms a position, and a `url` off it. */
const MAX_INLINE_JSON_LENGTH = 10_000;

let overlayDirectory: Directory | undefined;

async function writeOverlayFile(json: string): Promise<File> {
  if (!overlayDirectory) {
    overlayDirectory = new Directory(Paths.cache, 'overlays');
    // Left by the previous process.
    if (overlayDirectory.exists) overlayDirectory.delete();
  }
  const file = new File(overlayDirectory, `${randomUUID()}.geojson`);
  file.create({ intermediates: true });
  file.write(json);
  return file;
}

type SourceData = Pick<ComponentProps<typeof ShapeSource>, 'shape' | 'url'>;

/** Null while the file of a large `data` is being written. */
function useSourceData(data: MapOverlay['data']): SourceData | null {
  const largeJson = useMemo(() => {
    const json = JSON.stringify(data);
    return json.length > MAX_INLINE_JSON_LENGTH ? json : null;
  }, [data]);
  const [writeResult, setWriteResult] = useState<{ json: string; url?: string } | null>(null);
  useEffect(() => {
    if (!largeJson) return;
    const write = writeOverlayFile(largeJson).catch(console.warn);
    void write.then((file) => setWriteResult({ json: largeJson, url: file?.uri }));
    return () =>
      void write.then((file) => {
        setWriteResult(null);
        if (file?.exists) file.delete();
      });
  }, [largeJson]);
  if (largeJson && writeResult?.json !== largeJson) return null;
  // On a full disk the data is passed inline, which is slower.
  return largeJson && writeResult?.url ? { url: writeResult.url } : { shape: data };
}

/** @rnmapbox/maps takes paint and layout properties in one object, with camelCase names. */
function toLayerStyle({ paint, layout }: OverlayLayer): object {
  return Object.fromEntries(
    Object.entries({ ...paint, ...layout }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

/** The id suffix of the matching anchor below the base map's labels. */
export const LOWERED_ANCHOR_SUFFIX = '-lowered';

function DragHandle({ layerId, pressedOrigin, onDrop }: LineDrag): ReactElement | null {
  return (
    pressedOrigin && (
      <PointAnnotation
        id={`${layerId}-handle`}
        draggable
        coordinate={toPosition(pressedOrigin.point)}
        onDragEnd={({ geometry }) => onDrop(pressedOrigin, toLatLon(geometry.coordinates as Position))}
      >
        <View style={styles.handle} />
      </PointAnnotation>
    )
  );
}

interface Props extends MapOverlay {
  /** An invisible style layer that fixes this overlay's position in the drawing order. */
  anchorLayerId: string;
}

export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  data,
  layers,
  drag,
  anchorLayerId,
  placement,
}: Props): ReactElement | null {
  const sourceData = useSourceData(data);
  if (!sourceData) return null;
  const source = (
    // Each URL gets its own source: iOS applies a source's loads in any order, and Android keeps an unset `shape`.
    <ShapeSource key={sourceData.url} id={id} {...sourceData}>
      {layers.map((layer) => {
        // The four components differ only in the type of `style`.
        const Layer = LAYER_COMPONENTS[layer.type] as typeof LineLayer;
        const belowLayerId = anchorLayerId + (isLayerLowered(layer, placement) ? LOWERED_ANCHOR_SUFFIX : '');
        return (
          <Layer
            key={`${layer.id}:${belowLayerId}`}
            id={layer.id}
            belowLayerID={belowLayerId}
            style={toLayerStyle(layer)}
            filter={layer.filter as ComponentProps<typeof LineLayer>['filter']}
            minZoomLevel={layer.minzoom ?? 0}
            maxZoomLevel={layer.maxzoom ?? 24}
          />
        );
      })}
    </ShapeSource>
  );
  return (
    <>
      {source}
      {drag && <DragHandle {...drag} />}
    </>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 12,
    borderColor: OVERLAY_COLORS.route,
    backgroundColor: OVERLAY_COLORS.ring,
  },
});
