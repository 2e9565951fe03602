import { type Profile, profileSchema } from '@saltbush/core/api/account';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { MARK_EDITED_SQL } from '../database/synced-rows';

export const EMPTY_PROFILE: Profile = {
  displayName: null,
  homeTown: null,
  vehicle: null,
  home: null,
  fuelRangeKm: null,
};

export async function readProfile(executor: SqlExecutor): Promise<Profile> {
  const row = await executor.selectRow<{ homeJson: string | null }>(
    `SELECT * FROM profiles WHERE ownerId = ${ACTIVE_OWNER_SQL}`,
  );
  return row
    ? profileSchema.parse({ ...row, home: row.homeJson && JSON.parse(row.homeJson) })
    : EMPTY_PROFILE;
}

export async function updateProfile(
  executor: SqlExecutor,
  changes: Partial<Profile>,
  updatedAt: string,
): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    const { displayName, homeTown, vehicle, home, fuelRangeKm } = profileSchema.parse({
      ...(await readProfile(transaction)),
      ...changes,
    });
    await transaction.runStatement(
      `INSERT INTO profiles (ownerId, displayName, homeTown, vehicle, homeJson, fuelRangeKm, updatedAt)
       VALUES (${ACTIVE_OWNER_SQL}, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (ownerId) DO UPDATE SET
         displayName = excluded.displayName, homeTown = excluded.homeTown, vehicle = excluded.vehicle,
         homeJson = excluded.homeJson, fuelRangeKm = excluded.fuelRangeKm, updatedAt = excluded.updatedAt,
         ${MARK_EDITED_SQL}`,
      [
        displayName || null,
        homeTown || null,
        vehicle || null,
        home && JSON.stringify(home),
        fuelRangeKm,
        updatedAt,
      ],
    );
  });
}
