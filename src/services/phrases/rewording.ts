import type { i18n } from 'i18next';

import type { Library } from '@/services/library';
import { wordingKey } from '@/services/talk';
import type { Phrase } from '@/types/records';

import { boardOf, type BoardTables } from './board';
import { savingPhrase } from './drafts';
import { keepingPlaces } from './positions';

type Question = Record<'title' | 'body' | 'label' | 'dismissLabel', string> & { tone: 'danger' };

export interface RewordingDeps {
  dialogs: { confirm(question: Question): Promise<boolean> };
  i18n: i18n;
  library: Library;
}

export const NO_RECORDING = { audioKey: null, waveform: null, trim: null };

/** Capitals and full stops make no difference, and a recording without words fits any. */
const isReworded = ({ text }: Phrase, result: Phrase) =>
  Boolean(text && result.text && result.audioKey) && wordingKey({ ...result, text }) !== wordingKey(result);

/** Only a person can tell a corrected spelling from another meaning. */
const askToDropRecording = ({ dialogs, i18n: { t } }: RewordingDeps, recorded: Phrase, result: Phrase) =>
  dialogs.confirm({
    title: t('phrases.reworded.title'),
    body: t('phrases.reworded.body', { before: recorded.text, after: result.text }),
    dismissLabel: t('phrases.reworded.keep'),
    label: t('phrases.recorder.delete'),
    tone: 'danger',
  });

/** Saves an edit. If that would leave a recording under other words, it first asks whether to keep it. */
export async function savePhrase(deps: RewordingDeps, original: Phrase, edited: Phrase): Promise<void> {
  const changesIn = (tables: BoardTables, removal = {}) =>
    keepingPlaces(
      boardOf(tables),
      savingPhrase(tables, original, edited).map((change) => ({
        ...change,
        fields: { ...change.fields, ...removal },
      })),
    );

  let question: (() => Promise<boolean>) | undefined;
  await deps.library.save((tables) => {
    const stored = tables.phrase.get(edited.id) ?? original;
    const result = { ...stored, ...savingPhrase(tables, original, edited).at(0)?.fields } as Phrase;
    const recorded = [stored, original].find(({ audioKey }) => audioKey === result.audioKey) ?? edited;
    if (isReworded(recorded, result)) question = () => askToDropRecording(deps, recorded, result);
    return question ? [] : changesIn(tables);
  });
  if (!question) return;
  const removal = (await question()) ? NO_RECORDING : {};
  await deps.library.save((tables) => changesIn(tables, removal));
}

/** Asks the same of a phrase that was reworded in one place while it was `recorded` in another. */
export async function askAboutMergedRecording(deps: RewordingDeps, recorded: Phrase) {
  const { id, audioKey } = recorded;
  const merged = deps.library.store.getState().phrase.get(id);
  if (merged?.deleted !== false || !isReworded(recorded, merged)) return;
  if (await askToDropRecording(deps, recorded, merged))
    await deps.library.save(({ phrase }) =>
      phrase.get(id)?.audioKey === audioKey ? [{ kind: 'phrase', id, fields: NO_RECORDING }] : [],
    );
}
