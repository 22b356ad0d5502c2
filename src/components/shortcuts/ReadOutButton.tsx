import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { READING_TAG } from '@/services/shortcuts';
import type { Passage } from '@/services/speech/types';

/** Speaks a text in its own language's voice, and turns into Stop meanwhile. */
export function ReadOutButton({
  passage,
  ...look
}: Omit<ButtonProps, 'label' | 'onSelect'> & { passage: Passage }) {
  const { t } = useTranslation();
  const { shortcuts, speech } = useRuntime();
  const reading = useStore(speech.store, ({ sounding }) => sounding?.tag === READING_TAG);
  return reading ? (
    <Button {...look} icon="stop" label={t('common.stop')} onSelect={speech.stop} />
  ) : (
    <Button {...look} icon="speak" label={t('common.speak')} onSelect={() => shortcuts.readOut(passage)} />
  );
}
