import { Fragment, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useBoardEdits } from '@/components/phrases/useBoardEdits';
import { Button, Callout, Card, Column, flex, Pager, useBox, usePages } from '@/components/ui';
import { LanguageSheet } from '@/components/voices/LanguagePicker';
import { useLanguageNames } from '@/components/voices/useLanguageNames';
import { space, useTheme } from '@/theme';
import type { Phrase } from '@/types/records';

import { usePlayRecording } from '../../usePlayRecording';
import { columnsFor } from './cells';
import { PhraseRow } from './PhraseRow';
import { sharedBy, TableHead } from './TableHead';
import { useCellEdits, type CellEdits } from './useCellEdits';

/** Most categories whole, and few enough to draw at once. */
const ROWS_ON_A_PAGE = 50;

interface Props {
  phrases: readonly Phrase[];
  /** Changes with the search, which starts the pages again. */
  listKey: string;
  openId?: string;
  addedId?: string;
  /** Shown when there are no phrases. */
  empty: ReactNode;
  onOpen(id: string): void;
}

/** Their rows may be out of view. */
function UnsavedCells({ edits }: { edits: CellEdits }) {
  const { t } = useTranslation();
  const number = useStore(edits.store, (all) => [...all.values()].filter(({ failure }) => failure).length);
  const [busy, setBusy] = useState(false);
  function retry() {
    setBusy(true);
    void edits.saveAll({ again: true }).finally(() => setBusy(false));
  }
  if (number === 0) return null;
  return (
    <Callout tone="problem" text={t('webPlatform.table.unsaved', { number })}>
      <Button label={t('common.tryAgain')} busy={busy} onSelect={retry} />
    </Callout>
  );
}

/** Phrases as rows, to be reworded in place or changed several at once. */
export function PhraseTable({ phrases, listKey, openId, addedId, empty, onOpen }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { changePhrases } = useBoardEdits();
  const nameOfLanguage = useLanguageNames();
  const play = usePlayRecording();
  const edits = useCellEdits();
  const [box, onLayout] = useBox();
  const [fields] = useState(() => new Map<string, TextInput | null>());
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [inLanguage, askLanguage] = useState<readonly Phrase[] | null>(null);
  const { shown, paging } = usePages(phrases, ROWS_ON_A_PAGE, listKey);
  // Phrases that have been moved or deleted, here or elsewhere, drop out of the choice.
  const chosen = useMemo(() => phrases.filter(({ id }) => ticked.has(id)), [phrases, ticked]);
  const allChosen = chosen.length === phrases.length;
  const columns = columnsFor(box?.width ?? 0);

  const turnToAdded = useEffectEvent(() => {
    const index = phrases.findIndex(({ id }) => id === addedId);
    if (index >= 0) paging.onPage(Math.floor(index / ROWS_ON_A_PAGE));
  });
  useEffect(() => turnToAdded(), [addedId]);

  function toggle(id: string) {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  const rows = shown.map((phrase, index) => (
    <Fragment key={phrase.id}>
      <View style={[styles.rule, { borderColor: colors.dot, borderTopWidth: outlineWidth }]} />
      <PhraseRow
        {...{ phrase, columns, edits, fields }}
        next={shown.at(index + 1)}
        languageName={nameOfLanguage(phrase.lang)}
        ticked={ticked.has(phrase.id)}
        open={phrase.id === openId}
        justAdded={phrase.id === addedId}
        onTick={() => toggle(phrase.id)}
        onOpen={() => onOpen(phrase.id)}
        onLanguage={() => askLanguage([phrase])}
        onPlay={() => play(phrase)}
      />
    </Fragment>
  ));

  return (
    <Column gap="sm" style={flex.fill} onLayout={onLayout}>
      {phrases.length === 0 ? (
        empty
      ) : (
        <Card role="table" aria-label={t('common.tabs.phrases')} style={styles.table}>
          {box && (
            <ScrollView
              key={`${paging.page} ${listKey}`}
              stickyHeaderIndices={[0]}
              contentContainerStyle={styles.rows}
            >
              <View style={{ backgroundColor: colors.raised }}>
                <TableHead
                  {...{ columns, chosen, allChosen }}
                  onChooseAll={() => setTicked(new Set(allChosen ? [] : phrases.map(({ id }) => id)))}
                  onLanguage={() => askLanguage(chosen)}
                  settle={edits.mayLeave}
                />
              </View>
              {rows}
            </ScrollView>
          )}
        </Card>
      )}
      <UnsavedCells edits={edits} />
      <Pager {...paging} onPage={async (page) => (await edits.mayLeave()) && paging.onPage(page)} />
      {inLanguage && (
        <LanguageSheet
          title={t('phrases.editor.language')}
          value={sharedBy(inLanguage, 'lang') ?? null}
          onChange={(lang) =>
            changePhrases(
              inLanguage.map(({ id }) => id),
              { lang, stretches: null },
            )
          }
          onClose={() => askLanguage(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  rule: { marginHorizontal: space.sm, borderStyle: 'dashed' },
});
