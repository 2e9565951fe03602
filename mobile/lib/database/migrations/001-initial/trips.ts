import { SYNC_COLUMNS } from './sync-columns';

/** `statisticsJson` and `displayBlocks` derive from `trackPoints`, so that no screen reads every point. */
export const TRIPS_SCHEMA = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    shareToken TEXT,
    ${SYNC_COLUMNS},
    notes TEXT NOT NULL
  );

  CREATE TABLE recordingSegments (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    ownerId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    pointCount INTEGER NOT NULL,
    statisticsJson TEXT NOT NULL
  );
  CREATE INDEX recordingSegmentsByTrip ON recordingSegments (tripId, createdAt, id);

  CREATE TABLE trackPoints (
    segmentId TEXT NOT NULL REFERENCES recordingSegments ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    accuracyM REAL,
    speedMps REAL,
    t INTEGER,
    PRIMARY KEY (segmentId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE displayBlocks (
    segmentId TEXT NOT NULL REFERENCES recordingSegments ON DELETE CASCADE,
    blockIndex INTEGER NOT NULL,
    blockJson TEXT NOT NULL,
    PRIMARY KEY (segmentId, blockIndex)
  );`;
