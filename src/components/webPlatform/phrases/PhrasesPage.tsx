import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { lookOf, useBoard } from '@/components/phrases/useBoard';
import { Button, EmptyState, Screen, Title } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { blankCategory, categoriesOf, colorAt, type Section } from '@/services/phrases';
import { useTheme } from '@/theme';

import { useOpenAccount } from '../context';
import { useRoom, WIDTHS } from '../useRoom';
import { CategoryColumn, CategoryMenu } from './CategoryList';
import { CategoryPane } from './CategoryPane';
import type { ViewName } from './CategoryTools';
import { Panel, type Subject } from './Panel';
import { SendSheet } from './SendSheet';

function EmptyBoard({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  const { goTo } = useOpenAccount();
  return (
    <Screen>
      <EmptyState icon="thought" title={t('phrases.empty.board')} body={t('webPlatform.reachesDevice')}>
        <Button tone="primary" icon="add" label={t('common.add')} onSelect={onAdd} />
        <Button label={t('phrases.empty.starters')} onSelect={() => goTo('starters')} />
        <Button label={t('phrases.empty.import')} onSelect={() => goTo('import')} />
      </EmptyState>
    </Screen>
  );
}

/** Categories, phrases and the editor side by side. In a narrow window the editor takes their place. */
export function PhrasesPage() {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { uuid } = useShell().device.crypto;
  const { platform, leaveForm } = useOpenAccount();
  const room = useRoom();
  // Settled once, so that narrowing the window does not take away a row that is being typed in.
  const [usualView] = useState<ViewName>(room.categories ? 'table' : 'tiles');
  const view = useStore(platform.phraseView) ?? usualView;
  const board = useBoard();
  // So that a device that puts another category first does not change the one on show.
  const [firstId] = useState(board.at(0)?.id);
  const { category = firstId } = useLocalSearchParams<{ category?: string }>();
  const [query, setQuery] = useState('');
  const [form, setForm] = useState<{ key: string; subject: Subject } | null>(null);
  const [addedId, setAddedId] = useState<string>();
  const [sending, setSending] = useState<Section | null>(null);
  const covered = form !== null && !room.panel;
  const section = board.find(({ id }) => id === category) ?? board.at(0);
  const searching = query.trim() !== '';

  function open(subject: Subject | null) {
    setAddedId(undefined);
    setForm(subject && { key: uuid(), subject });
  }
  const addCategory = () => leaveForm(() => open(blankCategory(uuid(), colorAt(categoriesOf(board).length))));

  function show(categoryId: string, phraseId?: string) {
    setAddedId(phraseId);
    setQuery('');
    router.setParams({ category: categoryId });
  }

  const choice = {
    onAdd: addCategory,
    onChoose: (categoryId: string) =>
      leaveForm(() => {
        open(null);
        show(categoryId);
      }),
  };
  const beside = {
    width: WIDTHS.panel,
    backgroundColor: colors.paper,
    borderColor: colors.outline,
    borderStartWidth: outlineWidth,
  };

  return (
    <View style={styles.columns}>
      <View aria-hidden={covered} {...{ inert: covered }} style={[styles.columns, covered && styles.unseen]}>
        {section && room.categories && <CategoryColumn {...choice} current={searching ? null : section} />}
        {section ? (
          <CategoryPane
            key={section.id}
            section={section}
            title={
              room.categories ? (
                <Title>{searching ? t('common.tabs.phrases') : lookOf(section.category, t).name}</Title>
              ) : (
                <CategoryMenu {...choice} current={section} />
              )
            }
            chosenView={view}
            query={query}
            onQuery={setQuery}
            openId={form?.subject.id}
            addedId={addedId}
            onOpen={open}
            onChoose={choice.onChoose}
            onSend={() => {
              open(null);
              setSending(section);
            }}
          />
        ) : (
          <EmptyBoard onAdd={addCategory} />
        )}
      </View>
      {/* An empty panel keeps its room, so that choosing a tile moves no other. */}
      {(form || (room.panel && section && view === 'tiles')) && (
        <View style={room.panel ? beside : StyleSheet.absoluteFill}>
          {form ? (
            <Panel
              key={form.key}
              subject={form.subject}
              beside={room.panel}
              onShow={show}
              // A slow save may end after another form has been opened.
              onClose={() => setForm((current) => (current === form ? null : current))}
            />
          ) : (
            <EmptyState
              icon="editMark"
              title={t('webPlatform.choosePhrase')}
              body={t('webPlatform.reachesDevice')}
            />
          )}
        </View>
      )}
      {sending && <SendSheet section={sending} onClose={() => setSending(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  // It stays laid out, so the tiles are where they were when the editor closes.
  unseen: { opacity: 0 },
});
