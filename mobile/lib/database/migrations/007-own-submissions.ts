/** The account's reviews and POI edits as the server last listed them, starting with its downloaded reviews. */
export const OWN_SUBMISSIONS_MIGRATION = `
  CREATE TABLE ownSubmissions (
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    poiId TEXT NOT NULL,
    recordJson TEXT NOT NULL,
    PRIMARY KEY (ownerId, kind, id)
  );
  INSERT OR IGNORE INTO ownSubmissions
  SELECT accountId, 'review', value ->> 'id', poiId, value
  FROM poiCommunity, json_each(communityJson, '$.reviews') JOIN activeAccount ON accountId = value ->> 'userId';`;
