import fc from 'fast-check';
import { expect, test } from 'vitest';

import { graphemes } from '@/lib/text';
import { BACKSPACE, CLEAR, COMMIT, DELETE_WORD, UNDO } from '@test/edits';

import { applyEdit, canUndo, EMPTY_MESSAGE, layoutFor, messageSchema, tenKeyGroups } from '..';

/** Characters of several code points, none of whose parts any key types. */
const WHOLE = ['👨‍👩‍👧', '👍🏽', '🇸🇪', 'ʔ\u030c', '𠮷'];
const PARTS = /👨|👩|👧|👍|🏽|🇸|🇪|ʔ|\u030c|\p{Surrogate}/u;

function anyEdit(lang) {
  const text = fc.string({ unit: fc.constantFrom(...WHOLE, ...'ab .水'), maxLength: 6 });
  const small = fc.nat(12);
  const optional = fc.option(small, { nil: undefined });
  const edit = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
  const keys = layoutFor(lang, 'standard')
    .letters.flat()
    .flatMap((key) => key.edit ?? []);
  return fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...keys) },
    { weight: 4, arbitrary: fc.constantFrom(BACKSPACE, BACKSPACE, DELETE_WORD, CLEAR, COMMIT) },
    edit('physical', { text: fc.constantFrom(...'aknyT .,3') }),
    edit('press', { letters: fc.constantFrom(...tenKeyGroups(lang)) }),
    edit('chip', { text, replaces: optional, consumes: fc.oneof(fc.constant(undefined), small) }),
    edit('insert', { text }),
    edit('replace', { text }),
    edit('set', { text, caret: small }),
    edit('move', { by: fc.constantFrom('character', 'word'), step: fc.constantFrom(1, -1) }),
    edit('moveTo', { position: small }),
  );
}

const forAnyRun = (lang, check) =>
  fc.assert(fc.property(fc.array(anyEdit(lang), { maxLength: 40, size: 'max' }), check));

const ONE_OF_EACH_KIND = ['en', 'fr', 'tr', 'el', 'vi', 'fa', 'hi', 'ta', 'th', 'ko', 'ja', 'zh'];

test.each(ONE_OF_EACH_KIND)('%s: any run of edits is undone exactly', (lang) => {
  forAnyRun(lang, (edits) => {
    let message = EMPTY_MESSAGE;
    const earlier = [];
    for (const edit of edits) {
      const next = applyEdit(message, edit, { lang });
      if (next.past.length > message.past.length) earlier.push(message);
      else expect(next.text).toBe(message.text);
      message = next;
    }
    message = messageSchema.parse(JSON.parse(JSON.stringify(message)));
    for (const expected of earlier.reverse()) {
      message = applyEdit(message, UNDO, { lang });
      expect(message).toEqual(expected);
    }
    expect([message.text, canUndo(message)]).toEqual(['', false]);
  });
});

test.each(ONE_OF_EACH_KIND)('%s: no edit splits a character, or leaves the caret inside one', (lang) => {
  forAnyRun(lang, (edits) => {
    let message = EMPTY_MESSAGE;
    for (const edit of edits) {
      message = applyEdit(message, edit, { lang, segment: graphemes });
      const marked = `${message.text.slice(0, message.caret)}|${message.text.slice(message.caret)}`;
      expect(WHOLE.reduce((rest, whole) => rest.replaceAll(whole, ' '), marked)).not.toMatch(PARTS);
      expect(messageSchema.safeParse({ ...message, past: [] }).success).toBe(true);
    }
  });
});
