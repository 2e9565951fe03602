import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { driveTo, followPlan, OUT_AND_BACK_STOPS } from '../support/following-actions';
import { clickMapAt, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline, waitForBackboneReady } from '../support/offline-actions';
import { chooseStop, getPlanner, getStop, waitForRoute } from '../support/planner-actions';

const MORALANA = { lat: -31.645, lon: 138.52 };
const SKYTREK = { lat: -31.41, lon: 138.8 };

async function openTrack(page, point, name) {
  await panMapTo(page, point, 13);
  await clickMapAt(page, point);
  return page.getByRole('region', { name });
}

test('a closure reported offline is sent, approved, and then shown offline', async ({
  page,
  context,
  backend,
}) => {
  await page.goto('account');
  await signIn(page, backend, 'traveller@saltbush.test');
  await downloadArea(page, 'Around Hawker');
  await context.setOffline(true);
  await openTab(page, 'Map');

  const sheet = await openTrack(page, MORALANA, 'Moralana Scenic Drive');
  await expect(sheet).toContainText('Condition unknown');
  await expect(sheet.getByLabel('Surface: Unsealed')).toBeVisible();
  await getButton(page, 'Report condition').click();
  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Choose open, caution or closed')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await getButton(page, 'Earlier day').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Creek <b>over</b> the road');
  await getButton(page, 'Send report').click();
  await expect(sheet).toContainText('Not sent yet');
  await context.setOffline(false);
  await expect(sheet).toContainText('Pending');
  await expect(sheet).toContainText('Condition unknown');

  const account = await backend.createAccount({ role: 'moderator' });
  const { items } = (
    await backend.sendRequest('GET', '/moderation/queue?kind=condition', { account })
  ).json();
  const { id, revision } = items.find(({ subject }) => subject.name === 'Moralana Scenic Drive');
  await backend.sendRequest('POST', `/moderation/${id}`, {
    account,
    body: { decision: 'approve', revision },
  });

  // The map stays closed, so only the background refreshes can fetch the closure and the report's status.
  await page.goto('about:blank');
  let refreshCount = 0;
  page.on('requestfinished', (request) => (refreshCount += request.url().endsWith('/conditions/changes')));
  await page.goto('account');
  // One refresh is for the downloads, and one precedes storing the report's status.
  await expect.poll(() => refreshCount).toBeGreaterThanOrEqual(2);
  await context.setOffline(true);
  await openTab(page, 'Map');
  await openTrack(page, MORALANA, 'Moralana Scenic Drive');
  await expect(sheet).toContainText('Creek <b>over</b> the road');
  await expect(sheet).not.toContainText('Pending');

  await restartOffline(page);
  await openTrack(page, MORALANA, 'Moralana Scenic Drive');
  await expectRenderedFeature(page, { trackName: 'Moralana Scenic Drive', condition: 'closed' });
  await expect(sheet).toContainText('Creek <b>over</b> the road');
  await expect(sheet).not.toContainText('Pending');
  await expect(sheet).not.toContainText('Condition may be out of date');
  await getButton(sheet, 'Close').click();

  const permitSheet = await openTrack(page, SKYTREK, 'Skytrek');
  await expect(permitSheet).toContainText('Condition may be out of date');
  await expect(permitSheet).toContainText('Permit required');
});

test('a locked gate reported offline closes the open plan, which is then routed around it', async ({
  page,
}) => {
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);
  await restartOffline(page, 'plan');
  await chooseStop(page, 1, 'Merna Mora Station', 'Merna Mora Station');
  await expect(getStop(page, 1)).toContainText('Merna Mora Station');
  await chooseStop(page, 2, 'Wilpena Pound Campground', 'Wilpena Pound Campground');
  await waitForRoute(page);
  await expect(getPlanner(page)).toContainText('Closures from Sample Roads Authority');

  await openTab(page, 'Map');
  const sheet = await openTrack(page, MORALANA, 'Moralana Scenic Drive');
  await getButton(page, 'Expand sheet').click();
  await sheet.getByRole('button', { name: /^Report a hazard here/ }).click();
  await getButton(page, 'Locked gate').click();
  await expect(sheet).toContainText('Your report: Locked gate');

  await openTab(page, 'Plan');
  await expect(getVisibleText(page, 'Closed since you planned')).toBeVisible();
  await getButton(page, 'Reroute').click();
  await expect(getPlanner(page)).toContainText(
    /was reported impassable .* \(locked gate\), so this route goes around it/,
  );
  await expect(getVisibleText(page, 'Closed since you planned')).toBeHidden();
});

test('with no direction of travel, an impassable report asks which side is blocked', async ({
  page,
  backend,
}) => {
  const { course } = await followPlan(page, backend, OUT_AND_BACK_STOPS);
  await driveTo(page, course, 20_000);
  await getButton(page, 'Report here').click();
  await expect(page.getByRole('dialog')).toContainText('Flinders Ranges Way');
  await getButton(page, 'Locked gate').click();
  await expect(getButton(page, /^To the /)).toHaveCount(2);
  await getButton(page, /^To the north/).click();
  await expect(getVisibleText(page, /^Closed ahead in 30 m/)).toBeVisible();
});
