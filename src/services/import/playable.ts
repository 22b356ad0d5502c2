import pLimit from 'p-limit';

import type { Files } from '@/device/files/types';
import { isAudio, isUnplayableAudio, MAX_MEDIA_BYTES, mediaTypeOf, type MediaType } from '@/lib/mediaType';
import { encodeWav } from '@/lib/wav';

import type { AcceptAudio } from './unpackMedia';

/** The two containers that can hold many codecs, with those that every platform plays. */
const PLAYABLE_IN: Partial<Record<MediaType, readonly string[]>> = {
  'audio/wav': ['pcm-u8', 'pcm-s16', 'pcm-s24', 'pcm-s32', 'pcm-f32', 'ulaw', 'alaw'],
  'audio/mp4': ['aac'],
};
const DECODED_BY_BROWSERS = ['opus', 'vorbis', 'flac', 'mp3'];

/** A converted recording gets the best of these at which it fits. The last holds five minutes. */
const SAMPLE_RATES = [44_100, 22_050, 16_000];
const BYTES_PER_SAMPLE = 2;

/** Lets through what plays everywhere, and makes a WAV file of anything else that the platform can decode. */
export function playableWith(decodeAudio: Files['decodeAudio']): AcceptAudio {
  // A small voice note decodes to tens of megabytes.
  const inTurn = pLimit(2);
  return async (bytes) => {
    const type = mediaTypeOf(bytes);
    if (!isAudio(type) && !isUnplayableAudio(bytes)) return 'not_audio';
    const playable = type && PLAYABLE_IN[type];
    if (type && !playable) return { bytes, type };

    const track = await (await import('./audioTrack')).audioTrackOf(bytes);
    if (!track) return type ? 'not_audio' : 'unsupported_audio';
    if (type && playable?.includes(track.codec)) return { bytes, type };
    if (!decodeAudio)
      return DECODED_BY_BROWSERS.includes(track.codec) ? 'convert_in_browser' : 'unsupported_audio';

    const rate = SAMPLE_RATES.find((each) => (track.seconds + 1) * each * BYTES_PER_SAMPLE < MAX_MEDIA_BYTES);
    if (!rate) return 'file_too_large';
    const samples = await inTurn(decodeAudio, bytes, rate).catch(() => null);
    if (!samples) return 'unsupported_audio';
    const wav = encodeWav(samples, rate);
    return wav.length > MAX_MEDIA_BYTES ? 'file_too_large' : { bytes: wav, type: 'audio/wav' };
  };
}
