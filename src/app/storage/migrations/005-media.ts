export const media = `
CREATE TABLE media_items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  tripId INTEGER NOT NULL REFERENCES trips ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video')),
  localUri TEXT NOT NULL,
  thumbUri TEXT NOT NULL,
  captureTs INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  offloaded INTEGER NOT NULL DEFAULT 0,
  remoteKey TEXT,
  sizeBytes INTEGER NOT NULL,
  sha256 TEXT,
  libraryId TEXT,
  durationMs INTEGER
);
CREATE INDEX media_by_trip ON media_items (tripId, captureTs);
CREATE UNIQUE INDEX media_once_per_trip ON media_items (tripId, sha256);
`;
