PRAGMA foreign_keys = OFF;
CREATE TABLE activeAccount (accountId TEXT NOT NULL, userJson TEXT, isSignedIn INTEGER NOT NULL);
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
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (ownerId)
  );
CREATE TABLE products (id TEXT PRIMARY KEY, productJson TEXT NOT NULL);
CREATE TABLE entitlements (
    ownerId TEXT NOT NULL,
    productId TEXT NOT NULL,
    state TEXT NOT NULL,
    expiresAt TEXT NOT NULL,
    checkedAt TEXT NOT NULL,
    clockLeadMs INTEGER NOT NULL,
    PRIMARY KEY (ownerId, productId)
  );
CREATE TABLE unverifiedReceipts (
    ownerId TEXT NOT NULL,
    billingProvider TEXT NOT NULL,
    productId TEXT NOT NULL,
    receipt TEXT NOT NULL,
    PRIMARY KEY (ownerId, receipt)
  );
CREATE TABLE wordAddresses (
    coordinates TEXT NOT NULL UNIQUE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    threeWords TEXT NOT NULL
  );
CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    shareToken TEXT,
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1,
    notes TEXT NOT NULL
  , conflictReason TEXT, isConflictDismissed INTEGER NOT NULL DEFAULT 0);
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
  );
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
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1
  );
CREATE INDEX photosByTrip ON photos (tripId);
CREATE INDEX photosByPoi ON photos (poiId);
CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    tripId TEXT,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    threeWords TEXT,
    createdAt TEXT NOT NULL,
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1
  );
CREATE INDEX waypointsByTrip ON waypoints (tripId);
CREATE TABLE activeRecording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ownerId TEXT NOT NULL,
    tripId TEXT NOT NULL,
    segmentId TEXT NOT NULL,
    status TEXT NOT NULL,
    samplerJson TEXT NOT NULL
  );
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
CREATE INDEX offlineTracksById ON offlineTracks (id);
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
  );
CREATE TABLE offlinePois (
    id TEXT NOT NULL,
    chunkId TEXT NOT NULL,
    detailsJson TEXT NOT NULL,
    PRIMARY KEY (id, chunkId)
  );
CREATE INDEX offlinePoisByChunk ON offlinePois (chunkId);
CREATE TABLE poiCommunity (
    poiId TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    communityJson TEXT NOT NULL
  );
CREATE INDEX poiCommunityByPosition ON poiCommunity (lat, lon);
CREATE TABLE reviewOutbox (
    ownerId TEXT NOT NULL,
    poiId TEXT NOT NULL,
    poiName TEXT NOT NULL,
    rating INTEGER NOT NULL,
    text TEXT NOT NULL,
    submittedAt TEXT NOT NULL,
    sendError TEXT,
    PRIMARY KEY (ownerId, poiId) ON CONFLICT REPLACE
  );
CREATE TABLE searchRows (
    rowKey INTEGER PRIMARY KEY,
    sourceId TEXT NOT NULL UNIQUE,
    cell INTEGER NOT NULL,
    tokensJson TEXT NOT NULL,
    rowJson TEXT NOT NULL
  );
CREATE TABLE searchChunkRows (
    chunkId TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    PRIMARY KEY (chunkId, sourceId)
  ) WITHOUT ROWID;
CREATE INDEX searchChunkRowsBySource ON searchChunkRows (sourceId);
CREATE TABLE searchTokens (
    token TEXT NOT NULL,
    rowKey INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    prominence REAL NOT NULL,
    PRIMARY KEY (token, rowKey)
  ) WITHOUT ROWID;
CREATE INDEX searchTokensByCell ON searchTokens (cell, token, lat, lon, prominence);
CREATE INDEX offlinePoisByWords ON offlinePois (detailsJson ->> 'threeWords');
CREATE TRIGGER searchRowInserted AFTER INSERT ON searchRows BEGIN
    INSERT INTO searchTokens
    SELECT value, NEW.rowKey, NEW.cell, NEW.rowJson ->> 'lat', NEW.rowJson ->> 'lon', NEW.rowJson ->> 'prominence'
    FROM json_each(NEW.tokensJson);
  END;
CREATE TRIGGER searchRowDeleted AFTER DELETE ON searchRows BEGIN
    DELETE FROM searchTokens WHERE rowKey = OLD.rowKey AND token IN (SELECT value FROM json_each(OLD.tokensJson));
  END;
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
  );
CREATE TABLE routePlans (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1,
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
CREATE INDEX routePlansByTrip ON routePlans (tripId);
CREATE TABLE syncCursors (ownerId TEXT PRIMARY KEY, cursor TEXT NOT NULL, syncedAt TEXT);
CREATE TABLE syncOutbox (
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    tripId TEXT,
    editCount INTEGER NOT NULL,
    payloadJson TEXT NOT NULL,
    PRIMARY KEY (collection, recordId)
  );
CREATE TABLE syncRejections (
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    tripId TEXT,
    editCount INTEGER NOT NULL,
    message TEXT NOT NULL,
    PRIMARY KEY (collection, recordId)
  );
CREATE TABLE serverSegments (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    pointCount INTEGER NOT NULL
  );
CREATE INDEX serverSegmentsByTrip ON serverSegments (tripId);
CREATE TABLE formerHomes (ownerId TEXT NOT NULL, homeJson TEXT NOT NULL);
CREATE TRIGGER keepFormerHome AFTER UPDATE OF homeJson ON profiles
  WHEN old.syncState != 'synced' AND old.homeJson IS NOT NULL AND old.homeJson IS NOT new.homeJson
  BEGIN
    INSERT INTO formerHomes VALUES (old.ownerId, old.homeJson);
  END;
CREATE TABLE knownAccounts (ownerId TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE);
INSERT INTO activeAccount VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '{"id":"26bc2a01-eb5c-404a-8cfe-a3686151f2c9","email":"release@example.com","role":"traveller","displayName":"Traveller","homeTown":null,"vehicle":null,"createdAt":"2027-01-08T05:26:24.164Z"}', 1);
INSERT INTO settings VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'reviewDraft:n2', 'null');
INSERT INTO profiles VALUES (NULL, NULL, NULL, '{"lat":-31.8886,"lon":138.4206,"label":"Hawker"}', 700, '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-06T00:00:00.000Z', 0, 1, 'synced', 1);
INSERT INTO products VALUES ('relief', '{"id":"relief","name":"Map relief","description":"","kind":"raster","offlineCapable":true,"included":false,"raster":{"version":"0dd2b1fbf587e3df","minZoom":6,"maxZoom":8,"bbox":[138,-32.5,139,-31],"tileSizePx":256,"attribution":"© Example Maps"},"storeProductIds":{"apple":"relief.yearly","google":"relief.yearly"}}');
INSERT INTO entitlements VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'relief', 'active', '2099-01-01T00:00:00.000Z', '2027-01-08T05:26:24.617Z', 0);
INSERT INTO trips VALUES ('16bf7e13-5014-4df5-a316-ddcb463b0ada', 'Synced trip', 'planned', '2026-07-01T00:00:00.000Z', '44359d3d435045971ae9d7a89c49f86b', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-01T00:00:00.000Z', 0, 6, 'synced', 1, 'Fuel & ice', NULL, 0);
INSERT INTO trips VALUES ('efffccb3-5746-436e-89a1-b8cb4fffb337', 'Unsynced recording', 'recording', '2026-07-01T00:00:00.000Z', NULL, '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-01T00:00:00.000Z', 0, NULL, 'local', 2, '', NULL, 0);
INSERT INTO recordingSegments VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', '16bf7e13-5014-4df5-a316-ddcb463b0ada', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-06T00:00:00.000Z', 5, '{"pointCount":5,"distanceM":80.0048602279017,"durationS":4,"movingDurationS":4,"movingDistanceM":80.0048602279017,"ascentM":0,"startTimeMs":1783296000000,"endTimeMs":1783296004000,"lastPoint":{"lat":-31.8878805,"lon":138.4206,"altM":310.5,"accuracyM":4,"speedMps":20,"t":1783296004000},"referenceAltM":310.5}');
INSERT INTO recordingSegments VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 'efffccb3-5746-436e-89a1-b8cb4fffb337', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-01T00:00:00.000Z', 5, '{"pointCount":5,"distanceM":79.99653208784542,"durationS":4,"movingDurationS":4,"movingDistanceM":79.99653208784542,"ascentM":0,"startTimeMs":1782864000000,"endTimeMs":1782864004000,"lastPoint":{"lat":-29.648,"lon":138.0648278,"altM":50,"accuracyM":5,"speedMps":20,"t":1782864004000},"referenceAltM":50}');
INSERT INTO trackPoints VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 0, -31.8886, 138.4206, 310.5, 4.0, 20.0, 1783296000000);
INSERT INTO trackPoints VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 1, -31.8884201, 138.4206, 310.5, 4.0, 20.0, 1783296001000);
INSERT INTO trackPoints VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 2, -31.8882403, 138.4206, 310.5, 4.0, 20.0, 1783296002000);
INSERT INTO trackPoints VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 3, -31.8880604, 138.4206, 310.5, 4.0, 20.0, 1783296003000);
INSERT INTO trackPoints VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 4, -31.8878805, 138.4206, 310.5, 4.0, 20.0, 1783296004000);
INSERT INTO trackPoints VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 0, -29.648, 138.064, 50.0, 5.0, 0.0, 1782864000000);
INSERT INTO trackPoints VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 1, -29.648, 138.064207, 50.0, 5.0, 20.0, 1782864001000);
INSERT INTO trackPoints VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 2, -29.648, 138.0644139, 50.0, 5.0, 20.0, 1782864002000);
INSERT INTO trackPoints VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 3, -29.648, 138.0646209, 50.0, 5.0, 20.0, 1782864003000);
INSERT INTO trackPoints VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 4, -29.648, 138.0648278, 50.0, 5.0, 20.0, 1782864004000);
INSERT INTO displayBlocks VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', 0, '{"positions":[[138.4206,-31.8886],[138.4206,-31.88842],[138.4206,-31.88824],[138.4206,-31.88806],[138.4206,-31.88788]],"profile":[{"distanceM":0,"elevationM":311},{"distanceM":20,"elevationM":311},{"distanceM":40,"elevationM":311},{"distanceM":60,"elevationM":311},{"distanceM":80,"elevationM":311}]}');
INSERT INTO displayBlocks VALUES ('49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 0, '{"positions":[[138.064,-29.648],[138.064207,-29.648],[138.064414,-29.648],[138.064621,-29.648],[138.064828,-29.648]],"profile":[{"distanceM":0,"elevationM":50},{"distanceM":20,"elevationM":50},{"distanceM":40,"elevationM":50},{"distanceM":60,"elevationM":50},{"distanceM":80,"elevationM":50}]}');
INSERT INTO photos VALUES ('e68d3c63-b056-422c-8422-b6848a752dd9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', NULL, NULL, NULL, NULL, '2027-01-08T05:26:24.498Z', NULL, 'cecc23131c0c4633af0874a5c84880ac', 'pending', NULL, NULL, '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2027-01-08T05:26:24.498Z', 0, 7, 'synced', 1);
INSERT INTO waypoints VALUES ('677d928c-2fc9-47b7-825e-a802181d12f0', '16bf7e13-5014-4df5-a316-ddcb463b0ada', 'Creek camp', '', -31.8886, 138.4206, NULL, '2026-07-01T00:00:00.000Z', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-01T00:00:00.000Z', 0, 3, 'synced', 1);
INSERT INTO activeRecording VALUES (1, '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'efffccb3-5746-436e-89a1-b8cb4fffb337', '49b1d0a6-a39e-4257-adbf-c0ef9f376c4f', 'recording', '{"minTimeMs":1782864004001,"staleBatches":{"count":0,"latestTimeMs":0},"unconfirmedFix":null,"motion":{"lastFix":{"lat":-29.648,"lon":138.06482783588578,"accuracyM":5,"altM":50,"speedMps":20,"headingDeg":null,"t":1782864004000},"lastSample":{"lat":-29.648,"lon":138.06482783588578,"altM":50,"accuracyM":5,"speedMps":20,"t":1782864004000},"smoothedPosition":{"lat":-29.648,"lon":138.06482783588578},"settlingOrigin":{"lat":-29.648,"lon":138.06482783588578,"t":1782864004000},"rest":null}}');
INSERT INTO reviewOutbox VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'n2', 'Camp 2', 5, 'Written offline', '2026-07-06T00:00:00.000Z', NULL);
INSERT INTO offlineRegions VALUES ('b9ecc97f-1af9-4169-adc3-ab5fc5af7c4c', 'Hawker', 'touring', '["base"]', '[155588]', '[137.8125,-31.952162238024968,138.515625,-31.353636941500994]', 2, 17, 0, 'queued', 0.0, NULL, NULL, 0);
INSERT INTO routePlans VALUES ('16bf7e13-5014-4df5-a316-ddcb463b0ada', '16bf7e13-5014-4df5-a316-ddcb463b0ada', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '2026-07-06T00:00:00.000Z', 0, 5, 'synced', 1, 'onroad', NULL, 251462, NULL, NULL, '[{"lat":-31.8886,"lon":138.4206,"kind":"town","label":"Hawker"},{"lat":-29.648,"lon":138.064,"kind":"town","label":"Marree"}]', '[]', '', NULL);
INSERT INTO syncCursors VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '7', '2026-07-01T00:00:00.000Z');
INSERT INTO serverSegments VALUES ('14c66b96-820c-4d97-b20f-1ba03ef7bb6d', '26bc2a01-eb5c-404a-8cfe-a3686151f2c9', '16bf7e13-5014-4df5-a316-ddcb463b0ada', '2026-07-06T00:00:00.000Z', 5);
INSERT INTO knownAccounts VALUES ('26bc2a01-eb5c-404a-8cfe-a3686151f2c9', 'release@example.com');
PRAGMA user_version = 2;
