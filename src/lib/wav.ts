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

const PCM = 1;
const FLOAT = 3;

/** How loud samples between -1 and 1 are: 0 at full scale, and negative below. */
export const decibelsOf = (samples: Float32Array) =>
  10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

export interface Wav {
  sampleRate: number;
  length: number;
  /** Of the first channel, between -1 and 1. */
  sampleAt(index: number): number;
}

function chunk(bytes: Uint8Array, name: string): DataView | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = Math.min(view.getUint32(at + 4, true), bytes.length - at - 8);
    if (String.fromCharCode(...bytes.subarray(at, at + 4)) === name) {
      return new DataView(bytes.buffer, bytes.byteOffset + at + 8, size);
    }
    at += 8 + size + (size % 2);
  }
  return null;
}

/** Null unless the file holds uncompressed samples of 16 bits or more. */
export function readWav(bytes: Uint8Array): Wav | null {
  const format = chunk(bytes, 'fmt ');
  const data = chunk(bytes, 'data');
  if (!format || !data || format.byteLength < 16) return null;
  const encoding = format.getUint16(0, true);
  const sampleRate = format.getUint32(4, true);
  const stride = format.getUint16(12, true);
  const width = format.getUint16(14, true) / 8;
  const readable = encoding === PCM ? [2, 3, 4].includes(width) : encoding === FLOAT && width === 4;
  if (!readable || stride < width || sampleRate === 0) return null;
  return {
    sampleRate,
    length: Math.floor(data.byteLength / stride),
    sampleAt: (index) =>
      encoding === FLOAT
        ? data.getFloat32(index * stride, true)
        : data.getInt16(index * stride + width - 2, true) / 0x7fff,
  };
}

/** Fills in the two lengths that a recorder only writes when it stops. Null if there are no samples. */
export function finishWav(bytes: Uint8Array): Uint8Array | null {
  const data = chunk(bytes, 'data');
  if (!data) return null;
  const start = data.byteOffset - bytes.byteOffset;
  // The last sample may be half written.
  const finished = bytes.slice(0, bytes.length - (bytes.length % 2));
  if (finished.length === start) return null;
  const view = new DataView(finished.buffer);
  if (view.getUint32(4, true) === bytes.length - 8) return bytes;
  view.setUint32(4, finished.length - 8, true);
  view.setUint32(start - 4, finished.length - start, true);
  return finished;
}

/** A file of what sounds between two times. Null if nothing does, or the file is compressed. */
export function sliceWav(bytes: Uint8Array, startMs: number, endMs: number): Uint8Array | null {
  const [wav, format, data] = [readWav(bytes), chunk(bytes, 'fmt '), chunk(bytes, 'data')];
  if (!wav || !format || !data) return null;
  const header = data.byteOffset - bytes.byteOffset;
  const [start, end] = [startMs, endMs].map(
    (ms) =>
      header + Math.min(wav.length, Math.round((ms * wav.sampleRate) / 1000)) * format.getUint16(12, true),
  );
  if (end <= start) return null;
  const slice = new Uint8Array(bytes.subarray(start - header, end));
  slice.set(bytes.subarray(0, header));
  return finishWav(slice);
}
