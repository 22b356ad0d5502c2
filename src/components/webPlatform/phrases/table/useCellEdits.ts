import { useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardQuestion } from '@/components/phrases/editor/EditorFrame';
import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import { createCellEdits, type CellEdit } from '@/services/webPlatform/cellEdits';
import { MAX_PHRASE_TEXT } from '@/types/records';

import { useOpenAccount } from '../../context';
import { useAdvice } from '../../useAdvice';

/** What is typed in the table. Whatever takes the table away saves it first, or asks. */
export function useCellEdits() {
  const { t } = useTranslation();
  const { account, openTable } = useOpenAccount();
  const adviceOn = useAdvice();
  const askToDiscard = useDiscardQuestion();
  const [edits] = useState(() => createCellEdits(account.library));
  // A change on the device can also take it away, by putting another category on show.
  useEffect(() => () => void edits.saveAll({ again: true }), [edits]);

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

  function errorOf({ problem, failure }: CellEdit) {
    if (problem) return t(`phrases.problems.${problem}`, { max: MAX_PHRASE_TEXT });
    return failure && (adviceOn(failure.error) ?? t('common.notSavedAdvice'));
  }

  return { ...edits, mayLeave, errorOf };
}

export type CellEdits = ReturnType<typeof useCellEdits>;
