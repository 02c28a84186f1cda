export const importCards = `
ALTER TABLE imports ADD COLUMN joinsGaps INTEGER NOT NULL DEFAULT 1;
ALTER TABLE imports ADD COLUMN addsTrips INTEGER NOT NULL DEFAULT 0;
ALTER TABLE imports ADD COLUMN isHeld INTEGER NOT NULL DEFAULT 0;
ALTER TABLE imports ADD COLUMN knowsOutings INTEGER NOT NULL DEFAULT 0;
ALTER TABLE imports ADD COLUMN lastPointId INTEGER;

ALTER TABLE import_batches ADD COLUMN trackNo INTEGER NOT NULL DEFAULT -1;
ALTER TABLE import_batches ADD COLUMN lineCount INTEGER NOT NULL DEFAULT 0;
ALTER TABLE import_batches ADD COLUMN effort REAL NOT NULL DEFAULT 1200;
DROP INDEX batches_by_import;
CREATE INDEX batches_by_track ON import_batches (importId, trackNo);

CREATE TABLE import_outings (
  importId INTEGER NOT NULL REFERENCES imports ON DELETE CASCADE,
  trackNo INTEGER NOT NULL,
  tripId INTEGER REFERENCES trips ON DELETE SET NULL,
  fromPointId INTEGER,
  toPointId INTEGER,
  outing TEXT NOT NULL,
  PRIMARY KEY (importId, trackNo)
);
CREATE INDEX outings_by_trip ON import_outings (tripId) WHERE tripId IS NOT NULL;
`;
