import { DEFAULT_DISPLAY_NAME } from '@saltbush/core/api/account';
import { sql } from 'kysely';

/** The public name of the joined `users` row. */
export const AUTHOR_NAME = sql<string>`COALESCE(NULLIF(users.display_name, ''), ${sql.lit(DEFAULT_DISPLAY_NAME)})`;
