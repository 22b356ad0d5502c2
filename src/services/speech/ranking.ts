import type { DeviceVoice } from '@/device/sound/types';
import { isCantonese, languageOfLocale, regionOfLocale } from '@/lib/locales';

import type { Voice } from './types';

/** Apple's joke and robot voices, which must be nobody's by accident. Their names are translated; their ids are not. */
const ROBOT_ID = /\.eloquence\.|\.speech\.synthesis\.voice\./;
/** Chrome on a Mac gives only the names. */
const ROBOT_NAME =
  /^(Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Eddy|Flo|Fred|Good News|Grandma|Grandpa|Jacques|Jester|Junior|Kathy|Organ|Ralph|Reed|Rocko|Sandy|Shelley|Superstar|Trinoids|Whisper|Wobble|Zarvox)\b/;

/** A voice that its user banked on an Apple device. */
export const isPersonalVoice = ({ id }: { id: string }) => id.includes('.personalvoice.');

/** Every voice of the device, once, best first. */
export function rankVoices(voices: readonly DeviceVoice[], deviceLocales: readonly string[]): Voice[] {
  const regions = deviceLocales.map(regionOfLocale).filter(Boolean);
  const speaksCantonese = deviceLocales.some(isCantonese);
  // Each of these outweighs all that follow it.
  const merit = (voice: DeviceVoice) =>
    [
      !voice.network,
      isPersonalVoice(voice),
      !voice.otherEngine,
      !ROBOT_ID.test(voice.id) && !ROBOT_NAME.test(voice.name),
      regions.includes(regionOfLocale(voice.locale)),
      voice.id.includes('.premium.'),
      voice.id.includes('.enhanced.'),
      voice.favoured,
    ].reduce((sum, has) => 2 * sum + Number(has), 0);

  return [...new Map(voices.map((voice) => [voice.id, { ...voice, merit: merit(voice) }])).values()]
    .sort((a, b) => b.merit - a.merit)
    .map(({ id, name, locale, network, otherEngine }) => ({
      id,
      name: otherEngine ? `${name} (${otherEngine})` : name,
      locale,
      // It reads Chinese, but a speaker of Mandarin would not understand it.
      lang: isCantonese(locale) && !speaksCantonese ? null : languageOfLocale(locale),
      source: network ? 'network' : 'device',
    }));
}
