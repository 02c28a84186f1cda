export const fog = `
CREATE TABLE fog_cells (
  cellId TEXT PRIMARY KEY,
  firstTs INTEGER NOT NULL,
  lastTs INTEGER NOT NULL
) WITHOUT ROWID;
`;
