import { createPageSchema, type Page } from '@saltbush/core/api/common';
import pLimit from 'p-limit';
import type { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { startOnlineTask } from '../runtime/online-task';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

const PAGE_SIZE = 100;

interface Submission {
  id: string;
  poiId?: string | null;
}

/** The stored items that a write replaces: all of them when empty. */
type ReplacedItems = Partial<Submission>;

interface OwnSubmissions<Item> {
  /** The active account's items, newest first. They are rows of the table `ownSubmissions`. */
  listItems: (executor: SqlExecutor, poiId?: string) => Promise<Item[]>;
  replaceItems: (runtime: Runtime, ownerId: string, replaced: ReplacedItems, items: Item[]) => Promise<void>;
  refreshItems: (runtime: Runtime) => Promise<void>;
  startRefreshing: (runtime: Runtime) => Unsubscribe;
}

/**
 * The device's copy of what the server lists at `path` for the signed-in account. A refresh stores its items only
 * once `prepareRefresh` has resolved.
 */
export function defineOwnSubmissions<Item extends Submission>(
  kind: string,
  path: string,
  itemSchema: z.ZodType<Item>,
  prepareRefresh?: (runtime: Runtime) => Promise<void>,
): OwnSubmissions<Item> {
  /** A write waits for a refresh in flight, whose response may predate it. */
  const getMutex = defineSingleton(() => pLimit(1));

  function writeItems(
    { database }: Runtime,
    ownerId: string,
    { id, poiId }: ReplacedItems,
    items: Item[],
  ): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        'DELETE FROM ownSubmissions WHERE ownerId = ? AND kind = ? AND id = IFNULL(?, id) AND poiId = IFNULL(?, poiId)',
        [ownerId, kind, id ?? null, poiId ?? null],
      );
      // The account may have been removed from the device during the request.
      await transaction.runStatement(
        `INSERT OR REPLACE INTO ownSubmissions (ownerId, kind, id, poiId, recordJson)
         SELECT ?, ?, value ->> 'id', IFNULL(value ->> 'poiId', ''), value FROM json_each(?) WHERE ? = ${ACTIVE_OWNER_SQL}`,
        [ownerId, kind, JSON.stringify(items), ownerId],
      );
    });
  }

  async function fetchItems(runtime: Runtime): Promise<void> {
    const { user, token } = runtime.session.store.getState();
    if (!user) return;
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await runtime.api.requestJson(path, createPageSchema(itemSchema), {
        query: { cursor, limit: PAGE_SIZE },
      });
      if (runtime.session.store.getState().token !== token) return;
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    await prepareRefresh?.(runtime);
    await writeItems(runtime, user.id, {}, items);
  }
  const refreshItems = (runtime: Runtime): Promise<void> => getMutex(runtime)(fetchItems, runtime);

  return {
    async listItems(executor, poiId) {
      const rows = await executor.selectRows<{ recordJson: string }>(
        `SELECT recordJson FROM ownSubmissions WHERE ownerId = ${ACTIVE_OWNER_SQL} AND kind = ? AND poiId = IFNULL(?, poiId)
         ORDER BY recordJson ->> 'submittedAt' DESC, rowid DESC`,
        [kind, poiId ?? null],
      );
      return rows.map(({ recordJson }) => itemSchema.parse(JSON.parse(recordJson)));
    },
    replaceItems: (runtime, ownerId, replaced, items) =>
      getMutex(runtime)(writeItems, runtime, ownerId, replaced, items),
    refreshItems,
    startRefreshing: (runtime) =>
      startOnlineTask(runtime, { run: () => refreshItems(runtime), requiresSession: true }),
  };
}
