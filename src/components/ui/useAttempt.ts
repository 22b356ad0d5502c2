import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { storageProblemOf } from '@/db/problems';
import { useSettings, useShell, useWorkspace } from '@/runtime/context';
import type { FieldsOf, SettingsKind } from '@/types/records';

/** Runs a save, and tells the user if it fails. `attempt` resolves to whether it worked. */
export function useAttempt() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const [running, setRunning] = useState(0);

  async function attempt(save: () => Promise<unknown>): Promise<boolean> {
    setRunning((count) => count + 1);
    try {
      await save();
      return true;
    } catch (error) {
      const full = storageProblemOf(error) === 'full';
      void dialogs.ask({ title: t('common.notSaved'), body: full ? t('common.storage.full') : t('common.notSavedAdvice') });
      return false;
    } finally {
      setRunning((count) => count - 1);
    }
  }

  return { attempt, busy: running > 0 };
}

/** A settings record, and a way to change some of its fields at once. */
export function useEditableSettings<Kind extends SettingsKind>(kind: Kind) {
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const change = (fields: Partial<FieldsOf<Kind>>) => void attempt(() => library.saveSettings(kind, fields));
  return [useSettings(kind), change] as const;
}
