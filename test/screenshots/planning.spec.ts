import { getProjectPath } from '../../scripts/expo-export';
import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  chooseStop,
  getPlanner,
  getStop,
  savePlanToNewTrip,
  scrollToHeading,
  setFuelRange,
  waitForRoute,
} from '../support/planner-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

test.setTimeout(600_000);

test('a journey by days', async ({ page, backend }) => {
  await page.goto('plan');
  await signIn(page, backend, 'traveller@saltbush.test');
  await openTab(page, 'Plan');
  await chooseStop(page, 1, 'Adelaide', 'Adelaide');
  await chooseStop(page, 2, 'Birdsville', 'Birdsville');
  await getButton(page, 'Return to start').click();
  await page.getByRole('button', { name: 'Departure date' }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: /^15 / }).click();
  await getButton(page, 'Expand sheet').click();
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
  await page.getByRole('switch', { name: 'Show the dates' }).click();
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
  await expect(page.getByRole('switch', { name: 'Show the dates' })).toBeChecked();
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
  await page.screenshot({ path: getProjectPath('screenshots/shared-itinerary-print.png') });
});
