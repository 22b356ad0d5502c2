import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Sheet } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { PRESETS, switchOf } from '@/services/access';

import { keyName } from '../describe';
import { SwitchMapping } from './SwitchMapping';
import type { DraftProps } from './useAccessDraft';
import { useKeyListener } from './usePractice';

/** Someone at a keyboard gets about the sheet with these. */
const NAVIGATION_KEY = /^(Tab|Escape|Shift)/;

/** A switch may be unplugged or flat, so settings that need one are saved only once it has been heard. */
function SwitchCheck({ draft, onClose }: DraftProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [strangerHeard, setStrangerHeard] = useState(false);
  const untested = draft.untested();
  const finish = (lastChanges?: typeof PRESETS.screenTap) => {
    onClose();
    void draft.apply(lastChanges);
  };

  useKeyListener(({ code, down }) => {
    if (!switchOf(draft.keys, code) && !NAVIGATION_KEY.test(code)) setStrangerHeard(true);
    const remaining = draft.untested(code);
    if (remaining.length === untested.length) return false;
    if (!down) draft.notePress(code);
    if (!down && remaining.length === 0 && !draft.problem) finish();
    return true;
  });

  return (
    <Sheet
      title={t('access.switches.testFirst')}
      onClose={onClose}
      footer={
        untested.length > 0 || draft.problem ? (
          <Button
            icon="screenTap"
            disabled={draft.problem !== null}
            label={t('access.switches.useScreen')}
            onSelect={() => finish(PRESETS.screenTap)}
          />
        ) : (
          <Button tone="primary" label={t('common.continue')} onSelect={() => finish()} />
        )
      }
    >
      {draft.problem && <Callout tone="problem" text={t(`access.problems.${draft.problem}`)} />}
      {untested.length > 0 && (
        <>
          <Callout
            icon="oneSwitch"
            text={t('access.switches.notHeard', { keys: untested.map(keyName).join(', ') })}
          />
          {strangerHeard && <Callout tone="problem" text={t('access.ignored.notASwitch')} />}
        </>
      )}
      {strangerHeard && <SwitchMapping draft={draft} />}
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
