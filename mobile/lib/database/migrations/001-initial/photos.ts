import { SYNC_COLUMNS } from './sync-columns';

/** `fileName` is null for a photo added on another device. `uploadError` is the server's refusal of the upload. */
export const PHOTOS_SCHEMA = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    tripId TEXT,
    poiId TEXT,
    poiName TEXT,
    lat REAL,
    lon REAL,
    takenAt TEXT NOT NULL,
    fileName TEXT,
    remoteKey TEXT,
    status TEXT NOT NULL DEFAULT 'local',
    rejectionReason TEXT,
    uploadError TEXT,
    ${SYNC_COLUMNS}
  );
  CREATE INDEX photosByTrip ON photos (tripId);
  CREATE INDEX photosByPoi ON photos (poiId);`;
