export const POIS_SCHEMA = `
  CREATE TABLE offlinePois (
    id TEXT NOT NULL,
    chunkId TEXT NOT NULL,
    detailsJson TEXT NOT NULL,
    PRIMARY KEY (id, chunkId)
  );
  CREATE INDEX offlinePoisByChunk ON offlinePois (chunkId);`;
