import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { useShell } from '@/runtime/context';
import { hasChanged, type Checked, type Problem } from '@/services/phrases';

/** A record being edited. Later versions of it do not disturb the form. */
export function useDraft<Draft extends object>(
  record: Draft,
  check: (draft: Draft) => Checked<Draft>,
  max: number,
  keeper?: { resumed: Draft; keep(draft: Draft): void },
) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const [original] = useState(record);
  const [store] = useState(() => createStore(() => keeper?.resumed ?? record));
  const [submitted, setSubmitted] = useState(false);
  const draft = useStore(store);
  const { problems } = check(draft);
  const explain = (problem: Problem) => t(`phrases.problems.${problem}`, { max });

  return {
    original,
    draft,
    changed: hasChanged(original, draft),
    latest: store.getState,
    change(fields: Partial<Draft>) {
      store.setState(fields);
      keeper?.keep(store.getState());
    },
    /** A limit shows as soon as it is passed. The rest wait for Save, since the user may not have finished. */
    errorOf(field: keyof Draft) {
      const problem = problems?.[field];
      return problem && (submitted || problem === 'tooLong') ? explain(problem) : null;
    },
    /** The tidied record, or null once the user has been told what is wrong. */
    submit() {
      setSubmitted(true);
      const checked = check(store.getState());
      // The field itself may be scrolled out of view.
      if (checked.problems) notices.problem(explain(Object.values(checked.problems)[0] as Problem));
      return checked.record ?? null;
    },
  };
}
