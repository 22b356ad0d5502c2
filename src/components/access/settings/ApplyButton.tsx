import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Sheet } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { PRESETS } from '@/services/access';

import { keyName } from '../describe';
import type { DraftProps } from './useAccessDraft';
import { useKeyListener } from './useKeyListener';

/** A switch may be unplugged or flat, so settings that need one are saved only once it has been heard. */
function SwitchCheck({ draft, onClose }: DraftProps & { onClose(): void }) {
  const { t } = useTranslation();
  const finish = (lastChanges?: typeof PRESETS.screenTap) => {
    onClose();
    void draft.apply(lastChanges);
  };

  useKeyListener(({ code, down }) => {
    const remaining = draft.untested(code);
    if (remaining.length === draft.untested().length) return false;
    if (!down) draft.notePress(code);
    if (!down && remaining.length === 0) finish();
    return true;
  });

  return (
    <Sheet
      title={t('access.switches.testFirst')}
      onClose={onClose}
      footer={
        <Button
          icon="screenTap"
          label={t('access.switches.useScreen')}
          onSelect={() => finish(PRESETS.screenTap)}
        />
      }
    >
      <Callout
        icon="oneSwitch"
        text={t('access.switches.notHeard', { keys: draft.untested().map(keyName).join(', ') })}
      />
    </Sheet>
  );
}

/** Saves the draft, or says why nobody could use it. */
export function ApplyButton({ draft }: DraftProps) {
  const { t } = useTranslation();
  const [checking, setChecking] = useState(false);
  const { dialogs } = useShell();

  function apply() {
    if (draft.problem)
      void dialogs.ask({ title: t('common.notSaved'), body: t(`access.problems.${draft.problem}`) });
    else if (draft.untested().length > 0) setChecking(true);
    else void draft.apply();
  }

  return (
    <>
      <Button
        tone="primary"
        label={t('access.builder.use')}
        busy={draft.busy}
        disabled={!draft.changed}
        onSelect={apply}
      />
      {checking && <SwitchCheck draft={draft} onClose={() => setChecking(false)} />}
    </>
  );
}
