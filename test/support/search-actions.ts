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
