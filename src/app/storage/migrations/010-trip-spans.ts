export const tripSpans = `
ALTER TABLE trips ADD COLUMN origin TEXT NOT NULL DEFAULT 'recorded';
ALTER TABLE trips ADD COLUMN trimmedRejectCount INTEGER NOT NULL DEFAULT 0;

ALTER TABLE segments ADD COLUMN homeStretchId INTEGER;
ALTER TABLE segments ADD COLUMN leadPointId INTEGER;
CREATE INDEX segments_by_home ON segments (homeStretchId) WHERE homeStretchId IS NOT NULL;
CREATE INDEX segments_by_lead ON segments (leadPointId) WHERE leadPointId IS NOT NULL;

CREATE TABLE trimmed_pauses (
  tripId INTEGER NOT NULL REFERENCES trips ON DELETE CASCADE,
  fromTs INTEGER NOT NULL,
  toTs INTEGER NOT NULL
);

CREATE TABLE unsettled_trips (
  tripId INTEGER PRIMARY KEY REFERENCES trips ON DELETE CASCADE
);

CREATE TABLE fog_credit_backlog (
  segmentId INTEGER PRIMARY KEY,
  block INTEGER NOT NULL,
  tileKey INTEGER NOT NULL
);
`;
