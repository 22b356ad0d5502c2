export interface Cursor {
  bits: Uint32Array;
  at: number;
}

/**
 * Reads an exponential Golomb code: the value plus 2 to the power of `width`, in binary, after one zero
 * for each bit by which that is longer than `width` + 1.
 */
export function readNumber(cursor: Cursor, width: number): number {
  const { bits, at } = cursor;
  // A shift takes its count modulo 32. The second is made in two steps, so that it can be by all 32.
  const window = (bits[at >>> 5] << at) | ((bits[(at >>> 5) + 1] >>> 1) >>> ~at);
  const zeros = Math.clz32(window);
  const length = 2 * zeros + width + 1;
  cursor.at = at + length;
  if (length <= 32) return (window >>> -length) - (1 << width);
  const from = at + zeros;
  const digits = (bits[from >>> 5] << from) | ((bits[(from >>> 5) + 1] >>> 1) >>> ~from);
  return (digits >>> (zeros - length)) - (1 << width);
}
