const HEADER_BYTES = 7;
const SAMPLES_PER_BLOCK = 1024;
/** By the index in a frame's header. */
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/** The frames of an AAC file that sound between two times, which make a file themselves. Null if there are none. */
export function sliceAdts(bytes: Uint8Array, startMs: number, endMs: number): Uint8Array | null {
  let [start, end, ms] = [0, 0, 0];
  while (ms < endMs && end + HEADER_BYTES <= bytes.length) {
    const header = bytes.subarray(end, end + HEADER_BYTES);
    const sampleRate = SAMPLE_RATES[(header[2] >> 2) & 0xf];
    const length = ((header[3] & 3) << 11) | (header[4] << 3) | (header[5] >> 5);
    if (header[0] !== 0xff || !sampleRate || length < HEADER_BYTES) return null;
    ms += (((header[6] & 3) + 1) * SAMPLES_PER_BLOCK * 1000) / sampleRate;
    end += length;
    if (ms <= startMs) start = end;
  }
  return end > start ? bytes.slice(start, end) : null;
}
