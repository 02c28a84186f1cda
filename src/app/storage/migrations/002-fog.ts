export const fog = `
CREATE TABLE fog_cells (
  cellId TEXT PRIMARY KEY,
  firstTs INTEGER NOT NULL,
  lastTs INTEGER NOT NULL,
  firstTripId INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

CREATE TABLE fog_tiles (
  tileKey INTEGER PRIMARY KEY ON CONFLICT REPLACE,
  areaDm2 INTEGER NOT NULL,
  mask BLOB NOT NULL
);

CREATE TABLE fog_visits (
  segmentId INTEGER NOT NULL,
  block INTEGER NOT NULL,
  tileKey INTEGER NOT NULL,
  tripId INTEGER NOT NULL,
  fromPointId INTEGER NOT NULL,
  toPointId INTEGER NOT NULL,
  firstTs INTEGER NOT NULL,
  lastTs INTEGER NOT NULL,
  mask BLOB NOT NULL,
  PRIMARY KEY (segmentId, block, tileKey) ON CONFLICT REPLACE
) WITHOUT ROWID;
CREATE INDEX fog_visits_by_first ON fog_visits (tileKey, firstTs, lastTs);
CREATE INDEX fog_visits_by_last ON fog_visits (tileKey, lastTs, firstTs);

CREATE TABLE fog_new_ground (
  tripId INTEGER PRIMARY KEY,
  areaDm2 INTEGER NOT NULL
);
`;
