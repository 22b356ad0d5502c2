import { describe, expect, it } from 'vitest';

import { passageOf } from '@/lib/text';
import { createBarEdits } from '@/services/shortcuts';
import { DEFAULT_SETTINGS } from '@/types/records';
import { fakeClock, settle } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { deviceVoice } from '@test/fakes/sound';
import { startRuntime } from '@test/runtime';

async function start(voices?, profile = {}) {
  const clock = fakeClock();
  const device = fakeDevice(clock);
  if (voices) device.sound.setVoices(voices);
  const app = await startRuntime({ clock, device });
  await app.library.saveSettings('profile', profile);
  return {
    ...app,
    sound: device.sound,
    heard: () => device.sound.said.map(({ text, voice }) => `${voice.id}: ${text}`),
    notice: () => app.notices.store.getState().latest?.text,
    question: () => app.dialogs.store.getState().open[0],
  };
}

const anna = deviceVoice('Anna', 'en-GB');
const ben = deviceVoice('Ben', 'en-US');
const cloud = deviceVoice('Cloud', 'en-GB', { network: true, favoured: true });

describe('speaking', () => {
  it('calls the engine within the tap, and shows what is sounding until it ends', async () => {
    const { speech, sound, clock } = await start(undefined, { speechRate: 1.5 });
    const outcome = speech.speak('Hej', 'sv', { tag: 'tile' });
    expect(sound.said).toMatchObject([{ text: 'Hej', voice: { id: 'sv-voice' }, rate: 1.5, volume: 1 }]);
    expect(speech.store.getState().sounding).toEqual({ kind: 'message', tag: 'tile' });
    await clock.advance(500);
    expect(await outcome).toBe('spoken');
    expect(speech.store.getState().sounding).toBeNull();
  });

  it('sets the audio mode before the first message', async () => {
    expect((await start()).sound.audioModeRestored).toBe(1);
  });

  it('says a long text whole, and Stop drops the rest', async () => {
    const { speech, sound, clock } = await start();
    const text = 'This is one sentence of a long letter. '.repeat(200).trim();
    const whole = speech.speak(text, 'en');
    await clock.advance(60_000);
    expect(await whole).toBe('spoken');
    expect(
      sound.said
        .splice(0)
        .map((part) => part.text)
        .join(' '),
    ).toBe(text);

    const cut = speech.speak(text, 'en');
    speech.stop();
    await clock.advance(60_000);
    expect(await cut).toBe('stopped');
    expect(sound.said).toHaveLength(1);
  });

  it('lets a new message take over from the last', async () => {
    const { speech } = await start();
    const first = speech.speak('One', 'en', { tag: 'one' });
    void speech.speak('Two', 'en', { tag: 'two' });
    expect(await first).toBe('stopped');
    expect(speech.store.getState().sounding.tag).toBe('two');
  });

  it('says typed words in turn, and drops those still waiting when the message is spoken', async () => {
    const { speech, sound, clock } = await start();
    for (const word of ['I', 'want', 'tea']) void speech.speak(word, 'en', { asTyped: true });
    await clock.advance(600);
    void speech.speak('I want tea', 'en');
    await clock.advance(5000);
    expect(sound.said.map(({ text, at }) => [text, at])).toEqual([
      ['I', 0],
      ['want', 500],
      ['I want tea', 600],
    ]);
  });

  it.each([
    ['a recording', (speech) => speech.play({ source: 'blob:tea', text: 'I want tea', lang: 'en' })],
    ['a call', (speech) => speech.call()],
  ])('says no leftover typed words after %s', async (_, cutIn) => {
    const { speech, sound, clock } = await start();
    for (const word of ['I', 'want', 'tea']) void speech.speak(word, 'en', { asTyped: true });
    await clock.advance(100);
    void cutIn(speech);
    await clock.advance(20_000);
    expect(sound.said.map(({ text }) => text)).toEqual(['I']);
  });

  it('gives a run in the other script to the other voice', async () => {
    const { speech, heard, clock } = await start(undefined, { secondaryLang: 'ar' });
    void speech.speak('أريد Peter Smith الآن', 'ar');
    await clock.advance(2000);
    expect(heard()).toEqual(['ar-voice: أريد', 'en-voice: Peter Smith', 'ar-voice: الآن']);
  });

  it('says the rest, and reports it, when such a run has no voice', async () => {
    const { speech, heard, clock, question } = await start([anna], { secondaryLang: 'ur' });
    const outcome = speech.speak('Call امی now', 'en');
    await clock.advance(2000);
    expect(heard()).toEqual(['Anna: Call', 'Anna: now']);
    question().answer(null);
    expect(await outcome).toBe('unspoken');
  });
});

describe('two languages in a message', () => {
  const speakMixed = (speech, ...parts) => {
    const { text, lang, stretches } = passageOf(parts.map(([lang, text]) => ({ lang, text })));
    return speech.speak(text, lang, { stretches });
  };

  it('gives each its own rate', async () => {
    const profile = { secondaryLang: 'sv', speechRate: 1.3, languageRates: { sv: 0.8 } };
    const { speech, sound, clock } = await start(undefined, profile);
    void speakMixed(speech, ['sv', 'Jag vill titta på '], ['en', 'The Crown']);
    await clock.advance(1000);
    expect(sound.said.map(({ rate }) => rate)).toEqual([0.8, 1.3]);
  });

  it('says words that have no voice with one that reads their script', async () => {
    const { speech, heard, clock, notice } = await start([anna, deviceVoice('Majed', 'ar')]);
    const outcome = speakMixed(speech, ['so', 'Hooyo '], ['en', 'and '], ['ur', 'امی']);
    await clock.advance(2000);
    expect([await outcome, ...heard()]).toEqual(['spoken', 'Anna: Hooyo', 'Anna: and', 'Majed: امی']);
    expect(notice()).toContain('Majed is saying those words');
  });
});

describe('tone', () => {
  it('sets the pitch and volume of messages, and leaves cues alone', async () => {
    const { speech, sound, clock } = await start(undefined, { speechPitch: 0.8, speechVolume: 0.5 });
    await Promise.all([speech.speak('Hello', 'en'), clock.advance(500)]);
    void speech.cue('a', 'en', DEFAULT_SETTINGS.access);
    expect(sound.said).toMatchObject([
      { pitch: 0.8, volume: 0.5 },
      { pitch: 1, volume: 0.6 },
    ]);
  });

  it.each([
    [1, [0.3, 1, 0.3]],
    [0.5, [0.15, 1, 0.5]],
  ])('steps through the levels from a volume of %s', async (speechVolume, volumes) => {
    const { speech, sound } = await start(undefined, { speechVolume });
    for (const volume of volumes) {
      speech.loudness.next();
      void speech.speak('Hello', 'en');
      void speech.play({ source: 'clip', text: 'Tea', lang: 'en' });
      void speech.call();
      expect([sound.said.at(-1), ...sound.played.slice(-2)]).toMatchObject([
        { volume },
        { volume },
        { volume: 1 },
      ]);
    }
  });

  it('stays quiet through a restart, but not once the shortcut has left the bar', async () => {
    const { speech: before, library: records, clock, device } = await start();
    await createBarEdits(records).turn('loudness', true);
    before.loudness.next();
    await settle();
    const { speech, library } = await startRuntime({ clock, device });
    expect(speech.loudness.volume()).toBe(0.3);
    await createBarEdits(library).turn('loudness', false);
    expect(speech.loudness.volume()).toBe(1);
  });
});

describe('voices', () => {
  it('ranks Apple’s voices by their ids', async () => {
    const best = [
      'com.apple.speech.personalvoice.2EC375A4',
      'com.apple.voice.premium.fr-FR.Audrey',
      'com.apple.voice.enhanced.fr-FR.Thomas',
      'com.apple.voice.compact.fr-FR.Thomas',
    ];
    const robots = ['com.apple.eloquence.fr-FR.Jacques', 'com.apple.speech.synthesis.voice.Bubbles'];
    const { speech } = await start([...robots, ...[...best].reverse()].map((id) => deviceVoice(id, 'fr-FR')));
    expect(speech.voices.store.getState().voices.map(({ id }) => id)).toEqual([...best, ...robots]);
  });

  it.each([
    ['zh-HK', 'Sinji'],
    ['zh-CN', 'Tingting'],
  ])('reads Chinese on a %s device with %s', async (locale, name) => {
    const clock = fakeClock();
    const device = { ...fakeDevice(clock), locales: () => [locale] };
    device.sound.setVoices([deviceVoice('Sinji', 'zh-HK'), deviceVoice('Tingting', 'zh-CN')]);
    expect((await startRuntime({ clock, device })).speech.voices.voiceFor('zh').name).toBe(name);
  });

  it.each([true, false])(
    'keeps the saved choice when voices come 2 s late (announced: %s)',
    async (announce) => {
      const { speech: before, device, clock, sound, heard } = await start([anna, ben]);
      await before.voices.choose('en', 'Ben');
      sound.setVoices([]);
      const { speech, notices } = await startRuntime({ clock, device });
      const outcome = speech.speak('Hello', 'en');
      await clock.advance(2000);
      sound.setVoices([anna, ben], { announce });
      await clock.advance(1000);
      expect(await outcome).toBe('spoken');
      expect(heard()).toEqual(['Ben: Hello']);
      expect(notices.store.getState().latest).toBeNull();
    },
  );

  it('speaks with another voice, and says so, when the saved one has gone', async () => {
    const { speech, sound, heard, notice, library } = await start([anna, ben, cloud]);
    await speech.voices.choose('en', 'Ben');
    sound.setVoices([cloud, anna]);
    await settle();
    void speech.speak('Hello', 'en');
    expect(heard()).toEqual(['Anna: Hello']);
    expect(notice()).toBe('Your voice is not available, so Anna is speaking.');
    expect(library.settings('profile').primaryVoiceId).toBe('Ben');
    sound.setVoices([anna, ben]);
    await settle();
    expect(speech.voices.voiceFor('en').id).toBe('Ben');
  });

  it('takes the synced voice only as a preference', async () => {
    const { speech, library, notice } = await start([anna, ben], { primaryVoiceId: 'on-another-device' });
    void speech.speak('Hello', 'en');
    expect([speech.voices.voiceFor('en').id, notice()]).toEqual(['Anna', undefined]);
    await library.saveSettings('profile', { primaryVoiceId: 'Ben' });
    expect(speech.voices.voiceFor('en').id).toBe('Ben');
    await speech.voices.choose('en', 'Anna');
    await library.saveSettings('profile', { primaryVoiceId: 'Ben' });
    expect(speech.voices.voiceFor('en').id).toBe('Anna');
  });

  it('does not fall back to an online voice that another device chose', async () => {
    const { speech, sound, library } = await start([anna, ben, cloud]);
    await speech.voices.choose('en', 'Ben');
    await library.saveSettings('profile', { primaryVoiceId: 'Cloud' });
    sound.setVoices([anna, cloud]);
    await settle();
    expect(speech.voices.voiceFor('en').id).toBe('Anna');
  });

  it('advises once, and then only mentions it, when a language has no voice', async () => {
    const { speech, clock, heard, question, notice } = await start([]);
    const outcome = speech.speak('Hello', 'en');
    await clock.advance(3000);
    expect(question()).toMatchObject({
      title: 'No voice for English on this device',
      body: expect.stringContaining('settings'),
    });
    expect(speech.store.getState().sounding).toBeNull();
    question().answer(null);
    expect(await outcome).toBe('unspoken');
    expect(await speech.speak('Again', 'en')).toBe('unspoken');
    expect([question(), notice(), heard()]).toEqual([undefined, 'No voice for English on this device', []]);
  });

  it('sends nothing to a network voice until it is chosen', async () => {
    const { speech, heard, question } = await start([cloud]);
    await speech.cue('a', 'en', DEFAULT_SETTINGS.access);
    void speech.speak('Private', 'en');
    await settle();
    expect(heard()).toEqual([]);
    expect(question().body).toContain('text is sent');
    question().answer('yes');
    await settle();
    speech.stop();
    await speech.cue('b', 'en', DEFAULT_SETTINGS.access);
    expect(heard()).toEqual(['Cloud: Private']);
  });
});

describe('an engine that misbehaves', () => {
  it('is not blamed when it is the browser that wants a press', async () => {
    const { speech, sound, heard, notice } = await start([anna, ben]);
    sound.blocked.setState(true);
    expect([await speech.speak('Yes', 'en'), heard()]).toEqual(['unspoken', ['Anna: Yes']]);
    expect(notice()).toContain('until someone taps the screen');
    await speech.call();
    expect(notice()).toContain('until someone taps the screen');
  });

  it('is not made to repeat itself when it speaks but never calls back', async () => {
    const { speech, sound, clock, heard } = await start([anna, ben]);
    sound.behaviourOf = () => 'unreported';
    const outcome = speech.speak('Yes', 'en');
    await clock.advance(1000);
    expect(await outcome).toBe('spoken');
    expect(heard()).toEqual(['Anna: Yes']);
  });

  it.each(['dead', 'stuck', 'fails'])('gives way to another voice when one is %s', async (behaviour) => {
    const { speech, sound, clock, heard, notice } = await start([anna, ben]);
    sound.behaviourOf = ({ voice }) => (voice.id === 'Anna' ? behaviour : 'works');
    const outcome = speech.speak('Yes', 'en');
    await clock.advance(6000);
    expect(await outcome).toBe('spoken');
    expect(heard()).toEqual(['Anna: Yes', 'Ben: Yes']);
    expect(notice()).toContain('Ben');
  });

  it.each(['dead', 'stuck'])(
    'holds up neither Speak nor the scan when all of it is %s',
    async (behaviour) => {
      const { speech, sound, clock, notice } = await start([anna, ben]);
      sound.behaviourOf = () => behaviour;
      const outcome = speech.speak('Yes', 'en');
      await clock.advance(10_000);
      expect([await outcome, notice()]).toEqual(['unspoken', 'The voice did not respond']);
      const cue = speech.cue('a', 'en', DEFAULT_SETTINGS.access).then(() => 'over');
      await clock.advance(1500);
      expect(await cue).toBe('over');

      sound.behaviourOf = () => 'works';
      const next = speech.speak('Yes', 'en');
      await clock.advance(500);
      expect(await next).toBe('spoken');
    },
  );
});

describe('cues, tones and recordings', () => {
  it('cues in the preview voice for its own language only, and never queues', async () => {
    const { speech, sound, library } = await start([anna, ben, deviceVoice('Alva', 'sv_SE')]);
    await library.saveSettings('access', { previewVoiceId: 'Ben' });
    const first = speech.cue('a', 'en', library.settings('access'));
    void speech.cue('å', 'sv', library.settings('access'));
    await first;
    expect(sound.said).toMatchObject([
      { voice: { id: 'Ben' }, rate: 1.2, volume: 0.6, at: 0 },
      { voice: { id: 'Alva' }, at: 0 },
    ]);
    expect(speech.store.getState().sounding).toBeNull();
  });

  it('cues in another offline voice, rather than not at all, when a language has none', async () => {
    const { speech, clock, heard } = await start([anna]);
    void speech.cue('Haa', 'so', DEFAULT_SETTINGS.access);
    await clock.advance(1000);
    expect(heard()).toEqual(['Anna: Haa']);
  });

  it('keeps cues and tones off the message', async () => {
    const { speech, sound, clock, heard } = await start();
    const outcome = speech.speak('Listen', 'en');
    await speech.cue('a', 'en', DEFAULT_SETTINGS.access);
    await speech.tone('wrap', DEFAULT_SETTINGS.access);
    speech.stopCue();
    await clock.advance(500);
    expect([await outcome, heard(), sound.played]).toEqual(['spoken', ['en-voice: Listen'], []]);
  });

  it('plays a whole minute of recording in place of its text', async () => {
    const { speech, sound, clock } = await start();
    sound.durationMs = 60_000;
    const outcome = speech.play({ source: Promise.resolve('clip'), text: 'Tea', lang: 'en' });
    await clock.advance(59_000);
    expect(speech.store.getState().sounding).not.toBeNull();
    await clock.advance(1000);
    expect([await outcome, sound.played, sound.said]).toMatchObject(['spoken', [{ uri: 'clip' }], []]);
  });

  it.each(['clip', null])('speaks the text of a recording that will not play (%s)', async (source) => {
    const { speech, sound, heard, notice } = await start();
    sound.behaviourOf = (what) => ('uri' in what ? 'fails' : 'works');
    expect(await speech.play({ source, text: '', lang: 'en' })).toBe('unspoken');
    void speech.play({ source, text: 'Tea', lang: 'en' });
    await settle();
    expect([heard(), notice()]).toEqual([['en-voice: Tea'], 'The sound could not be played.']);
  });

  it('sounds the call at full volume with no voice and no connection', async () => {
    const { speech, sound, device } = await start([]);
    device.online.set(false);
    void speech.call();
    expect(sound.played).toMatchObject([{ asset: expect.stringContaining('call.wav'), volume: 1 }]);
  });
});
