import type { SqlExecutor } from '../database/database';
import type { Runtime } from '../runtime/runtime';

/** Only the server changes `shareToken`, so this is no edit and queues no push. */
export async function saveShareToken(
  executor: SqlExecutor,
  tripId: string,
  token: string | null,
): Promise<void> {
  await executor.runStatement('UPDATE trips SET shareToken = ? WHERE id = ?', [token, tripId]);
}

export async function revokeShareLink(
  { api, database }: Runtime,
  tripId: string,
  timeoutMs?: number,
): Promise<void> {
  await api.requestNoContent(`/trips/${tripId}/share`, { method: 'DELETE', timeoutMs });
  await saveShareToken(database, tripId, null);
}
