import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NothingFound } from '@/components/phrases/emptyStates';
import { CategoryTile, GapTile, PhraseTile } from '@/components/phrases/tiles/RecordTiles';
import { TileGrid } from '@/components/phrases/tiles/TileGrid';
import { useArranging } from '@/components/phrases/useArranging';
import { useBoard } from '@/components/phrases/useBoard';
import { Button, EmptyState, flex, Row, TextField, useBox, useWindowShape, type Box } from '@/components/ui';
import { useSettings, useShell } from '@/runtime/context';
import { blankPhrase, createPhraseSearch, findCategories, type Cell, type Section } from '@/services/phrases';
import { space } from '@/theme';

import { useOpenAccount } from '../context';
import type { Subject } from './Panel';

interface Props {
  section: Section;
  /** Names the category. */
  title: ReactNode;
  query: string;
  onQuery(query: string): void;
  openId?: string;
  /** A new phrase, whose page is turned to. */
  addedId?: string;
  /** Puts a form in the panel, or empties it, without a question. */
  onOpen(subject: Subject | null): void;
  /** Shows a category that the search found. */
  onChoose(categoryId: string): void;
}

/** The communicator's own tile size is for their screen, not this one. */
const TILE_WIDTH = 156;
const SEARCH_WIDTH = 200;
/** The title, the search and a button fit on one line. */
const ONE_LINE_WIDTH = 540;
/** In a narrower window the category's name needs its whole line. */
const PHONE_WIDTH = 480;

/** The tiles of one category, or of a search through them all, and the tools that work on them. */
export function CategoryPane({ section, title, query, onQuery, openId, addedId, onOpen, onChoose }: Props) {
  const { t } = useTranslation();
  const { uuid } = useShell().device.crypto;
  const { leaveForm } = useOpenAccount();
  const { primaryLang } = useSettings('profile');
  const { short, width } = useWindowShape();
  const board = useBoard();
  const [box, onLayout] = useBox();
  const [find] = useState(createPhraseSearch);
  const searching = query.trim() !== '';
  const phrases = useMemo(
    () => (searching ? find(board, query) : section.phrases),
    [board, find, query, searching, section],
  );
  const arranging = useArranging(phrases, searching ? null : section);
  const found = searching && !arranging.on ? findCategories(board, query, t('phrases.unsorted')) : [];
  const items = [...found, ...arranging.grid.items];
  const open = (subject: Subject | null) => leaveForm(() => onOpen(subject));

  function startArranging() {
    onOpen(null);
    arranging.turn(true);
  }

  const newPhrase = () => blankPhrase(uuid(), section.id, primaryLang);

  function renderTile(item: Section | Cell, box: Box) {
    if (!('kind' in item))
      return <CategoryTile key={item.id} section={item} box={box} onSelect={() => onChoose(item.id)} />;
    if (item.kind === 'gap') {
      const control = arranging.gap(item, (position) => open({ ...newPhrase(), position }));
      return <GapTile key={item.id} box={box} {...control} />;
    }
    const selected = item.id === openId;
    const control = arranging.tick(item) ?? { selected, onSelect: () => selected || open(item) };
    return <PhraseTile key={item.id} silent phrase={item} box={box} {...control} />;
  }

  const added = items.findIndex(({ id }) => id === addedId);
  const addList = {
    label: t('webPlatform.list.title'),
    onSelect: () => open({ kind: 'list', id: section.id }),
  };
  const phone = width < PHONE_WIDTH;
  const oneLine = (box?.width ?? 0) >= ONE_LINE_WIDTH;
  const search = (
    <TextField
      kind="search"
      label={t('phrases.search')}
      value={query}
      onChange={onQuery}
      style={oneLine && styles.search}
    />
  );

  return (
    <View style={[styles.pane, short && styles.low]} onLayout={onLayout}>
      <Row style={styles.header}>
        <View style={flex.fill}>{title}</View>
        {oneLine && search}
        {arranging.on ? (
          <Button
            icon="check"
            label={t('common.done')}
            style={styles.action}
            onSelect={() => arranging.turn(false)}
          />
        ) : (
          !phone && <Button {...addList} icon="add" style={styles.action} />
        )}
      </Row>
      {!oneLine && search}
      <View style={[flex.fill, !short && styles.tiles]}>
        {items.length > 0 ? (
          <TileGrid
            listKey={query}
            {...arranging.grid}
            {...(!arranging.on && { follow: added })}
            items={items}
            idealWidth={TILE_WIDTH}
            start={added}
            renderTile={renderTile}
          />
        ) : searching ? (
          <NothingFound />
        ) : (
          <EmptyState icon="thought" title={t('phrases.empty.category')} />
        )}
      </View>
      {arranging.on ? (
        arranging.tools
      ) : (
        <Row>
          <Button
            shape="stacked"
            icon="add"
            label={t('phrases.editor.newPhrase')}
            onSelect={() => open(newPhrase())}
          />
          {phone && <Button {...addList} shape="stacked" icon="list" />}
          <Button
            shape="stacked"
            icon="swipes"
            label={t('phrases.arrange.select')}
            disabled={phrases.length === 0}
            onSelect={() => leaveForm(startArranging)}
          />
          <Button
            shape="stacked"
            icon="edit"
            label={t('phrases.category.edit')}
            disabled={searching || !section.category}
            onSelect={() => open(section.category)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.sm, padding: space.lg },
  low: { paddingVertical: space.xs },
  header: { alignItems: 'center' },
  search: { width: SEARCH_WIDTH },
  action: { maxWidth: '50%' },
  tiles: { marginTop: space.md },
});
