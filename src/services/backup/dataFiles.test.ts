import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { LIMITS } from '@/services/import/refusal';
import { backUp, bring } from '@test/backup';
import { startRuntime } from '@test/runtime';

import { readBackup, writeData } from './dataFiles';

test('data beyond what one file may hold is written in parts, and is refused if one is missing', async () => {
  const text = '語'.repeat(100_000);
  const history = Array.from({ length: 450 }, () => ({ id: randomUUID(), text, lang: 'ja', spokenAt: 1 }));
  const entries = [];
  const data = { format: 'sayleaf-backup', createdAt: '', records: [], learned: [], history, switchKeys: {} };
  await writeData(data, async (path, bytes) => void entries.push({ path, size: bytes.length, bytes }));
  expect(entries.reduce((sum, { size }) => sum + size, 0)).toBeGreaterThan(LIMITS.textBytes);

  const each = async ([entry], visit) => visit(entry, entry.bytes);
  const backup = await readBackup({ entries, each });
  expect([backup.version, backup.history.map(({ id }) => id)]).toEqual([2, history.map(({ id }) => id)]);
  await expect(readBackup({ entries: entries.slice(0, 1), each })).rejects.toThrow('damaged');
}, 60_000);

test('held messages and forgotten words come with a backup, once however often it is restored', async () => {
  const [from, to] = [await startRuntime(), await startRuntime()];
  from.talk.insert('For the doctor');
  from.talk.held.hold();
  await from.prediction.forget('Zebedee', 'en');
  const file = await backUp(from);
  for (const app of [to, to, from]) {
    await bring(app, file);
    expect(app.talk.held.store.getState().map(({ message }) => message.text.trim())).toEqual([
      'For the doctor',
    ]);
  }
  expect(to.prediction.isWithheld('Zebedee', 'en')).toBe(true);
});
