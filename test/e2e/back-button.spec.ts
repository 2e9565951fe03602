import { getButton, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { getStop } from '../support/planner-actions';

/** `page.goBack` would wait for a navigation that the app cancels. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('Back closes a sheet on the first page and a dialog on a later one, and otherwise navigates', async ({
  page,
}) => {
  const sheet = page.getByRole('region', { name: 'Map layers' });
  await page.goto('');
  await getButton(page, 'Layers').click();
  await expect(sheet).toBeVisible();
  await pressBrowserBack(page);
  await expect(sheet).toBeHidden();

  await openTab(page, 'Plan');
  await getStop(page, 1).getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/app\/plan$/);
  await pressBrowserBack(page);
  await expect(getButton(page, 'Layers')).toBeVisible();
});
