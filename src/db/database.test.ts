import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { scratchFile } from '@test/scratchFile';
import { connect } from '@test/sqlite';

import { openDatabase } from './database';
import { storageProblemOf } from './problems';

const FIRST = 'CREATE TABLE words (word TEXT);';
const add = (db, word) => db.write((sql) => sql.runAsync('INSERT INTO words (word) VALUES (?)', [word]));
const wordsIn = async (db) => (await db.getAllAsync('SELECT word FROM words', [])).map(({ word }) => word);

test('only the migrations that a file lacks are run', async () => {
  const file = connect();
  await add(await openDatabase(file, [FIRST]), "it's 😀 ماء");
  const db = await openDatabase(file, [FIRST, 'ALTER TABLE words ADD COLUMN uses INTEGER;']);
  expect(await db.getAllAsync('SELECT * FROM words', [])).toEqual([{ word: "it's 😀 ماء", uses: null }]);
});

test('a migration that fails leaves the file as it was', async () => {
  const file = connect();
  await add(await openDatabase(file, [FIRST]), 'tea');
  expect(await openDatabase(file, [FIRST, 'DELETE FROM words; NOT SQL;']).catch(storageProblemOf)).toBe(
    'broken',
  );
  expect(await wordsIn(await openDatabase(file, [FIRST]))).toEqual(['tea']);
});

test('a file from a newer release is refused and kept', async () => {
  const file = connect();
  await add(await openDatabase(file, [FIRST, 'SELECT 1;']), 'tea');
  expect(await openDatabase(file, [FIRST]).catch(storageProblemOf)).toBe('newer');
  expect(await wordsIn(file)).toEqual(['tea']);
});

test('a full disk fails that write alone, and is named', async () => {
  const file = connect();
  const db = await openDatabase(file, [FIRST]);
  await file.execAsync('PRAGMA max_page_count = 4');
  const [, problem] = await Promise.all([
    add(db, 'tea'),
    add(db, 'x'.repeat(100_000)).catch(storageProblemOf),
    add(db, 'milk'),
  ]);
  expect(problem).toBe('full');
  expect(await wordsIn(db)).toEqual(['tea', 'milk']);
});

test('deleted words cannot be read out of the file', async () => {
  const path = scratchFile('words.db');
  const db = await openDatabase(connect(path), [FIRST]);
  await add(db, 'a private matter');
  await db.write((sql) => sql.runAsync('DELETE FROM words', []));
  await db.close();
  expect(readFileSync(path).includes('private')).toBe(false);
});

test.each(['disk I/O error', 'Error finalizing statement'])(
  'a browser’s "%s" means a full disk in a write, and not in a read',
  async (message) => {
    const file = connect();
    const db = await openDatabase(file, [FIRST]);
    file.runAsync = file.getAllAsync = () => Promise.reject(new Error(message));
    expect(await add(db, 'tea').catch(storageProblemOf)).toBe('full');
    expect(await wordsIn(db).catch(storageProblemOf)).toBe('broken');
  },
);

test('a file that will not open is closed, so that trying again leaves no second handle on it', async () => {
  const file = connect(scratchFile('broken.db'));
  await expect(openDatabase(file, ['NOT SQL;'])).rejects.toThrow();
  await expect(file.execAsync('SELECT 1')).rejects.toThrow('closed');
});
