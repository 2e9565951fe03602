import { describe, expect, it } from 'vitest';
import { getPointCell } from '../offline/cells';
import { adaptOverlays } from './adapt-overlays';
import { createConditionOverlays } from './condition-overlay';
import { createMaskOverlay } from './coverage-overlays';
import { isLayerLowered } from './overlay-order';
import { TOURING_PALETTES } from './palette';

const { light, dark } = TOURING_PALETTES;
/** Cells are 0.70° wide: these span 137.81° to 139.22°, and 139.92° to 140.63°. */
const cells = new Set([138, 139, 140].map((lon) => getPointCell({ lat: -31.8, lon })));
const createLine = (longitudes) => longitudes.map((lon) => [lon, -31.8]);
const createRoute = (longitudes) => ({
  id: 'route',
  layers: [{ id: 'route-line', type: 'line' }],
  data: {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates: createLine(longitudes) },
      },
    ],
  },
});
const listLayerIds = (overlays, isLowered) =>
  overlays.flatMap(({ layers, placement }) =>
    layers.filter((layer) => isLayerLowered(layer, placement) === isLowered).map(({ id }) => id),
  );

describe('adaptOverlays', () => {
  it.each([light, dark])('draws labels in $label on $halo', (palette) => {
    const { layers } = adaptOverlays(createConditionOverlays([], 0), palette).at(-1);
    expect(layers[0].paint).toMatchObject({ 'text-color': palette.label, 'text-halo-color': palette.halo });
  });

  it.each([
    ['closed', ['condition-area', 'condition-repeated-symbol', 'condition-track-symbol']],
    ['caution', ['condition-area', 'condition-repeated-symbol', 'condition-track-symbol']],
    ['open', []],
  ])('draws a track that is %s with the layers %j over the labels', (effect, expectedLayerIds) => {
    const condition = {
      effect,
      extent: 'track',
      trackIds: ['w1'],
      polylines: ['~ps|U_p~iFnnqC_ulL'],
      bbox: [138, -32, 139, -31],
      observedOn: '2026-07-06',
    };
    const overlays = adaptOverlays(createConditionOverlays([condition], Date.UTC(2026, 6, 7)), light).filter(
      ({ data }) => data.features.length > 0,
    );
    expect(overlays).toHaveLength(1);
    expect(listLayerIds(overlays, false)).toEqual(expectedLayerIds);
  });

  it('keeps a route under the labels, and copies over the mask only the edges that leave the cells', () => {
    const route = createRoute([136, 137, 138, 138.1, 139, 140, 140.1]);
    const overlays = adaptOverlays([createMaskOverlay(cells, 'light'), route], light);
    expect(listLayerIds(overlays, true)).toEqual(['route-line']);
    expect(listLayerIds(overlays, false)).toEqual([
      'download-mask',
      'download-mask-edge',
      'route-line-over-mask',
    ]);
    expect(overlays[1].data.features[0].geometry.coordinates).toEqual([
      createLine([136, 137, 138]),
      createLine([139, 140]),
    ]);
  });

  it.each([
    ['inside the cells', 'over_labels', [138, 139]],
    ['over a mask that is under the labels', 'under_labels', [136, 138]],
  ])('adds no copy of a route %s', (_description, placement, longitudes) => {
    const overlays = [createMaskOverlay(cells, 'light', placement), createRoute(longitudes)];
    expect(adaptOverlays(overlays, light).map(({ id }) => id)).toEqual(['download-mask', 'route']);
  });

  it('returns identical layers and data for identical input', () => {
    const overlays = [createMaskOverlay(cells, 'light'), createRoute([136, 138])];
    const [first, second] = [adaptOverlays(overlays, dark), adaptOverlays(overlays, dark)];
    for (const [index, { layers, data }] of first.entries()) {
      expect(second[index].layers).toBe(layers);
      expect(second[index].data).toBe(data);
    }
  });
});
