import { poiDetailsSchema } from '@saltbush/core/api/pois';
import { hasVehicleAccess } from '@saltbush/core/pois/access-road';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { listPoiRows } from '@saltbush/server/pois/download-repository';
import { getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { findPoi } from '../support/poi-actions';
import { captureScreen } from '../support/screenshots';

test('every POI has valid details, a title and a description', async ({ backend }) => {
  const pois = await listPoiRows(
    backend.context,
    await requireMapVersion(backend.context),
    [-180, -90, 180, 90],
  );
  expect(pois.length).toBeGreaterThan(35_000);
  const isComplete = (poi) =>
    poiDetailsSchema.safeParse(poi).success &&
    poi.name.trim() &&
    poi.description.trim() &&
    !/\b(undefined|null|NaN)\b/.test(`${poi.name} ${poi.description}`);
  expect(pois.filter((poi) => !isComplete(poi))).toEqual([]);
  expect((await findPoi(backend, 'Cotter Campground')).accessRoad.surface).toBe('sealed');
  expect((await findPoi(backend, 'Mount Clear Campground')).accessRoad.surface).toBe('unsealed');
  // A walk-in camp beside a management trail, 7.7 km past the end of the public road.
  expect(hasVehicleAccess((await findPoi(backend, 'Cotter Flat')).accessRoad)).toBe(false);
});

for (const name of ['Mount Clear Campground', 'Cotter Flat']) {
  test(`POI Detail of ${name}`, async ({ page, backend }) => {
    const poi = await findPoi(backend, name);
    await page.setViewportSize({ width: 390, height: 2300 });
    await page.goto(`pois/${poi.id}`);
    await expect(getVisibleText(page, poi.description)).toBeVisible();
    await expect(page.getByRole('button', { name: /: Unknown$/ }).first()).toBeVisible();
    await expectRenderedFeature(page, { layerId: 'poi-pin' });
    await captureScreen(page, `real-poi-${poi.id}`);
  });
}
