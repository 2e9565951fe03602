import { SYNC_COLUMNS } from './sync-columns';

export const ACCOUNTS_SCHEMA = `
  CREATE TABLE activeAccount (accountId TEXT NOT NULL, userJson TEXT, isSignedIn INTEGER NOT NULL);
  INSERT INTO activeAccount VALUES ('local', NULL, 0);

  CREATE TABLE settings (
    ownerId TEXT NOT NULL,
    key TEXT NOT NULL,
    valueJson TEXT NOT NULL,
    PRIMARY KEY (ownerId, key)
  );

  CREATE TABLE profiles (
    displayName TEXT,
    homeTown TEXT,
    vehicle TEXT,
    homeJson TEXT,
    fuelRangeKm INTEGER,
    ${SYNC_COLUMNS},
    PRIMARY KEY (ownerId)
  );`;
