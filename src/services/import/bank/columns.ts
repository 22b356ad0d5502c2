/** One line of a manifest, with its cells trimmed. */
export interface Row {
  file: string;
  text: string;
  label: string;
}

/** Each column's position, or -1. */
export type Columns = Record<keyof Row, number>;

/** Where a manifest has several, the earliest name here wins. */
const NAMES = {
  file: ['file', 'filename', 'audio', 'audiofile', 'recording', 'sound', 'path'],
  text: ['text', 'message', 'phrase', 'transcript', 'transcription'],
  label: ['label', 'title', 'name', 'caption'],
};

export function columnsOf(headings: readonly string[]): Columns {
  const plain = headings.map((heading) => heading.toLowerCase().replace(/[\s_:*-]/g, ''));
  const unbracketed = plain.map((heading) => heading.replace(/\([^()]*\)/g, ''));
  const find = (names: string[]) =>
    [plain, unbracketed].flatMap((all) => names.map((name) => all.indexOf(name))).find((at) => at >= 0) ?? -1;
  return { file: find(NAMES.file), text: find(NAMES.text), label: find(NAMES.label) };
}

/** The text column, or else the only one with a heading such as "Spoken text". */
export function likelyTextColumn(headings: readonly string[]): number {
  const { text } = columnsOf(headings);
  if (text >= 0) return text;
  const fits = headings.map((heading) =>
    NAMES.text.includes(
      heading
        .trim()
        .toLowerCase()
        .replace(/^\p{L}+[\s_-]/u, ''),
    ),
  );
  return fits.indexOf(true) === fits.lastIndexOf(true) ? fits.indexOf(true) : -1;
}
