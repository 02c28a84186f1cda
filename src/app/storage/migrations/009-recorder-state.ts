export const recorderState = `
CREATE TABLE gps_rest (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  accuracyM REAL NOT NULL,
  sinceTs INTEGER NOT NULL,
  awaySinceTs INTEGER,
  resting INTEGER NOT NULL
);

CREATE TABLE interruption (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  fromTs INTEGER NOT NULL,
  lostMs INTEGER NOT NULL
);

-- An open stretch goes on from its last point. An ended one takes no more fixes, so its card stays as it is.
UPDATE stretches SET memory = iif(toTs IS NULL, '', NULL) WHERE memory IS NOT NULL;
`;
