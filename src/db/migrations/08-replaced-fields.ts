// `edited_at` is the time of the edit that caused the loss, which may have been made elsewhere.
export const replacedFields = `
  ALTER TABLE recently_deleted ADD COLUMN fields TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE recently_deleted ADD COLUMN edited_at INTEGER NOT NULL DEFAULT 0;
  UPDATE recently_deleted SET
    edited_at = removed_at,
    fields = iif(lost = 'recording', '["audioKey"]', '[]'),
    lost = iif(lost = 'recording', 'replaced', 'deleted');
`;
