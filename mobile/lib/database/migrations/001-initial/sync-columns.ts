/**
 * `revision` is the server revision that the row is based on, null until first pushed. `editCount`
 * rises with each local write, which tells sync whether the row changed during a push.
 */
export const SYNC_COLUMNS = `
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1`;
