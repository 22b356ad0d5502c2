import { startBoard } from '@test/phrases';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import type { RecordChange } from '@/services/library';
import { UNSORTED_ID } from '@/types/records';

import { blankCategory, blankPhrase, savingCategory, savingPhrase } from './drafts';
import { deletingPhrases, movingPhrases } from './edits';
import { cellsOf, keepingPlaces, movingToCell } from './positions';

async function start() {
  const app = await startBoard();
  const tables = app.library.store.getState;
  const id = await app.addCategory('Core');
  const ids: Record<string, string> = {};
  for (const text of 'abcde') ids[text] = (await app.addPhrase(id, { text })).id;
  const save = (changes: RecordChange[]) => app.library.save(keepingPlaces(app.board(), changes));
  function setColumns(columns: number | null) {
    const category = tables().category.get(id)!;
    return save(savingCategory(tables(), category, { ...category, columns }));
  }
  function rows() {
    const [section] = app.board();
    const letters = cellsOf(section).map((cell) => (cell.kind === 'gap' ? '.' : cell.text));
    return letters.join('').match(new RegExp(`.{${section.category!.columns}}`, 'g'));
  }
  await setColumns(3);
  return { ...app, tables, id, ids, save, setColumns, rows };
}

test('a deleted or moved tile leaves a gap, which only a tile that is put there fills', async () => {
  const { ids, save, rows, board, ...app } = await start();
  await save(deletingPhrases([ids.a]));
  await save(movingPhrases(board(), [ids.b], UNSORTED_ID));
  await save(movingPhrases(board(), [ids.b], app.id));
  expect(rows()).toEqual(['..c', 'deb']);
  const blank = { ...blankPhrase(randomUUID(), app.id, 'en'), position: { row: 0, column: 1 } };
  await save(savingPhrase(app.tables(), blank, { ...blank, text: 'f' }));
  await save(movingToCell(board()[0], ids.c, 7));
  await save(movingToCell(board()[0], ids.d, 4));
  expect(rows()).toEqual(['.f.', 'edb', '.c.']);
});

test('tiles that came without a position stay put when a neighbour goes', async () => {
  const { ids, save, rows, ...app } = await start();
  for (const text of 'fg') await app.addPhrase(app.id, { text });
  await save(deletingPhrases([ids.e]));
  expect(rows()).toEqual(['abc', 'd.f', 'g..']);
});

test('another number of columns keeps an arrangement with gaps, and lays out one without afresh', async () => {
  const { ids, save, rows, setColumns } = await start();
  await setColumns(4);
  expect(rows()).toEqual(['abcd', 'e...']);
  await save(deletingPhrases([ids.b]));
  await setColumns(3);
  expect(rows()).toEqual(['a.c', 'ed.']);
  await setColumns(null);
  await setColumns(3);
  expect(rows()).toEqual(['a.c', 'ed.']);
});

test('whatever positions two devices stored, every phrase has one cell', () => {
  const positions = fc.array(fc.option(fc.record({ row: fc.nat(4), column: fc.nat(5) })));
  fc.assert(
    fc.property(positions, fc.integer({ min: 1, max: 6 }), (stored, columns) => {
      const phrases = stored.map((position, id) => ({ ...blankPhrase(String(id), 'core', 'en'), position }));
      const cells = cellsOf({
        id: 'core',
        category: { ...blankCategory('core', '#FFFFFF'), columns },
        phrases,
      });
      const shown = cells.filter(({ kind }) => kind === 'phrase');
      expect(shown.sort((a, b) => Number(a.id) - Number(b.id))).toEqual(phrases);
      expect(cells.length % columns).toBe(0);
    }),
  );
});
