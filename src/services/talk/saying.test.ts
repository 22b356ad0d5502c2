import { describe, expect, test, vi } from 'vitest';

import { movingPin, pinnedIn, pinning } from '@/services/shortcuts';
import { UNSORTED_ID } from '@/types/records';
import { clip } from '@test/phrases';
import { startTalking } from '@test/talk';

/** `heard` lists what a listener heard, with each recording's name in brackets. */
async function start(options?) {
  const app = await startTalking(options);
  const names = new Map();
  const table = () => app.library.store.getState().phrase;
  async function save(fields) {
    const id = app.device.crypto.uuid();
    await app.library.save([
      { kind: 'phrase', id, fields: { lang: 'en', categoryId: UNSORTED_ID, order: 1, ...fields } },
    ]);
    return table().get(id)!;
  }
  return {
    ...app,
    table,
    save,
    async bank(text, { name = text, ...fields } = {}) {
      const audioKey = await app.media.add(clip(name));
      names.set(await app.media.uri(audioKey), name);
      return save({ text, audioKey, ...fields });
    },
    hear: (saying) => Promise.all([saying, app.clock.advance(3000)]),
    heard: () =>
      [...app.device.sound.said, ...app.device.sound.played]
        .sort((a, b) => a.at - b.at)
        .map((it) => it.text ?? `[${names.get(it.uri)}]`),
    kept: async () => (await app.history.list()).map(({ text }) => text).reverse(),
  };
}

describe('their own voice', () => {
  test('is found among many phrases without going through them, even by the first tile', async () => {
    const app = await start();
    const fields = { lang: 'en', categoryId: UNSORTED_ID, audioKey: await app.media.add(clip('any')) };
    await app.library.save(
      Array.from({ length: 500 }, (_, order) => ({
        kind: 'phrase',
        id: app.device.crypto.uuid(),
        fields: { ...fields, order, text: `Line ${order}` },
      })),
    );
    const last = await app.bank('Good night');
    const tile = await app.save({ text: 'Good night' });
    await app.clock.advance(100);
    const looks = [vi.spyOn(app.table(), 'values'), vi.spyOn(last, 'deleted', 'get')];
    void app.phrases.say(tile);
    for (const look of looks) expect(look).not.toHaveBeenCalled();
    await app.clock.advance(3000);
    expect(app.heard()).toEqual(['[Good night]']);
  });

  test.each([
    ['i love you', ['[I love you.]']],
    ["That's  FUNNY!!", ['[That’s funny]']],
    ['Sit down. I love you. Tea?', ['Sit down.', '[I love you.]', 'Tea?']],
    ['Good night. Sleep well. Bye', ['[Good night. Sleep well.]', 'Bye']],
    ['Good night. Sleep in', ['[Good night]', 'Sleep in']],
    ['How are you', ['[How are you?]']],
    ['I love you?', ['I love you?']],
    ['How are you.', ['How are you.']],
    ['No more', ['No more']],
    ['I never said I love you', ['I never said I love you']],
  ])('"%s" is heard as %j', async (text, expected) => {
    const app = await start();
    for (const banked of [
      'I love you.',
      'That’s funny',
      'Good night',
      'Good night. Sleep well.',
      'How are you?',
      'No, more',
    ])
      await app.bank(banked);
    app.talk.insert(text);
    expect(app.talk.recording.getState()).toBe(expected.join().includes('[') ? 'plays' : 'none');
    await app.speak();
    expect([app.heard(), await app.kept()]).toEqual([expected, [text]]);
  });

  test('the synthetic voice can be chosen, for that message only', async () => {
    const app = await start();
    await app.bank('Thank you');
    app.type('thank you');
    app.talk.chooseRecording(false);
    await app.speak();
    await app.hear(app.shortcuts.sayAgain());
    app.talk.insert('Thank you');
    await app.speak();
    expect(app.heard()).toEqual(['Thank you', 'Thank you', '[Thank you]']);
  });

  test('Stop ends the whole message, and a recording that cannot be played gives way to the voice', async () => {
    const app = await start();
    await app.bank('Hello');
    app.talk.insert('Hello. Come in.');
    void app.talk.speak();
    await app.clock.advance(100);
    await app.hear(app.speech.stop());
    expect(app.heard()).toEqual(['[Hello]']);
    app.device.sound.behaviourOf = (what) => ('text' in what ? 'works' : 'fails');
    await app.speak();
    expect(app.said()).toEqual(['Hello.', 'Come in.']);
  });

  test('the same letters in another language, and a deleted phrase, are no match', async () => {
    const app = await start({ langs: ['en', 'sv'] });
    await app.bank('Gift', { lang: 'sv' });
    await app.bank('Gift', { name: 'deleted', deleted: true });
    expect(['en', 'sv'].map((lang) => app.talk.isRecorded({ text: 'Gift', lang }))).toEqual([false, true]);
  });
});

describe('History', () => {
  test('holds tiles, notes and replies, once for each run of repeats, and learns from none', async () => {
    const app = await start();
    const tile = await app.save({ text: 'More rooibos' });
    for (const same of [tile, tile]) await app.hear(app.phrases.say(same));
    await app.hear(app.shortcuts.readOut({ text: 'A note', lang: 'en' }));
    await app.hear(app.shortcuts.reply('no'));
    expect([await app.kept(), await app.timesLearned('rooibos')]).toEqual([
      ['More rooibos', 'A note', 'No'],
      0,
    ]);
  });

  test('repeats the very recording that a tile played, even one with no words', async () => {
    const app = await start();
    await app.bank('Oh no', { name: 'sad', useCount: 9 });
    for (const tile of [await app.bank('Oh no', { name: 'joking' }), await app.bank('', { name: 'laugh' })])
      await app.hear(app.phrases.say(tile));
    for (const entry of await app.history.list()) await app.hear(app.talk.say(entry));
    expect(app.heard()).toEqual(['[joking]', '[laugh]', '[laugh]', '[joking]']);
  });
});

describe('pinned phrases', () => {
  test('keep their order, and speak without touching the draft or Say again', async () => {
    const app = await start();
    const [funny, mask] = [await app.bank('Funny'), await app.save({ text: 'My mask' })];
    for (const { id } of [funny, mask]) await app.library.save(pinning(app.table(), id, true));
    await app.library.save(movingPin(app.table(), mask.id, 0));
    app.type('one');
    await app.speak();
    app.type('tw');
    for (const phrase of pinnedIn(app.table())) await app.hear(app.shortcuts.sayPinned(phrase));
    await app.hear(app.shortcuts.sayAgain());
    expect([app.heard(), app.text()]).toEqual([['One', 'My mask', '[Funny]', 'One'], 'Tw']);
  });

  test('a reworded reply is used in its own language only', async () => {
    const app = await start({ langs: ['en', 'sv'] });
    await app.bank('Aye', { reply: 'yes' });
    await app.hear(app.shortcuts.reply('yes'));
    app.i18n.addResource('sv', 'translation', 'shortcuts.names.yes', 'Ja');
    app.languages.toggle();
    await app.hear(app.shortcuts.reply('yes'));
    expect(app.heard()).toEqual(['[Aye]', 'Ja']);
  });
});

describe('a selection that comes just too late for Stop', () => {
  async function startLong() {
    const app = await start();
    app.device.sound.durationMs = 2700;
    return app;
  }

  test('does not start a tile, a reply or a note again, and the one after it does', async () => {
    const app = await startLong();
    const tile = await app.save({ text: 'Tile' });
    for (const select of [
      () => app.phrases.say(tile),
      () => app.shortcuts.reply('no'),
      () => app.shortcuts.readOut({ text: 'Note', lang: 'en' }),
    ])
      for (let times = 0; times < 3; times++) await app.hear(select());
    expect(app.heard()).toEqual(['Tile', 'Tile', 'No', 'No', 'Note', 'Note']);
  });

  test('does not speak the half-written message after Say again', async () => {
    const app = await startLong();
    await app.hear(app.talk.say({ text: 'Hello', lang: 'en' }));
    app.type('i do not');
    await app.hear(app.shortcuts.sayAgain());
    await app.speak();
    expect(app.heard()).toEqual(['Hello', 'Hello']);
  });

  test('is not what Speak is straight after a reply, when it never was Stop', async () => {
    const app = await startLong();
    app.type('tea');
    await app.hear(app.shortcuts.reply('yes'));
    await app.speak();
    expect(app.heard()).toEqual(['Yes', 'Tea']);
  });
});
