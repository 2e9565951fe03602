import pLimit, { type LimitFunction } from 'p-limit';
import { AccountChangedError, type AccountClient, createAccountClient } from '../api/account-client';
import { ApiError } from '../api/errors';
import type { SqlExecutor } from '../database/database';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import { isPermanentError } from '../submissions/permanent-error';

export interface SendContext {
  runtime: Runtime;
  ownerId: string;
  /** Sends only as `ownerId`. */
  api: AccountClient;
}

interface QueueStorage<Item> {
  /** The active account's next item that has no permanent error. */
  readNextItem: (executor: SqlExecutor, excludedIds: string[]) => Promise<Item | null>;
  /** Sends the item and takes it off the queue. A lost response repeats it, so it must be idempotent. */
  sendItem: (context: SendContext, item: Item) => Promise<unknown>;
  savePermanentError: (runtime: Runtime, item: Item, error: ApiError) => Promise<unknown>;
}

interface Queue {
  getMutex: (runtime: Runtime) => LimitFunction;
  /** Rejects when a later pass should retry. */
  sendItems: (runtime: Runtime) => Promise<void>;
}

export function createSendContext(runtime: Runtime, ownerId: string): SendContext {
  return { runtime, ownerId, api: createAccountClient(runtime, ownerId) };
}

/**
 * The delivery rules of everything that waits to be sent, apart from synced records.
 * - Retry: no response, a 401 or a 429 ends the pass. A 5xx may be specific to its item, so the rest are still tried.
 * - Permanent error: any other 4xx is stored with the item, which is not sent again and blocks nothing.
 * - Cancellation: a request in flight completes, and the item is then retracted like one that was delivered.
 * - Change of account: an item is sent only as its owner, and waits while anyone else is signed in.
 */
export function defineQueue<Item extends { id: string; ownerId: string }>(
  storage: QueueStorage<Item>,
): Queue {
  const getMutex = defineSingleton(() => pLimit(1));

  async function drainQueue(runtime: Runtime): Promise<void> {
    const attemptedIds: string[] = [];
    let itemError: ApiError | undefined;
    for (let item: Item | null; (item = await storage.readNextItem(runtime.database, attemptedIds));) {
      attemptedIds.push(item.id);
      try {
        await storage.sendItem(createSendContext(runtime, item.ownerId), item);
      } catch (error) {
        if (error instanceof AccountChangedError) return;
        if (isPermanentError(error)) await storage.savePermanentError(runtime, item, error);
        else if (error instanceof ApiError && ![401, 429].includes(error.status)) itemError = error;
        else throw error;
      }
    }
    if (itemError) throw itemError;
  }

  return { getMutex, sendItems: (runtime) => getMutex(runtime)(drainQueue, runtime) };
}
