export interface Cursor {
  bits: Uint32Array;
  at: number;
}

/**
 * Reads an exponential Golomb code: the value plus 2 to the power of `width`, in binary, after one zero
 * for each bit by which that is longer than `width` + 1.
 */
export function readNumber(cursor: Cursor, width: number): number {
  const { bits } = cursor;
  let { at } = cursor;
  // A shift takes its count modulo 32. The second is made in two steps, so that it can be by all 32.
  const zeros = Math.clz32((bits[at >>> 5] << at) | ((bits[(at >>> 5) + 1] >>> 1) >>> ~at));
  at += zeros;
  const window = (bits[at >>> 5] << at) | ((bits[(at >>> 5) + 1] >>> 1) >>> ~at);
  cursor.at = at + zeros + width + 1;
  return (window >>> (31 - zeros - width)) - (1 << width);
}
