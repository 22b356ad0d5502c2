import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow, RowCard, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import type { LanguageTag } from '@/types/enums';

import { LanguageRow } from './LanguagePicker';
import { LanguagesForm } from './LanguagesForm';
import { useLanguageNames } from './useLanguageNames';
import { useVoices } from './useVoices';
import { useVoiceChoice, VoiceRow } from './VoicePicker';

function MessageVoiceRow({ lang }: { lang: LanguageTag }) {
  const { t } = useTranslation();
  const nameOf = useLanguageNames();
  const title = t('speech.voiceFor', { language: nameOf(lang) });
  return <VoiceRow icon="thought" title={title} anyLanguage {...useVoiceChoice(lang)} />;
}

/** `first` is for the Settings tab, which opens on this page and has nothing to go back to. */
export function LanguagesScreen({ first = false }) {
  const { t } = useTranslation();
  const { languages, speech } = useRuntime();
  const interfaceLang = useStore(languages.interfaceLang);
  const { active, other } = useStore(languages.store);
  const samples = [
    { lang: active, voice: useVoices(active).current },
    { lang: other, voice: useVoices(other ?? active).current },
  ].flatMap(({ lang, voice }) => (lang && voice ? [{ lang, voice }] : []));

  async function hearSamples() {
    for (const { voice, lang } of samples) if ((await speech.sample(voice, lang)) !== 'spoken') return;
  }

  return (
    <Screen title={t('settings.titles.languages')} back={first ? undefined : '/settings'}>
      <LanguagesForm
        voiceRow={(lang) => <MessageVoiceRow lang={lang} />}
        sampleRow={
          samples.length > 0 && (
            <ListRow title={t('speech.hearSample')} trailing="sample" stays onSelect={hearSamples} />
          )
        }
      />
      <RowCard>
        <ListRow
          icon="listen"
          title={t('words.title.pronunciation')}
          onSelect={() => router.push('/settings/pronunciations')}
        />
        <LanguageRow
          icon="list"
          title={t('speech.interface')}
          value={interfaceLang}
          onChange={languages.interfaceLang.set}
          none={{ title: t('speech.sameAsPrimary'), onSelect: () => languages.interfaceLang.set(null) }}
        />
      </RowCard>
    </Screen>
  );
}
