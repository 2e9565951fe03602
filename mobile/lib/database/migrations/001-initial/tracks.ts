/** A track that crosses several cells has one whole copy in each cell's chunk. */
export const TRACKS_SCHEMA = `
  CREATE TABLE offlineTracks (
    chunkId TEXT NOT NULL,
    id TEXT NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    trackJson TEXT NOT NULL
  );
  CREATE INDEX offlineTracksByChunk ON offlineTracks (chunkId);
  CREATE INDEX offlineTracksById ON offlineTracks (id);`;
