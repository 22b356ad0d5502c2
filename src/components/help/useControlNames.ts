import { useTranslation } from 'react-i18next';

/** What instructions call the app's controls: whatever the controls themselves say, in any language. */
export function useControlNames() {
  const { t } = useTranslation();
  return {
    add: t('common.add'),
    clear: t('common.clear'),
    edit: t('common.edit'),
    save: t('common.save'),
    speak: t('common.speak'),
    stop: t('common.stop'),
    undo: t('common.undo'),
    hold: t('keyboard.held.hold'),
    resume: t('keyboard.held.resume'),
    record: t('phrases.recorder.record'),
    history: t('common.tabs.history'),
    phrases: t('common.tabs.phrases'),
    settings: t('common.tabs.settings'),
    access: t('settings.titles.access'),
    appearance: t('settings.titles.appearance'),
    languages: t('settings.titles.languages'),
    scanning: t('access.builder.title'),
    oneSwitch: t('access.presets.oneSwitch'),
  };
}
