import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { startTalking } from '@test/talk';

import { editFromField, typePhysicalKey } from '.';

describe('chips', () => {
  test('the word that was offered is inserted, although another letter came first', async () => {
    const app = await startTalking();
    app.type('thank y');
    const offer = app.writer.store.getState().offers.find(({ face }) => face === 'you')!;
    app.type('e');
    app.writer.pick(offer);
    expect(app.text()).toBe('Thank you ');
  });

  test('a word learned in one language is not offered under the other', async () => {
    const app = await startTalking({ langs: ['en', 'sv'] });
    app.type('zorbleflux');
    await app.speak();
    app.type('zorbl');
    expect(app.chips()).toContain('Zorbleflux');
    app.languages.toggle();
    expect(app.text()).toBe('Zorbl');
    expect(app.chips()).not.toContain('Zorbleflux');
  });

  test('an abbreviation is offered first, as a whole word, in its language and on ten-key too', async () => {
    const app = await startTalking({ langs: ['en', 'sv'] });
    const fields = { use: 'abbreviation', lang: 'en', from: 'hru', to: 'How are you?' } as const;
    await app.library.save([{ kind: 'substitution', id: crypto.randomUUID(), fields }]);
    app.type('thru');
    expect(app.chips()).not.toContain(fields.to);
    app.type(' hru');
    app.languages.toggle();
    expect(app.chips()).not.toContain(fields.to);
    app.languages.toggle();
    expect(app.chips()[0]).toBe(fields.to);
    app.pick(fields.to);
    app.press('tenKey', 'ghi', 'pqrs', 'tuv');
    app.pick(fields.to);
    expect(app.text()).toBe('Thru How are you? How are you? ');
  });

  test('a password gets no chips, capitals or spaces', async () => {
    const { talk } = await startTalking();
    const writer = talk.newWriter({ lang: 'en', plain: true, secret: true });
    for (const text of 'th.e') writer.edit({ type: 'key', text });
    expect(writer.store.getState()).toMatchObject({ message: { text: 'th.e' }, offers: [] });
  });
});

describe('unfinished input', () => {
  test('ten-key resolves a word, and spells one that it does not know', async () => {
    const app = await startTalking();
    app.press('tenKey', 'ghi', 'def', 'jkl', 'jkl', 'mno', 'space');
    app.press('tenKey', 'spell', 'wxyz', 'z', 'pqrs', 'q', 'space', 'wxyz', 'mno', 'tuv');
    await app.speak();
    expect(app.said()).toEqual(['Hello zq you']);
  });

  test('the space bar takes the first pinyin candidate, and a digit any other', async () => {
    const app = await startTalking({ langs: ['zh'] });
    app.type('wo shi');
    const second = app.chips()[1];
    typePhysicalKey(app.writer, { key: '2' });
    expect(app.text()).toBe(`我${second}`);
  });

  test('Speak and the toggle keep it as it was typed', async () => {
    const app = await startTalking({ langs: ['ja', 'en'] });
    app.type('mizu');
    await app.speak();
    expect(app.said()).toEqual(['みず']);
    app.type('hon');
    app.languages.toggle();
    expect(app.text()).toBe('ほん');
  });
});

test.each([
  ['$5', '$5'],
  ['"no"', '"No"'],
  ['(a)', '(A)'],
  ['-5', '-5'],
  ['?and', 'How much? And'],
  ['.', 'How much.'],
  ['?5', 'How much? 5'],
  ['. 5', 'How much. 5'],
  ['.5 mg', '.5 mg'],
  [',5', ',5'],
  ['-.5', '-.5'],
  ['..5', '.5'],
  [' is .5', 'How much is .5'],
  [' more', 'How much more'],
])('after Speak, %s gives %s', async (keys, text) => {
  const app = await startTalking();
  app.type('how much');
  await app.speak();
  app.type(keys);
  expect(app.text()).toBe(text);
});

test('a number that starts with its point leaves the said one alone, also over a restart, and Undo goes back', async () => {
  const first = await startTalking();
  first.type('give me 2');
  await first.speak();
  first.type('.');
  await first.close();
  const app = await startTalking(first);
  app.writer.edit({ type: 'key', text: '5' });
  expect(app.text()).toBe('.5');
  app.writer.edit({ type: 'undo' });
  expect(app.text()).toBe('Give me 2.');
});

test.each([
  ['just after a long message is a late Stop', 3000, 300, 1],
  ['a while after it says it again', 3000, 1000, 2],
  ['just after one too short to stop says it again', 400, 300, 2],
])('Speak %s', async (_, durationMs, afterMs, times) => {
  const app = await startTalking();
  app.device.sound.durationMs = durationMs;
  app.type('no');
  void app.talk.speak();
  await app.clock.advance(durationMs + afterMs);
  await app.speak();
  expect(app.said()).toHaveLength(times);
});

describe('a real keyboard', () => {
  test('moves, deletes and undoes as in any field, and leaves other shortcuts to the browser', async () => {
    const { writer, type, text } = await startTalking();
    type('one two three');
    const strokes = [
      { key: 'Backspace', ctrlKey: true },
      { key: 'Home' },
      { key: 'ArrowRight' },
      { key: 'Delete' },
    ];
    for (const stroke of [...strokes, { key: '@', ctrlKey: true, altKey: true }])
      typePhysicalKey(writer, stroke);
    expect(text()).toBe('O@e two ');
    typePhysicalKey(writer, { key: 'z', metaKey: true });
    expect(text()).toBe('Oe two ');
    expect(
      [{ key: 'r', ctrlKey: true }, { key: 'Tab' }].map((stroke) => typePhysicalKey(writer, stroke)),
    ).toEqual([false, false]);
  });

  test('whatever a composing keyboard makes of its field is taken exactly', async () => {
    const { writer, text } = await startTalking();
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.boolean(), (typed, finished) => {
        writer.setFinished(finished);
        writer.edit(editFromField(typed, { ...writer.store.getState(), tidies: 'nothing' }));
        expect(text()).toBe(typed);
      }),
    );
  });

  test.each(['ko', 'ja', 'zh'])(
    "%s: the device's own keyboard types Latin words as they are",
    async (lang) => {
      const { writer, text } = await startTalking({ langs: [lang] });
      writer.setLayout(null);
      for (const key of 'TV, wifi 2.4?')
        writer.edit(editFromField(text() + key, { ...writer.store.getState(), tidies: 'spacesAndCapitals' }));
      expect(text()).toBe('TV, wifi 2.4?');
    },
  );

  test('a full stop from the system keyboard closes up to the chip before it', async () => {
    const app = await startTalking();
    app.type('thank y');
    app.pick('you');
    app.writer.edit(editFromField('Thank you .', { ...app.writer.store.getState(), tidies: 'spaces' }));
    expect(app.text()).toBe('Thank you.');
    app.writer.edit(editFromField('Thank you.n', { ...app.writer.store.getState(), tidies: 'spaces' }));
    expect(app.text()).toBe('Thank you. N');
  });
});

test('the Bluetooth keyboard belongs to the device, and never enters the synced profile', async () => {
  const app = await startTalking();
  await app.keyboardType.set('numeric10');
  await app.keyboardType.set('bluetooth');
  expect([app.keyboardType.getState(), app.library.settings('profile').keyboardType]).toEqual([
    'bluetooth',
    'numeric10',
  ]);

  const other = await startTalking();
  await other.library.saveSettings('profile', { keyboardType: 'bluetooth' });
  expect(other.keyboardType.getState()).toBe('qwerty');
});
