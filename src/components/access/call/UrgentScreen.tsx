import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, Screen, SpokenText } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { useUrgentPhrases } from './useUrgentPhrases';

/** An urgent phrase in the user's own words is an ordinary phrase, so it syncs and can have a recording. */
export function UrgentScreen() {
  const { t } = useTranslation();
  const { languages, phrases } = useRuntime();
  const urgent = useUrgentPhrases();

  function reword({ name, own, text }: (typeof urgent)[number]) {
    if (!own) phrases.offered.setState({ text, lang: languages.store.getState().active, urgent: name }, true);
    router.push({ pathname: '/edit/phrase', params: own ? { id: own.id } : { offered: '1' } });
  }

  return (
    <Screen title={t('access.call.urgent')} back="/settings/access">
      <SpokenText tone="softInk">{t('access.call.urgentAbout')}</SpokenText>
      <RowCard>
        {urgent.map((phrase) => (
          <ListRow
            key={phrase.name}
            title={phrase.text}
            lang={phrase.lang}
            detail={phrase.own?.audioKey ? t('keyboard.ownVoice.plays') : undefined}
            trailing="edit"
            onSelect={() => reword(phrase)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
