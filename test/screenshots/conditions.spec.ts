import { renderLandscape } from '../../dev/seed/community/illustrations/landscape';
import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, panMapTo } from '../support/map-actions';
import { chooseStop, getStop, planRouteTo, waitForRoute } from '../support/planner-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

const CLOSED_SECTION = { lat: -31.05246, lon: 138.64772 };
const WASHOUT = { lat: -30.96874, lon: 138.60402 };
const FALLEN_TREE = { lat: -31.645, lon: 138.52 };
const EMPTY_STATION = { lat: -31.79, lon: 132.22 };

test('conditions', async ({ page, backend }) => {
  await page.goto('account');
  await signIn(page, backend, 'moderator@saltbush.test');
  await openTab(page, 'Map');
  await panMapTo(page, { lat: -30.46, lon: 139.24 }, 10.2);
  await captureScreen(page, 'conditions-closed-park');
  await panMapTo(page, { lat: -31.03, lon: 138.63 }, 10.1);
  await captureScreen(page, 'conditions-map');

  await panMapTo(page, EMPTY_STATION, 12);
  await clickMapAt(page, EMPTY_STATION);
  await expect(getVisibleText(page, 'Tanker due Friday.')).toBeVisible();
  await captureScreen(page, 'conditions-no-fuel');
  await getButton(page, 'Close').click();

  await panMapTo(page, WASHOUT, 12);
  await clickMapAt(page, WASHOUT);
  await expect(getButton(page, 'Cleared')).toBeVisible();
  await captureScreen(page, 'conditions-hazard');
  await getButton(page, 'Still there').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'conditions-hazard-answered');
  await getButton(page, 'Close').click();

  await panMapTo(page, CLOSED_SECTION, 12);
  await clickMapAt(page, CLOSED_SECTION);
  await expect(getVisibleText(page, 'Official: Sample Roads Authority')).toBeVisible();
  await expect(page.getByText(/^Thanks/)).toBeHidden();
  await captureScreen(page, 'conditions-official');
});

test('report here', async ({ page, backend }) => {
  await page.goto('account');
  await signIn(page, backend, 'moderator@saltbush.test');
  await openTab(page, 'Map');
  await panMapTo(page, FALLEN_TREE, 12);
  await clickMapAt(page, FALLEN_TREE, { button: 'right' });
  await getButton(page, /^Report a hazard here/).click();
  await captureScreen(page, 'conditions-report-here', { allSizes: true });
  await getButton(page, 'Add a note or photo').click();
  await page.getByRole('radio', { name: 'Tree down' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('A river red gum, across both wheel tracks.');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Library').click()]);
  await chooser.setFiles({
    name: 'creek.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderLandscape(['creek', 'dawn']),
  });
  await getButton(page, 'Remove photo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'conditions-report-details');
  await Promise.all([page.waitForResponse('**/photos'), getButton(page, 'Send report').click()]);

  await page.goto('moderation');
  await getVisibleText(page, /^Tree down, seen/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'conditions-moderation');
});

test('conditions in a plan', async ({ page }) => {
  await page.goto('plan');
  await chooseStop(page, 1, 'Broken Hill', 'Broken Hill');
  await expect(getStop(page, 1)).toContainText('Broken Hill');
  await chooseStop(page, 2, 'Nuccaleena Mine', 'Nuccaleena Mine');
  await waitForRoute(page);
  await getButton(page, 'Expand sheet').click();
  await expect(getButton(page, 'Collapse sheet')).toBeVisible();
  await getVisibleText(page, 'Deep water on Nuccaleena Track').scrollIntoViewIfNeeded();
  await captureScreen(page, 'conditions-plan-warnings');
  await getVisibleText(page, /^Last imported/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'conditions-plan-coverage');
});

test('a blockage reported before the direction of travel is known', async ({ page }) => {
  await page.goto('plan');
  await planRouteTo(page, 'Wilpena Pound Campground');
  await getButton(page, 'Follow').click();
  await getButton(page, 'Report here').click();
  await getButton(page, 'Road blocked').click();
  await captureWithText(page, 'conditions-direction', 'Which way is it blocked?');
  // The course is rebuilt just after following starts, which must not close the report.
  await expect(page.getByRole('dialog')).toBeVisible();
});
