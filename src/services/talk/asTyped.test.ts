import { expect, test } from 'vitest';

import { startTalking } from '@test/talk';

test.each([
  ['sentence', 'en', 'give me 2.5 ml. it is 7. ok', ['Give me 2.5 ml.', 'It is 7.']],
  ['sentence', 'en', 'at 7 a.m. please?! no', ['At 7 a.m. please?']],
  ['sentence', 'de', 'am 3. Mai evtl. nicht.', ['Am 3. Mai evtl. nicht.']],
  ['sentence', 'en', 'mail jo.bloggs@example.org now.', ['Mail jo.bloggs@example.org now.']],
  ['sentence', 'en', 'try www.bbc.co.uk/news?id=3 first.', ['Try www.bbc.co.uk/news?id=3 first.']],
  ['sentence', 'en', 'thanks Jo. ask zoltek. ', ['Thanks Jo.', 'Ask zoltek.']],
  ['sentence', 'sv', 'mejla anna.lind@exempel.se nu.', ['Mejla anna.lind@exempel.se nu.']],
  ['word', 'en', 'mail john.smith@example.org ', ['Mail', 'john.smith@example.org']],
  ['sentence', 'fr', 'ça va? oui', ['Ça va\u00a0?']],
  ['sentence', 'zh', 'nihao.', ['你好。']],
  ['word', 'en', 'take .5, 2.5 or -1,000 at 10:30 ', ['Take', '.5', '2.5', 'or', '-1,000', 'at', '10:30']],
  ['word', 'en', '"yes," i said. $5 ', ['Yes', 'I', 'said', '$5']],
  ['word', 'zh', 'nihao wo', ['你好']],
])('each %s is said once and whole, in %s: %s', async (speakAsTyped, lang, typed, heard) => {
  const app = await startTalking({ langs: [lang] });
  await app.library.saveSettings('typing', { speakAsTyped });
  app.type(typed);
  await app.clock.advance(20_000);
  expect(app.said()).toEqual(heard);
});

test('a mark after a chip does not say its word again', async () => {
  const app = await startTalking();
  await app.library.saveSettings('typing', { speakAsTyped: 'word' });
  app.writer.edit({ type: 'chip', text: 'take' });
  app.type('.5 ');
  app.writer.edit({ type: 'chip', text: 'I' });
  app.type(',so ');
  await app.clock.advance(20_000);
  expect(app.said()).toEqual(['Take', '.5', 'I', 'so']);
});
