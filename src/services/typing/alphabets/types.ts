/** All that a language's keyboards are made from. In each string, one code point is one key. */
export interface Alphabet {
  /** The letter rows of its usual phone keyboard, left to right, with a space between rows. */
  rows: string;
  /** Every letter in dictionary order. Those that are not in `rows` go on a second layer. */
  letters: string;
  /** The ten-key groups, where they are not `letters` cut at its spaces. */
  pad?: string;
  /** Faces for ten-key groups, by position, where the first and last letter would not explain them. */
  padFaces?: Record<number, string>;
  /** The rows of the second layer, where writers know them by heart. */
  shifted?: string;
  /** The face of the key to the second layer, where its first letters would not explain it. */
  moreFace?: string;
  /** Its comma, full stop, question mark and exclamation mark, then any other marks of its own. */
  punctuation?: string;
  /** Its own digits from 1 to 0, offered beside the Western ones. */
  digits?: string;
  /** What its writers call the keys that a voice cannot read alone. */
  spoken?: Record<string, string>;
  /** What they call a vowel sign, with `$` for the full vowel. */
  signName?: string;
}
