import type { i18n } from 'i18next';

import type { Library, RecordChange } from '@/services/library';
import { wordingKey } from '@/services/talk';
import type { Phrase } from '@/types/records';

import type { BoardTables } from './board';
import { savingPhrase } from './drafts';

export interface RewordingDeps {
  dialogs: {
    confirm(question: Record<'title' | 'body' | 'label' | 'dismissLabel', string>): Promise<boolean>;
  };
  i18n: i18n;
  library: Library;
}

export const NO_RECORDING = { audioKey: null, waveform: null, trim: null };

/** Only a person can tell a corrected spelling from another meaning. Capitals and full stops are neither. */
async function dropsRecording({ dialogs, i18n: { t } }: RewordingDeps, recorded: Phrase, result: Phrase) {
  const [before, after] = [recorded.text, result.text];
  if (!result.audioKey || !before || !after) return false;
  if (wordingKey({ ...result, text: before }) === wordingKey(result)) return false;
  return dialogs.confirm({
    title: t('phrases.reworded.title'),
    body: t('phrases.reworded.body', { before, after }),
    dismissLabel: t('phrases.reworded.keep'),
    label: t('phrases.recorder.delete'),
  });
}

/** Gives `savingPhrase` for an edit, having asked about a recording that it would leave under other words. */
export async function askAboutRecording(deps: RewordingDeps, original: Phrase, edited: Phrase) {
  const tables = deps.library.store.getState();
  const stored = tables.phrase.get(edited.id) ?? original;
  const result = { ...stored, ...savingPhrase(tables, original, edited).at(0)?.fields } as Phrase;
  const recorded = [stored, original].find(({ audioKey }) => audioKey === result.audioKey) ?? edited;
  const removal = (await dropsRecording(deps, recorded, result)) && NO_RECORDING;
  return (latest: BoardTables): RecordChange[] =>
    savingPhrase(latest, original, edited).map(({ id, fields }) => ({
      kind: 'phrase',
      id,
      fields: { ...fields, ...removal },
    }));
}

/** Asks the same of a phrase that was reworded in one place while it was `recorded` in another. */
export async function askAboutMergedRecording(deps: RewordingDeps, recorded: Phrase) {
  const { id, audioKey } = recorded;
  const merged = deps.library.store.getState().phrase.get(id);
  if (merged?.deleted !== false || !(await dropsRecording(deps, recorded, merged))) return;
  await deps.library.save(({ phrase }) =>
    phrase.get(id)?.audioKey === audioKey ? [{ kind: 'phrase', id, fields: NO_RECORDING }] : [],
  );
}
