import { formatDistance } from '@saltbush/core/format/units';
import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { getStatistic, pickPlace, setFuelRange } from '../support/planner-actions';
import { findPoi } from '../support/poi-actions';
import { followWilpenaPlan, moveDeviceTo } from '../support/search-actions';

test('follows an out-and-back plan through a restart, offline and beside a recording', async ({
  page,
  context,
  backend,
}) => {
  const { geometry, legs, distanceM } = await followWilpenaPlan(page, backend);
  const panel = page.getByRole('region', { name: 'Active route' });
  const halfway = geometry.coordinates[Math.round(legs[0].endIndex / 2)];
  await expect(panel).toContainText(formatDistance(distanceM));
  await expect(panel).toContainText('Wilpena Pound Campground');
  await expectRenderedFeature(page, { layerId: 'route-casing' });

  await moveDeviceTo(page, halfway);
  await expect(panel).toContainText(/Wilpena Pound Campground.*km ahead · [\d.]+ km behind/);
  await moveDeviceTo(page, geometry.coordinates[legs[0].endIndex]);
  await expect(panel).toContainText('Hawker');
  await moveDeviceTo(page, [halfway[0] + 0.03, halfway[1]]);
  await expect(getVisibleText(page, 'Off route')).toBeVisible();
  await moveDeviceTo(page, halfway);
  await expect(getVisibleText(page, 'Off route')).toBeHidden();
  await expect(panel).toContainText('Hawker');

  await getButton(page, 'Record').click();
  await getButton(page, 'Back').click();
  const textBeforeRestart = await panel.textContent();
  await page.reload();
  await expect(panel).toHaveText(textBeforeRestart);

  await context.setOffline(true);
  await moveDeviceTo(page, geometry.coordinates.at(-1));
  await expect(panel).toContainText('You’ve arrived');
  await getButton(panel, 'Finish').click();
  await expect(panel).toBeHidden();
  await expect(getButton(page, 'Record')).toBeHidden();
});

test('warns of a closure ahead, and resumes the plan after a side trip routed from Home', async ({
  page,
  backend,
}) => {
  await followWilpenaPlan(page, backend);
  const panel = page.getByRole('region', { name: 'Active route' });
  await expect(panel).toContainText('Wilpena Pound Campground');

  await page.goto(`pois/${(await findPoi(backend, 'Brachina East Campground')).id}/navigate`);
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: [7-9]\d\.\d km$/);
  await page.getByRole('radio', { name: 'Home' }).click();
  await getButton(page, 'Set Home').click();
  await pickPlace(page, '12 King William Street', '12 King William St Adelaide');
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 4\d\d km$/);
  await setFuelRange(page, '50');
  await expect(getVisibleText(page, 'Beyond your fuel range')).toBeVisible();
  await getButton(page, 'Start').click();
  await expect(panel).toContainText('Brachina East Campground');

  await addApprovedReport(backend.context, { trackName: 'Flinders Ranges Way', condition: 'closed' });
  await panel.getByRole('button').click();
  await getButton(page, 'Stop following').click();
  await expect(panel).toContainText('Wilpena Pound Campground');
  await expect(getVisibleText(page, /^Closed ahead – Flinders Ranges Way was reported closed/)).toBeVisible();
});
