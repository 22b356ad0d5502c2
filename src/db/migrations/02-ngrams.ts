export const ngrams = `
  CREATE TABLE ngrams (
    lang TEXT NOT NULL,
    context TEXT NOT NULL,
    word TEXT NOT NULL,
    spelling TEXT NOT NULL,
    count INTEGER NOT NULL,
    last_used INTEGER NOT NULL,
    PRIMARY KEY (lang, context, word)
  ) WITHOUT ROWID;
`;
