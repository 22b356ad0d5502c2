import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NothingFound } from '@/components/phrases/emptyStates';
import { CategoryTile, GapTile, PhraseTile } from '@/components/phrases/tiles/RecordTiles';
import { TileGrid } from '@/components/phrases/tiles/TileGrid';
import { useArranging } from '@/components/phrases/useArranging';
import { lookOf, useBoard } from '@/components/phrases/useBoard';
import { Button, EmptyState, flex, Row, useWindowShape, type Box, type ButtonProps } from '@/components/ui';
import { useSettings, useShell } from '@/runtime/context';
import { blankPhrase, createPhraseSearch, findCategories, type Cell, type Section } from '@/services/phrases';
import { space } from '@/theme';

import { useOpenAccount } from '../context';
import { CategoryTools, type ViewName } from './CategoryTools';
import type { Subject } from './Panel';
import { PhraseTable } from './table/PhraseTable';

interface Props {
  section: Section;
  /** Names the category. */
  title: ReactNode;
  /** Tiles are shown in any case while they are arranged. */
  chosenView: ViewName;
  query: string;
  onQuery(query: string): void;
  openId?: string;
  /** A new phrase, whose page is turned to. */
  addedId?: string;
  /** Puts a form in the panel, or empties it, without a question. */
  onOpen(subject: Subject | null): void;
  /** Shows a category that the search found. */
  onChoose(categoryId: string): void;
  onSend(): void;
}

/** The communicator's own tile size is for their screen, not this one. */
const TILE_WIDTH = 132;
const MOST_CATEGORIES_FOUND = 4;

/** The phrases of one category, or of a search through them all, as a table or as tiles. */
export function CategoryPane(props: Props) {
  const { section, title, chosenView, query, onQuery, openId, addedId, onOpen, onChoose } = props;
  const { t } = useTranslation();
  const { uuid } = useShell().device.crypto;
  const { account, platform, leaveForm } = useOpenAccount();
  const { primaryLang } = useSettings('profile');
  const { short } = useWindowShape();
  const board = useBoard();
  const [find] = useState(createPhraseSearch);
  const searching = query.trim() !== '';
  const phrases = useMemo(
    () => (searching ? find(board, query) : section.phrases),
    [board, find, query, searching, section],
  );
  const arranging = useArranging(phrases, searching ? null : section);
  const view = arranging.on ? 'tiles' : chosenView;
  const found = searching && !arranging.on ? findCategories(board, query, t('phrases.unsorted')) : [];
  const items = [...found, ...arranging.grid.items];
  const open = (subject: Subject | null) => leaveForm(() => onOpen(subject));

  function startArranging() {
    onOpen(null);
    arranging.turn(true);
  }

  function show(wanted: ViewName) {
    onOpen(null);
    arranging.turn(false);
    platform.phraseView.setState(wanted);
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
  const empty = searching ? (
    <NothingFound />
  ) : (
    <EmptyState icon="thought" title={t('phrases.empty.category')} />
  );
  const arrange: ButtonProps = {
    icon: 'swipes',
    label: t('phrases.arrange.select'),
    disabled: phrases.length === 0,
    onSelect: () => leaveForm(startArranging),
  };

  return (
    <CategoryTools
      {...{ section, title, query, onQuery, view, onOpen, arrange }}
      onView={(wanted) => leaveForm(() => show(wanted))}
      onSend={props.onSend}
      onNewPhrase={() => open(newPhrase())}
      arranging={arranging.on ? { tools: arranging.tools, onDone: () => arranging.turn(false) } : undefined}
    >
      {view === 'table' ? (
        <>
          {found.length > 0 && (
            <Row wrap>
              {found.slice(0, MOST_CATEGORIES_FOUND).map(({ id, category }) => (
                <Button
                  key={id}
                  icon="category"
                  preset="label"
                  label={lookOf(category, t).name}
                  onSelect={() => onChoose(id)}
                />
              ))}
            </Row>
          )}
          <PhraseTable
            {...{ phrases, openId, addedId }}
            listKey={query}
            empty={found.length === 0 && empty}
            // Read afresh, since its row may have been saved on the way.
            onOpen={(id) => leaveForm(() => onOpen(account.library.store.getState().phrase.get(id) ?? null))}
          />
        </>
      ) : (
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
          ) : (
            empty
          )}
        </View>
      )}
    </CategoryTools>
  );
}

const styles = StyleSheet.create({ tiles: { marginTop: space.sm } });
