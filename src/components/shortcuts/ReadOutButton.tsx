import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { READING_TAG } from '@/services/shortcuts';
import type { Passage } from '@/services/speech/types';

/** Speaks a text in its own language's voice, and turns into Stop meanwhile. Recorded words offer both voices. */
export function ReadOutButton({
  passage,
  ...look
}: Omit<ButtonProps, 'label' | 'onSelect'> & { passage: Passage }) {
  const { t } = useTranslation();
  const { shortcuts, speech, talk } = useRuntime();
  const reading = useStore(speech.store, ({ sounding }) => sounding?.tag === READING_TAG);
  const recorded = talk.isRecorded(passage);
  return (
    <>
      {reading ? (
        <Button {...look} icon="stop" label={t('common.stop')} onSelect={speech.stop} />
      ) : (
        <Button
          {...look}
          icon={recorded ? 'recording' : 'speak'}
          label={recorded ? t('keyboard.ownVoice.plays') : t('common.speak')}
          onSelect={() => shortcuts.readOut(passage)}
        />
      )}
      {recorded && (
        <Button
          {...look}
          tone="secondary"
          icon="speak"
          label={t('keyboard.ownVoice.synthetic')}
          caption={t('keyboard.ownVoice.syntheticShort')}
          onSelect={() => shortcuts.readOut(passage, { synthetic: true })}
        />
      )}
    </>
  );
}
