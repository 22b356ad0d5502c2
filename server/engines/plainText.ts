/**
 * Text that a speech engine can only read aloud. In espeak-ng, which Piper uses too, NUL ends the
 * speech, U+0001 starts a command, and [[ starts raw phonemes.
 */
export const plainText = (text: string) =>
  text
    .normalize()
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replaceAll('[', '(')
    .replaceAll(']', ')');
