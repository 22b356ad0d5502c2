import type { Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/phrases/tiles/pictures';
import { lookOf, useBoard } from '@/components/phrases/useBoard';
import {
  Button,
  ChoiceRow,
  flex,
  ListRow,
  PagedRows,
  Row,
  RowCard,
  Screen,
  SpokenText,
} from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useSettings, useShell } from '@/runtime/context';
import { countPages, PAPERS, usualPaper, type Paper } from '@/services/print';

import { usePrinting } from './usePrinting';

/** A paper backup of the category `only`, or at first of the letter board. It needs only a workspace. */
export function PrintScreen({ parent, only }: { parent?: Href; only?: string }) {
  const { t } = useTranslation();
  const { device } = useShell();
  const { print, savePdf } = device.printing;
  const { primaryLang, secondaryLang } = useSettings('profile');
  const langs = [...new Set([primaryLang, secondaryLang ?? primaryLang])];
  const board = useBoard().filter(({ phrases }) => phrases.length > 0);
  const [paper, setPaper] = useState(() => usualPaper(device.locales().at(0)));
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set([only ?? primaryLang]));
  const choice = {
    paper,
    letterBoards: langs.filter((lang) => ticked.has(lang)),
    sections: board.filter(({ id }) => ticked.has(id)),
  };
  const { busy, sendTo } = usePrinting(choice);
  const count = countPages(choice);

  function tick(...ids: string[]) {
    const checked = ids.every((id) => ticked.has(id));
    function onSelect() {
      const next = new Set([...ticked, ...ids]);
      if (checked) for (const id of ids) next.delete(id);
      setTicked(next);
    }
    return { role: 'checkbox', checked, onSelect } as const;
  }

  const action = { busy, disabled: count === 0, style: flex.grow };
  return (
    <Screen
      title={t('print.title')}
      back={parent}
      footer={
        <Row wrap>
          {savePdf && (
            <Button {...action} icon="export" label={t('print.savePdf')} onSelect={() => sendTo(savePdf)} />
          )}
          <Button
            {...action}
            tone="primary"
            icon="print"
            label={count > 0 ? t('print.pages', { count }) : t('print.title')}
            onSelect={() => sendTo(print)}
          />
        </Row>
      }
    >
      <SpokenText tone="softInk">
        {savePdf ? t('print.why') : `${t('print.why')} ${t('print.browserPdf')}`}
      </SpokenText>
      <RowCard>
        <ChoiceRow
          icon="file"
          title={t('print.paper')}
          options={(Object.keys(PAPERS) as Paper[]).map((value) => ({
            value,
            title: t(`print.papers.${value}`),
          }))}
          value={paper}
          onChange={setPaper}
        />
      </RowCard>
      <RowCard>
        {langs.map((lang) => (
          <ListRow
            key={lang}
            icon="text"
            title={t('print.letterBoard')}
            label={`${t('print.letterBoard')}, ${LANGUAGES[lang].ownName}`}
            detail={LANGUAGES[lang].ownName}
            {...tick(lang)}
          />
        ))}
        {board.length > 1 && (
          <ListRow icon="phrases" title={t('print.allCategories')} {...tick(...board.map(({ id }) => id))} />
        )}
      </RowCard>
      <PagedRows
        items={board}
        renderItem={({ id, category, phrases }) => {
          const { name, icon, color } = lookOf(category, t);
          return (
            <ListRow
              key={id}
              leading={<Picture symbol={icon} color={color} />}
              title={name}
              detail={t('phrases.count', { count: phrases.length })}
              {...tick(id)}
            />
          );
        }}
      />
    </Screen>
  );
}
