export const training = `
  CREATE TABLE training_requests (
    id TEXT PRIMARY KEY,
    preferred_date TEXT,
    topic TEXT NOT NULL,
    contact TEXT NOT NULL,
    status TEXT NOT NULL
  );
`;
