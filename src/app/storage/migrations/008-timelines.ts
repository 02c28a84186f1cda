export const timelines = `
CREATE TABLE trip_timelines (
  tripId INTEGER PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
  timeline TEXT NOT NULL
);
`;
