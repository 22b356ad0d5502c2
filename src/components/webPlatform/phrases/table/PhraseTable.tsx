import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useBoardEdits } from '@/components/phrases/useBoardEdits';
import { Button, Callout, Card, Pager, useBox, usePages } from '@/components/ui';
import { LanguageSheet } from '@/components/voices/LanguagePicker';
import { useLanguageNames } from '@/components/voices/useLanguageNames';
import { withTypedIn, type CellEdits } from '@/services/webPlatform/cellEdits';
import { size, space, useTheme } from '@/theme';
import type { Phrase } from '@/types/records';

import { usePlayRecording } from '../../usePlayRecording';
import { columnsFor } from './cells';
import { PhraseRow, type RowActions } from './PhraseRow';
import { sharedBy, TableHead } from './TableHead';
import { useCellEdits } from './useCellEdits';

/** Most categories whole. */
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
  const { edits, mayLeave } = useCellEdits();
  const typedIn = useStore(
    edits.store,
    useShallow((all) => Array.from(all.values(), ({ phrase }) => phrase)),
  );
  const frame = useRef<View>(null);
  const [box, onLayout] = useBox(frame);
  const [fields] = useState(() => new Map<string, TextInput | null>());
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [inLanguage, askLanguage] = useState<readonly Phrase[] | null>(null);
  const { shown, paging } = usePages(phrases, ROWS_ON_A_PAGE, listKey);
  // Phrases that have been moved or deleted, here or elsewhere, drop out of the choice.
  const chosen = useMemo(() => phrases.filter(({ id }) => ticked.has(id)), [phrases, ticked]);
  const allChosen = chosen.length === phrases.length;
  const columns = columnsFor(box?.width ?? 0);
  const pageKey = `${paging.page} ${listKey}`;
  // The rows that are out of view follow in a later render.
  const rowsNow = useDeferredValue(pageKey, '') === pageKey ? Infinity : (box?.height ?? 0) / size.target;
  const onPage = withTypedIn(shown, typedIn);

  const turnToAdded = useEffectEvent(() => {
    const index = phrases.findIndex(({ id }) => id === addedId);
    if (index >= 0) paging.onPage(Math.floor(index / ROWS_ON_A_PAGE));
  });
  useEffect(() => turnToAdded(), [addedId]);

  function tick({ id }: Phrase) {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  const actions = useRef<RowActions>(null);
  useImperativeHandle(actions, () => ({
    tick,
    play,
    open: ({ id }) => onOpen(id),
    askLanguage: (phrase) => askLanguage([phrase]),
  }));

  const rows = onPage.slice(0, rowsNow).map((phrase, index) => (
    <Fragment key={phrase.id}>
      <View style={[styles.rule, { borderColor: colors.dot, borderTopWidth: outlineWidth }]} />
      <PhraseRow
        {...{ phrase, columns, edits, fields, actions }}
        next={onPage.at(index + 1)}
        languageName={nameOfLanguage(phrase.lang)}
        ticked={ticked.has(phrase.id)}
        open={phrase.id === openId}
        justAdded={phrase.id === addedId}
      />
    </Fragment>
  ));

  return (
    <View ref={frame} style={styles.frame} onLayout={onLayout}>
      {onPage.length === 0 ? (
        empty
      ) : (
        <Card role="table" aria-label={t('common.tabs.phrases')} style={styles.table}>
          {box && (
            <ScrollView key={pageKey} stickyHeaderIndices={[0]} contentContainerStyle={styles.rows}>
              <View style={{ backgroundColor: colors.raised }}>
                <TableHead
                  {...{ columns, chosen, allChosen }}
                  onChooseAll={() => setTicked(new Set(allChosen ? [] : phrases.map(({ id }) => id)))}
                  onLanguage={() => askLanguage(chosen)}
                  settle={mayLeave}
                />
              </View>
              {rows}
            </ScrollView>
          )}
        </Card>
      )}
      <UnsavedCells edits={edits} />
      <Pager {...paging} onPage={async (page) => (await mayLeave()) && paging.onPage(page)} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: space.sm },
  table: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  rule: { marginHorizontal: space.sm, borderStyle: 'dashed' },
});
