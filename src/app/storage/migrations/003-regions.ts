export const regions = `
CREATE TABLE region_visits (
  id TEXT PRIMARY KEY,
  level TEXT NOT NULL,
  parentId TEXT,
  name TEXT NOT NULL,
  countryCode TEXT NOT NULL,
  firstTs INTEGER,
  lastTs INTEGER,
  cellCount INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX region_visits_by_parent ON region_visits (parentId);

CREATE TABLE region_passes (
  id INTEGER PRIMARY KEY,
  segmentId INTEGER NOT NULL,
  block INTEGER NOT NULL,
  regionId TEXT NOT NULL,
  tripId INTEGER,
  fromPointId INTEGER NOT NULL,
  toPointId INTEGER NOT NULL,
  firstTs INTEGER NOT NULL,
  lastTs INTEGER NOT NULL,
  newGround INTEGER NOT NULL,
  cells TEXT NOT NULL,
  UNIQUE (segmentId, block, regionId) ON CONFLICT REPLACE
);
CREATE INDEX region_passes_by_first ON region_passes (regionId, firstTs);
CREATE INDEX region_passes_by_last ON region_passes (regionId, lastTs);
CREATE INDEX region_passes_by_ground ON region_passes (regionId, newGround);
CREATE INDEX region_passes_by_trip ON region_passes (tripId, regionId, firstTs) WHERE tripId IS NOT NULL;

CREATE TABLE region_cells (
  regionId TEXT NOT NULL,
  cell INTEGER NOT NULL,
  passCount INTEGER NOT NULL,
  PRIMARY KEY (regionId, cell)
) WITHOUT ROWID;

CREATE TABLE region_backlog (
  segmentId INTEGER PRIMARY KEY,
  fromPointId INTEGER NOT NULL
);

CREATE TABLE region_boundaries (
  version TEXT NOT NULL
);
`;
