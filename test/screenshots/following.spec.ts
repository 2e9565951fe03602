import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  driveTo,
  followPlan,
  getDrivingPanel,
  openRouteOptions,
  setTimeBeforeSunset,
  THREE_DAY_STOPS,
} from '../support/following-actions';
import { captureScreen, captureWithText } from '../support/screenshots';
import { moveDeviceTo } from '../support/search-actions';

const TABLET_SIZE = { width: 1180, height: 820 };

async function captureTablet(page, name) {
  const phoneSize = page.viewportSize();
  await page.setViewportSize(TABLET_SIZE);
  await captureScreen(page, `${name}-tablet`);
  await page.setViewportSize(phoneSize);
}

test('following', async ({ page, backend }) => {
  // Chromium's emulated positions have no speed.
  await page.addInitScript(() =>
    Object.defineProperty(GeolocationCoordinates.prototype, 'speed', { value: 24 }),
  );
  // A moving fix goes stale within seconds, and Chromium reports only changes.
  await page.addInitScript(() => {
    const watchPosition = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    let repeatFix;
    setInterval(() => repeatFix?.(), 2_500);
    navigator.geolocation.watchPosition = (listener, ...options) =>
      watchPosition((position) => (repeatFix = () => listener(position))(), ...options);
  });
  const { course } = await followPlan(page, backend, THREE_DAY_STOPS);
  await setTimeBeforeSunset(page, course.stops[1], 1, 75);
  await page.reload();
  await getButton(page, 'Dismiss').click();
  await captureWithText(page, 'following-start', 'Sunset');
  await driveTo(page, course, 23_500);
  await getButton(page, 'Record').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Turn the map heading up/).click();
  await expect(getButton(page, /Turn the map north up/)).toBeVisible();
  await captureScreen(page, 'following', { allSizes: true });
  await captureTablet(page, 'following');

  await getButton(page, 'Ahead').click();
  await captureWithText(page, 'following-camps', 'Before dark');
  await page.getByRole('radio', { name: 'Coming up' }).click();
  await captureScreen(page, 'following-ahead');
  await getButton(page, 'Close').click();
  await openRouteOptions(page);
  await captureScreen(page, 'following-options');
  await getButton(page, 'Road blocked ahead').click();
  await captureWithText(page, 'following-detour', 'Extra distance');
  await getButton(page, 'Close').click();

  await moveDeviceTo(page, [138.581, -31.645]);
  await captureWithText(page, 'following-off-route', 'Off route', { allSizes: true });
  await driveTo(page, course, 42_000);
  await addApprovedReport(backend.context, { trackName: 'Wilpena Road', condition: 'closed' });
  await setTimeBeforeSunset(page, course.stops[1], 1, 3);
  await page.reload();
  await captureWithText(page, 'following-closed', 'Closed ahead');
  await getButton(page, 'Way round').click();
  await captureWithText(page, 'following-no-way', 'No way round');
  await getButton(page, 'Close').click();
  await driveTo(page, course, course.stops[1].alongM);
  await expect(getDrivingPanel(page)).toContainText('You’ve arrived');
  await captureScreen(page, 'following-arrived');

  await openRouteOptions(page);
  await getButton(page, 'Stop following').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await driveTo(page, course, course.stops[1].alongM + 15_000);
  await expect(getVisibleText(page, 'Sealed')).toBeVisible();
  await captureScreen(page, 'following-no-route');
  await captureTablet(page, 'following-no-route');
});
