import { DEFAULT_DISPLAY_NAME } from '@saltbush/core/api/account';
import { sql } from 'kysely';

/** The present name of the joined `users` row. */
export const AUTHOR_NAME = sql<string>`COALESCE(NULLIF(users.display_name, ''), ${sql.lit(DEFAULT_DISPLAY_NAME)})`;

// A review or photo shows the profile that it was moderated with. Clearing a profile field hides it immediately.
export const SUBMITTED_NAME = sql<string>`COALESCE(
  CASE WHEN ${AUTHOR_NAME} <> ${sql.lit(DEFAULT_DISPLAY_NAME)} THEN NULLIF(submitted_name, '') END, ${sql.lit(DEFAULT_DISPLAY_NAME)})`;
export const SUBMITTED_VEHICLE = sql<string | null>`CASE WHEN users.vehicle <> '' THEN submitted_vehicle END`;
