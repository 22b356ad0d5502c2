import { lowerCase, slicePassage, splitSentences, type Passage } from '@/lib/text';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { Speech, SpeechOutcome } from '@/services/speech';
import type { Phrase } from '@/types/records';

/** Words to say, with the recording that says them if there is one. */
export type Part = Passage & Partial<Pick<Phrase, 'audioKey' | 'label'>>;

export interface OwnVoiceDeps {
  library: Library;
  media: Pick<MediaStore, 'uri'>;
  speech: Pick<Speech, 'speak' | 'play'>;
  onNotDownloaded(): void;
}

/** Greek asks with a semicolon. */
const QUESTION_MARK = /[?？؟;\u037e]/;
const END_MARK = /[\s.!…。！।۔?？؟;\u037e]/;

/** A sentence's words, and the marks that end it. Commas and accents stay, since they can change the meaning. */
function wordingOf({ text, lang }: Passage) {
  let end = text.length;
  while (end > 0 && END_MARK.test(text[end - 1])) end--;
  const words = lowerCase(text.slice(0, end).normalize('NFC'), lang)
    .replaceAll('’', "'")
    .replace(/[\s¿¡]+/g, ' ')
    .trim();
  return { key: `${lang} ${words}`, marks: text.slice(end).trim() };
}

function sentencesOf(passage: Passage) {
  let end = 0;
  return splitSentences(passage.text, passage.lang).map((text) => {
    const start = end;
    end += text.length;
    return { start, end, ...wordingOf(slicePassage(passage, start, end)) };
  });
}

type Sentence = ReturnType<typeof sentencesOf>[number];

/** A question is never said as a statement, nor the other way round. Few people end their last sentence. */
const agree = (written: Sentence | undefined, recorded: Sentence) =>
  written?.key === recorded.key &&
  (written.marks === '' || QUESTION_MARK.test(written.marks) === QUESTION_MARK.test(recorded.marks));

/** The recorded phrases by their first sentence: the longest first, then statements, then the most used. */
function indexOf(phrases: Iterable<Phrase>) {
  const index = new Map<string, { phrase: Phrase; sentences: Sentence[] }[]>();
  const asks = ({ text }: Phrase) => Number(QUESTION_MARK.test(text));
  const recorded = [...phrases]
    .filter(({ deleted, audioKey, opensOnly, text }) => !deleted && audioKey && !opensOnly && text.trim())
    .map((phrase) => ({ phrase, sentences: sentencesOf(phrase) }))
    .sort(
      (a, b) =>
        b.sentences.length - a.sentences.length ||
        asks(a.phrase) - asks(b.phrase) ||
        b.phrase.useCount - a.phrase.useCount,
    );
  for (const entry of recorded) {
    const { key } = entry.sentences[0];
    if (!index.get(key)?.push(entry)) index.set(key, [entry]);
  }
  return index;
}

/** Says words in the user's own voice wherever they have recorded them. */
export function createOwnVoice({ library, media, speech, onNotDownloaded }: OwnVoiceDeps) {
  let known: { table: unknown; index: ReturnType<typeof indexOf> } | undefined;

  /** Cuts a passage round each run of whole sentences that a recorded phrase says. */
  function partsOf(passage: Passage): Part[] {
    const table = library.store.getState().phrase;
    if (known?.table !== table) known = { table, index: indexOf(table.values()) };
    const sentences = known.index.size > 0 ? sentencesOf(passage) : [];
    const parts: Part[] = [];
    let done = 0;
    for (const [at, { key, start }] of sentences.entries()) {
      const matches = (known.index.get(key) ?? [])
        .filter((it) => start >= done && it.sentences.every((one, step) => agree(sentences[at + step], one)))
        .map((it) => ({ ...it.phrase, end: sentences[at + it.sentences.length - 1].end }))
        .filter(({ end }, _, [longest]) => end === longest.end);
      if (matches.length === 0) continue;
      const written = slicePassage(passage, start, matches[0].end);
      const { audioKey, end } = matches.find(({ text }) => text === written.text.trim()) ?? matches[0];
      if (start > done) parts.push(slicePassage(passage, done, start));
      parts.push({ ...written, audioKey });
      done = end;
    }
    if (done === 0) return [passage];
    return done < passage.text.length ? [...parts, slicePassage(passage, done)] : parts;
  }

  /** A clip takes its turn before it is found, so that Stop or later words overrule it. */
  const soundOne = ({ audioKey, text, lang, stretches }: Part, tag?: string) =>
    audioKey
      ? speech.play({ uri: media.uri(audioKey), text, lang, stretches, onMissing: onNotDownloaded }, { tag })
      : speech.speak(text, lang, { tag, stretches });

  /** A part that cannot be said does not silence the rest. */
  async function sound(parts: readonly Part[], tag?: string): Promise<SpeechOutcome> {
    let whole: SpeechOutcome = 'spoken';
    for (const part of parts) {
      const outcome = await soundOne(part, tag);
      if (outcome === 'stopped') return outcome;
      if (outcome === 'unspoken') whole = outcome;
    }
    return whole;
  }

  return { partsOf, sound };
}
