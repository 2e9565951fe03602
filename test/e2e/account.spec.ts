import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { startRecording } from '../support/recording-actions';

const EMAIL = 'traveller@example.com';

/** Both events arrive before the next render. */
function pressEnterTwice(page) {
  return page.evaluate(() => {
    const field = document.activeElement;
    for (let count = 0; count < 2; count++)
      field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });
}

test('a profile syncs to a second device, until the account is deleted', async ({
  page,
  backend,
  openDevice,
}) => {
  await page.goto('account');
  await page.getByRole('button', { name: /^My vehicle/ }).click();
  await page.getByRole('button', { name: /^Vehicle details/ }).click();
  await page.getByRole('textbox', { name: 'Range in kilometres' }).fill('1,200 km');
  await getButton(page, 'Save').click();
  await signIn(page, backend, EMAIL);
  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Dust & <b>Ruts</b>');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Sync now').click();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();

  const desktop = await openDevice();
  await desktop.goto('account');
  await signIn(desktop, backend, EMAIL);
  await expect(getVisibleText(desktop, 'Dust & <b>Ruts</b>')).toBeVisible();
  await expect(getVisibleText(desktop, '1,200 km range')).toBeVisible();
  await getButton(desktop, 'Delete account').click();
  await getButton(desktop, 'Delete for good').click();
  await expect(getVisibleText(desktop, 'Account deleted')).toBeVisible();
  await expect(getVisibleText(desktop, '1,200 km range')).toBeHidden();

  await page.reload();
  await getButton(page, /^Keep this copy/).click();
  await expect(getVisibleText(page, 'Travelling signed out')).toBeVisible();
  await expect(getVisibleText(page, '1,200 km range')).toBeVisible();
});

test('during a recording, only the account that started it can sign in, despite a reload and repeated presses', async ({
  page,
  backend,
}) => {
  await page.goto('account');
  await signIn(page, backend, EMAIL);
  await openTab(page, 'Map');
  await startRecording(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('passenger@example.com');
  await getButton(page, 'Email me a code').click();
  await expect(getVisibleText(page, `A trip is being recorded for ${EMAIL}`)).toBeVisible();
  expect(backend.inbox.messages.map((message) => message.to)).toEqual([EMAIL]);

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await pressEnterTwice(page);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await getButton(page, 'Back').click();
  await page.goto('sign-in');
  await codeField.fill(backend.inbox.messages[0].subject.match(/\d{6}/)[0]);
  await pressEnterTwice(page);
  await getButton(page, /^Recording.*Open controls/).click();
  expect(backend.inbox.messages).toHaveLength(2);

  await getButton(page, 'Stop').evaluate((button) => [button.click(), button.click()]);
  await expect(getButton(page, 'Rename')).toBeVisible();
});

test('a second tab waits for the first to close, and an unknown route links back to the app', async ({
  page,
  context,
}) => {
  await page.goto('account');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page).toHaveURL(/\/app\/account$/);
  const secondTab = await context.newPage();
  await secondTab.goto('no/such/page');
  await getButton(secondTab, 'Open the map').click();
  await expect(secondTab.getByText('Saltbush is open in another tab')).toBeVisible();
  await page.close();
  await openTab(secondTab, 'Account');
  await expect(secondTab.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
