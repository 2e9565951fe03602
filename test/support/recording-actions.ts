import { expect } from '@playwright/test';
import { offsetPoint } from '@saltbush/core/geo/distance';
import sharp from 'sharp';
import { getButton, getVisibleText } from './app-actions';

const STEP_M = 20;

/** Taps Record and waits for the first fix, on the Recording screen. */
export async function startRecording(page) {
  await getButton(page, /^Record( more)?$/).click();
  await expect(page.getByText(/^GPS ±/)).toBeVisible();
}

/** A busy page receives only the latest of several positions, which the sampler would hold as a jump. */
function waitForFix(page, latitude) {
  return page.evaluate(
    (expectedLatitude) =>
      new Promise((resolve) => {
        function handlePosition({ coords }) {
          if (coords.latitude !== expectedLatitude) return;
          navigator.geolocation.clearWatch(watchId);
          resolve();
        }
        const watchId = navigator.geolocation.watchPosition(handlePosition, null, { maximumAge: Infinity });
      }),
    latitude,
  );
}

/** Moves the browser's position in 20 m steps, and resolves to where it ends. */
export async function walkFrom(page, start, distanceM, bearingDeg = 45) {
  let position = start;
  for (let walkedM = 0; walkedM < distanceM; walkedM += STEP_M) {
    position = offsetPoint(position, STEP_M, bearingDeg);
    await page.context().setGeolocation({ latitude: position.lat, longitude: position.lon, accuracy: 5 });
    await waitForFix(page, position.lat);
    await page.waitForTimeout(200);
  }
  return position;
}

export async function readDistanceM(page) {
  const label = await page
    .getByRole('group', { name: /^Distance:/ })
    .first()
    .getAttribute('aria-label');
  const [, value, unit] = label.match(/([\d.]+) (k?m)/);
  return Number(value) * (unit === 'km' ? 1000 : 1);
}

export async function submitTextDialog(page, fieldName, text, submitLabel = 'Save') {
  await page.getByRole('textbox', { name: fieldName, exact: true }).fill(text);
  await getButton(page.getByRole('dialog'), submitLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function addNote(page, text) {
  await getButton(page, 'Add note').click();
  await submitTextDialog(page, 'Note', text);
}

async function chooseFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

export async function addTripPhoto(page) {
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: '#B5673A' } })
    .jpeg()
    .toBuffer();
  await getButton(page, 'Add photo').click();
  await chooseFile(page, getButton(page, /Choose from library/), {
    name: 'gorge.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getVisibleText(page, '1 photo added')).toBeVisible();
}

/** From the Trips tab. */
export async function importTripFile(page, content, name = 'trip.gpx') {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await chooseFile(page, getButton(page, 'Import file'), file);
}

export async function deleteTrip(page, menuLabel) {
  await getButton(page, menuLabel).click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();
}
