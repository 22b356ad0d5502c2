import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Selectable, type IconName } from '@/components/ui';
import { useWorkspace } from '@/runtime/context';
import { captionOf, targetOf, type Section } from '@/services/phrases';
import { corner, useTheme } from '@/theme';
import type { Phrase, Position } from '@/types/records';

import { lookOf, UNSORTED_LOOK } from '../useBoard';
import { useMediaUri } from './pictures';
import { Tile, type TileControl } from './Tile';

export function CategoryTile({ section, ...control }: TileControl & { section: Section }) {
  const { t } = useTranslation();
  const { name, icon, color } = lookOf(section.category, t);
  const detail = t('phrases.count', { count: section.phrases.length });
  return <Tile {...control} label={name} detail={detail} symbol={icon} color={color} />;
}

/** The phrase's own colour, or else its category's. */
export const useTileColor = ({ color, categoryId }: Pick<Phrase, 'color' | 'categoryId'>) =>
  useStore(
    useWorkspace().library.store,
    ({ category }) => color ?? (category.get(categoryId) ?? UNSORTED_LOOK).color,
  );

interface PhraseTileProps extends TileControl {
  phrase: Phrase;
  /** It will not be played, so its recording is not fetched. */
  silent?: boolean;
}

export function PhraseTile({ phrase, silent, ...control }: PhraseTileProps) {
  const { t } = useTranslation();
  const { symbol, imageKey, audioKey, link, lang } = phrase;
  // Looking the recording up now also lets it start at once when the tile is selected.
  const awaited = useMediaUri(silent ? null : audioKey) === null;
  const badges: IconName[] = [];
  if (audioKey) badges.push(awaited ? 'downloading' : 'recording');
  if (link) badges.push('link');
  const caption = captionOf(phrase);
  const { store } = useWorkspace().library;
  const target = useStore(store, (tables) => targetOf(phrase, tables));
  // A word's colour tells its kind, so it fills the tile.
  const isWord = useStore(store, ({ category }) => category.get(phrase.categoryId)?.addsToMessage);
  const framed = Boolean(imageKey ?? (symbol && !isWord && !phrase.opensCategoryId));
  const badged = framed || badges.length > 0;
  if (target && badged) badges.push('category');
  return (
    <Tile
      {...control}
      {...{ symbol, imageKey, badges }}
      label={caption || t('phrases.recording')}
      lang={caption ? lang : undefined}
      color={useTileColor(phrase)}
      framed={framed}
      opens={target !== null && !badged}
      {...(target &&
        phrase.opensOnly && { cue: t('phrases.opens.cue', { name: caption }), cueLang: undefined })}
    />
  );
}

/** An empty place in Edit mode. */
export function GapTile({ box, mark = 'add', position, ...control }: TileControl & { position: Position }) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  return (
    <Selectable
      {...control}
      label={t('phrases.arrange.gap', { row: position.row + 1, column: position.column + 1 })}
      style={[styles.gap, box, { borderColor: colors.outline, borderWidth: outlineWidth }]}
    >
      {({ lit }) => <Icon name={mark} color={lit ? colors.onScanFill : colors.softInk} />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  gap: { borderStyle: 'dashed', borderRadius: corner.paper, alignItems: 'center', justifyContent: 'center' },
});
