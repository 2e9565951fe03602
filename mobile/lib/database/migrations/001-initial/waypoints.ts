import { SYNC_COLUMNS } from './sync-columns';

// tripId has no foreign key, because a pull can deliver a waypoint before its trip.
export const WAYPOINTS_SCHEMA = `
  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    tripId TEXT,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    threeWords TEXT,
    createdAt TEXT NOT NULL,
    ${SYNC_COLUMNS}
  );
  CREATE INDEX waypointsByTrip ON waypoints (tripId);`;
