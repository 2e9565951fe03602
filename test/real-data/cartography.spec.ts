import { getButton } from '../support/app-actions';
import { test } from '../support/fixtures';
import { selectBaseMap } from '../support/layer-actions';
import { expectRenderedFeature, panMapTo } from '../support/map-actions';
import { captureScreen } from '../support/screenshots';

const CANBERRA = { lat: -35.29, lon: 149.12 };
const BIMBERI_PEAK = { lat: -35.6594, lon: 148.789 };

test('the touring map labels features from continent zoom to street zoom, and draws terrain', async ({
  page,
}) => {
  await page.goto('');
  for (const [name, center, zoom, expectedFeatures] of [
    ['canberra', CANBERRA, 4, [{ name: 'Sydney' }, { class: 'highway' }]],
    ['canberra', CANBERRA, 7, [{ name: 'Goulburn' }, { layerId: 'national-parks' }]],
    ['canberra', CANBERRA, 10, [{ name: 'Monaro Highway' }, { layerId: 'lakes' }]],
    ['canberra', CANBERRA, 14, [{ name: 'Parkes Way' }]],
    ...[10, 12, 14].map((peakZoom) => [
      'bimberi',
      BIMBERI_PEAK,
      peakZoom,
      [
        { name: 'Bimberi Peak', elevationM: 1913 },
        { layerId: 'contours', isIndex: true },
      ],
    ]),
    ['srtm-join', { lat: -35.7, lon: 149 }, 12, [{ layerId: 'contour-labels' }]],
  ]) {
    await panMapTo(page, center, zoom);
    for (const properties of expectedFeatures) await expectRenderedFeature(page, properties);
    await captureScreen(page, `real-${name}-zoom-${zoom}`);
  }

  await getButton(page, 'Layers').click();
  await selectBaseMap(page, 'Explorer');
  await getButton(page, 'Close').click();
  await panMapTo(page, { lat: -35.64, lon: 148.86 }, 10);
  await expectRenderedFeature(page, { layerId: 'paths' });
  await captureScreen(page, 'real-explorer');
});
