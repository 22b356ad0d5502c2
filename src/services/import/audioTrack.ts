import { BufferSource, Input, MATROSKA, MP4, OGG, WAVE, WEBM } from 'mediabunny';

/** A recording's codec, which is empty if it is a rare one, and its length. Null if no sound can be found in it. */
export async function audioTrackOf(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: [WAVE, MP4, OGG, WEBM, MATROSKA] });
  try {
    const track = await input.getPrimaryAudioTrack();
    return track && { codec: (await track.getCodec()) ?? '', seconds: await track.computeDuration() };
  } catch (error) {
    // The library opens a WAV file only if it knows the codec.
    return /unsupported wave/i.test(String(error)) ? { codec: '', seconds: 0 } : null;
  } finally {
    input.dispose();
  }
}
