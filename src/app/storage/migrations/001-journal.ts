export const journal = `
CREATE TABLE trips (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  title TEXT,
  state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
  startTs INTEGER NOT NULL,
  endTs INTEGER,
  startUtcOffsetMin INTEGER NOT NULL,
  endUtcOffsetMin INTEGER,
  pausedMs INTEGER NOT NULL DEFAULT 0,
  clockShiftMs INTEGER NOT NULL DEFAULT 0,
  distanceM REAL NOT NULL DEFAULT 0,
  gapM REAL NOT NULL DEFAULT 0,
  recordedMs INTEGER NOT NULL DEFAULT 0,
  pointCount INTEGER NOT NULL DEFAULT 0,
  fixCount INTEGER NOT NULL DEFAULT 0,
  poorFixCount INTEGER NOT NULL DEFAULT 0,
  fastFixCount INTEGER NOT NULL DEFAULT 0,
  routePolyline TEXT NOT NULL DEFAULT '[]',
  routeToleranceM REAL NOT NULL DEFAULT 0
);
CREATE INDEX trips_by_start ON trips (startTs);
CREATE UNIQUE INDEX one_open_trip ON trips (endTs IS NULL) WHERE endTs IS NULL;

CREATE TABLE trip_pauses (
  id INTEGER PRIMARY KEY,
  tripId INTEGER NOT NULL REFERENCES trips ON DELETE CASCADE,
  fromTs INTEGER NOT NULL,
  toTs INTEGER
);
CREATE INDEX pauses_by_trip ON trip_pauses (tripId);

CREATE TABLE imports (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  fileName TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('gpx', 'kml')),
  importedAt INTEGER NOT NULL,
  pointCount INTEGER NOT NULL
);

CREATE TABLE stretches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  tripId INTEGER REFERENCES trips ON DELETE CASCADE,
  fromTs INTEGER NOT NULL,
  toTs INTEGER,
  clockShiftMs INTEGER NOT NULL,
  memory TEXT
);
CREATE INDEX stretches_by_trip ON stretches (tripId) WHERE tripId IS NOT NULL;
CREATE INDEX unsealed_stretches ON stretches (id) WHERE memory IS NOT NULL;

CREATE TABLE segments (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  source TEXT NOT NULL CHECK (source IN ('everyday', 'trip', 'import')),
  tripId INTEGER REFERENCES trips,
  importId INTEGER REFERENCES imports,
  stretchId INTEGER REFERENCES stretches,
  startTs INTEGER NOT NULL,
  endTs INTEGER NOT NULL,
  edited INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX segments_by_trip ON segments (tripId, startTs) WHERE tripId IS NOT NULL;
CREATE INDEX segments_by_import ON segments (importId) WHERE importId IS NOT NULL;
CREATE INDEX segments_by_stretch ON segments (stretchId) WHERE stretchId IS NOT NULL;
CREATE INDEX segments_by_end ON segments (endTs);

CREATE TABLE points (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  segmentId INTEGER NOT NULL REFERENCES segments,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  accuracyM REAL,
  speedMps REAL,
  ts INTEGER NOT NULL,
  accepted INTEGER NOT NULL
);
CREATE INDEX points_by_segment ON points (segmentId, accepted);

CREATE TABLE everyday_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  mode TEXT NOT NULL CHECK (mode IN ('on', 'paused', 'off')),
  pausedUntil INTEGER,
  permitted INTEGER NOT NULL
);
INSERT INTO everyday_state VALUES (1, 'off', NULL, 1);

CREATE TABLE recorder_clock (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastReadTs INTEGER NOT NULL
);
INSERT INTO recorder_clock VALUES (1, 0);

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;
`;
