import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { restartOffline } from '../support/offline-actions';
import {
  chooseStop,
  getPlanner,
  getStatistic,
  getStop,
  pickPlace,
  planRouteTo,
  savePlanToNewTrip,
  setFuelRange,
  waitForRoute,
} from '../support/planner-actions';

const DESKTOP_VIEWPORT = { width: 1000, height: 760 };
const MORALANA_SCENIC_DRIVE = { lat: -31.645, lon: 138.52 };

test('acceptance 5: a route from the current location to a campsite shows its totals and saves to a trip', async ({
  page,
}) => {
  await page.goto('plan');
  await planRouteTo(page, 'Brachina East Campground');
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: [7-9]\d\.\d km$/);
  await expect(getStatistic(page, 'Time')).toHaveAccessibleName(/: (5\d min|1 h)/);
  await expect(getStatistic(page, 'Unsealed')).toHaveAccessibleName(/: \d+\.\d km$/);
  await expect(getStatistic(page, 'Unsealed')).toBeInViewport({ ratio: 1 });
  await expectRenderedFeature(page, { layerId: 'route-unsealed' });
  const distanceLabel = await getStatistic(page, 'Distance').getAttribute('aria-label');
  await savePlanToNewTrip(page, 'Flinders weekend');

  await restartOffline(page, 'trips');
  await page.getByRole('button', { name: 'Flinders weekend' }).first().click();
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
  await getButton(page, 'Roads, fuel and camps').click();
  await expect(page.getByRole('button', { name: /^Brachina Gorge Road/ })).toBeVisible();

  await test.step('offline edits give straight legs, which replace the saved route only on request', async () => {
    await getButton(page, 'Edit plan').click();
    await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
    await page.getByRole('radio', { name: 'Off-road preferred' }).click();
    await expect(getStop(page, 2)).toContainText('unrouted');
    await page.getByRole('radio', { name: 'On-road' }).click();
    await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(distanceLabel);
    await getButton(page, 'Return to start').click();
    await expect(getStop(page, 3)).toContainText(/km · \d+° S · unrouted/);
    await expect(getStop(page, 2)).toContainText('unsealed');
    await page.getByRole('radio', { name: 'Off-road preferred' }).click();
    await expect(getStatistic(page, 'Time')).toHaveCount(0);
    await getButton(page, 'Save changes').click();
    await getButton(
      page.getByRole('dialog', { name: 'Replace the route with straight legs?' }),
      'Cancel',
    ).click();

    await page.context().setOffline(false);
    await expect(getStop(page, 3)).toContainText('unsealed');
    await getButton(page, 'Save changes').click();
    await expect(getButton(page, 'Open trip')).toBeVisible();
  });
});

test.describe('in a desktop viewport', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('plans from Home to Birdsville signed out, edits the stops, and keeps the draft', async ({
    page,
    backend,
  }) => {
    const planner = getPlanner(page);
    await page.goto('plan');
    await chooseStop(page, 1, 'Home');
    await pickPlace(page, '12 King William Street', '12 King William St Adelaide');
    await chooseStop(page, 2, 'Birdsville', 'Birdsville');
    await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 1,[12]\d\d km$/);

    await setFuelRange(page, '250 km');
    await expect(planner).toContainText('Beyond your fuel range');
    await planner.getByRole('button', { name: /^Bitumen ends at km 6\d\d.*Birdsville Track/ }).click();
    await expectRenderedFeature(page, { layerId: 'route-highlight' });
    await expect(planner.getByRole('button', { name: /^Mungerannie.*Fill up here/ })).toBeVisible();
    await planner.getByRole('button', { name: /^Add Mungerannie.* as a stop$/ }).click();
    await expect(getStop(page, 2)).toContainText('Mungerannie');
    await waitForRoute(page);
    await expect(planner.getByRole('button', { name: /^Add Mungerannie/ })).toHaveCount(0);
    await expect(planner.getByRole('button', { name: 'Download maps for this route' })).toBeVisible();

    await test.step('a slow response to an earlier edit is discarded', async () => {
      let releaseRoute;
      backend.interceptRequests(
        (request) =>
          request.url === '/route' && !releaseRoute && new Promise((resolve) => (releaseRoute = resolve)),
      );
      await getButton(page, 'Options for stop 3').click();
      await getButton(page, 'Move up').click();
      await expect(getStop(page, 2)).toContainText('Birdsville');
      await expect.poll(() => releaseRoute).toBeDefined();
      await getButton(page, 'Remove').click();
      await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: [89]\d\d km$/);
      releaseRoute();
    });

    await getButton(page, 'Reverse').click();
    await page.getByRole('button', { name: 'Departure date' }).click();
    await getButton(page, 'Next month').click();
    await page.getByRole('button', { name: /^15 / }).click();
    await page.getByRole('radio', { name: 'Off-road preferred' }).click();
    await expect(page.getByRole('radio', { name: 'Off-road preferred' })).toBeChecked();
    await page.goto('plan');
    await expect(getStop(page, 1)).toContainText('Mungerannie');
    await expect(getStop(page, 2)).toContainText(/Home.*unsealed/);
    await expect(page.getByRole('radio', { name: 'Off-road preferred' })).toBeChecked();
    await expect(page.getByRole('button', { name: /^Departure date: 15 / })).toBeVisible();

    await clickMapAt(page, MORALANA_SCENIC_DRIVE, { button: 'right' });
    await getButton(page, 'Stop here on the way').click();
    await expect(getStop(page, 2)).toContainText(/-31\.6\d+, 138\.5\d+/);
  });

  test('a reported and approved closure shows offline on a saved plan, and the route goes around it', async ({
    page,
    backend,
  }) => {
    const planner = getPlanner(page);
    const closedRoad = planner.getByRole('button', { name: /^Moralana Scenic Drive/ });
    await page.goto('plan');
    await chooseStop(page, 1, 'Wilpena Pound Campground', 'Wilpena Pound Campground');
    await expect(getStop(page, 1)).toContainText('Wilpena Pound Campground');
    await chooseStop(page, 2, 'Choose on the map');
    await clickMapAt(page, { lat: -31.48, lon: 138.39 });
    await expect(closedRoad).toBeVisible();
    await savePlanToNewTrip(page, 'Moralana');

    await signIn(page, backend, 'traveller@saltbush.test');
    await openTab(page, 'Map');
    await panMapTo(page, MORALANA_SCENIC_DRIVE, 12);
    await clickMapAt(page, MORALANA_SCENIC_DRIVE);
    await getButton(page, 'Report condition').click();
    await page.getByRole('radio', { name: 'Closed' }).click();
    await getButton(page, 'Send report').click();

    const account = await backend.createAccount({ role: 'moderator' });
    await expect(async () => {
      const { items } = (await backend.sendRequest('GET', '/moderation/queue', { account })).json();
      const { id, revision } = items.find((item) => item.subject?.name === 'Moralana Scenic Drive');
      await backend.sendRequest('POST', `/moderation/${id}`, {
        account,
        body: { decision: 'approve', revision },
      });
    }).toPass({ timeout: 30_000 });

    await openTab(page, 'Trips');
    await page.getByRole('button', { name: 'Moralana' }).first().click();
    const closureNotice = getVisibleText(
      page,
      /^Moralana Scenic Drive was reported closed on \d+ \w+ \d+\.$/,
    );
    await expect(closureNotice).toBeVisible();
    await restartOffline(page, page.url());
    await expect(closureNotice).toBeVisible();

    await page.context().setOffline(false);
    await getButton(page, 'Reroute').click();
    await expect(planner).toContainText('so this route goes around it');
    await expect(closedRoad).toHaveCount(0);
    await getButton(page, 'Plan through it anyway').click();
    await expect(planner).toContainText('Planned through a closure');
    await expect(closedRoad).toBeVisible();
  });
});
