export const summaryDrafts = `
CREATE TABLE summary_drafts (
  tripId INTEGER PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
  isDue INTEGER NOT NULL,
  pointCount INTEGER NOT NULL,
  basis TEXT NOT NULL,
  draft TEXT NOT NULL
);
`;
