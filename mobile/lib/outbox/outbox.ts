import type { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { isPermanentError } from '../submissions/permanent-error';
import { createSendContext, defineQueue, type SendContext } from './queue';

interface OutboxRow {
  id: string;
  ownerId: string;
  payloadJson: string;
  sendError: string | null;
}

interface OutboxDeclaration<Payload, Result> {
  /** Stored with each item, so it never changes. */
  kind: string;
  /** Also reads the items of earlier releases, so a new field needs a default. */
  schema: z.ZodType<Payload>;
  /** A new item replaces the owner's queued one of the same key. */
  getKey: (payload: Payload) => string;
  /** A lost response repeats it, so it must be idempotent. */
  send: (context: SendContext, payload: Payload) => Promise<Result>;
  /** Undoes `send` for a cancelled item, which may or may not have reached the server. */
  retract?: (context: SendContext, payload: Payload) => Promise<void>;
  /** No screen lists this kind, so a permanently failed item is reported in a toast and removed. */
  isUnlisted?: true;
}

/** `sendError` is the message of the server's permanent error. */
export type OutboxItem<Payload> = Payload & Pick<OutboxRow, 'ownerId' | 'sendError'>;

interface Outbox<Payload, Result> {
  enqueueItem: (executor: SqlExecutor, payload: Payload) => Promise<void>;
  /** Enqueues `payload` and sends it immediately. After a failure it stays queued, unless the error is permanent. */
  submitItem: (runtime: Runtime, payload: Payload) => Promise<Result>;
  /** The active account's items, oldest first. They are rows of the table `outbox`. */
  listItems: (executor: SqlExecutor) => Promise<OutboxItem<Payload>[]>;
  /** Also retracts an item that was delivered after the caller read it, as during a confirmation dialog. */
  cancelItem: (executor: SqlExecutor, payload: Payload) => Promise<void>;
  /** The keys of the active account's items that await retraction. */
  listCancelledKeys: (executor: SqlExecutor) => Promise<string[]>;
  sendItems: (runtime: Runtime) => Promise<void>;
  startSending: (runtime: Runtime) => Unsubscribe;
}

const IS_OF_KIND_SQL = `ownerId = ${ACTIVE_OWNER_SQL} AND kind = ?`;
const HAS_KEY_SQL = `${IS_OF_KIND_SQL} AND key = ? AND NOT isCancelled`;

/** One kind of request that is stored until the server has responded to it, under the rules of `defineQueue`. */
export function defineOutbox<Payload, Result>(
  declaration: OutboxDeclaration<Payload, Result>,
): Outbox<Payload, Result> {
  const { kind, schema, getKey, send, retract, isUnlisted = false } = declaration;
  const parsePayload = (row: OutboxRow): Payload => schema.parse(JSON.parse(row.payloadJson));

  const { getMutex, sendItems } = defineQueue<OutboxRow>({
    readNextItem: (executor, excludedIds) =>
      executor.selectRow(
        `SELECT * FROM outbox WHERE ${IS_OF_KIND_SQL} AND sendError IS NULL
           AND key NOT IN (SELECT key FROM outbox WHERE id IN (SELECT value FROM json_each(?)))
         ORDER BY rowid LIMIT 1`,
        [kind, JSON.stringify(excludedIds)],
      ),
    async sendItem(context, row) {
      const changeRow = (statement: string): Promise<number> =>
        context.runtime.database.runStatement(statement, [row.id]);
      if (await changeRow('UPDATE outbox SET isAttempted = 1 WHERE id = ? AND NOT isCancelled')) {
        await send(context, parsePayload(row));
        await changeRow('DELETE FROM outbox WHERE id = ? AND NOT isCancelled');
      }
      if (!(await context.runtime.database.selectRow('SELECT 1 FROM outbox WHERE id = ?', [row.id]))) return;
      await retract?.(context, parsePayload(row));
      await changeRow('DELETE FROM outbox WHERE id = ?');
    },
    async savePermanentError({ database, feedback }, { id }, error) {
      if (isUnlisted) feedback.showError(error);
      await database.runStatement('UPDATE outbox SET sendError = ? WHERE id = ?', [error.message, id]);
      await database.runStatement('DELETE FROM outbox WHERE id = ? AND (isCancelled OR ?)', [
        id,
        Number(isUnlisted),
      ]);
    },
  });

  async function enqueueItem(executor: SqlExecutor, payload: Payload): Promise<void> {
    await executor.runStatement(
      `INSERT OR REPLACE INTO outbox (ownerId, kind, key, payloadJson) VALUES (${ACTIVE_OWNER_SQL}, ?, ?, ?)`,
      [kind, getKey(payload), JSON.stringify(schema.parse(payload))],
    );
  }

  return {
    enqueueItem,
    sendItems,
    async submitItem(runtime, payload) {
      const { database } = runtime;
      const row = await database.runTransaction(async (transaction) => {
        await enqueueItem(transaction, payload);
        return transaction.selectRow<OutboxRow>(`SELECT * FROM outbox WHERE ${HAS_KEY_SQL}`, [
          kind,
          getKey(payload),
        ]);
      });
      const { id, ownerId } = row as OutboxRow;
      const deleteRow = (): Promise<number> => database.runStatement('DELETE FROM outbox WHERE id = ?', [id]);
      return getMutex(runtime)(async () => {
        const result = await send(createSendContext(runtime, ownerId), payload).catch(
          async (error: unknown) => {
            if (isPermanentError(error)) await deleteRow();
            throw error;
          },
        );
        await deleteRow();
        return result;
      });
    },
    async listItems(executor) {
      const rows = await executor.selectRows<OutboxRow>(
        `SELECT * FROM outbox WHERE ${IS_OF_KIND_SQL} AND NOT isCancelled ORDER BY rowid`,
        [kind],
      );
      return rows.map((row) => ({ ...parsePayload(row), ownerId: row.ownerId, sendError: row.sendError }));
    },
    cancelItem: (executor, payload) =>
      executor.runTransaction(async (transaction) => {
        const parameters = [kind, getKey(payload)];
        await transaction.runStatement(
          `INSERT OR IGNORE INTO outbox (ownerId, kind, key, payloadJson, isAttempted) VALUES (${ACTIVE_OWNER_SQL}, ?, ?, ?, 1)`,
          [...parameters, JSON.stringify(payload)],
        );
        await transaction.runStatement(`UPDATE outbox SET isCancelled = 1 WHERE ${HAS_KEY_SQL}`, parameters);
        await transaction.runStatement(
          'DELETE FROM outbox WHERE isCancelled AND (NOT isAttempted OR sendError IS NOT NULL)',
        );
      }),
    async listCancelledKeys(executor) {
      const rows = await executor.selectRows<{ key: string }>(
        `SELECT key FROM outbox WHERE ${IS_OF_KIND_SQL} AND isCancelled`,
        [kind],
      );
      return rows.map(({ key }) => key);
    },
    startSending: (runtime) =>
      startOnlineTask(runtime, {
        run: () => sendItems(runtime),
        requiresSession: true,
        tableNames: ['outbox'],
        changeDelayMs: 0,
      }),
  };
}
