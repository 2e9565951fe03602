import { type Profile, profileSchema } from '@saltbush/core/api/account';
import { parseKnownValues } from '@saltbush/core/api/unknown-values';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { type Row, toStoredFields, updateSyncedRow } from '../database/synced-rows';

export const EMPTY_PROFILE: Profile = profileSchema.parse({
  displayName: null,
  homeTown: null,
  vehicle: null,
  home: null,
  fuelRangeKm: null,
});

export async function readProfile(executor: SqlExecutor): Promise<Profile> {
  const row = await executor.selectRow<Row>(`SELECT * FROM profiles WHERE ownerId = ${ACTIVE_OWNER_SQL}`);
  if (!row) return EMPTY_PROFILE;
  // Not `parseRow`: a profile's id is its owner's, which is no UUID while signed out.
  const { data, error } = parseKnownValues(profileSchema, toStoredFields('profiles', row));
  if (error) throw error;
  return data;
}

/** Blank text is stored as null. */
export async function updateProfile(
  executor: SqlExecutor,
  changes: Partial<Profile>,
  updatedAt: string,
): Promise<void> {
  const entries = Object.entries(changes).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() || null : value,
  ]);
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT OR IGNORE INTO profiles (ownerId, updatedAt) VALUES (${ACTIVE_OWNER_SQL}, ?)`,
      [updatedAt],
    );
    const owner = await transaction.selectRow<{ id: string }>(`SELECT ${ACTIVE_OWNER_SQL} AS id`);
    if (owner)
      await updateSyncedRow(transaction, 'profiles', owner.id, { ...Object.fromEntries(entries), updatedAt });
  });
}
