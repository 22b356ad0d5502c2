export const recentlyDeleted = `
  CREATE TABLE recently_deleted (
    id TEXT PRIMARY KEY,
    lost TEXT NOT NULL,
    data TEXT NOT NULL,
    removed_at INTEGER NOT NULL
  );
`;
