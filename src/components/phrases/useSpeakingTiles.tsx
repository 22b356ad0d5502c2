import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Box } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { messageTextOf } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { PhraseTile } from './tiles/RecordTiles';

interface Props {
  phrase: Phrase;
  box: Box;
  shownIn?: string;
  inserting: boolean;
}

const SpeakingTile = memo(function SpeakingTile({ phrase, box, shownIn, inserting }: Props) {
  const { phrases, speech } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === phrase.id);

  function select() {
    if (inserting) {
      phrases.tiles.insert(phrase);
      return router.navigate('/');
    }
    // As it was when the finger landed, since a slow touch can outlast the phrase.
    if (playing) return speech.stop();
    const next = phrases.tiles.select(phrase, shownIn);
    if (next) router.navigate(`/phrases/${next}`);
  }

  return (
    <PhraseTile
      phrase={phrase}
      box={box}
      selected={playing}
      mark={inserting ? 'insert' : playing ? 'speak' : undefined}
      disabled={inserting && !messageTextOf(phrase)}
      onSelect={select}
      onLongPress={() => router.push(`/edit/phrase?id=${phrase.id}`)}
    />
  );
});

/** For a TileGrid: tiles that speak, or that go into the message once "To message" is on. */
export function useSpeakingTiles(shownIn?: string) {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [inserting, setInserting] = useState(false);
  function toggle() {
    if (!inserting) notices.done(t('phrases.toMessageHint'));
    setInserting(!inserting);
  }
  return {
    renderTile: (phrase: Phrase, box: Box) => (
      <SpeakingTile
        key={phrase.id}
        {...{ phrase, box, shownIn }}
        inserting={inserting && !phrase.opensOnly}
      />
    ),
    toggle: { icon: 'insert', label: t('phrases.toMessage'), selected: inserting, onSelect: toggle } as const,
  };
}
