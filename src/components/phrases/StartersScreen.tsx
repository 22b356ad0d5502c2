import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, goBack, ListRow, RowCard, Screen, useAttempt } from '@/components/ui';
import { stringsIn } from '@/i18n';
import { useRuntime } from '@/runtime/context';
import { addingStarters, colorAt, STARTER_SETS, type StarterSet } from '@/services/phrases';

import { LanguageBox } from './editor/LanguageBox';
import { Picture } from './tiles/pictures';
import { useBoard } from './useBoard';

const PREVIEW_PHRASES = 3;

export function StartersScreen() {
  const { t } = useTranslation();
  const { device, i18n, languages, library } = useRuntime();
  const board = useBoard();
  const { attempt, busy } = useAttempt();
  const [lang, setLang] = useState(languages.store.getState().active);
  const [chosen, setChosen] = useState<readonly StarterSet[]>([]);
  const toggle = (set: StarterSet) =>
    setChosen(STARTER_SETS.filter((other) => chosen.includes(other) !== (other === set)));

  async function add() {
    await library.save(
      addingStarters(board, chosen, { lang, t: await stringsIn(i18n, lang), uuid: device.crypto.uuid }),
    );
    goBack('/phrases');
  }

  return (
    <Screen
      title={t('phrases.starters')}
      back="/phrases"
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
        {STARTER_SETS.map((set, place) => (
          <ListRow
            key={set.name}
            role="checkbox"
            checked={chosen.includes(set)}
            leading={<Picture symbol={set.icon} color={colorAt(place)} />}
            title={t(`phrases.starter.${set.name}`)}
            detail={set.phrases
              .slice(0, PREVIEW_PHRASES)
              .map(([key]) => t(`phrases.starter.${key}`))
              .join(' · ')}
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
