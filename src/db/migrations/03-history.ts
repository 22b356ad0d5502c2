export const history = `
  CREATE TABLE history (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    lang TEXT NOT NULL,
    spoken_at INTEGER NOT NULL
  );
  CREATE INDEX history_by_time ON history (spoken_at);
`;
