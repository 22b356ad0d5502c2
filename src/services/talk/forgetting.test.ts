import { describe, expect, test } from 'vitest';

import { startTalking } from '@test/talk';

const SECRET = 'My code is zebrafish';

async function say(app, text) {
  app.type(text);
  await app.speak();
}

/** Every table as text, once the writes that wait have been made. */
async function stored({ db }) {
  await db.write(async () => undefined);
  const tables = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.getAllAsync(`SELECT * FROM ${name}`, []))),
  );
}

/** What the message bar shows now and after each Undo. */
const undoing = (app) =>
  Array.from({ length: 60 }, () => [app.text(), app.writer.edit({ type: 'undo' })][0]).join('\n');

const restart = (app) => app.close().then(() => startTalking(app));
const listed = async (app) => (await app.history.list()).map(({ text }) => text);

describe('deleting from History', () => {
  test('takes every copy and all that they taught, even through a repeat that taught nothing', async () => {
    const app = await startTalking();
    await say(app, SECRET);
    await say(app, SECRET);
    await say(app, 'Hello');
    void app.talk.say({ text: SECRET, lang: 'en' });
    await app.clock.advance(2000);
    const [repeat] = await app.history.list();
    expect([repeat.text, repeat.taught, await app.history.hasTaught(repeat)]).toEqual([SECRET, false, true]);

    await app.history.remove(repeat, { forget: true });
    expect(await listed(app)).toEqual(['Hello']);
    expect(await stored(app)).not.toContain('zebra');
    expect(app.text()).toBe('Hello');
    expect(undoing(app)).not.toContain('My');
  });

  test.each([
    ['Delete', async (app) => app.history.remove((await app.history.list())[0], { forget: true })],
    ['Clear all', (app) => app.history.clear({ forget: true })],
  ])('%s takes the text from the message bar, Undo and Hold', async (_, remove) => {
    const app = await startTalking();
    await say(app, SECRET);
    app.talk.held.hold();
    await say(app, SECRET);
    await remove(app);
    expect(await stored(app)).not.toContain('zebra');
    expect([undoing(app).trim(), app.talk.held.store.getState()]).toEqual(['', []]);
  });

  test('leaves words that have not been said, and a message that differs by an accent', async () => {
    const app = await startTalking({ langs: ['sv'] });
    await say(app, 'Får');
    await say(app, 'Far');
    app.type('Far kommer');
    await app.history.remove((await app.history.list())[0]);
    expect(await listed(app)).toEqual(['Får']);
    await app.history.clear();
    expect(app.text()).toBe('Far kommer');
  });
});

describe('while history is paused', () => {
  const pause = (app, learningPaused, others = {}) =>
    app.library.saveSettings('typing', { learningPaused, ...others });

  test.each([
    ['left on show', () => undefined],
    ['cleared', (app) => app.writer.edit({ type: 'clear' })],
    ['added to', (app) => app.type(' really')],
    ['followed by a message that is held', (app) => [app.type('Next'), app.talk.held.hold()]],
    ['put on hold', (app) => app.talk.held.hold()],
    [
      'resumed after the pause has ended',
      async (app) => {
        app.talk.held.hold();
        await pause(app, false);
        app.talk.held.resume(app.talk.held.store.getState()[0]);
        expect(app.text()).toBe(SECRET);
      },
    ],
    ['brought back by Undo', (app) => [app.type('N'), app.writer.edit({ type: 'undo' })]],
    ['replaced after the pause has ended', (app) => pause(app, false).then(() => app.type('Next'))],
  ])('a spoken message is not stored when it is %s', async (_, then) => {
    const app = await startTalking();
    await pause(app, true);
    await say(app, SECRET);
    await then(app);
    expect(await stored(app)).not.toContain('zebra');
    expect(undoing(await restart(app))).not.toContain('My');
  });

  test('nor is one that was spoken as it was typed', async () => {
    const app = await startTalking();
    await pause(app, true, { speakAsTyped: 'word' });
    app.type(SECRET);
    expect(await stored(app)).not.toContain('zebra');
  });

  test('a message that has not been said yet survives a restart', async () => {
    const app = await startTalking();
    await pause(app, true);
    await say(app, SECRET);
    app.type('Still writing');
    expect((await restart(app)).text()).toBe('Still writing');
  });
});

test('a forgotten name that is said again under the pause stays forgotten', async () => {
  let app = await startTalking();
  await say(app, 'Please call Zorblat');
  app = await restart(app);
  app.type('zo');
  expect(app.chips()).toContain('Zorblat');
  await app.prediction.forget('Zorblat', 'en');
  await app.library.saveSettings('typing', { learningPaused: true });
  await say(app, 'rblat again');
  app.type('zo');
  expect(app.chips()).not.toContain('Zorblat');
});
