import type { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';

/** A small value kept on this device and never synced. An `account` setting is hidden from other accounts. */
export interface Setting<Value> {
  key: string;
  scope: 'device' | 'account';
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const OWNER_SQL = { device: `'device'`, account: ACTIVE_OWNER_SQL };

export async function readSetting<Value>(executor: SqlExecutor, setting: Setting<Value>): Promise<Value> {
  const row = await executor.selectRow<{ valueJson: string }>(
    `SELECT valueJson FROM settings WHERE ownerId = ${OWNER_SQL[setting.scope]} AND key = ?`,
    [setting.key],
  );
  return row ? setting.schema.parse(JSON.parse(row.valueJson)) : setting.defaultValue;
}

export async function writeSetting<Value>(
  executor: SqlExecutor,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO settings (ownerId, key, valueJson) VALUES (${OWNER_SQL[setting.scope]}, ?, ?)`,
    [setting.key, JSON.stringify(setting.schema.parse(value))],
  );
}

export async function updateSetting<Value>(
  executor: SqlExecutor,
  setting: Setting<Value>,
  computeValue: (current: Value) => Value,
): Promise<void> {
  await executor.runTransaction(async (transaction) =>
    writeSetting(transaction, setting, computeValue(await readSetting(transaction, setting))),
  );
}
