import { expect } from '@playwright/test';

export function getBaseMapCard(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name},`) });
}

/** The Layer picker must be open. */
export async function selectBaseMap(page, name) {
  await getBaseMapCard(page, name).click();
  await expect(getBaseMapCard(page, name)).toBeChecked();
}

export async function removeServerImagery(backend) {
  await backend.context.pool.query(`UPDATE map_versions SET metadata = metadata || '{"imagery": null}'`);
}

export async function removeServerMap(backend) {
  await backend.context.pool.query('DELETE FROM map_versions');
}
