import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardQuestion } from '@/components/phrases/editor/EditorFrame';
import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import { useShell } from '@/runtime/context';
import { createCellEdits, type CellEdit } from '@/services/webPlatform/cellEdits';
import { MAX_PHRASE_TEXT } from '@/types/records';

import { useOpenAccount } from '../../context';
import { useAdvice } from '../../useAdvice';

/** Gives the reason why an edit is not saved, if it has been tried. */
export function useErrorOf() {
  const { t } = useTranslation();
  const adviceOn = useAdvice();
  return ({ problem, failure }: CellEdit) => {
    if (problem) return t(`phrases.problems.${problem}`, { max: MAX_PHRASE_TEXT });
    return failure && (adviceOn(failure.error) ?? t('common.notSavedAdvice'));
  };
}

/** What is typed in the table. Whatever takes the table away saves it first, or asks. */
export function useCellEdits() {
  const { t, i18n } = useTranslation();
  const { account, openTable } = useOpenAccount();
  const { dialogs } = useShell();
  const errorOf = useErrorOf();
  const askToDiscard = useDiscardQuestion();
  const [edits] = useState(() => createCellEdits({ dialogs, i18n, library: account.library }));

  async function mayLeave() {
    if (await edits.saveAll()) return true;
    const discarded = await askToDiscard();
    if (discarded) edits.discardAll();
    return discarded;
  }
  useImperativeHandle(openTable, () => ({ mayLeave }));
  useBrowserExit(
    () => edits.store.getState().size > 0,
    () => void mayLeave(),
  );

  async function askToSave(unsaved: CellEdit[]) {
    const mayWork = account.isOpen() && unsaved.some(({ problem }) => !problem);
    const answer = await dialogs.ask({
      title: t('webPlatform.table.unsaved', { number: unsaved.length }),
      body: [...unsaved.map(({ typed }) => typed.trim()), ...new Set(unsaved.map(errorOf))]
        .filter(Boolean)
        .join('\n\n'),
      dismissLabel: t('phrases.editor.discardChoice'),
      choices: mayWork ? [{ id: 'save', label: t('common.save'), tone: 'primary' }] : [],
    });
    return answer !== null;
  }
  // A change on the device can also take the table away, by deleting its category or ending the access.
  const saveLast = useEffectEvent(() => void edits.saveLast(askToSave));
  useEffect(() => () => saveLast(), []);

  return { edits, mayLeave };
}
