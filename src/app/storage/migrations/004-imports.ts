export const imports = `
ALTER TABLE imports ADD COLUMN fingerprint TEXT NOT NULL DEFAULT '';
ALTER TABLE imports ADD COLUMN state TEXT NOT NULL DEFAULT 'published'
  CHECK (state IN ('staged', 'published', 'dropped'));

CREATE TABLE import_batches (
  id INTEGER PRIMARY KEY,
  importId INTEGER NOT NULL REFERENCES imports ON DELETE CASCADE,
  points BLOB NOT NULL
);
CREATE INDEX batches_by_import ON import_batches (importId);

CREATE INDEX segments_by_start ON segments (startTs);
CREATE INDEX long_segments ON segments (endTs) WHERE endTs - startTs > 72000000;
`;
