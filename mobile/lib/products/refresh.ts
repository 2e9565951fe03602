import { entitlementListSchema, productListSchema } from '@saltbush/core/api/products';
import type { Runtime } from '../runtime/runtime';
import { saveEntitlements, saveProducts } from './repository';

/** Copies the products, and the signed-in account's entitlements, to the device. A failure changes no access. */
export async function refreshCatalogue({ api, database, session, services }: Runtime): Promise<void> {
  await saveProducts(database, (await api.requestJson('/products', productListSchema)).items);
  const { user, token } = session.store.getState();
  if (!user) return;
  const entitlements = await api.requestJson('/entitlements', entitlementListSchema);
  if (session.store.getState().token === token)
    await saveEntitlements(database, user.id, entitlements, services.getTimeMs());
}
