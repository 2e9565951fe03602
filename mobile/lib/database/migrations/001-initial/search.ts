// A row can belong to several chunks, as a long track or a town does. The triggers keep searchTokens in step with searchRows.
export const SEARCH_SCHEMA = `
  CREATE TABLE searchRows (
    rowKey INTEGER PRIMARY KEY,
    sourceId TEXT NOT NULL UNIQUE,
    cell INTEGER NOT NULL,
    tokensJson TEXT NOT NULL,
    rowJson TEXT NOT NULL
  );

  CREATE TABLE searchChunkRows (
    chunkId TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    PRIMARY KEY (chunkId, sourceId)
  ) WITHOUT ROWID;
  CREATE INDEX searchChunkRowsBySource ON searchChunkRows (sourceId);

  CREATE TABLE searchTokens (
    token TEXT NOT NULL,
    rowKey INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    prominence REAL NOT NULL,
    PRIMARY KEY (token, rowKey)
  ) WITHOUT ROWID;
  CREATE INDEX searchTokensByCell ON searchTokens (cell, token, lat, lon, prominence);

  CREATE INDEX offlinePoisByWords ON offlinePois (detailsJson ->> 'threeWords');

  CREATE TRIGGER searchRowInserted AFTER INSERT ON searchRows BEGIN
    INSERT INTO searchTokens
    SELECT value, NEW.rowKey, NEW.cell, NEW.rowJson ->> 'lat', NEW.rowJson ->> 'lon', NEW.rowJson ->> 'prominence'
    FROM json_each(NEW.tokensJson);
  END;
  CREATE TRIGGER searchRowDeleted AFTER DELETE ON searchRows BEGIN
    DELETE FROM searchTokens WHERE rowKey = OLD.rowKey AND token IN (SELECT value FROM json_each(OLD.tokensJson));
  END;`;
