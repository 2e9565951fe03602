import { getButton } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt } from '../support/map-actions';
import {
  chooseStop,
  getPlanner,
  getStatistic,
  getStop,
  savePlanToNewTrip,
  waitForRoute,
} from '../support/planner-actions';
import { captureScreen } from '../support/screenshots';

const [SYDNEY, ADELAIDE] = ['-33.88320, 151.19800', '-34.92850, 138.60070'];

test.use({ viewport: { width: 1280, height: 800 } });

test('a plan of over 10,000 km can be browsed, saved and reopened', async ({ page }) => {
  test.slow();
  await page.goto('plan');
  await chooseStop(page, 1, SYDNEY, SYDNEY);
  await chooseStop(page, 2, ADELAIDE, ADELAIDE);
  for (const [index, coordinates] of [
    SYDNEY,
    ADELAIDE,
    SYDNEY,
    ADELAIDE,
    SYDNEY,
    ADELAIDE,
    SYDNEY,
  ].entries()) {
    const [lat, lon] = coordinates.split(',').map(Number);
    await waitForRoute(page);
    await clickMapAt(page, { lat, lon }, { button: 'right' });
    await getButton(page, 'Add as the last stop').click();
    await expect(getStop(page, index + 3)).toContainText('sealed');
  }
  await chooseStop(page, 9, 'Mount Clear Campground', 'Mount Clear Campground');
  await expect(getStop(page, 9)).toContainText(/Mount Clear.*sealed/);
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 1\d,\d{3} km$/);
  const distanceLabel = await getStatistic(page, 'Distance').getAttribute('aria-label');
  await page.getByRole('radio', { name: 'Camps' }).click();
  await page.getByRole('button', { name: 'More camps' }).click();
  await page.getByRole('button', { name: 'More roads' }).click();
  await getPlanner(page).getByText('where the map has heights').scrollIntoViewIfNeeded();

  await savePlanToNewTrip(page, 'Long trip');
  await captureScreen(page, 'real-planner');
  await getButton(page, 'Open trip').click();
  await expect(getButton(page, 'Edit plan')).toBeVisible();
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
});
