import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, useSpokenChange } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

/** The quiet/loud shortcut, which shows the level that is in force. */
export function LoudnessButton() {
  const { t } = useTranslation();
  const { loudness } = useRuntime().speech;
  const level = useStore(loudness.level);
  const name = t(`speech.loudness.${level}`);
  useSpokenChange(name);
  return (
    <Button
      shape="stacked"
      tone="quiet"
      even
      firm
      stays
      icon={level === 'normal' ? 'loudness' : level}
      label={`${t('speech.volume')}: ${name}`}
      caption={level === 'normal' ? t('speech.volume') : name}
      selected={level !== 'normal'}
      onSelect={loudness.next}
    />
  );
}
