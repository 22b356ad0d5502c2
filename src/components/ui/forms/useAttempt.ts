import { createContext, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { storageProblemOf } from '@/db/problems';
import { useSettings, useShell, useWorkspace } from '@/runtime/context';
import type { FieldsOf, RecordOf, SettingsKind } from '@/types/records';

/** Explains the failures of a workspace that is not on this device. */
export const AdviceContext = createContext<(error: unknown) => string | undefined>(() => undefined);

/** Runs a save, and tells the user if it fails. `attempt` resolves to whether it worked. */
export function useAttempt() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const adviceOn = use(AdviceContext);
  const [running, setRunning] = useState(0);

  async function attempt(save: () => Promise<unknown>): Promise<boolean> {
    setRunning((count) => count + 1);
    try {
      await save();
      return true;
    } catch (error) {
      const full = storageProblemOf(error) === 'full';
      void dialogs.ask({
        title: t('common.notSaved'),
        body: adviceOn(error) ?? (full ? t('common.storage.full') : t('common.notSavedAdvice')),
      });
      return false;
    } finally {
      setRunning((count) => count - 1);
    }
  }

  return { attempt, busy: running > 0 };
}

/**
 * A settings record, and a way to change some of its fields. A change shows while it is being
 * stored, so that quick presses of a stepper add up, and goes back if it could not be.
 */
export function useEditableSettings<Kind extends SettingsKind>(kind: Kind) {
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const stored = useSettings(kind);
  const [unstored, setUnstored] = useState<Partial<FieldsOf<Kind>>[]>([]);

  function change(fields: Partial<FieldsOf<Kind>>) {
    setUnstored((changes) => [...changes, fields]);
    void attempt(() => library.saveSettings(kind, fields)).then(() =>
      setUnstored((changes) => changes.slice(1)),
    );
  }

  const settings = useMemo((): RecordOf<Kind> => Object.assign({}, stored, ...unstored), [stored, unstored]);
  return [settings, change] as const;
}
