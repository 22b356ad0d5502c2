import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { flex, ListRow, RowWithAction } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { isPersonalVoice, type Voice } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';

import { useLanguageNames } from './useLanguageNames';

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
  const nameOf = useLanguageNames();
  const { speech } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === voice.id);
  const notes = [
    voice.lang !== lang && voice.lang && nameOf(voice.lang),
    isPersonalVoice(voice) && t('speech.personal.name'),
    voice.approximate && t('speech.approximate'),
    voice.source !== 'device' && t(`speech.sends.${voice.source}`),
  ].filter(Boolean);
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
        label={[voice.name, ...notes].join(', ')}
        detail={[voice.locale, ...notes].join(' · ')}
        onSelect={onSelect}
        style={flex.fill}
      />
    </RowWithAction>
  );
}
