import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Column, ListRow, Sheet, TextField, type IconName } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { searchByName, searchNamesOf } from '@/lib/languages/search';
import { languageOfLocale } from '@/lib/locales';
import { useShell } from '@/runtime/context';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

import { LanguageGrid, type LanguageOption } from './LanguageGrid';
import { useLanguageNames } from './useLanguageNames';

interface Props {
  /** What is being chosen. */
  title: string;
  value: LanguageTag | null;
  onChange(lang: LanguageTag): void;
  /** A first option that chooses no language. */
  none?: { title: string; onSelect(): void };
  except?: LanguageTag;
  /** In rows. */
  pageSize?: number;
}

/** Every language, with or without a voice, searchable by any of its names. */
export function LanguagePicker({ title, value, onChange, none, except, pageSize = 9 }: Props) {
  const { t } = useTranslation();
  const { device } = useShell();
  const nameOf = useLanguageNames();
  const [search, setSearch] = useState('');
  const [deviceLangs] = useState(() => device.locales().map(languageOfLocale));
  // The choice at the time of opening, so that no row moves under a finger.
  const [first] = useState(value);

  const alphabetical = [...LANGUAGE_TAGS].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
  const offered = [...new Set([first, ...deviceLangs, ...alphabetical])].filter(
    (tag): tag is LanguageTag => tag !== null && tag !== except,
  );
  const options = searchByName(offered, search, (lang) => searchNamesOf(lang, nameOf(lang))).map(
    (lang): LanguageOption => ({
      title: LANGUAGES[lang].ownName,
      lang,
      translated: nameOf(lang) === LANGUAGES[lang].ownName ? undefined : nameOf(lang),
      // The device may have no voice that could read the language's own name.
      cue: nameOf(lang),
      checked: lang === value,
      onSelect: () => onChange(lang),
    }),
  );
  if (none && search.trim() === '') options.unshift({ ...none, checked: value === null });

  return (
    <Column>
      <TextField
        kind="search"
        label={t('speech.searchLanguages', { total: LANGUAGE_TAGS.length })}
        value={search}
        onChange={setSearch}
      />
      {options.length === 0 ? (
        <Callout icon="search" text={t('common.nothingFound')} />
      ) : (
        <LanguageGrid title={title} options={options} rows={pageSize} listKey={search} />
      )}
    </Column>
  );
}

/** The picker on a sheet, which closes once a choice is made. */
export function LanguageSheet({ onClose, onChange, none, ...picker }: Props & { onClose(): void }) {
  function choose(lang: LanguageTag | null) {
    onClose();
    if (lang) onChange(lang);
    else none?.onSelect();
  }
  return (
    <Sheet title={picker.title} onClose={onClose}>
      <LanguagePicker
        {...picker}
        onChange={choose}
        none={none && { ...none, onSelect: () => choose(null) }}
      />
    </Sheet>
  );
}

/** A row of a form that shows a language and opens the picker. */
export function LanguageRow({ icon, ...picker }: Props & { icon?: IconName }) {
  const [open, setOpen] = useState(false);
  const nameOf = useLanguageNames();
  const { title, value, none } = picker;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        setting={value ? nameOf(value) : none?.title}
        detail={value ? LANGUAGES[value].ownName : undefined}
        onSelect={() => setOpen(true)}
      />
      {open && <LanguageSheet {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
