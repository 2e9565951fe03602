/**
 * - `expiredAt` is when a 401 ended the session. An account that signed out under an earlier release keeps its
 *   visible rows, as after a 401, and has a null `expiredAt`.
 * - `thumbnailFileName` is the downloaded thumbnail of a photo added on another device.
 */
export const ACCOUNT_STATE_MIGRATION = `
  ALTER TABLE activeAccount ADD COLUMN entitledOwnerId TEXT;
  ALTER TABLE activeAccount ADD COLUMN expiredAt TEXT;
  ALTER TABLE activeAccount ADD COLUMN deletionState TEXT;
  UPDATE activeAccount SET entitledOwnerId = accountId;

  ALTER TABLE photos ADD COLUMN thumbnailFileName TEXT;`;
