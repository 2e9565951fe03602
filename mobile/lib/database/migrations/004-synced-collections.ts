/**
 * - `extraFieldsJson` holds a record's fields that have no column, including those that this release doesn't know.
 * - `syncCursors.collectionNames` lists the collections that the cursor's pulls stored.
 * - `serverSegments.needsConfirmation`: the server must be asked again for the segment's trip and point count.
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
  INSERT INTO syncDevice VALUES (hex(randomblob(16)));`;
