import { getCoursePoint, sliceCourseLine } from '@saltbush/core/following/course';
import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { createStop } from '@saltbush/core/routing/plan';
import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  driveTo,
  followPlan,
  getDrivingPanel,
  openRouteOptions,
  OUT_AND_BACK_STOPS,
  routePlan,
  setTimeBeforeSunset,
  THREE_DAY_STOPS,
} from '../support/following-actions';
import { evaluateOnMap, expectRenderedFeature } from '../support/map-actions';
import { downloadArea, restartOffline, waitForBackboneReady } from '../support/offline-actions';
import { getStatistic, pickPlace, setFuelRange } from '../support/planner-actions';
import { DEVICE_OPTIONS } from '../support/playwright-config';
import { findPoi } from '../support/poi-actions';

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: DEVICE_OPTIONS.timezoneId,
});

/** The figures on the panel are rounded to 100 m, and `label` precedes one of them. */
async function expectDistance(panel, label, expectedM) {
  const readDistanceKm = async () =>
    Number((await panel.textContent()).match(new RegExp(`${label}\\D*([\\d.]+) km`))?.[1]);
  await expect
    .poll(async () => Math.abs((await readDistanceKm()) - expectedM / 1000))
    .toBeLessThan(expectedM < 99_000 ? 0.3 : 0.8);
}

test('drives two days of a plan offline, detours around a blocked road and reaches the camp', async ({
  page,
  backend,
}) => {
  test.slow();
  const { course } = await followPlan(page, backend, THREE_DAY_STOPS);
  const [, firstCamp, secondCamp] = course.stops;
  const panel = getDrivingPanel(page);
  const dialog = page.getByRole('dialog');
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);

  await test.step('day one shows the camp first, and lists the camps reachable before sunset', async () => {
    const sunsetMs = await setTimeBeforeSunset(page, firstCamp, 1, 45);
    await restartOffline(page);
    await expectDistance(panel, firstCamp.label, firstCamp.alongM);
    await driveTo(page, course, 20_000);
    await expectDistance(panel, firstCamp.label, firstCamp.alongM - 20_000);
    await expectDistance(panel, 'Day 1:', firstCamp.alongM - 20_000);
    await expectDistance(panel, 'Trip:', course.lengthM - 20_000);
    await expect(panel).toContainText(`Arrive${CLOCK_FORMAT.format(sunsetMs)}Sunset`);
    await expect(page.getByRole('group', { name: 'Current road' })).toContainText(
      /Flinders Ranges Way.*Sealed/,
    );
    await expectRenderedFeature(page, { layerId: 'course-near-arrows' });
    await getButton(page, /Turn the map heading up/).click();
    await expect.poll(() => evaluateOnMap(page, (map) => map.getBearing())).toBeGreaterThan(5);
    await getButton(panel, 'Ahead').click();
    await expect(dialog).toContainText(
      /Before dark.*Rawnsley Park Station.*Wilpena Pound Campground.*After dark/,
    );
    await getButton(page, 'Close').click();
    await getButton(panel, 'Record').click();
    await getButton(page, 'Back').click();
    await expect(getButton(panel, /^Recording.*Open controls/)).toBeVisible();
    await driveTo(page, course, firstCamp.alongM);
    await expect(panel).toContainText('You’ve arrived');
  });

  const blockedM = firstCamp.alongM + 18_000;
  const blockedLine = sliceCourseLine(course, { startM: blockedM + 100, endM: blockedM + 160 });
  const { course: detour } = await routePlan(
    backend,
    [createStop('point', getCoursePoint(course, blockedM)), THREE_DAY_STOPS[2]],
    {
      avoidedStretches: [createAvoidedStretch('w1', 'Blocked', blockedLine)],
    },
  );

  await test.step('day two resumes after a restart, and previews the detour', async () => {
    await setTimeBeforeSunset(page, secondCamp, 2, 45);
    await page.reload();
    await expectDistance(panel, 'Day 2:', secondCamp.alongM - firstCamp.alongM);
    await driveTo(page, course, blockedM);
    await expectDistance(panel, secondCamp.label, secondCamp.alongM - blockedM);
    await openRouteOptions(page);
    await getButton(page, 'Road blocked ahead').click();
    await expect(dialog).toContainText(/Longest without fuel.*is unsealed.*Closures updated \d+ days? ago/);
    await expectDistance(
      getStatistic(page, 'Extra distance'),
      '^',
      detour.lengthM - (secondCamp.alongM - blockedM),
    );
    await page.getByRole('switch', { name: 'Report it to other travellers' }).click();
    await getButton(page, 'Take this way').click();
  });

  await expectDistance(panel, secondCamp.label, detour.lengthM);
  await expect(panel).toContainText('After dark');
  await driveTo(page, detour, detour.lengthM - 10_000);
  await expectDistance(panel, secondCamp.label, 10_000);
  await expect(getVisibleText(page, /Off route|Closed ahead/)).toBeHidden();
  await driveTo(page, detour, detour.lengthM);
  await expect(panel).toContainText(new RegExp(`${secondCamp.label}.*You’ve arrived`));
  await expectDistance(panel, 'Last day:', course.lengthM - secondCamp.alongM);
});

test('warns of a closure ahead, and resumes the plan after a side trip routed from Home', async ({
  page,
  backend,
}) => {
  await followPlan(page, backend, OUT_AND_BACK_STOPS);
  const panel = getDrivingPanel(page);

  await page.goto(`pois/${(await findPoi(backend, 'Brachina East Campground')).id}/navigate`);
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: [7-9]\d\.\d km$/);
  await page.getByRole('radio', { name: 'Home' }).click();
  await getButton(page, 'Set Home').click();
  await pickPlace(page, '12 King William Street', '12 King William St Adelaide');
  await expect(getStatistic(page, 'Distance')).toHaveAccessibleName(/: 4\d\d km$/);
  await setFuelRange(page, '50');
  await expect(getVisibleText(page, 'Beyond your fuel range')).toBeVisible();
  await getButton(page, 'Follow').click();
  await expect(panel).toContainText('Brachina East Campground');

  await addApprovedReport(backend.context, { trackName: 'Flinders Ranges Way', condition: 'closed' });
  await openRouteOptions(page);
  await getButton(page, 'Stop following').click();
  await expect(panel).toContainText('Wilpena Pound Campground');
  await expect(page.getByRole('alert').filter({ hasText: 'Closed ahead' })).toContainText(
    'Flinders Ranges Way was reported closed',
  );
});

test.describe('on a device in Sydney time', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('times in South Australia are local, and name their zone', async ({ page, backend }) => {
    const { course } = await followPlan(page, backend, OUT_AND_BACK_STOPS);
    const sunsetMs = await setTimeBeforeSunset(page, course.stops[1], 1, 180);
    const panel = getDrivingPanel(page);
    await expect(panel).toContainText('SA time');
    await expect(panel).toContainText(`${CLOCK_FORMAT.format(sunsetMs)}Sunset`);
    await getButton(page, 'Ahead').click();
    await expect(page.getByRole('dialog')).toContainText('SA time');
  });
});
