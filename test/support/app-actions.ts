import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the document, so text lookups keep to what is visible. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Completes the Sign in screen, which must be open, with the code that arrives over SMTP. */
export async function submitSignIn(page, backend, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(
    backend.inbox.messages.find((message) => message.to === email).subject.match(/\d{6}/)[0],
  );
  await getButton(page, 'Sign in').click();
  await expect(codeField).toBeHidden();
}

/** Signs in from any tab, and ends on the Account tab. */
export async function signIn(page, backend, email) {
  await openTab(page, 'Account');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, email);
}
