import { MAX_PHRASE_TEXT } from '@/types/records';

import { readBank } from './bank/readBank';
import { readBoards } from './boards/readBoards';
import { isRecording } from './paths';
import { LIMITS, refuse } from './refusal';
import { cut } from './text';
import type { Draft, DraftPhrase, Package, UnpackedPhrase } from './types';
import { unpackMedia, type MediaSink, type UnpackedMedia } from './unpackMedia';

async function draftOf(source: Package): Promise<Draft> {
  const boards = await readBoards(source);
  if (boards) return boards;
  if (source.zipped || isRecording(source.entries[0].path)) return readBank(source);
  // A list without its recordings is whole, but of no use.
  return refuse(/\.(csv|tsv|txt|json)$/i.test(source.entries[0].path) ? 'nothing_to_import' : 'damaged');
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

/** Reads a message bank or a set of boards, and hands its pictures and recordings to the sink. */
export async function readPackage(source: Package, sink: MediaSink): Promise<Draft<UnpackedPhrase>> {
  const draft = await draftOf(source);
  const drafted = draft.categories.flatMap(({ phrases }) => phrases);
  if (drafted.length > LIMITS.phrases) refuse('too_large');

  const audio = new Set(drafted.map((phrase) => phrase.audio));
  const images = new Set(drafted.map((phrase) => phrase.image));
  const media = await unpackMedia(source, { audio, images }, sink);
  const categories = draft.categories.map((category) => ({
    ...category,
    phrases: category.phrases.flatMap((phrase) => settle(phrase, media, draft) ?? []),
  }));

  const skipped = draft.skipped.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  if (categories.every(({ phrases }) => phrases.length === 0)) refuse('nothing_to_import', { skipped });
  return { ...draft, categories };
}
