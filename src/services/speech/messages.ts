import type { Sound } from '@/device/sound/types';
import type { LanguageTag } from '@/types/enums';

import type { Channel } from './channel';
import type { Manner, Output } from './output';
import type { SpeechOutcome, Passage, Sounding, Voice } from './types';
import { createVoiceFallbacks, type Obstacle, type VoiceFallbackDeps } from './voiceFallbacks';

interface MessageDeps extends VoiceFallbackDeps {
  channel: Channel;
  output: Output;
  sound: Sound;
  manner(lang: LanguageTag, sounding: Sounding): Manner;
}

/** Voices that speak this one message in place of the usual ones. */
type StandIns = Partial<Record<LanguageTag, Voice>>;

type Attempt = SpeechOutcome | (Obstacle & { rest: readonly Passage[] });

/** A conversation cannot wait longer for a server when an offline voice could say it. */
const SERVER_PATIENCE_MS = 6000;

/** Says passages aloud for others to hear, or makes sure that the user knows why not. */
export function createMessageSpeaker(deps: MessageDeps) {
  const { channel, output, sound, voices, online, manner } = deps;
  const fallbacks = createVoiceFallbacks(deps);
  const isOutOfReach = (voice: Voice) => voice.source !== 'device' && !online.get();

  function say({ text, lang }: Passage, voice: Voice, sounding: Sounding, signal: AbortSignal) {
    const serverPatienceMs = voices.bestOffline(lang) ? SERVER_PATIENCE_MS : undefined;
    return output.say(text, voice, { ...manner(lang, sounding), serverPatienceMs }, signal);
  }

  function obstacleTo(voice: Voice, lang: LanguageTag): Obstacle {
    if (isOutOfReach(voice)) return { kind: 'offline', lang };
    if (sound.blocked.getState()) return { kind: 'blocked', lang };
    if (voice.source === 'device') sound.reconnect?.();
    return { kind: 'failed', lang, voice };
  }

  async function attempt(
    passages: readonly Passage[],
    sounding: Sounding,
    standIns: StandIns,
    signal: AbortSignal,
  ): Promise<Attempt> {
    const voiceFor = (lang: LanguageTag) => standIns[lang] ?? voices.voiceFor(lang);
    // With the voices at hand nothing is awaited, so the engine is called within the tap.
    if (passages.some(({ lang }) => !voiceFor(lang))) await Promise.all([voices.listed, voices.refresh()]);
    if (signal.aborted) return 'stopped';

    const inMessage = [...new Set(passages.map(({ lang }) => lang))].flatMap((lang) => voiceFor(lang) ?? []);
    let voiceless: LanguageTag | undefined;
    for (const [index, { text, lang }] of passages.entries()) {
      const own = voiceFor(lang);
      // A whole message in the wrong voice would not be understood, so for that the user is offered a right one.
      const voice = own ?? (inMessage.length > 0 ? voices.borrowFor(lang, inMessage) : null);
      if (!voice) {
        // A name that no voice can read must not silence the rest of the message.
        voiceless ??= lang;
        continue;
      }
      if (!own) fallbacks.noteBorrowed(lang, voice);
      else if (!standIns[lang]) fallbacks.noteStandIn(lang, voice);
      const ending = isOutOfReach(voice) ? 'failed' : await say({ text, lang }, voice, sounding, signal);
      if (ending === 'stopped') return 'stopped';
      if (ending === 'failed') return { ...obstacleTo(voice, lang), rest: passages.slice(index) };
    }
    return voiceless ? { kind: 'noVoice', lang: voiceless, rest: passages } : 'spoken';
  }

  return async function deliver(
    passages: readonly Passage[],
    sounding: Sounding,
    standIns: StandIns = {},
  ): Promise<SpeechOutcome> {
    const result = await channel.run(sounding, (signal) => attempt(passages, sounding, standIns, signal));
    if (typeof result === 'string') return result;
    // The channel is free again by now, so the scan runs and a switch user can answer a dialog.
    const voice = standIns[result.lang]
      ? fallbacks.mention(result)
      : await fallbacks.overcome(result, sounding);
    return voice ? deliver(result.rest, sounding, { ...standIns, [result.lang]: voice }) : 'unspoken';
  };
}
