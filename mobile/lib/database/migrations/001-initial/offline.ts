/**
 * A chunk's `fingerprint` is null while its first install or its removal is unfinished. `offlineChunkFiles`
 * lists every path that the chunk may have written, so that an interrupted install leaks no file.
 */
export const OFFLINE_SCHEMA = `
  CREATE TABLE offlineRegions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    productId TEXT NOT NULL,
    tilesetIdsJson TEXT NOT NULL,
    cellsJson TEXT NOT NULL,
    bboxJson TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued',
    progress REAL NOT NULL DEFAULT 0,
    downloadedAt TEXT,
    errorMessage TEXT,
    needsStorage INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE offlineChunks (
    id TEXT PRIMARY KEY,
    fingerprint TEXT,
    sizeBytes INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE offlineChunkFiles (
    chunkId TEXT PRIMARY KEY REFERENCES offlineChunks ON DELETE CASCADE,
    pathsJson TEXT NOT NULL
  );`;
