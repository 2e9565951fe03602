import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { downloadArea, restartOffline, waitForBackboneReady } from '../support/offline-actions';
import { chooseStop, getPlanner, getStatistic, getStop } from '../support/planner-actions';

test.use({ viewport: { width: 1000, height: 760 } });

test('after an offline restart, routes to a campsite around a closed track with the distance of the server', async ({
  page,
  backend,
}) => {
  const planner = getPlanner(page);
  const deviceNotice = getVisibleText(page, 'Routed on downloaded roads');
  await addApprovedReport(backend.context, { trackName: 'Moralana Scenic Drive', condition: 'closed' });
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);

  await restartOffline(page, 'plan');
  await chooseStop(page, 1, 'Merna Mora Station', 'Merna Mora Station');
  await expect(getStop(page, 1)).toContainText('Merna Mora Station');
  await chooseStop(page, 2, 'Wilpena Pound Campground', 'Wilpena Pound Campground');
  await expect(deviceNotice).toBeVisible();
  await expect(planner).toContainText(/Closures updated (just now|\d+ \w+ ago)/);
  await expect(planner).toContainText(/Moralana Scenic Drive was reported closed .* goes around it/);
  await expect(planner.getByRole('button', { name: /^Moralana Scenic Drive/ })).toHaveCount(0);
  const distanceLabel = await getStatistic(page, 'Distance').getAttribute('aria-label');

  await test.step('an avoided road changes the route until it is allowed again', async () => {
    await getButton(page, 'My vehicle').click();
    await page.getByRole('radio', { name: '4WD + caravan' }).click();
    await getButton(page, 'Avoid this road: Flinders Ranges Way').last().click();
    await expect(getStatistic(page, 'Distance')).not.toHaveAccessibleName(distanceLabel);
    await getButton(page, 'Avoiding 1 road').click();
    await getButton(page, 'Allow Flinders Ranges Way').click();
    await getButton(page, 'Done').click();
    await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
  });

  const routeRequest = page.waitForRequest('**/route');
  await page.context().setOffline(false);
  expect((await routeRequest).postDataJSON().vehicle).toMatchObject({ towing: 'caravan' });
  await expect(deviceNotice).toBeHidden();
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
});
