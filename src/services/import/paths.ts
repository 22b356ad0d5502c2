const AUDIO_EXTENSION =
  /\.(wav|wave|mp3|mpeg|mpga|m4[ab]|mp4|aac|flac|wma|ogg|oga|opus|weba|webm|aiff?|caf|amr|3gpp?)$/i;

/** One spelling for a path, however Windows, a Mac or a person wrote it. */
export function tidyPath(path: string): string {
  const steps: string[] = [];
  for (const step of path.normalize('NFC').split(/[\\/]/)) {
    if (step === '..') steps.pop();
    else if (step !== '' && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

/** With its last slash, or empty at the top. */
export const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/') + 1);
export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const isRecording = (path: string) => AUDIO_EXTENSION.test(path);
export const recordingName = (path: string) => baseName(path).replace(AUDIO_EXTENSION, '');

export const isWorkbook = (path: string) => /\.xls[xm]$/i.test(path);
/** Typed or pasted, so its punctuation is its phrases' own. */
export const isPlainText = (path: string) => /\.txt$/i.test(path);
export const isList = (path: string) => /\.(json|csv|tsv|txt)$/i.test(path) || isWorkbook(path);

export const packageName = (fileName: string) =>
  recordingName(fileName.normalize('NFC')).replace(
    /(\S)\s*\.(zip|obz|obf|gridset|grd|json|csv|tsv|txt|xls[xm])$/i,
    '$1',
  ) || fileName;
