import { expect, test } from 'vitest';

import { isLater } from '@/lib/records';
import recorded from '@test/fixtures/requests/pushes-1.0.0.json';

import { onBothStores, pullAll } from './support';

/** What the account ends up with. The pushes were recorded from 1.0.0's own client, syncing beside a newer one. */
const OUTCOMES = {
  moveAfterCorrection: { text: 'I take 10 mg', audioKey: expect.any(String), order: 7, pinOrder: 3 },
  twoOldDevices: { text: 'I take 10 mg', order: 7 },
  changeBack: { text: 'I take 5 mg', stretches: null, pinOrder: 3 },
  moveAfterDeletion: { deleted: true },
  restoreAfterDeletion: { text: 'Tea', deleted: false },
  deletedNote: { text: '', deleted: true },
  settings: { secondaryLang: 'sv', speechRate: 1.5, speechPitch: 1.2, keyboardType: 'qwerty' },
};

onBothStores('the whole records that release 1.0.0 pushes', (serve) => {
  test.each(Object.entries(OUTCOMES))('merge by field: %s', async (name, outcome) => {
    const { api, token } = await serve();
    for (const { records } of recorded[name]) {
      const reply = await api.push(token, records);
      expect(reply.refused).toEqual([]);
      // It would keep its own over an answer that was older.
      for (const answer of reply.records) expect(isLater(records[0], answer)).toBe(false);
    }
    expect((await pullAll(api, token)).records).toMatchObject([outcome]);
  });
});
