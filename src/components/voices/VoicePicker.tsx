import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Callout,
  Column,
  ListRow,
  Loading,
  PagedRows,
  SpokenText,
  Sheet,
  TextField,
  useAttempt,
  useSystemUiWarning,
  type IconName,
} from '@/components/ui';
import { searchByName, searchNamesOf } from '@/lib/languages/search';
import { languageOfLocale } from '@/lib/locales';
import { useRuntime } from '@/runtime/context';
import type { SaveOptions } from '@/services/library';
import { isPersonalVoice, type Voice } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';

import { useLanguageNames } from './useLanguageNames';
import { useVoices } from './useVoices';
import { VoiceOption } from './VoiceOption';

interface Props {
  /** What is being chosen. */
  title: string;
  lang: LanguageTag;
  /** A voice's id. */
  value: string | null;
  onChange(voiceId: string): void;
  /** For cues, which never leave the device. */
  offlineOnly?: boolean;
  /** Offers the voices of other languages too. */
  anyLanguage?: boolean;
  pageSize?: number;
}

/** The `lang`, `value` and `onChange` of a picker for the voice that speaks messages. */
export function useVoiceChoice(lang: LanguageTag, options?: SaveOptions) {
  const { voices } = useRuntime().speech;
  const { attempt } = useAttempt();
  const onChange = (voiceId: string) => attempt(() => voices.choose(lang, voiceId, options));
  return { lang, value: useVoices(lang).current?.id ?? null, onChange };
}

/** iOS lists a Personal Voice only to an app that has asked for it. */
function PersonalVoiceOffer({ lang, onChange }: Pick<Props, 'lang' | 'onChange'>) {
  const { t } = useTranslation();
  const { speech, device, dialogs } = useRuntime();
  const { attempt } = useAttempt();
  const { voices } = useVoices(lang);
  const mayAsk = useSystemUiWarning();
  if (!device.sound.requestPersonalVoice || voices.some(isPersonalVoice)) return null;

  async function request() {
    if (!(await mayAsk())) return;
    const found = await speech.voices.requestPersonal();
    if (found.length === 0)
      return dialogs.ask({ title: t('speech.personal.notFound'), body: t('speech.personal.advice') });
    const own = found.find((voice) => voice.lang === lang);
    return own ? onChange(own.id) : dialogs.ask({ title: t('speech.personal.otherLanguage') });
  }
  return <Button icon="account" label={t('speech.personal.use')} onSelect={() => attempt(request)} />;
}

export function VoicePicker({ title, lang, value, onChange, offlineOnly, anyLanguage, pageSize = 6 }: Props) {
  const { t } = useTranslation();
  const nameOf = useLanguageNames();
  const { speech, device } = useRuntime();
  const { voices, listed } = useVoices(lang);
  const [showAll, setShowAll] = useState(false);
  const [search, setSearch] = useState('');

  useEffect(() => {
    void speech.voices.refresh();
    if (!offlineOnly) void speech.voices.refreshOnline();
  }, [speech, offlineOnly]);

  if (!listed) return <Loading />;
  const allowed = voices.filter(({ source }) => !offlineOnly || source === 'device');
  const own = allowed.filter((voice) => voice.lang === lang);
  const others = allowed.filter(
    (voice) => voice.lang !== lang && anyLanguage && (showAll || search !== '' || voice.id === value),
  );
  const offered = [...own, ...others.sort((a, b) => a.locale.localeCompare(b.locale))];
  function namesOf({ name, locale }: Voice) {
    const written = languageOfLocale(locale);
    return `${name} ${locale} ${written ? searchNamesOf(written, nameOf(written)) : ''}`;
  }
  const shown = searchByName(offered, search, namesOf);
  const searchable = search !== '' || (anyLanguage ? allowed : own).length > pageSize;

  return (
    <Column gap="sm">
      {!own.some(({ source }) => source === 'device') && (
        <Callout text={t('speech.noVoice', { language: nameOf(lang) })}>
          <SpokenText preset="caption" tone="softInk">
            {`${t(`speech.advice.${device.platform}`)} ${t('speech.stillUsable')}`}
          </SpokenText>
        </Callout>
      )}
      {!offlineOnly && <PersonalVoiceOffer lang={lang} onChange={onChange} />}
      {searchable && (
        <TextField kind="search" label={t('speech.searchVoices')} value={search} onChange={setSearch} />
      )}
      <PagedRows
        role="radiogroup"
        aria-label={title}
        items={shown}
        pageSize={pageSize}
        listKey={search}
        renderItem={(voice) => (
          <VoiceOption
            key={voice.id}
            voice={voice}
            lang={lang}
            checked={voice.id === value}
            onSelect={() => onChange(voice.id)}
          />
        )}
      />
      {search !== '' && shown.length === 0 && <Callout icon="search" text={t('common.nothingFound')} />}
      {anyLanguage && offered.length < allowed.length && (
        <Button label={t('speech.allVoices')} onSelect={() => setShowAll(true)} />
      )}
    </Column>
  );
}

/** A row of a form that shows a voice and opens the picker. */
export function VoiceRow({ icon, ...picker }: Props & { icon?: IconName }) {
  const { t } = useTranslation();
  const nameOf = useLanguageNames();
  const [open, setOpen] = useState(false);
  const { voices, listed } = useVoices(picker.lang);
  const voice = useRuntime().speech.voices.byId(picker.value);
  const close = () => setOpen(false);

  function setting() {
    if (voice) return voice.source === 'device' ? voice.name : `${voice.name} · ${t('speech.online')}`;
    if (!listed) return t('common.loading');
    return voices.some(({ lang, source }) => lang === picker.lang && source === 'device')
      ? t('common.automatic')
      : t('speech.noVoice', { language: nameOf(picker.lang) });
  }

  return (
    <>
      <ListRow icon={icon} title={picker.title} setting={setting()} onSelect={() => setOpen(true)} />
      {open && (
        <Sheet
          title={picker.title}
          onClose={close}
          footer={<Button tone="primary" label={t('common.done')} onSelect={close} />}
        >
          <VoicePicker {...picker} value={voice?.id ?? null} />
        </Sheet>
      )}
    </>
  );
}
