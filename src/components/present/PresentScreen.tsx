import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CallButton } from '@/components/keyboard/CallButton';
import {
  Button,
  Column,
  EmptyState,
  flex,
  Row,
  RowCard,
  Screen,
  ToggleRow,
  useSelector,
  useSpoken,
  useWindowShape,
} from '@/components/ui';
import { checksum, type Passage } from '@/lib/text';
import { useRuntime } from '@/runtime/context';
import { livingNote, excerptOf } from '@/services/notes';
import { createPresenter, type Presenter } from '@/services/present/presenter';
import { passageIn } from '@/services/typing';
import { size, space } from '@/theme';

import { PlaceButton } from './PlaceButton';
import { Script } from './Script';

function Controls({ presenter }: { presenter: Presenter }) {
  const { t } = useTranslation();
  const { announce } = useSelector();
  const { height, landscape, twoPanes } = useWindowShape();
  const { at, speaking } = useStore(presenter.store);
  const coming = presenter.sentences.at(at);
  const small = { shape: 'stacked', style: twoPanes ? styles.tall : styles.low } as const;
  useSpoken(coming ? null : t('present.ended'));

  function previous() {
    presenter.previous();
    const { text, lang } = presenter.sentences[presenter.store.getState().at];
    announce({ text: excerptOf(text), lang });
  }

  const rest = (
    <Button
      {...small}
      {...(speaking === null
        ? {
            icon: 'playOn',
            label: t('present.speakTheRest'),
            disabled: !coming,
            onSelect: presenter.speakTheRest,
          }
        : { icon: 'stop', label: t('common.stop'), onSelect: presenter.stop })}
    />
  );
  return (
    <Column gap="sm" style={landscape && styles.beside}>
      <Button
        stays
        repeats={false}
        order={-2}
        tone="primary"
        preset="heading"
        icon={coming ? 'resume' : 'toStart'}
        label={coming ? t('present.next') : t('present.backToStart')}
        caption={speaking === null ? undefined : t('present.speaking')}
        style={landscape ? flex.fill : { minHeight: height / 6 }}
        onSelect={presenter.next}
      />
      <Row order={-1}>
        <Button
          {...small}
          stays
          repeats={false}
          icon="toStart"
          label={t('present.previous')}
          disabled={at === 0}
          onSelect={previous}
        />
        <Button
          {...small}
          icon="sayAgain"
          label={t('present.sayAgain')}
          disabled={at === 0 && speaking === null}
          onSelect={presenter.again}
        />
        {!landscape && rest}
      </Row>
      {landscape && <Row order={-1}>{rest}</Row>}
    </Column>
  );
}

function Presentation({ id, text, lang, stretches }: Passage & { id: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { landscape } = useWindowShape();
  const presenter = useMemo(
    () => createPresenter(runtime, id, { text, lang, stretches }),
    [runtime, id, text, lang, stretches],
  );
  useEffect(() => presenter.stop, [presenter]);
  const byParagraph = useStore(runtime.presenting.byParagraph);
  const start = useStore(presenter.store, ({ at, speaking }) => speaking ?? at);
  const end = useStore(runtime.presenting.byParagraph, () => presenter.stepAround(start).end);
  const { sentences } = presenter;

  if (sentences.length === 0)
    return (
      <Screen title={t('present.title')} back="/">
        <EmptyState icon="present" title={t('common.nothingFound')} />
      </Screen>
    );
  const actions = (
    <>
      <PlaceButton lines={sentences} at={start} onGoTo={presenter.goTo}>
        <RowCard>
          <ToggleRow
            title={t('present.byParagraph')}
            value={byParagraph}
            onChange={runtime.presenting.byParagraph.set}
          />
        </RowCard>
      </PlaceButton>
      <CallButton />
    </>
  );
  return (
    <Screen wide scroll={false} title={t('present.title')} back="/" actions={actions}>
      <View style={[styles.whole, landscape && styles.sideBySide]}>
        <Script sentences={sentences} start={start} end={end} />
        <Controls presenter={presenter} />
      </View>
    </Screen>
  );
}

/** Presents a note, or else the message that was offered. After a restart that is the Keyboard's. */
export function PresentScreen({ noteId }: { noteId?: string }) {
  const { library, presenting, talk } = useRuntime();
  const note = useStore(library.store, (tables) => livingNote(tables.note, noteId ?? ''));
  const [{ message, lang }] = useState(talk.writer.store.getState);
  const offered = useStore(presenting.offered) ?? passageIn(message, lang);
  if (noteId === undefined) return <Presentation {...offered} id={checksum(offered)} />;
  return (
    <Presentation id={noteId} text={note?.text ?? ''} lang={note?.lang ?? lang} stretches={note?.stretches} />
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, gap: space.md },
  sideBySide: { flexDirection: 'row' },
  beside: { width: '27%', minWidth: size.target * 4 },
  low: { minHeight: size.row },
  tall: { minHeight: size.target * 2 },
});
