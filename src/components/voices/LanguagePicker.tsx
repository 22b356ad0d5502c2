import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Column, ListRow, PagedRows, Sheet, TextField, type IconName } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { languageOfLocale } from '@/lib/locales';
import { searchFold } from '@/lib/text';
import { useShell } from '@/runtime/context';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

import { useLanguageNames } from './useLanguageNames';

interface Props {
  /** What is being chosen. */
  title: string;
  value: LanguageTag | null;
  onChange(lang: LanguageTag): void;
  /** A first row that chooses no language. */
  none?: { title: string; onSelect(): void };
  except?: LanguageTag;
  pageSize?: number;
}

/** Every language, with or without a voice, searchable by its own name and its translated one. */
export function LanguagePicker({ title, value, onChange, none, except, pageSize }: Props) {
  const { t } = useTranslation();
  const { device } = useShell();
  const nameOf = useLanguageNames();
  const [search, setSearch] = useState('');
  const [deviceLangs] = useState(() => device.locales().map(languageOfLocale));
  // The choice at the time of opening, so that no row moves under a finger.
  const [first] = useState(value);

  const wanted = searchFold(search.trim());
  const alphabetical = [...LANGUAGE_TAGS].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
  const found = [...new Set([first, ...deviceLangs, ...alphabetical])].filter(
    (tag) => tag && tag !== except && searchFold(`${LANGUAGES[tag].ownName} ${nameOf(tag)}`).includes(wanted),
  );

  function renderRow(tag: LanguageTag | null) {
    if (tag === null) return <ListRow key="none" role="radio" checked={value === null} {...none!} />;
    const { ownName } = LANGUAGES[tag];
    const translated = nameOf(tag) === ownName ? undefined : nameOf(tag);
    return (
      <ListRow
        key={tag}
        role="radio"
        checked={tag === value}
        title={ownName}
        lang={tag}
        detail={tag === deviceLangs[0] ? t('speech.deviceLanguage') : translated}
        label={translated && `${ownName}, ${translated}`}
        // The device may have no voice that could read the language's own name.
        cue={nameOf(tag)}
        cueLang={undefined}
        onSelect={() => onChange(tag)}
      />
    );
  }

  return (
    <Column>
      <TextField
        kind="search"
        label={t('speech.searchLanguages', { total: LANGUAGE_TAGS.length })}
        value={search}
        onChange={setSearch}
      />
      <PagedRows
        role="radiogroup"
        aria-label={title}
        items={none && !wanted ? [null, ...found] : found}
        renderItem={renderRow}
        pageSize={pageSize}
        listKey={wanted}
      />
      {found.length === 0 && <Callout icon="search" text={t('common.nothingFound')} />}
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
