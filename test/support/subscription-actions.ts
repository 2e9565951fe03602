import { DAY_MS } from '@saltbush/core/format/dates';
import { grantEntitlement } from '@saltbush/server/products/entitlement-repository';
import { getButton } from './app-actions';

export const RELIEF_PRODUCT_NAME = 'Flinders Shaded Relief';

export function getProductCard(page, name = RELIEF_PRODUCT_NAME) {
  return page.getByRole('group', { name });
}

export function grantReliefProduct({ context }, { user }, dayCount) {
  const expiresAt = new Date(context.getTime().getTime() + dayCount * DAY_MS).toISOString();
  return grantEntitlement(context, { userId: user.id, productId: 'shaded-relief', expiresAt });
}

/** Presses one control of the dev entry's panel, then closes the panel. */
export async function pressDevControl(page, role, name) {
  await getButton(page, 'Dev controls').click();
  await page.getByRole('dialog').getByRole(role, { name, exact: true }).click();
  await getButton(page.getByRole('dialog'), 'Close').click();
}
