import { SYNC_COLUMNS } from './sync-columns';

export const ROUTING_SCHEMA = `
  CREATE TABLE routePlans (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    ${SYNC_COLUMNS},
    profile TEXT NOT NULL,
    departureDate TEXT,
    distanceM INTEGER NOT NULL,
    durationS INTEGER,
    unsealedM INTEGER,
    stopsJson TEXT NOT NULL,
    allowedClosureIdsJson TEXT NOT NULL,
    encodedGeometry TEXT NOT NULL,
    detailsJson TEXT
  );
  CREATE INDEX routePlansByTrip ON routePlans (tripId);`;
