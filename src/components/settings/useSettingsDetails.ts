import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccessSummary, useReview } from '@/components/access/describe';
import { useSyncSummary } from '@/components/account/useSyncSummary';
import { useFormat } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useRecords, useRuntime, useSettings } from '@/runtime/context';

const listed = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** A line for each page of Settings, saying how things stand there. */
export function useSettingsDetails() {
  const { t } = useTranslation();
  const format = useFormat();
  const { access, keyboardType, lock } = useRuntime();
  const { primaryLang, secondaryLang } = useSettings('profile');
  const { theme, fontScale } = useSettings('appearance');
  const shortcuts = useRecords('shortcut').filter(({ enabled }) => enabled).length;
  return {
    languages: listed(LANGUAGES[primaryLang].ownName, secondaryLang && LANGUAGES[secondaryLang].ownName),
    access: listed(
      useAccessSummary(useStore(access.method).options),
      useReview().advice && t('access.tuneUp.ready'),
    ),
    keyboard: t(`keyboard.types.${useStore(keyboardType)}`),
    appearance: listed(t(`settings.appearance.themes.${theme}`), format.percent(fontScale)),
    shortcuts: shortcuts === 0 ? t('common.off') : t('settings.details.shortcuts', { number: shortcuts }),
    voice: t('myVoice.summary'),
    account: useSyncSummary(),
    lock: useStore(lock.status).enabled ? t('common.on') : t('common.off'),
    help: t('settings.details.help'),
    about: t('settings.details.about'),
  };
}
