import { MAX_PHRASE_TEXT } from '@/types/records';

import { readBank } from './bank/readBank';
import { readBoards } from './boards/readBoards';
import { readLists } from './lists/readLists';
import { isList, isRecording } from './paths';
import { LIMITS, refuse } from './refusal';
import { cut } from './text';
import type { Draft, DraftPhrase, ImportIssue, Package, Reading, UnpackedPhrase } from './types';
import { unpackMedia, type AcceptAudio, type MediaSink, type UnpackedMedia } from './unpackMedia';

const ZIP_NAME = /\.(zip|obz|gridsetx?)$/i;
const OTHER_PACKAGE = /\.(7z|rar|tar|gz|grd)$/i;

/** Inside the zips that office programs and other communication aids save. */
const OTHER_APPS_PART =
  /^(\[Content_Types]\.xml|mimetype|Index\/.*\.iwa)$|\.(c4v|c4s|sps|spb|sqlite|db|plist)$/i;

function refuseUnread({ zipped, entries }: Package, skipped: ImportIssue[]): never {
  const paths = entries.map(({ path }) => path);
  if (!zipped && paths.length === 1 && ZIP_NAME.test(paths[0])) refuse('damaged');
  const known = zipped
    ? !paths.some((path) => OTHER_APPS_PART.test(path))
    : paths.some((path) => ZIP_NAME.test(path) || (isList(path) && !/\.json$/i.test(path)));
  return known ? refuse('nothing_to_import', { skipped }) : refuse('unknown_kind');
}

/** What a package holds, as far as that can be told without unpacking a picture or a recording. */
export async function readPackage(source: Package, reading: Reading = {}): Promise<Draft> {
  const inside = source.entries
    .filter(({ path }) => ZIP_NAME.test(path) || OTHER_PACKAGE.test(path))
    .map(({ path }): ImportIssue => ({ file: path, reason: 'package_inside' }));
  const mayBeBank = source.zipped || source.entries.some(({ path }) => isRecording(path));
  const draft =
    (await readBoards(source, reading)) ??
    (mayBeBank ? await readBank(source, reading) : null) ??
    (await readLists(source, reading)) ??
    refuseUnread(source, inside);
  if (source.entries.length > 1) draft.warnings.push(...inside);

  const phrases = draft.categories.flatMap((category) => category.phrases);
  if (phrases.length > LIMITS.phrases) refuse('too_large');
  if (reading.lang)
    for (const { fields } of phrases) {
      fields.lang = reading.lang;
      delete fields.stretches;
    }
  return draft;
}

/** Whether the user still has to say which column is which. */
export const isUnsettled = ({ questions }: Draft) => questions.some(({ settledBy }) => settledBy === null);

export function refuseIfEmpty({ categories, skipped, warnings }: Draft): void {
  if (categories.some(({ phrases }) => phrases.length > 0)) return;
  const unread = warnings.filter(({ reason }) => reason === 'package_inside');
  const misnamed = skipped.length > 0 && skipped.every(({ reason }) => reason === 'old_file_names');
  refuse(misnamed ? 'old_file_names' : 'nothing_to_import', {
    skipped: misnamed ? [] : [...skipped, ...unread],
  });
}

/** The phrase with its media's keys, or null if it is skipped. What befell it goes in the draft. */
function settle(phrase: DraftPhrase, media: UnpackedMedia, draft: Draft): UnpackedPhrase | null {
  const { place, fields, audio, image } = phrase;
  const audioKey = (audio && media.audio.get(audio)) ?? null;
  const imageKey = (image && media.images.get(image)) ?? null;
  const problem = audio && media.problems.get(audio);

  // A banked message is its recording, while a button can do without its sound.
  const silent = audioKey === null && fields.text.trim() === '';
  if (silent || (problem && draft.format === 'bank')) {
    draft.skipped.push({ ...place, reason: problem ?? 'no_text' });
    return null;
  }
  if (problem) draft.warnings.push({ ...place, reason: 'sound_left_out' });
  if (image && !imageKey) draft.warnings.push({ ...place, reason: 'picture_left_out' });

  const text = cut(fields.text, MAX_PHRASE_TEXT);
  const label = fields.label && cut(fields.label, MAX_PHRASE_TEXT);
  if (text !== fields.text || label !== fields.label) {
    // The fault is in the row, not in its file.
    const { file, ...row } = place;
    draft.warnings.push({ ...row, reason: 'text_truncated' });
  }
  return { ...phrase, fields: { ...fields, text, label }, audioKey, imageKey };
}

/** Hands a draft's pictures and recordings to the sink. */
export async function unpackDraft(
  source: Package,
  read: Draft,
  sink: MediaSink,
  acceptAudio: AcceptAudio,
): Promise<Draft<UnpackedPhrase>> {
  if (isUnsettled(read))
    refuse('columns_unknown', { file: read.questions.find((each) => !each.settledBy)?.file });
  const draft = { ...read, skipped: [...read.skipped], warnings: [...read.warnings] };
  const drafted = draft.categories.flatMap(({ phrases }) => phrases);
  const audio = new Set(drafted.map((phrase) => phrase.audio));
  const images = new Set(drafted.map((phrase) => phrase.image));
  const media = await unpackMedia(source, { audio, images }, sink, acceptAudio);
  const categories = draft.categories.map((category) => ({
    ...category,
    phrases: category.phrases.flatMap((phrase) => settle(phrase, media, draft) ?? []),
  }));

  draft.skipped.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  refuseIfEmpty({ ...draft, categories });
  return { ...draft, categories };
}
