import { UserFacingError } from '../feedback/errors';
import type { SqlConnection } from '../services/sql-connection';
import { INITIAL_SCHEMA } from './migrations/001-initial';
import { KNOWN_ACCOUNTS_MIGRATION } from './migrations/002-known-accounts';
import { RETAINED_TILESETS_MIGRATION } from './migrations/003-retained-tilesets';
import { SYNCED_COLLECTIONS_MIGRATION } from './migrations/004-synced-collections';
import { ACCOUNT_STATE_MIGRATION } from './migrations/005-account-state';
import { TRIP_LINES_MIGRATION } from './migrations/006-trip-lines';
import { OWN_SUBMISSIONS_MIGRATION } from './migrations/007-own-submissions';
import { CONDITION_PARTITIONS_MIGRATION } from './migrations/008-condition-partitions';

/** Append only: `PRAGMA user_version` is the number of scripts applied. */
const MIGRATIONS = [
  INITIAL_SCHEMA,
  KNOWN_ACCOUNTS_MIGRATION,
  RETAINED_TILESETS_MIGRATION,
  SYNCED_COLLECTIONS_MIGRATION,
  ACCOUNT_STATE_MIGRATION,
  TRIP_LINES_MIGRATION,
  OWN_SUBMISSIONS_MIGRATION,
  CONDITION_PARTITIONS_MIGRATION,
];

/** Must run inside a transaction, so that a failed migration leaves the data as it was. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new UserFacingError('Your trips were saved by a newer Saltbush. Update the app to open them.');
  }
  if (appliedCount === MIGRATIONS.length) return;
  for (const script of MIGRATIONS.slice(appliedCount)) await connection.executeScript(script);
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
