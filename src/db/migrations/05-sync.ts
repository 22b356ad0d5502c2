// `server_edit_id` names the version of a record that the server was last known to hold.
export const sync = `
  ALTER TABLE records ADD COLUMN server_edit_id TEXT;
  CREATE TABLE sync_position (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL);
  CREATE TABLE unreadable_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
  CREATE TABLE uploaded_media (key TEXT PRIMARY KEY) WITHOUT ROWID;
`;
