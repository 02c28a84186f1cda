export const droppedSegments = `
CREATE TABLE dropped_segments (
  segmentId INTEGER PRIMARY KEY REFERENCES segments ON DELETE CASCADE
);
`;
