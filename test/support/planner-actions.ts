import { expect } from '@playwright/test';
import { getButton } from './app-actions';

export function getPlanner(page) {
  return page.getByRole('region', { name: 'Route Planner' });
}

export function getStop(page, stopNumber) {
  return getPlanner(page).getByRole('group', { name: `Stop ${stopNumber}`, exact: true });
}

/** The visible statistic tile whose label is `label`. */
export function getStatistic(page, label) {
  return page.getByRole('group', { name: new RegExp(`^${label}: `) });
}

/** In the open place picker, chooses the row `rowName`, after searching for `searchText` if given. */
export async function pickPlace(page, rowName, searchText) {
  const picker = page.getByRole('dialog');
  if (searchText) await picker.getByLabel('Search', { exact: true }).fill(searchText);
  await picker
    .getByRole('button', { name: new RegExp(`^${rowName}`) })
    .first()
    .click();
}

export async function chooseStop(page, stopNumber, rowName, searchText) {
  await getStop(page, stopNumber).getByRole('button').first().click();
  await pickPlace(page, rowName, searchText);
}

export async function waitForRoute(page) {
  await expect(getButton(getPlanner(page), 'Follow')).toBeEnabled();
}

/** Plans from the current location on the Plan tab, which must be open and empty. */
export async function planRouteTo(page, destinationName) {
  await chooseStop(page, 1, 'Current location');
  await chooseStop(page, 2, destinationName, destinationName);
  await waitForRoute(page);
}

export async function savePlanToNewTrip(page, tripName) {
  await getButton(page, 'Save to trip').click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill(tripName);
  await getButton(page, 'Create trip').click();
  await expect(getButton(page, 'Open trip')).toBeVisible();
}

export async function setFuelRange(page, text) {
  await page.getByRole('button', { name: 'Longest without fuel' }).click();
  await page.getByRole('textbox', { name: 'Range in kilometres' }).fill(text);
  await getButton(page, 'Save').click();
}

/** Scrolls the heading's own list only: scrollIntoView would also shift the sheet within its clipped container. */
export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    let list = heading;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list.scrollTop += heading.getBoundingClientRect().top - list.getBoundingClientRect().top;
  });
}
