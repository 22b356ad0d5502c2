export const historyStretches = `
  ALTER TABLE history ADD COLUMN stretches TEXT;
  ALTER TABLE history ADD COLUMN phrase_id TEXT;
`;
