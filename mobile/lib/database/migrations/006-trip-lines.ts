import { SYNC_COLUMNS } from './001-initial/sync-columns';

/**
 * - `tripLines.tripId` has no foreign key, because a pull can deliver a line before its trip.
 * - `trackSections` and `sectionDetails` derive from `trackPoints`. Missing rows are built when a trip is read.
 * - `trips.generatedName` is the name that this device last gave a recording, when it had `namedPointCount` points.
 */
export const TRIP_LINES_MIGRATION = `
  CREATE TABLE tripLines (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL,
    name TEXT NOT NULL,
    isRemoved INTEGER NOT NULL,
    ${SYNC_COLUMNS},
    extraFieldsJson TEXT NOT NULL DEFAULT '{}',
    segmentIdsJson TEXT NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX tripLinesByTrip ON tripLines (tripId);

  DROP TABLE displayBlocks;
  CREATE TABLE trackSections (
    segmentId TEXT NOT NULL REFERENCES recordingSegments ON DELETE CASCADE,
    firstSeq INTEGER NOT NULL,
    stepCount INTEGER NOT NULL,
    outlineJson TEXT NOT NULL,
    PRIMARY KEY (segmentId, firstSeq)
  );
  CREATE TABLE sectionDetails (
    segmentId TEXT NOT NULL REFERENCES recordingSegments ON DELETE CASCADE,
    firstSeq INTEGER NOT NULL,
    level INTEGER NOT NULL,
    profileJson TEXT NOT NULL,
    positionsJson TEXT NOT NULL,
    PRIMARY KEY (segmentId, firstSeq, level)
  );

  ALTER TABLE trips ADD COLUMN generatedName TEXT;
  ALTER TABLE trips ADD COLUMN namedPointCount INTEGER NOT NULL DEFAULT 0;`;
