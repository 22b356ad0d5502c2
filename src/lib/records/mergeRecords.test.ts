import fc from 'fast-check';
import { expect, test } from 'vitest';

import { phrase } from '@test/contract/records';

import { mergeRecords } from './mergeRecords';

const base = phrase();
const version = fc
  .record({
    updatedAt: fc.integer({ min: 1, max: 3 }),
    editId: fc.constantFrom('a', 'b'),
    useCount: fc.nat(9),
  })
  .map((fields) => ({ ...base, ...fields, text: `${fields.updatedAt}${fields.editId}` }));

test('in whatever order versions arrive, the latest edit and the largest count remain', () => {
  fc.assert(
    fc.property(fc.array(version, { minLength: 1 }), (versions) => {
      expect(versions.reduce((held, sent) => mergeRecords(held, sent))).toMatchObject({
        text: versions
          .map(({ text }) => text)
          .sort()
          .at(-1),
        useCount: Math.max(...versions.map(({ useCount }) => useCount)),
      });
    }),
  );
});
