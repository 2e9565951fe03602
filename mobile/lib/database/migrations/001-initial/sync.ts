/**
 * - `syncOutbox` holds each write from when it is first sent until its result arrives, so that a retry is identical.
 * - `syncRejections` holds the server's refusals; `editCount` is that of the refused version.
 * - `serverSegments` holds how many points the server has, which decides what to upload and download.
 * - `formerHomes` holds each Home that was replaced before it was synced, which still needs a privacy zone.
 */
export const SYNC_SCHEMA = `
  ALTER TABLE trips ADD COLUMN conflictReason TEXT;
  ALTER TABLE trips ADD COLUMN isConflictDismissed INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE syncCursors (ownerId TEXT PRIMARY KEY, cursor TEXT NOT NULL, syncedAt TEXT);

  CREATE TABLE syncOutbox (
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    tripId TEXT,
    editCount INTEGER NOT NULL,
    payloadJson TEXT NOT NULL,
    PRIMARY KEY (collection, recordId)
  );

  CREATE TABLE syncRejections (
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    tripId TEXT,
    editCount INTEGER NOT NULL,
    message TEXT NOT NULL,
    PRIMARY KEY (collection, recordId)
  );

  CREATE TABLE serverSegments (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    pointCount INTEGER NOT NULL
  );
  CREATE INDEX serverSegmentsByTrip ON serverSegments (tripId);

  CREATE TABLE formerHomes (ownerId TEXT NOT NULL, homeJson TEXT NOT NULL);
  CREATE TRIGGER keepFormerHome AFTER UPDATE OF homeJson ON profiles
  WHEN old.syncState != 'synced' AND old.homeJson IS NOT NULL AND old.homeJson IS NOT new.homeJson
  BEGIN
    INSERT INTO formerHomes VALUES (old.ownerId, old.homeJson);
  END;`;
