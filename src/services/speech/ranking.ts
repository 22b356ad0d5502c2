import type { DeviceVoice } from '@/device/sound/types';
import { languageOfLocale, regionOfLocale } from '@/lib/locales';

import type { Voice } from './types';

/** Apple's joke and robot voices. They come first in the alphabet, and must be nobody's by accident. */
const NOVELTY =
  /^(Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Eddy|Flo|Fred|Good News|Grandma|Grandpa|Jester|Junior|Kathy|Organ|Ralph|Reed|Rocko|Sandy|Shelley|Superstar|Trinoids|Whisper|Wobble|Zarvox)\b/;

/** Every voice of the device, once, best first: offline, natural, with the user's own accent, favoured. */
export function rankVoices(voices: readonly DeviceVoice[], deviceLocales: readonly string[]): Voice[] {
  const regions = deviceLocales.map(regionOfLocale).filter(Boolean);
  const merit = ({ name, locale, network, favoured }: DeviceVoice) =>
    (network ? 0 : 8) +
    (NOVELTY.test(name) ? 0 : 4) +
    (regions.includes(regionOfLocale(locale)) ? 2 : 0) +
    (favoured ? 1 : 0);

  return [...new Map(voices.map((voice) => [voice.id, { ...voice, merit: merit(voice) }])).values()]
    .sort((a, b) => b.merit - a.merit)
    .map(({ id, name, locale, network }) => ({
      id,
      name,
      locale,
      lang: languageOfLocale(locale),
      source: network ? 'network' : 'device',
    }));
}
