import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, goBack, ListRow, RowCard, Screen, useAttempt } from '@/components/ui';
import { stringsIn } from '@/i18n';
import { useRuntime, useShell, useWorkspace } from '@/runtime/context';
import { addingStarters, STARTER_SETS, textOf, topicsOf, type StarterSet } from '@/services/phrases/starters';
import type { LanguageTag } from '@/types/enums';

import { LanguageBox } from './editor/LanguageBox';
import { Picture } from './tiles/pictures';

const PREVIEW_TILES = 3;

/** A set's first tiles, and on a line of their own the categories that come with it. */
const previewOf = (set: StarterSet, t: TFunction) =>
  [
    set.tiles.slice(0, PREVIEW_TILES).flatMap((tile) => (tile ? textOf(tile, t) : [])),
    topicsOf(set).map(({ name }) => t(name)),
  ]
    .map((line) => line.join(' · '))
    .filter(Boolean)
    .join('\n+ ');

/** The starter sets, offered first in `firstLang`. It needs only a workspace. */
export function Starters({ firstLang, parent }: { firstLang: LanguageTag; parent: Href }) {
  const { t } = useTranslation();
  const { device, i18n } = useShell();
  const { library, boardOf } = useWorkspace();
  const { attempt, busy } = useAttempt();
  const [lang, setLang] = useState(firstLang);
  const [chosen, setChosen] = useState<readonly StarterSet[]>([]);
  const toggle = (set: StarterSet) =>
    setChosen(STARTER_SETS.filter((other) => chosen.includes(other) !== (other === set)));

  async function add() {
    const wording = { lang, t: await stringsIn(i18n, lang), uuid: device.crypto.uuid };
    await library.save((tables) => addingStarters(boardOf(tables), chosen, wording));
    goBack(parent);
  }

  return (
    <Screen
      title={t('phrases.starters')}
      back={parent}
      footer={
        <Button
          tone="primary"
          icon="add"
          label={t('common.add')}
          disabled={chosen.length === 0}
          busy={busy}
          onSelect={() => attempt(add)}
        />
      }
    >
      <RowCard>
        {STARTER_SETS.map((set) => (
          <ListRow
            key={set.name}
            role="checkbox"
            checked={chosen.includes(set)}
            leading={<Picture symbol={set.icon} color={set.color} />}
            title={t(set.name)}
            detail={previewOf(set, t)}
            onSelect={() => toggle(set)}
          />
        ))}
      </RowCard>
      <Field label={t('phrases.editor.language')}>
        <LanguageBox value={lang} onChange={setLang} />
      </Field>
    </Screen>
  );
}

export function StartersScreen() {
  return <Starters firstLang={useRuntime().languages.store.getState().active} parent="/phrases" />;
}
