/** Keeps a name of four-byte characters, with a number and an extension, within 255 bytes. */
const MAX_LENGTH = 56;

/** Windows keeps these for devices, though "con" and "aux" are everyday words elsewhere. */
const RESERVED = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name, without an extension, that every file system takes and that stays close to the text. */
export function safeFileName(text: string): string {
  const plain = text.normalize('NFC').replace(/[\\/:*?"<>|\s\p{Cc}]+/gu, ' ');
  const short = [...plain].slice(0, MAX_LENGTH).join('');
  return short.replace(/^[. ]+|[. ]+$/g, '').replace(RESERVED, '$1_') || '_';
}

/** The name itself, or else the first free one of "name (2)", "name (3)" and so on. */
export function unusedName(wanted: string, isTaken: (name: string) => boolean): string {
  let name = wanted;
  for (let copy = 2; isTaken(name); copy++) name = `${wanted} (${copy})`;
  return name;
}
