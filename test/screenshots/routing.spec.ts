import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import {
  chooseStop,
  getPlanner,
  getStop,
  pickPlace,
  planRouteTo,
  savePlanToNewTrip,
  scrollToHeading,
  setFuelRange,
  waitForRoute,
} from '../support/planner-actions';
import { captureScreen } from '../support/screenshots';

test.setTimeout(600_000);

test('planner', async ({ page, backend }) => {
  await page.goto('plan');
  await expect(getPlanner(page)).toBeVisible();
  await expectRenderedFeature(page, { name: 'Darwin' });
  await captureScreen(page, 'planner-empty');
  await page.getByRole('button', { name: 'Departure date' }).click();
  await captureScreen(page, 'planner-date');
  await getButton(page, 'Leave today').click();
  await chooseStop(page, 1, 'Home');
  await pickPlace(page, '12 King William Street', '12 King William St Adelaide');

  const releaseRoute = backend.holdRequests(/^\/route$/);
  await chooseStop(page, 2, 'Birdsville', 'Birdsville');
  await captureScreen(page, 'planner-loading');
  releaseRoute();
  await waitForRoute(page);
  await captureScreen(page, 'planner-filled', { allSizes: true });

  await getButton(page, 'Expand sheet').click();
  await expect(getButton(page, 'Collapse sheet')).toBeVisible();
  await scrollToHeading(page, 'Before you go');
  await setFuelRange(page, '250');
  for (const [heading, name] of [
    ['Before you go', 'warnings'],
    ['Along the route', 'services'],
    ['Roads', 'roads'],
  ]) {
    await scrollToHeading(page, heading);
    await captureScreen(page, `planner-${name}`);
  }
  await page
    .getByRole('button', { name: /^Main North Road/ })
    .last()
    .click();
  await captureScreen(page, 'planner-road-focus');
});

test('planner failures', async ({ page, backend, context }) => {
  await page.goto('plan');
  await planRouteTo(page, 'Brachina East Campground');
  await getButton(page, 'Add stop').click();
  await pickPlace(page, 'Aroona Campground', 'Aroona Campground');
  await expect(getStop(page, 3)).toContainText('unsealed');
  await getButton(page, 'Return to start').click();
  await expect(getStop(page, 4)).toContainText('unsealed');
  await savePlanToNewTrip(
    page,
    'Flinders Ranges, the Oodnadatta Track and home again through the Gawler Ranges!!',
  );
  await getButton(page, 'Options for stop 2').click();
  await captureScreen(page, 'planner-stops', { allSizes: true });

  await addApprovedReport(backend.context, { trackName: 'Aroona Road', condition: 'closed' });
  await getButton(page, 'Open trip').click();
  await expect(getVisibleText(page, 'Closed since you planned')).toBeVisible();
  await scrollToHeading(page, 'Plan');
  await captureScreen(page, 'trip-plan');

  await getButton(page, 'Reroute').click();
  await getButton(page, 'Expand sheet').click();
  await expect(getButton(page, 'Plan through it anyway')).toBeVisible();
  await captureScreen(page, 'planner-error');

  await context.setOffline(true);
  await getButton(page, 'Reverse').click();
  await expect(getVisibleText(page, 'Routing needs a connection')).toBeVisible();
  await captureScreen(page, 'planner-offline');
});
