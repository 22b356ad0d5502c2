import { clamp } from './clamp';

const HEADER_BYTES = 44;

/** A mono 16-bit WAV file of samples between -1 and 1. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * 2);
  const view = new DataView(bytes.buffer);
  // The dots are filled in below. The other numbers say: PCM, one channel, two bytes a sample.
  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x02\0\x10\0data....'));
  view.setUint32(4, bytes.length - 8, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true);
  view.setUint32(40, samples.length * 2, true);
  samples.forEach((sample, index) => {
    view.setInt16(HEADER_BYTES + index * 2, Math.round(clamp(sample, -1, 1) * 0x7fff), true);
  });
  return bytes;
}
