PRAGMA foreign_keys = OFF;
CREATE TABLE activeAccount (accountId TEXT NOT NULL, userJson TEXT, isSignedIn INTEGER NOT NULL, entitledOwnerId TEXT, expiredAt TEXT, deletionState TEXT);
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
  editCount INTEGER NOT NULL DEFAULT 1, id TEXT GENERATED ALWAYS AS (ownerId), extraFieldsJson TEXT NOT NULL DEFAULT '{}',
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
  , conflictReason TEXT, isConflictDismissed INTEGER NOT NULL DEFAULT 0, extraFieldsJson TEXT NOT NULL DEFAULT '{}', generatedName TEXT, namedPointCount INTEGER NOT NULL DEFAULT 0);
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
  , thumbnailFileName TEXT);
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
  , extraFieldsJson TEXT NOT NULL DEFAULT '{}');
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
  , retainedTilesetIdsJson TEXT NOT NULL DEFAULT '[]');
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
  , extraFieldsJson TEXT NOT NULL DEFAULT '{}');
CREATE INDEX routePlansByTrip ON routePlans (tripId);
CREATE TABLE syncCursors (ownerId TEXT PRIMARY KEY, cursor TEXT NOT NULL, syncedAt TEXT, collectionNames TEXT);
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
  , needsConfirmation INTEGER NOT NULL DEFAULT 0);
CREATE INDEX serverSegmentsByTrip ON serverSegments (tripId);
CREATE TABLE formerHomes (ownerId TEXT NOT NULL, homeJson TEXT NOT NULL);
CREATE TRIGGER keepFormerHome AFTER UPDATE OF homeJson ON profiles
  WHEN old.syncState != 'synced' AND old.homeJson IS NOT NULL AND old.homeJson IS NOT new.homeJson
  BEGIN
    INSERT INTO formerHomes VALUES (old.ownerId, old.homeJson);
  END;
CREATE TABLE knownAccounts (ownerId TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE);
CREATE TABLE syncDevice (id TEXT NOT NULL);
CREATE TABLE outbox (
    id TEXT PRIMARY KEY DEFAULT (hex(randomblob(16))),
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    payloadJson TEXT NOT NULL,
    sendError TEXT,
    isAttempted INTEGER NOT NULL DEFAULT 0,
    isCancelled INTEGER NOT NULL DEFAULT 0
  );
CREATE UNIQUE INDEX outboxByKey ON outbox (ownerId, kind, key) WHERE NOT isCancelled;
CREATE TABLE tripLines (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL,
    name TEXT NOT NULL,
    isRemoved INTEGER NOT NULL,
    
  ownerId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  revision INTEGER,
  syncState TEXT NOT NULL DEFAULT 'local',
  editCount INTEGER NOT NULL DEFAULT 1,
    extraFieldsJson TEXT NOT NULL DEFAULT '{}',
    segmentIdsJson TEXT NOT NULL,
    note TEXT NOT NULL
  );
CREATE INDEX tripLinesByTrip ON tripLines (tripId);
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
CREATE TABLE ownSubmissions (
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    poiId TEXT NOT NULL,
    recordJson TEXT NOT NULL,
    PRIMARY KEY (ownerId, kind, id)
  );
CREATE TABLE conditionPartitions (digest TEXT PRIMARY KEY, partitionJson TEXT NOT NULL);
INSERT INTO activeAccount VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '{"id":"c01899d1-a473-47ee-bae9-1c367bc66abb","email":"release@example.com","role":"traveller","displayName":"Traveller","homeTown":null,"vehicle":null,"createdAt":"2027-01-11T02:14:35.529Z"}', 1, 'c01899d1-a473-47ee-bae9-1c367bc66abb', NULL, NULL);
INSERT INTO settings VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'reviewDraft:n2', 'null');
INSERT INTO settings VALUES ('device', 'recordingGap', '{"startTimeMs":1782864000000,"longestGapS":1}');
INSERT INTO profiles VALUES (NULL, NULL, NULL, '{"lat":-31.8886,"lon":138.4206,"label":"Hawker"}', 700, 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-06T00:00:00.000Z', 0, 1, 'synced', 2, '{"towing":"camper","editedAt":{"home":"2026-07-06T00:00:00.000Z","fuelRangeKm":"2026-07-06T00:00:00.000Z","towing":"2026-07-06T00:00:00.000Z"}}');
INSERT INTO products VALUES ('relief', '{"id":"relief","name":"Map relief","description":"","kind":"raster","offlineCapable":true,"included":false,"raster":{"version":"0dd2b1fbf587e3df","minZoom":6,"maxZoom":8,"bbox":[138,-32.5,139,-31],"tileSizePx":256,"attribution":"© Example Maps"},"storeProductIds":{"apple":"relief.yearly","google":"relief.yearly"}}');
INSERT INTO entitlements VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'relief', 'active', '2099-01-01T00:00:00.000Z', '2027-01-11T02:14:36.187Z', 0);
INSERT INTO trips VALUES ('06817d0f-3af8-490f-bf57-a8d7476f29e3', 'Synced trip', 'planned', '2026-07-01T00:00:00.000Z', 'c65cf50fc6174358a7a6c9c342818fbd', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-01T00:00:00.000Z', 0, 8, 'synced', 1, 'Fuel & ice', NULL, 0, '{"recordingsEndedAt":null}', NULL, 0);
INSERT INTO trips VALUES ('a7b9ce45-c7ee-4bf5-a47a-1fca78521f12', 'Unsynced recording', 'recording', '2026-07-01T00:00:00.000Z', NULL, 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-01T00:00:00.000Z', 0, NULL, 'local', 2, '', NULL, 0, '{"recordingsEndedAt":null,"editedAt":{"state":"2026-07-01T00:00:00.000Z"}}', NULL, 0);
INSERT INTO recordingSegments VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-06T00:00:00.000Z', 5, '{"pointCount":5,"distanceM":80.0048602279017,"durationS":4,"movingDurationS":4,"movingDistanceM":80.0048602279017,"ascentM":0,"startTimeMs":1783296000000,"endTimeMs":1783296004000,"lastPoint":{"lat":-31.8878805,"lon":138.4206,"altM":310.5,"accuracyM":4,"speedMps":20,"t":1783296004000},"referenceAltM":310.5}');
INSERT INTO recordingSegments VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-06T00:00:00.000Z', 3, '{"pointCount":3,"distanceM":39.996870360071725,"durationS":null,"movingDurationS":0,"movingDistanceM":0,"ascentM":null,"startTimeMs":null,"endTimeMs":null,"lastPoint":{"lat":-31.8882403,"lon":138.4206,"altM":null,"accuracyM":null,"speedMps":null,"t":null},"referenceAltM":null}');
INSERT INTO recordingSegments VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 'a7b9ce45-c7ee-4bf5-a47a-1fca78521f12', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-01T00:00:00.000Z', 5, '{"pointCount":5,"distanceM":79.99653208784542,"durationS":4,"movingDurationS":3,"movingDistanceM":59.99256718853184,"ascentM":0,"startTimeMs":1782864000000,"endTimeMs":1782864004000,"lastPoint":{"lat":-29.648,"lon":138.0648278,"altM":50,"accuracyM":5,"speedMps":20,"t":1782864004000},"referenceAltM":50}');
INSERT INTO trackPoints VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 0, -31.8886, 138.4206, NULL, NULL, NULL, NULL);
INSERT INTO trackPoints VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 1, -31.8884201, 138.4206, NULL, NULL, NULL, NULL);
INSERT INTO trackPoints VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 2, -31.8882403, 138.4206, NULL, NULL, NULL, NULL);
INSERT INTO trackPoints VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 0, -31.8886, 138.4206, 310.5, 4.0, 20.0, 1783296000000);
INSERT INTO trackPoints VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 1, -31.8884201, 138.4206, 310.5, 4.0, 20.0, 1783296001000);
INSERT INTO trackPoints VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 2, -31.8882403, 138.4206, 310.5, 4.0, 20.0, 1783296002000);
INSERT INTO trackPoints VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 3, -31.8880604, 138.4206, 310.5, 4.0, 20.0, 1783296003000);
INSERT INTO trackPoints VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 4, -31.8878805, 138.4206, 310.5, 4.0, 20.0, 1783296004000);
INSERT INTO trackPoints VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 0, -29.648, 138.064, 50.0, 5.0, 0.0, 1782864000000);
INSERT INTO trackPoints VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 1, -29.648, 138.064207, 50.0, 5.0, 20.0, 1782864001000);
INSERT INTO trackPoints VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 2, -29.648, 138.0644139, 50.0, 5.0, 20.0, 1782864002000);
INSERT INTO trackPoints VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 3, -29.648, 138.0646209, 50.0, 5.0, 20.0, 1782864003000);
INSERT INTO trackPoints VALUES ('f0d634c6-fba7-4aca-b560-e188814f14f3', 4, -29.648, 138.0648278, 50.0, 5.0, 20.0, 1782864004000);
INSERT INTO photos VALUES ('5442cb6f-1818-47b8-a74c-3736ae635f4c', '06817d0f-3af8-490f-bf57-a8d7476f29e3', NULL, NULL, NULL, NULL, '2027-01-11T02:14:35.995Z', NULL, 'df322e4f5a0ecc22ca198f2fbdbb5aec', 'pending', NULL, NULL, 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2027-01-11T02:14:35.995Z', 0, 9, 'synced', 1, NULL);
INSERT INTO waypoints VALUES ('6ea6184e-03c5-4913-8809-850640d6d99d', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'Creek camp', '', -31.8886, 138.4206, NULL, '2026-07-01T00:00:00.000Z', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-01T00:00:00.000Z', 0, 3, 'synced', 1, '{"type":"other","isPrivate":false,"altM":null,"symbol":"","hasTime":true}');
INSERT INTO activeRecording VALUES (1, 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'a7b9ce45-c7ee-4bf5-a47a-1fca78521f12', 'f0d634c6-fba7-4aca-b560-e188814f14f3', 'recording', '{"minTimeMs":1782864004001,"staleBatches":{"count":0,"latestTimeMs":0},"unconfirmedFix":null,"motion":{"lastFix":{"lat":-29.648,"lon":138.06482783588578,"accuracyM":5,"altM":50,"speedMps":20,"headingDeg":null,"t":1782864004000},"lastSample":{"lat":-29.648,"lon":138.06482783588578,"altM":50,"accuracyM":5,"speedMps":20,"t":1782864004000},"smoothedPosition":{"lat":-29.648,"lon":138.06482783588578},"settlingOrigin":{"lat":-29.648,"lon":138.06482783588578,"t":1782864004000},"rest":null,"jitter":{"meanM":1.0048828134065935,"predictedPosition":{"lat":-29.648,"lon":138.06503479485724}}}}');
INSERT INTO offlineRegions VALUES ('a0ac0f27-8505-4f33-8d3c-9215e8248a6b', 'Hawker', 'touring', '["base"]', '[155588]', '[137.8125,-31.952162238024968,138.515625,-31.353636941500994]', 2, 17, 0, 'queued', 0.0, NULL, NULL, 0, '[]');
INSERT INTO offlineRegions VALUES ('backbone', 'Nationwide roads', 'touring', '["backbone"]', '[]', 'null', 2, 17, 0, 'queued', 0.0, NULL, NULL, 0, '[]');
INSERT INTO routePlans VALUES ('06817d0f-3af8-490f-bf57-a8d7476f29e3', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-06T00:00:00.000Z', 0, 7, 'synced', 1, 'onroad', NULL, 251462, NULL, NULL, '[{"lat":-31.8886,"lon":138.4206,"kind":"town","label":"Hawker"},{"lat":-29.648,"lon":138.064,"kind":"town","label":"Marree"}]', '[]', '', NULL, '{"avoid":[],"avoidedStretches":[]}');
INSERT INTO syncCursors VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', '9', '2026-07-01T00:00:00.000Z', 'profiles,trips,waypoints,tripLines,routePlans');
INSERT INTO serverSegments VALUES ('ce110f6e-2a8c-4004-970d-bddbc7d6f0de', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', '2026-07-06T00:00:00.000Z', 5, 0);
INSERT INTO serverSegments VALUES ('8651fabf-0761-4dc0-bd5e-0f1ed29c5073', 'c01899d1-a473-47ee-bae9-1c367bc66abb', '06817d0f-3af8-490f-bf57-a8d7476f29e3', '2026-07-06T00:00:00.000Z', 3, 0);
INSERT INTO knownAccounts VALUES ('c01899d1-a473-47ee-bae9-1c367bc66abb', 'release@example.com');
INSERT INTO syncDevice VALUES ('157D7AA71DF41C60207F6E79F196CA4C');
INSERT INTO outbox VALUES ('2DDA9F43DAAFD2F63316A26A783F3033', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'review', 'n2', '{"poiId":"n2","poiName":"Camp 2","submittedAt":"2026-07-06T00:00:00.000Z","rating":5,"text":"Written offline","visitedMonth":null,"seenVersions":[]}', NULL, 0, 0);
INSERT INTO outbox VALUES ('53D9E78E4C0EBFEB85A629315D98D15C', 'c01899d1-a473-47ee-bae9-1c367bc66abb', 'conditionReport', '7de74429-8836-4a3b-82c4-07452171f66b', '{"condition":"closed","note":"","observedOn":"2026-07-01","lat":-31.8886,"lon":138.4206,"id":"7de74429-8836-4a3b-82c4-07452171f66b","reportedAt":"2026-07-01T00:00:00.000Z","hazard":"washout","isPassable":false}', NULL, 0, 0);
INSERT INTO tripLines VALUES ('988c5229-d6e2-5119-b406-085cc85e43c8', '06817d0f-3af8-490f-bf57-a8d7476f29e3', 'Old coach road', 0, 'c01899d1-a473-47ee-bae9-1c367bc66abb', '2026-07-01T00:00:00.000Z', 0, 4, 'synced', 1, '{}', '["8651fabf-0761-4dc0-bd5e-0f1ed29c5073"]', '');
PRAGMA user_version = 8;
