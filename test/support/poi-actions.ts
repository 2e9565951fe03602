import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { listPoiDetails } from '@saltbush/server/submissions/poi-details';
import { createImage } from '@saltbush/server/testing/community';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { getButton, submitSignIn } from './app-actions';

const TRANSPARENT_ROW_COUNT = 40;

export async function findPoi({ context }, name) {
  const map = await requireMapVersion(context);
  const [poi] = await listPoiDetails(
    context.database,
    map,
    sql`SELECT id FROM ${getMapTable(map, 'poi_details')} WHERE details ->> 'name' = ${name}`,
  );
  if (!poi) throw new Error(`The map has no POI with name "${name}"`);
  return poi;
}

/** Opens 'moderation' or 'contributions' and signs in from its panel, which loads no map. */
export async function signInAt(page, backend, route, { user }) {
  await page.goto(route);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, user.email);
}

export async function fillReview(page, rating, text) {
  await page.getByRole('radio', { name: `${rating} stars` }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
}

export async function createPhotoFile(width, height) {
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await createImage(width, height - TRANSPARENT_ROW_COUNT)
      .extend({ top: TRANSPARENT_ROW_COUNT, background: 'transparent' })
      .png()
      .toBuffer(),
  };
}

/** Completes the open Add photo dialog. */
export async function choosePhotos(page, files, origin = 'Choose from library') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, origin).click()]);
  await chooser.setFiles(files);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectImageLoaded(scope) {
  await scope.scrollIntoViewIfNeeded();
  await expect
    .poll(() =>
      scope
        .locator('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}
