import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { flex, ListRow, RowWithAction } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import type { Voice } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';

interface Props {
  voice: Voice;
  /** The language of the sample. */
  lang: LanguageTag;
  checked: boolean;
  onSelect(): void;
}

/** A voice to choose, with a button that lets it be heard first. */
export function VoiceOption({ voice, lang, checked, onSelect }: Props) {
  const { t } = useTranslation();
  const { speech } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === voice.id);
  const online = voice.source !== 'device' && t(`speech.sends.${voice.source}`);
  const approximate = voice.approximate && t('speech.approximate');
  return (
    <RowWithAction
      cue={voice.name}
      action={{
        icon: playing ? 'stop' : 'sample',
        label: playing ? t('common.stop') : t('speech.hear', { name: voice.name }),
        onSelect: playing ? speech.stop : () => speech.sample(voice, lang),
      }}
    >
      <ListRow
        role="radio"
        checked={checked}
        title={voice.name}
        label={[voice.name, approximate, online].filter(Boolean).join(', ')}
        detail={[voice.locale, approximate, online].filter(Boolean).join(' · ')}
        onSelect={onSelect}
        style={flex.fill}
      />
    </RowWithAction>
  );
}
