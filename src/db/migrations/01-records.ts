export const records = `
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    unsent INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  );
  CREATE INDEX records_unsent ON records (kind) WHERE unsent;
  CREATE TABLE local_values (name TEXT PRIMARY KEY, data TEXT NOT NULL);
`;
