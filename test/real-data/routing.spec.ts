import { getButton } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  chooseStop,
  getPlanner,
  getStatistic,
  getStop,
  pickPlace,
  savePlanToNewTrip,
} from '../support/planner-actions';
import { captureScreen } from '../support/screenshots';

const [SYDNEY, ADELAIDE] = ['-33.88320, 151.19800', '-34.92850, 138.60070'];

test.use({ viewport: { width: 1280, height: 800 } });

test('a plan of over 10,000 km can be browsed, saved and reopened', async ({ page }) => {
  test.slow();
  await page.goto('plan');
  await chooseStop(page, 1, SYDNEY, SYDNEY);
  await chooseStop(page, 2, ADELAIDE, ADELAIDE);
  const laterStops = [SYDNEY, ADELAIDE, SYDNEY, ADELAIDE, SYDNEY, ADELAIDE, 'Mount Clear Campground'];
  for (const [index, name] of laterStops.entries()) {
    await getButton(page, 'Add stop').click();
    await pickPlace(page, name, name);
    await expect(getStop(page, index + 3)).toContainText('sealed');
  }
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
