import type { Cancel, Clock } from '@/lib/clock';
import { lowerCase, slicePassage, splitSentences, stretchesOf, type Passage } from '@/lib/text';
import type { Library } from '@/services/library';
import { playableOf, type MediaStore } from '@/services/media';
import type { SpeakOptions, Speech, SpeechOutcome } from '@/services/speech';
import type { Phrase } from '@/types/records';

/** Words to say, with the recording that says them if there is one. */
export type Part = Passage & Partial<Pick<Phrase, 'audioKey' | 'trim' | 'label'>>;

export interface OwnVoiceDeps {
  clock: Clock;
  library: Library;
  media: Pick<MediaStore, 'read' | 'uri'>;
  speech: Pick<Speech, 'speak' | 'play'>;
  onNotDownloaded(): void;
}

/** So many phrases are indexed at a time, which leaves a key or a tile no wait that shows. */
const BATCH = 200;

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

/** The same for two messages that one recording would say. */
export function wordingKey(passage: Passage) {
  const { key, marks } = wordingOf(passage);
  return QUESTION_MARK.test(marks) ? `${key}?` : key;
}

/** Each is in the language that it begins in. */
function sentencesOf(passage: Passage) {
  const stretches = stretchesOf(passage);
  let { lang } = passage;
  let [end, stretchEnd, next] = [0, 0, 0];
  return splitSentences(passage.text, lang).map((text) => {
    const start = end;
    end += text.length;
    for (; stretchEnd <= start && next < stretches.length; next++) {
      stretchEnd += stretches[next].text.length;
      lang = stretches[next].lang;
    }
    return { start, end, ...wordingOf({ text, lang }) };
  });
}

type Sentence = ReturnType<typeof sentencesOf>[number];

/** A question is never said as a statement, nor the other way round. Few people end their last sentence. */
const agree = (written: Sentence | undefined, recorded: Sentence) =>
  written?.key === recorded.key &&
  (written.marks === '' || QUESTION_MARK.test(written.marks) === QUESTION_MARK.test(recorded.marks));

interface Recorded {
  phrase: Phrase;
  sentences: Sentence[];
}

/** Says words in the user's own voice wherever they have recorded them. */
export function createOwnVoice({ clock, library, media, speech, onNotDownloaded }: OwnVoiceDeps) {
  // Records are replaced when they change, so each is cut into sentences once.
  const recordedOf = new WeakMap<Phrase, Recorded>();
  const byFirstSentence = new Map<string, Recorded[]>();
  let indexed: unknown;
  let waiting: Phrase[] = [];
  let cancelBatch: Cancel | undefined;

  function refreshIndex(most = Infinity) {
    const table = library.store.getState().phrase;
    if (table !== indexed) {
      indexed = table;
      waiting = [...table.values()];
      byFirstSentence.clear();
    }
    for (const phrase of waiting.splice(0, most)) {
      if (!phrase.audioKey || phrase.deleted || phrase.opensOnly || phrase.text.trim() === '') continue;
      const recorded = recordedOf.get(phrase) ?? { phrase, sentences: sentencesOf(phrase) };
      recordedOf.set(phrase, recorded);
      const { key } = recorded.sentences[0];
      if (!byFirstSentence.get(key)?.push(recorded)) byFirstSentence.set(key, [recorded]);
    }
  }

  /** Catches up as soon as the phrases load or change, which keeps the work out of the next tile's way. */
  function indexAhead() {
    cancelBatch?.();
    refreshIndex(BATCH);
    if (waiting.length > 0) cancelBatch = clock.after(0, indexAhead);
  }
  library.store.subscribe(indexAhead);

  /** Of the recordings that start at a sentence: the longest, then one written just so, a statement, the most used. */
  function bestAt(sentences: readonly Sentence[], at: number, text: string): Recorded | undefined {
    const exact = ({ phrase, sentences: { length } }: Recorded) =>
      Number(phrase.text === text.slice(sentences[at].start, sentences[at + length - 1].end).trim());
    const asks = ({ phrase }: Recorded) => Number(QUESTION_MARK.test(phrase.text));
    return byFirstSentence
      .get(sentences[at].key)
      ?.filter((recorded) => recorded.sentences.every((one, step) => agree(sentences[at + step], one)))
      .sort(
        (a, b) =>
          b.sentences.length - a.sentences.length ||
          exact(b) - exact(a) ||
          asks(a) - asks(b) ||
          b.phrase.useCount - a.phrase.useCount,
      )[0];
  }

  /** Cuts a passage round each run of whole sentences that a recorded phrase says. */
  function partsOf(passage: Passage): Part[] {
    refreshIndex();
    const sentences = byFirstSentence.size > 0 ? sentencesOf(passage) : [];
    const parts: Part[] = [];
    let done = 0;
    for (const [at, { start }] of sentences.entries()) {
      const match = start >= done && bestAt(sentences, at, passage.text);
      if (!match) continue;
      if (start > done) parts.push(slicePassage(passage, done, start));
      done = sentences[at + match.sentences.length - 1].end;
      const { audioKey, trim } = match.phrase;
      parts.push({ ...slicePassage(passage, start, done), audioKey, trim });
    }
    if (done === 0) return [passage];
    return done < passage.text.length ? [...parts, slicePassage(passage, done)] : parts;
  }

  /** A clip takes its turn before it is found, so that Stop or later words overrule it. */
  const soundOne = ({ audioKey, trim, text, lang, stretches }: Part, options: SpeakOptions) =>
    audioKey
      ? speech.play(
          {
            source: playableOf(media, { audioKey, trim }),
            text,
            lang,
            stretches,
            onMissing: onNotDownloaded,
          },
          options,
        )
      : speech.speak(text, lang, { ...options, stretches });

  /** A part that cannot be said does not silence the rest. */
  async function sound(parts: readonly Part[], options: SpeakOptions): Promise<SpeechOutcome> {
    let whole: SpeechOutcome = 'spoken';
    for (const part of parts) {
      const outcome = await soundOne(part, options);
      if (outcome === 'stopped') return outcome;
      if (outcome === 'unspoken') whole = outcome;
    }
    return whole;
  }

  return { partsOf, sound };
}
