import pLimit from 'p-limit';

import callSound from '@assets/sounds/call.wav';
import leave from '@assets/sounds/leave.wav';
import pause from '@assets/sounds/pause.wav';
import wrap from '@assets/sounds/wrap.wav';

import { clipOf } from '@/device/sound/types';
import { stringsIn } from '@/i18n';
import { LANGUAGES } from '@/lib/languages';
import { living, type Library } from '@/services/library';
import type { LanguageTag } from '@/types/enums';

import { createChannel } from './channel';
import { rateOf } from './languagePair';
import { createLoudness } from './loudness';
import { createMessageSpeaker } from './messages';
import { createOutput, type Manner } from './output';
import { passagesOf } from './passages';
import type {
  SpeechOutcome,
  Passage,
  PreviewSettings,
  Recording,
  Sounding,
  SpeakOptions,
  Tone,
  Voice,
} from './types';
import type { VoiceFallbackDeps } from './voiceFallbacks';
import type { VoiceListDeps } from './voiceList';
import { createVoices } from './voices';

type SpeechDeps = VoiceListDeps & Omit<VoiceFallbackDeps, 'voices'> & { library: Library };

const TONES: Record<Tone, number> = { wrap, leave, pause };

/** A large voice can take seconds to load for its first sentence. */
const ALOUD: Manner = { rate: 1, volume: 1, patienceMs: 4000 };
/** The scan waits for each cue, so a broken engine must not hold it for long. */
const CUE_PATIENCE_MS = 1000;

const cueManner = ({ previewRate, previewVolume }: PreviewSettings): Manner => ({
  rate: previewRate,
  volume: previewVolume,
  patienceMs: CUE_PATIENCE_MS,
});

const soundingOf = ({ tag, asTyped, urgent }: SpeakOptions): Sounding => ({
  kind: urgent ? 'call' : asTyped ? 'typed' : 'message',
  tag: tag ?? null,
});

/** The one way to make sound. */
export function createSpeech(deps: SpeechDeps) {
  const { clock, sound, server, library, i18n, notices } = deps;
  const voices = createVoices(deps);
  const channel = createChannel(sound);
  const output = createOutput(clock, sound, server);
  const loudness = createLoudness(deps);
  const deliver = createMessageSpeaker({ ...deps, voices, channel, output, manner });
  /** Typed words waiting to be said. Replacing the queue drops them. */
  let typed = pLimit(1);

  const volumeOf = ({ kind }: Sounding) => (kind === 'call' ? ALOUD.volume : loudness.volume());

  function manner(lang: LanguageTag, sounding: Sounding): Manner {
    const profile = library.settings('profile');
    return { ...ALOUD, rate: rateOf(profile, lang), pitch: profile.speechPitch, volume: volumeOf(sounding) };
  }

  function prepare(message: Passage) {
    const { primaryLang, secondaryLang } = library.settings('profile');
    const pronunciations = living(library.store.getState().substitution).filter(
      ({ use }) => use === 'pronunciation',
    );
    return passagesOf(message, message.lang === primaryLang ? secondaryLang : primaryLang, pronunciations);
  }

  function speak(text: string, lang: LanguageTag, options: SpeakOptions = {}): Promise<SpeechOutcome> {
    const say = () => deliver(prepare({ text, lang, stretches: options.stretches }), soundingOf(options));
    if (!options.asTyped) {
      typed = pLimit(1);
      return say();
    }
    const queue = typed;
    return queue(async () => {
      await channel.quiet();
      return queue === typed ? say() : 'stopped';
    });
  }

  const tellUnplayed = () =>
    notices.problem(i18n.t(sound.blocked.getState() ? 'speech.needsPress' : 'speech.cannotPlay'));

  /** Plays a recording, or speaks its text if it cannot be played. */
  async function play(
    { source, text, lang, stretches, onMissing }: Recording,
    options: SpeakOptions = {},
  ): Promise<SpeechOutcome> {
    typed = pLimit(1);
    const sounding = soundingOf(options);
    const ending = await channel.run(sounding, async (signal) => {
      const found = source instanceof Promise ? await source.catch(() => null) : source;
      if (signal.aborted) return 'stopped';
      return found === null
        ? 'missing'
        : output.play(clipOf(found), { ...ALOUD, volume: volumeOf(sounding) }, signal);
    });
    if (ending === 'ended') return 'spoken';
    if (ending === 'stopped') return ending;
    if (ending === 'missing' && onMissing) onMissing();
    else tellUnplayed();
    return text.trim() === '' ? 'unspoken' : speak(text, lang, { ...options, stretches });
  }

  /** Cues and tones are for the user alone, and give way to whatever others are listening to. */
  async function privately(job: (signal: AbortSignal) => Promise<unknown>) {
    if (!channel.isSounding()) await channel.run(null, job);
  }

  function stop() {
    typed = pLimit(1);
    channel.stop();
  }

  // Speech does not depend on it, and the watchdog reports any silence that follows.
  const restoreAudioMode = () => sound.restoreAudioMode().catch(() => undefined);
  void restoreAudioMode();

  return {
    store: channel.store,
    waiting: output.waiting,
    voices,
    loudness,
    speak,
    play,
    stop,
    /** Call after recording or showing a video, which both change how iOS routes sound. */
    restoreAudioMode,

    /** Resolves when the cue has ended, been replaced or been given up on. */
    cue: (text: string, lang: LanguageTag, preview: PreviewSettings, stretches?: Passage['stretches']) =>
      privately(async (signal) => {
        for (const passage of prepare({ text, lang, stretches })) {
          const voice = voices.cueVoiceFor(passage.lang, preview.previewVoiceId);
          if (voice && (await output.say(passage.text, voice, cueManner(preview), signal)) !== 'ended')
            return;
        }
      }),
    tone: (tone: Tone, preview: PreviewSettings) =>
      privately((signal) => output.play({ asset: TONES[tone] }, { ...cueManner(preview), rate: 1 }, signal)),
    stopCue() {
      if (!channel.isSounding()) channel.stop();
    },

    async call() {
      typed = pLimit(1);
      const ending = await channel.run({ kind: 'call', tag: null }, (signal) =>
        output.play({ asset: callSound }, ALOUD, signal),
      );
      if (ending === 'failed') tellUnplayed();
    },

    /** Lets a voice say a sentence of ours, or else its language's name. Its id is the tag of what is sounding. */
    async sample(voice: Voice, lang: LanguageTag) {
      const text = await stringsIn(i18n, lang).then(
        (t) => t('speech.sample'),
        () => LANGUAGES[lang].ownName,
      );
      return deliver([{ text, lang }], { kind: 'sample', tag: voice.id }, { [lang]: voice });
    },

    close() {
      stop();
      voices.close();
    },
  };
}

export type Speech = ReturnType<typeof createSpeech>;
