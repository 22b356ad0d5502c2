import { useTranslation } from 'react-i18next';

import { RowCard, ToggleRow } from '@/components/ui';
import { VoiceRow } from '@/components/voices/VoicePicker';
import { useSettings } from '@/runtime/context';
import { takesTwoTouches } from '@/services/access';

import { NumberRow } from './NumberRow';
import type { DraftProps } from './useAccessDraft';

export function PreviewForm({ draft }: DraftProps) {
  const { t } = useTranslation();
  const { primaryLang } = useSettings('profile');
  const { options, change } = draft;
  const on = options.auditoryPreview;
  return (
    <RowCard>
      <ToggleRow
        icon="listen"
        title={t('access.preview.title')}
        detail={
          takesTwoTouches(options) && draft.name === 'touch'
            ? t('access.preview.twoTouches')
            : t('access.preview.detail')
        }
        value={on}
        onChange={(auditoryPreview) => change({ auditoryPreview })}
      />
      {on && draft.onDevice && (
        <VoiceRow
          offlineOnly
          title={t('access.preview.voice')}
          lang={primaryLang}
          value={options.previewVoiceId}
          onChange={(previewVoiceId) => change({ previewVoiceId })}
        />
      )}
      {on && <NumberRow draft={draft} name="previewVolume" title={t('access.preview.volume')} />}
      {on && <NumberRow draft={draft} name="previewRate" title={t('access.preview.rate')} />}
    </RowCard>
  );
}
