import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Callout, FooterButtons, ProgressBar } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { methodOf, trialLengthMs, type Trial } from '@/services/access';

import { useInstructions } from '../describe';
import { TenKeySample } from '../tuneUp/TenKeySample';
import { TopCover } from './TopCover';

const REDRAW_MS = 500;

function TimeLeft({ endsAt, lengthMs }: { endsAt: number; lengthMs: number }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.elapsed);
  useEffect(() => clock.after(REDRAW_MS, () => setNow(clock.elapsed())), [clock, now]);
  return <ProgressBar label={t('access.trial.timeLeft')} value={(endsAt - now) / lengthMs} />;
}

export function TrialCover({ endsAt, keyboardType }: Trial) {
  const { t } = useTranslation();
  const { access, notices } = useRuntime();
  const { options } = useStore(access.method);
  const instructions = useInstructions(options);
  const { name } = methodOf(options);

  function keep() {
    // A touch proves nothing about a switch or a pointer.
    if (access.selector.choseByMethod()) access.keep();
    else notices.problem(instructions);
  }

  const footer = (
    <>
      <TimeLeft endsAt={endsAt} lengthMs={trialLengthMs(options)} />
      <FooterButtons
        buttons={[
          { label: t('access.trial.goBack'), onSelect: access.goBack },
          { tone: 'primary', label: t('access.trial.keep'), onSelect: keep },
        ]}
      />
    </>
  );
  return (
    <TopCover
      title={t('access.trial.title')}
      body={t(keyboardType ? 'access.trial.tryKeys' : 'access.trial.body')}
      onClose={access.goBack}
      footer={footer}
    >
      {keyboardType && <TenKeySample />}
      {!keyboardType && instructions !== '' && (
        <Callout icon={name === 'touch' ? 'access' : name} text={instructions} />
      )}
    </TopCover>
  );
}
