export const sync = `
  CREATE TABLE uploaded_media (key TEXT PRIMARY KEY) WITHOUT ROWID;
`;
