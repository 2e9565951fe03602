/** `sendError` is the server's refusal of a queued review. */
export const REVIEWS_SCHEMA = `
  CREATE TABLE poiCommunity (
    poiId TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    communityJson TEXT NOT NULL
  );
  CREATE INDEX poiCommunityByPosition ON poiCommunity (lat, lon);

  CREATE TABLE reviewOutbox (
    ownerId TEXT NOT NULL,
    poiId TEXT NOT NULL,
    poiName TEXT NOT NULL,
    rating INTEGER NOT NULL,
    text TEXT NOT NULL,
    submittedAt TEXT NOT NULL,
    sendError TEXT,
    PRIMARY KEY (ownerId, poiId) ON CONFLICT REPLACE
  );`;
