/**
 * At most one row, never synced. `tripId` is not a foreign key, because a recording outlives a trip that
 * another device deletes; `ownerId` makes deleting the account end it.
 */
export const RECORDING_SCHEMA = `
  CREATE TABLE activeRecording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ownerId TEXT NOT NULL,
    tripId TEXT NOT NULL,
    segmentId TEXT NOT NULL,
    status TEXT NOT NULL,
    samplerJson TEXT NOT NULL
  );`;
