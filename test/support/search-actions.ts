import { randomUUID } from 'node:crypto';
import { createPlanOptions, createStop, encodePlan } from '@saltbush/core/routing/plan';
import { expect } from '@playwright/test';
import { getButton, openTab, submitSignIn } from './app-actions';

export async function typeSearch(page, text) {
  await page.getByRole('textbox', { name: 'Search', exact: true }).fill(text);
}

/** A row whose text starts with `title`. */
export function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).first();
}

export async function moveDeviceTo(page, [longitude, latitude]) {
  await page.context().setGeolocation({ latitude, longitude, accuracy: 5 });
}

/** Syncs a Hawker, Wilpena Pound, Hawker plan to the device and starts following it. Returns its route. */
export async function followWilpenaPlan(page, backend) {
  const hawker = createStop('town', { lat: -31.8886, lon: 138.4206 }, 'Hawker');
  const options = createPlanOptions([
    hawker,
    createStop('poi', { lat: -31.526, lon: 138.604 }, 'Wilpena Pound Campground'),
    hawker,
  ]);
  const route = (await backend.sendRequest('POST', '/route', { body: options })).json();
  const account = await backend.createAccount();
  const record = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    baseRevision: null,
  };
  const body = {
    trips: [{ ...record, name: 'Wilpena and back', notes: '', state: 'planned' }],
    routePlans: [{ ...record, tripId: record.id, ...encodePlan({ ...options, route }) }],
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
  return route;
}
