import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTalking } from '@test/talk';

const waiting = (app) => app.talk.held.store.getState().map(({ message }) => message.text);
const resume = (app) => app.talk.held.resume(app.talk.held.store.getState()[0]);

test('a held message comes back after an answer and a restart, with its caret and its Undo', async () => {
  const first = await startTalking();
  first.type('when we get there');
  first.writer.edit({ type: 'moveTo', position: 8 });
  first.talk.held.hold();
  first.talk.held.hold();
  first.type('no thanks');
  await first.speak();
  await first.close();

  const app = await startTalking(first);
  resume(app);
  app.type('x');
  expect([app.text(), waiting(app)]).toEqual(['When we xget there', []]);
  app.writer.edit({ type: 'undo' });
  app.writer.edit({ type: 'undo' });
  expect(app.text()).toBe('When we get ther');
});

test('resuming holds an unsaid message, and reaches each in turn', async () => {
  const app = await startTalking();
  for (const text of ['one', 'two']) {
    app.type(text);
    app.talk.held.hold();
  }
  app.type('three');
  expect([1, 2, 3].map(() => (resume(app), app.text()))).toEqual(['Two', 'One', 'Three']);
});

test('it brings back its keyboard, with input that was unfinished', async () => {
  const app = await startTalking({ langs: ['zh', 'en'] });
  app.type('nih');
  app.talk.held.hold();
  app.languages.toggle();
  resume(app);
  expect(app.languages.store.getState().active).toBe('zh');
  app.type('ao');
  expect(app.chips()[0]).toBe('你好');
});

test('Clear after speaking spares a message that was resumed while the answer sounded', async () => {
  const app = await startTalking();
  await app.library.saveSettings('typing', { clearAfterSpeaking: true });
  app.type('as I was saying');
  app.talk.held.hold();
  app.type('yes');
  void app.talk.speak();
  resume(app);
  await app.clock.advance(2000);
  expect(app.text()).toBe('As I was saying');
});

test('no run of writing, holding and resuming loses a message', async () => {
  const app = await startTalking();
  let written = 0;
  fc.assert(
    fc.property(fc.array(fc.constantFrom('write', 'hold', 'resume')), (steps) => {
      for (const step of steps) {
        if (step === 'write') app.talk.insert(`w${written++}`);
        else if (step === 'hold') app.talk.held.hold();
        else resume(app);
      }
      expect([app.text(), ...waiting(app)].join(' ').match(/w\d+/g) ?? []).toHaveLength(written);
    }),
    { numRuns: 30 },
  );
});
