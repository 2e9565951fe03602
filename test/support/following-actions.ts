import { randomUUID } from 'node:crypto';
import { getCoursePoint } from '@saltbush/core/following/course';
import { createPlanCourse } from '@saltbush/core/following/create-course';
import { DAY_MS } from '@saltbush/core/format/dates';
import { getDaylight } from '@saltbush/core/geo/daylight';
import { toPosition } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop, encodePlan } from '@saltbush/core/routing/plan';
import { expect } from '@playwright/test';
import { getButton, openTab, submitSignIn } from './app-actions';
import { evaluateOnMap } from './map-actions';
import { moveDeviceTo } from './search-actions';

const HAWKER = createStop('town', { lat: -31.8886, lon: 138.4206 }, 'Hawker');
const WILPENA = createStop('poi', { lat: -31.526, lon: 138.604 }, 'Wilpena Pound Campground');
const TEAMSTERS = createStop('poi', { lat: -31.338, lon: 138.549 }, 'Teamsters Campground');
export const OUT_AND_BACK_STOPS = [HAWKER, WILPENA, HAWKER];
export const THREE_DAY_STOPS = [
  HAWKER,
  { ...WILPENA, nightCount: 1 },
  { ...TEAMSTERS, nightCount: 1 },
  HAWKER,
];

export function getDrivingPanel(page) {
  return page.getByRole('region', { name: 'Active route' });
}

export async function openRouteOptions(page) {
  await getDrivingPanel(page).getByRole('button').first().click();
}

export async function routePlan(backend, stops, overrides) {
  const options = { ...createPlanOptions(stops), ...overrides };
  const route = (await backend.sendRequest('POST', '/route', { body: options })).json();
  return { ...options, route, course: await createPlanCourse({ ...options, route }) };
}

/** Syncs a plan of `stops` to the device and starts following it. */
export async function followPlan(page, backend, stops) {
  const plan = await routePlan(backend, stops);
  const account = await backend.createAccount();
  const record = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    baseRevision: null,
  };
  const body = {
    trips: [{ ...record, name: 'Wilpena and back', notes: '', state: 'planned' }],
    routePlans: [{ ...record, tripId: record.id, ...encodePlan(plan) }],
  };
  expect((await backend.sendRequest('POST', '/sync/push', { account, body })).statusCode).toBe(200);
  await page.goto('sign-in');
  await submitSignIn(page, backend, account.user.email);
  await openTab(page, 'Trips');
  await page
    .getByRole('button', { name: /Wilpena and back/ })
    .first()
    .click();
  await getButton(page, 'Follow').click();
  await getButton(page, 'Follow the plan').click();
  await expect(getDrivingPanel(page)).toContainText(stops[1].label);
  return plan;
}

/** Arrives at `alongM` from just before it, which gives the device a heading. */
export async function driveTo(page, course, alongM) {
  for (const remainingM of [80, 0]) {
    const position = toPosition(getCoursePoint(course, alongM - remainingM));
    await moveDeviceTo(page, position);
    await expect
      .poll(() =>
        evaluateOnMap(
          page,
          (map) => map.getSource('position')?.serialize().data.features[0]?.geometry.coordinates,
        ),
      )
      .toEqual(position);
  }
}

/** Sets the page's clock to `leadMinutes` before sunset at `point`, `dayCount` days from now. Returns the sunset. */
export async function setTimeBeforeSunset(page, point, dayCount, leadMinutes) {
  const { sunsetMs } = getDaylight(point, Date.now() + dayCount * DAY_MS);
  await page.clock.setSystemTime(sunsetMs - leadMinutes * 60_000);
  return sunsetMs;
}
