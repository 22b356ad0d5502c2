// The index carries the folded text, so that a search reads nothing else.
export const history = `
  CREATE TABLE history (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    folded TEXT NOT NULL,
    lang TEXT NOT NULL,
    spoken_at INTEGER NOT NULL,
    taught INTEGER NOT NULL
  );
  CREATE INDEX history_by_time ON history (spoken_at, seq, folded);
`;
