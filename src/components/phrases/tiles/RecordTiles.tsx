import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui';
import { useWorkspace } from '@/runtime/context';
import { captionOf, type Section } from '@/services/phrases';
import type { Phrase } from '@/types/records';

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
export const useTileColor = ({ color, categoryId }: Phrase) =>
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
  return (
    <Tile
      {...control}
      {...{ symbol, imageKey, badges }}
      label={caption || t('phrases.recording')}
      lang={caption ? lang : undefined}
      color={useTileColor(phrase)}
      framed={Boolean(symbol ?? imageKey)}
    />
  );
}
