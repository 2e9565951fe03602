import { getButton } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature, projectToPage } from '../support/map-actions';
import {
  chooseStop,
  getPlanner,
  getStatistic,
  getStop,
  pickPlace,
  planRouteTo,
  waitForRoute,
} from '../support/planner-actions';
import { HAWKER } from '../support/sync-records';

test.use({ viewport: { width: 1440, height: 900 } });

async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
}

test('shapes a route by dragging, undoes that, and splits it into days', async ({ page }) => {
  const planner = getPlanner(page);
  await page.goto('plan');
  await chooseStop(page, 1, 'Adelaide', 'Adelaide');
  await chooseStop(page, 2, 'Birdsville', 'Birdsville');
  await getButton(page, 'Add stop').click();
  await pickPlace(page, 'Melrose', 'Melrose');
  await expect(getStop(page, 2)).toContainText(/Melrose.*km/);

  const { x, y, height } = await getStop(page, 2).getByTestId('drag-handle').boundingBox();
  await dragMouse(page, { x: x + 10, y: y + 10 }, { x: x + 10, y: y + 2 * height });
  await expect(getStop(page, 3)).toContainText('Melrose');
  await getButton(page, 'Undo last change').click();
  await expect(getStop(page, 2)).toContainText(/Melrose.*km/);

  await dragMouse(
    page,
    await projectToPage(page, HAWKER),
    await projectToPage(page, { lat: -31.09, lon: 138.68 }),
  );
  await expect(planner.getByRole('group', { name: 'Shaping point' })).toContainText('km');
  await expect(getStop(page, 3)).toContainText('Birdsville');

  await getButton(page, 'Split into days').click();
  await page.getByRole('button', { name: /^Add \d nights/ }).click();
  await planner.getByRole('group', { name: 'Day 3' }).getByRole('button').first().click();
  await expectRenderedFeature(page, { layerId: 'route-highlight' });
  await expect(getStatistic(page, 'Distance')).toBeInViewport();
});

test('a short route shows no days, and its "Current location" follows the device', async ({
  page,
  context,
}) => {
  await page.goto('plan');
  await planRouteTo(page, 'Wilpena Pound Campground');
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 5\d\.\d km$/);
  await expect(getPlanner(page)).not.toContainText(/Split into days|Days/);

  await context.setGeolocation({ latitude: -32.347, longitude: 138.041 });
  await page.reload();
  await waitForRoute(page);
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 1[12]\d km$/);
});

test('the Tab key expands a half-open sheet, so that its focused control is on screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('plan');
  await planRouteTo(page, 'Wilpena Pound Campground');
  // The estimate is the last content to resize the sheet.
  await expect(page.getByText(/^About .* to download/)).toBeAttached();
  await getButton(page, 'Avoid').focus();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Collapse sheet')).toBeInViewport();
  await expect(page.locator(':focus')).toBeInViewport();
});
