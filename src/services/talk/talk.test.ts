import { describe, expect, test } from 'vitest';

import { startTalking } from '@test/talk';

describe('speaking and learning', () => {
  test.each([
    ['clearing', true],
    ['typing straight on', false],
  ])('acceptance check 2: "tea" comes first after three messages, %s in between', async (_, clears) => {
    const app = await startTalking();
    for (let time = 0; time < 3; time++) {
      app.type('i want tea');
      await app.speak();
      if (clears) app.writer.edit({ type: 'clear' });
    }
    expect(app.said()).toEqual(['I want tea', 'I want tea', 'I want tea']);
    app.type('i want');
    expect(app.chips()[0]).toBe('tea');
    app.type(' ');
    expect(app.chips()[0]).toBe('tea');
  });

  test('typing teaches nothing, and repeating Speak teaches once, even across a restart', async () => {
    const app = await startTalking();
    app.type('more custard');
    expect(await app.timesLearned('custard')).toBe(0);
    await app.speak();
    await app.speak();
    await app.close();

    const again = await startTalking(app);
    await again.speak();
    expect(again.said()).toHaveLength(3);
    expect(await again.timesLearned('custard')).toBe(1);
    expect(await again.history.count()).toBe(1);
  });

  test('sharing teaches, and speaking the same message adds only its history', async () => {
    const app = await startTalking();
    app.type('more custard');
    app.talk.shared(app.talk.current());
    await app.clock.advance(0);
    expect(await app.timesLearned('custard')).toBe(1);
    await app.speak();
    expect(await app.timesLearned('custard')).toBe(1);
    expect(await app.history.count()).toBe(1);
  });

  test('nothing is kept while learning is paused', async () => {
    const app = await startTalking();
    await app.library.saveSettings('typing', { learningPaused: true });
    app.type('more custard');
    await app.speak();
    expect(app.said()).toEqual(['More custard']);
    expect(await app.timesLearned('custard')).toBe(0);
    expect(await app.history.count()).toBe(0);
  });

  test('an empty message is not met with silence', async () => {
    const app = await startTalking();
    await app.speak();
    expect(app.said()).toEqual([]);
    expect(app.notices.store.getState().latest?.text).toBe('Type a message first');
  });

  test('with no voice the message is shown large, learned and not cleared', async () => {
    const app = await startTalking();
    await app.library.saveSettings('typing', { clearAfterSpeaking: true });
    app.device.sound.setVoices([]);
    await app.clock.advance(10_000);
    app.type('more custard');
    await app.speak();
    await app.clock.advance(10_000);
    for (const question of app.dialogs.store.getState().open) question.answer(null);
    await app.clock.advance(0);
    expect(app.talk.large.getState()).toEqual({ text: 'More custard', lang: 'en' });
    expect(app.text()).toBe('More custard');
    expect(await app.timesLearned('custard')).toBe(1);
  });

  test('saying something else leaves the draft and learning alone', async () => {
    const app = await startTalking();
    app.type('half a');
    void app.talk.say({ text: 'More custard', lang: 'en' });
    await app.clock.advance(1000);
    expect([app.said(), app.text(), await app.timesLearned('custard')]).toEqual([
      ['More custard'],
      'Half a',
      0,
    ]);
  });
});

describe('after Speak', () => {
  async function spoken() {
    const app = await startTalking();
    app.type('i want tea');
    await app.speak();
    return app;
  }

  test('a letter starts the next message, and one Undo brings the last one back', async () => {
    const app = await spoken();
    expect(app.text()).toBe('I want tea');
    app.type('n');
    expect(app.text()).toBe('N');
    app.writer.edit({ type: 'undo' });
    app.type('s');
    expect(app.text()).toBe('I want teas');
  });

  test.each([
    [' now', 'I want tea now'],
    [', now', 'I want tea, now'],
  ])('"%s" goes on with the message', async (more, whole) => {
    const app = await spoken();
    app.type(more);
    expect(app.text()).toBe(whole);
  });

  test('a stopped message is still being written, and is not cleared', async () => {
    const app = await startTalking();
    await app.library.saveSettings('typing', { clearAfterSpeaking: true });
    app.type('i want te');
    const speaking = app.talk.speak();
    app.speech.stop();
    await speaking;
    app.type('a');
    expect(app.text()).toBe('I want tea');
  });

  test('clearing after speaking can be undone, and spares what was typed meanwhile', async () => {
    const app = await startTalking();
    await app.library.saveSettings('typing', { clearAfterSpeaking: true });
    app.type('hello');
    await app.speak();
    expect(app.text()).toBe('');
    app.writer.edit({ type: 'undo' });
    expect(app.text()).toBe('Hello');

    const speaking = app.speak();
    app.type('next');
    await speaking;
    expect(app.text()).toBe('Next');
  });
});

describe('the draft', () => {
  test('survives a restart with its caret and its Undo', async () => {
    const app = await startTalking();
    app.type('hello');
    app.writer.edit({ type: 'clear' });
    app.type('bye');
    app.writer.edit({ type: 'moveTo', position: 1 });
    await app.close();

    const again = await startTalking(app);
    expect(again.writer.store.getState().message).toMatchObject({ text: 'Bye', caret: 1 });
    for (let step = 0; step < 4; step++) again.writer.edit({ type: 'undo' });
    expect(again.text()).toBe('Hello');
  });

  test('takes an inserted text as one step of Undo', async () => {
    const app = await startTalking();
    app.type('well');
    app.talk.insert('A cup of tea, please');
    expect(app.text()).toBe('Well A cup of tea, please ');
    app.writer.edit({ type: 'undo' });
    expect(app.text()).toBe('Well');
  });

  test('refuses a pasted book, says so and stays as it was', async () => {
    const app = await startTalking();
    app.type('keep');
    app.talk.insert('word '.repeat(200_000));
    expect(app.text()).toBe('Keep');
    expect(app.notices.store.getState().latest?.text).toMatch(/too much text/);
  });
});

test.each([
  ['word', "i don't know. why not? cust", ['I', "don't", 'know', 'Why', 'not']],
  ['sentence', "i don't know. why not?! cust", ["I don't know.", 'Why not?']],
] as const)('speaking each %s as it is typed teaches nothing', async (speakAsTyped, typed, heard) => {
  const app = await startTalking();
  await app.library.saveSettings('typing', { speakAsTyped });
  app.type(typed);
  app.writer.edit({ type: 'deleteWord' });
  app.writer.edit({ type: 'undo' });
  await app.clock.advance(10_000);
  expect(app.said()).toEqual(heard);
  expect(await app.timesLearned('know')).toBe(0);
  expect(await app.history.count()).toBe(0);
});

test('once history is cleared, Undo brings back no earlier message, even after a restart', async () => {
  const app = await startTalking();
  app.type('a private matter');
  await app.speak();
  app.type('tea');
  await app.history.clear();
  await app.close();

  const { writer, text } = await startTalking(app);
  expect(text()).toBe('Tea');
  expect(JSON.stringify(writer.store.getState().message)).not.toContain('private');
  writer.edit({ type: 'undo' });
  expect(text()).toBe('Tea');
});
