import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, ListRow, RowCard, ScanGroup, Sheet, useSelector } from '@/components/ui';
import { needsTwo } from '@/services/access';
import type { SwitchName } from '@/types/records';

import { keyName } from '../describe';
import type { DraftProps } from './useAccessDraft';
import { useBorrowedSwitches, useKeyListener } from './usePractice';

const LISTENING_MS = 15_000;

interface LearnerProps extends DraftProps {
  name: SwitchName;
  title: string;
  onClose(): void;
}

/** Takes the next whole press as the switch. The press that opened it has only its key-up left. */
function KeyLearner({ draft, name, title, onClose }: LearnerProps) {
  const { t } = useTranslation();
  const { options, keys } = draft;
  const selector = useSelector();
  const optional = name === 'back' || name === 'previous';
  const held = useRef<string>(null);

  function map(code: string | null) {
    // With one switch, the second is only a spare and out of sight, so it gives way.
    const spare = name === 'first' && code === keys.second && !needsTwo(options, 'switch');
    draft.changeKeys({ [name]: code, ...(spare && { second: keys.first }) });
    if (code) draft.notePress(code);
    onClose();
  }

  // An extra switch is never one that the user scans with, so those go on working and can reach None.
  function isInUse(code: string) {
    const inForce = selector.method.getState();
    const { first, second } = inForce.keys;
    const own = needsTwo(inForce.options, 'switch')
      ? [first, second]
      : [selector.lastPress.getState()?.input ?? first];
    return optional && draft.isScanning && own.includes(code);
  }

  useBorrowedSwitches(draft.isScanning && !optional, LISTENING_MS, onClose);
  useKeyListener(({ code, down, repeat }) => {
    if (code === 'Escape' || code === '' || isInUse(code)) return false;
    if (down && !repeat) held.current = code;
    if (!down && held.current === code) map(code);
    return held.current === code;
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={optional && <Button label={t('common.none')} onSelect={() => map(null)} />}
    >
      <Callout icon="oneSwitch" text={t('access.switches.pressNow')} />
    </Sheet>
  );
}

export function SwitchMapping({ draft }: DraftProps) {
  const { t } = useTranslation();
  const [learning, setLearning] = useState<SwitchName | null>(null);
  const scans = draft.name !== 'pointer';
  const two = scans && needsTwo(draft.options, 'switch');
  const names: SwitchName[] = [
    'first',
    ...(two || draft.problem === 'sameKey' ? (['second'] as const) : []),
    ...(scans ? (['back', 'previous'] as const) : []),
  ];
  const titleOf = (name: SwitchName) =>
    name === 'first' && !two ? t('access.sources.switch') : t(`access.switches.${name}`);
  return (
    <ScanGroup cue={t('access.switches.title')}>
      <RowCard>
        {names.map((name) => {
          const code = draft.keys[name];
          const key = code ? keyName(code) : t('common.none');
          return (
            <ListRow key={name} title={titleOf(name)} setting={key} onSelect={() => setLearning(name)} />
          );
        })}
      </RowCard>
      {learning && (
        <KeyLearner
          draft={draft}
          name={learning}
          title={titleOf(learning)}
          onClose={() => setLearning(null)}
        />
      )}
    </ScanGroup>
  );
}
