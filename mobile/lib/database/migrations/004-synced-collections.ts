/**
 * - `extraFieldsJson` holds a record's fields that have no column, including those that this release doesn't know.
 * - `syncCursors.collectionNames` lists the collections that the cursor's pulls stored.
 * - `serverSegments.needsConfirmation`: the server must be asked again for the segment's trip and point count.
 * - `outbox` takes over the queues of reviews, condition reports and receipts. An item that `isAttempted`
 *   may have reached the server, so it stays after its cancellation until it is retracted.
 */
export const SYNCED_COLLECTIONS_MIGRATION = `
  ALTER TABLE profiles ADD COLUMN id TEXT GENERATED ALWAYS AS (ownerId);
  ALTER TABLE profiles ADD COLUMN extraFieldsJson TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE trips ADD COLUMN extraFieldsJson TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE waypoints ADD COLUMN extraFieldsJson TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE routePlans ADD COLUMN extraFieldsJson TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE syncCursors ADD COLUMN collectionNames TEXT;
  ALTER TABLE serverSegments ADD COLUMN needsConfirmation INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE syncDevice (id TEXT NOT NULL);
  INSERT INTO syncDevice VALUES (hex(randomblob(16)));

  CREATE TABLE outbox (
    id TEXT PRIMARY KEY DEFAULT (hex(randomblob(16))),
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    payloadJson TEXT NOT NULL,
    sendError TEXT,
    isAttempted INTEGER NOT NULL DEFAULT 0,
    isCancelled INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX outboxByKey ON outbox (ownerId, kind, key) WHERE NOT isCancelled;

  INSERT INTO outbox (ownerId, kind, key, payloadJson, sendError, isAttempted)
  SELECT ownerId, 'review', poiId, json_object(
    'poiId', poiId, 'poiName', poiName, 'rating', rating, 'text', text, 'submittedAt', submittedAt
  ), sendError, 1 FROM reviewOutbox
  UNION ALL SELECT ownerId, 'conditionReport', id, json_object(
    'id', id, 'trackId', trackId, 'trackName', trackName, 'lat', lat, 'lon', lon, 'condition', condition,
    'note', note, 'observedOn', observedOn, 'reportedAt', reportedAt
  ), rejectionReason, 1 FROM conditionReports WHERE status IN ('local', 'failed')
  UNION ALL SELECT ownerId, 'receipt', productId || ' ' || receipt, json_object(
    'billingProvider', billingProvider, 'productId', productId, 'receipt', receipt
  ), NULL, 1 FROM unverifiedReceipts;
  DELETE FROM conditionReports WHERE status IN ('local', 'failed');
  DROP TABLE reviewOutbox;
  DROP TABLE unverifiedReceipts;`;
