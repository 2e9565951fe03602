import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, panMapTo, waitForMapIdle } from '../support/map-actions';
import { DOWNLOAD_TIMEOUT_MS } from '../support/offline-actions';
import {
  chooseStop,
  getPlanner,
  getStop,
  savePlanToNewTrip,
  scrollToHeading,
  setFuelRange,
  waitForRoute,
} from '../support/planner-actions';
import { captureScreen, captureWithText, saveScreenshot } from '../support/screenshots';

const SKYTREK = { lat: -31.41, lon: 138.8 };

test.setTimeout(600_000);

test('a plan divided into days', async ({ page, backend }) => {
  await page.goto('plan');
  await signIn(page, backend, 'traveller@saltbush.test');
  await openTab(page, 'Plan');
  await chooseStop(page, 1, 'Adelaide', 'Adelaide');
  await chooseStop(page, 2, 'Birdsville', 'Birdsville');
  await getButton(page, 'Return to start').click();
  await page.getByRole('button', { name: 'Departure date' }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: /^15 / }).click();
  await waitForRoute(page);
  await waitForMapIdle(page);
  await getButton(page, 'Expand sheet').click();
  await expect(getButton(page, 'Collapse sheet')).toBeVisible();
  await setFuelRange(page, '600');
  await getButton(page, 'Options for stop 2').click();
  await page.getByRole('radio', { name: 'Overnight' }).click();
  await getButton(page, 'Nights: more').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Hotel booking 88213');
  await getButton(page, 'Done').click();
  await expect(getStop(page, 2)).toContainText('Hotel booking');
  await waitForRoute(page);
  await captureScreen(page, 'planner-overnight');

  await page.getByRole('radio', { name: 'Days' }).click();
  await captureWithText(page, 'planner-long-days', /of daylight/);
  await getButton(page, 'Split into days').click();
  await captureWithText(page, 'planner-split', /^After about/);
  await page.getByRole('button', { name: /^Add \d+ nights/ }).click();
  await expect(getPlanner(page).getByRole('group', { name: 'Day 5' })).toBeAttached();
  await waitForRoute(page);
  await page.getByRole('radio', { name: 'Days' }).click();
  await captureScreen(page, 'planner-days', { allSizes: true });
  await getButton(page, 'Swap camp').first().click();
  await expect(page.getByRole('button', { name: /^Details of / }).first()).toBeVisible();
  await captureScreen(page, 'planner-swap-camp');
  await page.keyboard.press('Escape');

  await savePlanToNewTrip(page, 'Birdsville loop');
  await getButton(page, 'Open trip').click();
  await scrollToHeading(page, 'Ready to go?');
  await captureScreen(page, 'trip-readiness');
  await page.getByRole('button', { name: /^Nobody has your plan/ }).click();
  await page.getByRole('switch', { name: 'Show the planned dates' }).click();
  await page.getByRole('switch', { name: 'Emergency details' }).click();
  const details = {
    'Vehicle and colour': 'White Land Cruiser, roof tent',
    Registration: 'S123ABC',
    'Number of people': '2',
    'Beacon or satellite phone': 'Registered beacon',
    'What to do if you’re overdue':
      'Ring the Birdsville Hotel. If there’s no word by noon next day, call the police.',
  };
  for (const [name, text] of Object.entries(details)) await page.getByRole('textbox', { name }).fill(text);
  await captureScreen(page, 'share-emergency-details');
  await getButton(page, 'Save').click();
  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Send link')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Show the planned dates' })).toBeChecked();
  await captureWithText(page, 'share-options', 'Your emergency details');

  const { shareToken } = await backend.context.database
    .selectFrom('trips')
    .select('shareToken')
    .where('name', '=', 'Birdsville loop')
    .executeTakeFirst();
  await page.goto(`shared/${shareToken}`);
  await captureWithText(page, 'shared-itinerary', 'S123ABC', { allSizes: true });
  await expect(getVisibleText(page, /Hotel booking/)).toHaveCount(0);
  await page.setViewportSize({ width: 700, height: 1400 });
  await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
  await page.emulateMedia({ media: 'print' });
  await expect(getVisibleText(page, /Roads: .*Birdsville Track/).first()).toBeVisible();
  await saveScreenshot(page, 'shared-itinerary-print');
});

test('a permit track with a dog, and readiness after downloads', async ({ page }) => {
  await page.goto('');
  await panMapTo(page, SKYTREK, 11);
  await clickMapAt(page, SKYTREK);
  await getButton(page, 'Expand sheet').click();
  await captureWithText(page, 'track-drive', 'Drive this track');
  await getButton(page, 'Drive this track').click();
  await waitForRoute(page);
  await captureScreen(page, 'planner-track');

  await getButton(page, 'Planner options').click();
  await page.getByRole('button', { name: /^Travelling with a dog/ }).click();
  await getButton(page, 'Expand sheet').click();
  await expect(getButton(page, 'Collapse sheet')).toBeVisible();
  await expect(getVisibleText(page, /^This route enters/)).toBeVisible();
  await scrollToHeading(page, 'Before you go');
  await captureScreen(page, 'planner-dog');

  await savePlanToNewTrip(page, 'Skytrek');
  await getButton(page, 'Open trip').click();
  await getButton(page, 'Download maps for this route').click();
  for (const text of [/^Maps on this device/, /^Roads on this device/])
    await expect(getVisibleText(page, text).first()).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await scrollToHeading(page, 'Ready to go?');
  await captureWithText(page, 'trip-readiness-downloaded', 'Permits to arrange');
  await page.getByRole('button', { name: /^Permits to arrange/ }).click();
  await getButton(page, 'I have them').click();
  await expect(getVisibleText(page, 'Permits arranged')).toBeVisible();
});
