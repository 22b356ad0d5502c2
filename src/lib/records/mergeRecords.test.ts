import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DEFAULT_SETTINGS, recordSchema } from '@/types/records';
import { NOW, phrase } from '@test/contract/records';

import { blankTombstone, mergeRecords, overruledIn, stampChanges } from '.';

const KEY = 'a'.repeat(64);

const edited = (before, fields, later, by = `device${later}`) =>
  stampChanges(before, recordSchema.parse({ ...before, ...fields, updatedAt: NOW + later, editId: by }), {
    at: NOW + later,
    by,
    names: Object.keys(fields),
  });
const bothWays = (one, other) => [mergeRecords(one, other), mergeRecords(other, one)];

test('in whatever order edits arrive, from either release, each field has its last and the count its largest', () => {
  const edit = fc.record({
    field: fc.constantFrom('text', 'label', 'fromNewerApp'),
    useCount: fc.nat(9),
    wholeRecord: fc.boolean(),
    arrival: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
      const start = phrase();
      const versions = edits.map(({ field, useCount, wholeRecord, arrival }, turn) => {
        const fields = { [field]: `Edit ${turn}`, useCount };
        const stamp = { updatedAt: NOW + turn, editId: `old${turn}` };
        return {
          arrival,
          record: wholeRecord ? { ...start, ...fields, ...stamp } : edited(start, fields, turn),
        };
      });
      versions.sort((a, b) => a.arrival - b.arrival);
      const merged = versions.reduce((held, { record }) => mergeRecords(held, record), start);
      expect(merged).toMatchObject({
        ...Object.fromEntries(edits.map(({ field }, turn) => [field, `Edit ${turn}`])),
        useCount: Math.max(...edits.map(({ useCount }) => useCount)),
      });
      for (const { record } of versions) expect(mergeRecords(merged, record)).toBe(merged);
    }),
  );
});

const anyOf = (choices) =>
  fc.record(
    Object.fromEntries(Object.entries(choices).map(([field, values]) => [field, fc.constantFrom(...values)])),
    { requiredKeys: [] },
  );

test.each([
  ['phrase', phrase({ audioKey: KEY }), { text: ['', 'Tea'], audioKey: [null, KEY], label: ['One', 'Two'] }],
  [
    'access method',
    DEFAULT_SETTINGS.access,
    {
      advanceSource: ['timer', 'switch', 'gesture'],
      selectSource: ['dwell', 'switch', 'gesture'],
      swipeNext: ['up', 'left'],
      swipeSelect: ['up', 'left'],
      longPress: ['off', 'back'],
      switchHoldMs: [0, 1000],
    },
  ],
])('two valid edits of a %s merge into a valid one, on which both sides settle', (_name, start, choices) => {
  const change = anyOf(choices).filter((fields) => recordSchema.safeParse({ ...start, ...fields }).success);
  fc.assert(
    fc.property(change, change, (first, second) => {
      const versions = [edited(start, first, 1), edited(start, second, 2)];
      for (const merged of bothWays(...versions)) {
        expect(recordSchema.safeParse(merged).error).toBeUndefined();
        for (const version of versions) expect(mergeRecords(merged, version)).toBe(merged);
      }
    }),
    { numRuns: 500 },
  );
});

test('of two edits that cannot both stand, the earlier gives way in that field alone', () => {
  const start = phrase({ audioKey: KEY });
  const earlier = edited(start, { text: '', label: 'Tea' }, 1);
  for (const merged of bothWays(earlier, edited(start, { audioKey: null }, 2))) {
    expect(merged).toMatchObject({ text: start.text, audioKey: null, label: 'Tea' });
    expect(overruledIn(earlier, merged)).toEqual(['text']);
  }
});

test('a later change to what describes the old words neither undoes the new ones nor sticks to them', () => {
  const start = phrase();
  const versions = [edited(start, { text: 'Hej' }, 1), edited(start, { stretches: 'a en:7 sv:3' }, 2)];
  for (const { text, stretches } of bothWays(...versions))
    expect([text, stretches]).toEqual(['Hej', undefined]);
});

describe.each([
  ['phrase', phrase({ lang: 'en' })],
  ['note', recordSchema.parse({ ...phrase({ lang: 'en' }), kind: 'note' })],
])('the language of a %s', (_kind, start) => {
  const [swedish, english] = [
    { text: 'Hej', lang: 'sv' },
    { text: 'Hello', lang: 'en' },
  ];
  const corrected = { text: 'Hello', lang: 'de' };
  /** Edits by one author, by their times. */
  const by = (author, edits, from = start) =>
    Object.entries(edits).reduce((record, [at, fields]) => edited(record, fields, Number(at), author), from);

  test.each([
    ['survives a later rewording', { 10: { lang: 'de' } }, { 20: { text: 'Hello' } }, corrected],
    ['survives an earlier rewording', { 30: { lang: 'de' } }, { 20: { text: 'Hello' } }, corrected],
    ['goes with the words that it was chosen for', { 10: swedish }, { 20: { text: 'Hello' } }, english],
    [
      'does so if chosen after them',
      { 10: { text: 'Hej' }, 30: { lang: 'sv' } },
      { 20: { text: 'Hello' } },
      english,
    ],
    [
      'of new words is not changed by one who never saw them',
      { 10: swedish },
      { 20: { lang: 'de' } },
      swedish,
    ],
  ])('%s', (_name, ours, theirs, expected) => {
    const versions = [by('a', ours), by('b', theirs)];
    for (const merged of bothWays(...versions)) {
      expect(merged).toMatchObject(expected);
      for (const version of versions) expect(mergeRecords(merged, version)).toBe(merged);
    }
  });

  test('can be changed by one who saw it chosen, while its author rewords', () => {
    const seen = by('a', { 10: swedish });
    const versions = [by('a', { 30: { text: 'Hello' } }, seen), by('b', { 20: { lang: 'de' } }, seen)];
    expect(bothWays(...versions)).toMatchObject([corrected, corrected]);
  });

  test('that went with its words does not come back from a device that still has them', () => {
    const stale = by('a', { 10: swedish });
    const latest = by('c', { 30: { text: 'Hi' } }, mergeRecords(stale, by('b', { 20: { text: 'Hello' } })));
    expect(bothWays(latest, stale)).toMatchObject([{ lang: 'en' }, { lang: 'en' }]);
  });
});

test('settings of 1.0.0 that have never met keep the choices of both', () => {
  const account = { ...DEFAULT_SETTINGS.profile, secondaryLang: 'sv', updatedAt: NOW, editId: 'a' };
  for (const updatedAt of [NOW - 1, NOW + 1]) {
    const device = { ...DEFAULT_SETTINGS.profile, speechRate: 1.5, updatedAt, editId: 'b' };
    const onServer = mergeRecords(account, mergeRecords(account, device, { unrelated: true }));
    expect(onServer).toMatchObject({ secondaryLang: 'sv', speechRate: 1.5 });
  }
});

test('a blank tombstone holds no field but its place, nor a fingerprint of one', () => {
  const written = edited(phrase(), { text: 'Private', audioKey: KEY, fromNewerApp: 'Private' }, 1);
  const tombstone = blankTombstone(edited(written, { deleted: true }, 2));
  expect(JSON.stringify(tombstone)).not.toMatch(/Private|aaaaaaaa/);
  expect(Object.keys(tombstone.edits.fields)).toEqual(['deleted']);
});

test('a deletion made by 1.0.0 still beats earlier copies once it is blank, and still yields to later words', () => {
  const start = phrase();
  const tombstone = blankTombstone({ ...start, deleted: true, updatedAt: NOW + 2, editId: 'old' });
  for (const earlier of [
    start,
    { ...start, text: 'Coffee', updatedAt: NOW },
    edited(start, { text: 'Coffee' }, 1),
  ])
    expect(bothWays(earlier, tombstone)).toMatchObject([{ deleted: true }, { deleted: true }]);
  const revived = { deleted: false, text: 'Coffee' };
  for (const later of [
    { ...start, text: 'Coffee', updatedAt: NOW + 3 },
    edited(start, { text: 'Coffee' }, 3),
  ])
    expect(bothWays(later, tombstone)).toMatchObject([revived, revived]);
});
