import { expect, test } from 'vitest';

import { readSettings, serverSettingsSchema } from './settings';

const DATABASE_URL = 'postgres://sayleaf:secret@db.example/sayleaf';

test('only the database is needed, and no engine has a default address', () => {
  expect(readSettings(serverSettingsSchema, { DATABASE_URL, PORT: '', PIPER_URL: '' })).toEqual({
    DATABASE_URL,
    PORT: 3000,
    LOG_LEVEL: 'info',
  });
});

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
  [
    { DATABASE_URL: 'mysql://a:secret@b/c' },
    'DATABASE_URL must be an address like postgres://user:password@host/database',
  ],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a whole number from 0 to 10'],
  [{ PIPER_URL: 'piper' }, 'PIPER_URL must be an http or https address'],
  [{ PIPER_URL: 'http://a:secret@piper.example' }, 'PIPER_URL must not hold a user name or password'],
  [{ CHAT_URL: 'http://chat.example' }, 'CHAT_MODEL must be set with CHAT_URL'],
])('%j is explained without its value', (wrong, message) => {
  expect(() => readSettings(serverSettingsSchema, { DATABASE_URL, ...wrong })).toThrow(new Error(message));
});
