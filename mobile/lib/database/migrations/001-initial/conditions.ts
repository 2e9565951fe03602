export const CONDITIONS_SCHEMA = `
  CREATE TABLE trackConditions (
    trackId TEXT PRIMARY KEY,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    aliasIdsJson TEXT NOT NULL,
    conditionJson TEXT NOT NULL
  );

  CREATE TABLE conditionReports (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    trackId TEXT NOT NULL,
    trackName TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    condition TEXT NOT NULL,
    note TEXT NOT NULL,
    observedOn TEXT NOT NULL,
    reportedAt TEXT NOT NULL,
    status TEXT NOT NULL,
    rejectionReason TEXT
  );`;
