import { baseName, isRecording, recordingName, tidyPath } from './paths';
import type { Entry, FileProblem } from './types';

export type FindFile = (written: string, folder: string) => Entry | FileProblem;

function indexBy(entries: readonly Entry[], keyOf: (path: string) => string) {
  const index = new Map<string, Entry | 'ambiguous_file'>();
  for (const entry of entries) {
    const key = keyOf(entry.path);
    index.set(key, index.has(key) ? 'ambiguous_file' : entry);
  }
  return (path: string) => index.get(keyOf(path));
}

/** Windows hides extensions, so people add a second. Excel saves 007 as 7. */
const loosestName = (path: string) =>
  recordingName(recordingName(path))
    .toLowerCase()
    .replace(/^0+(?=\d+$)/, '');

/** Finds what a manifest means by a file name, from the strictest reading to the loosest. */
export function createFileFinder(entries: readonly Entry[]): FindFile {
  const recordings = entries.filter(({ path }) => isRecording(path));
  const steps = [
    indexBy(entries, (path) => path),
    indexBy(entries, (path) => path.toLowerCase()),
    // A full path from someone's computer. A recorder starts its numbers again in each folder.
    indexBy(entries, (path) => path.toLowerCase().split('/').slice(-2).join('/')),
    indexBy(entries, (path) => baseName(path).toLowerCase()),
    indexBy(recordings, (path) => recordingName(path).toLowerCase()),
  ];
  const inItsFolder = indexBy(
    recordings,
    (path) => `${path.toLowerCase().split('/').at(-2)}/${loosestName(path)}`,
  );
  const anywhere = indexBy(recordings, loosestName);
  return (written, folder) => {
    if (written === '') return 'missing_file';
    // Windows' "Copy as path" adds quotation marks.
    const path = tidyPath(folder + written.replace(/^"(.+)"$/, '$1'));
    const loosest = /[/\\]/.test(written) ? inItsFolder : anywhere;
    return (
      [...steps, loosest].map((find) => find(path)).find((found) => found !== undefined) ?? 'missing_file'
    );
  };
}
