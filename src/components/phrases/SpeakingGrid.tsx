import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSystemUiWarning } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { captionOf, hostOf } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { PhraseTile } from './tiles/RecordTiles';
import type { TileControl } from './tiles/Tile';
import { TileGrid } from './tiles/TileGrid';

function SpeakingTile({
  phrase,
  box,
  inserting,
}: Pick<TileControl, 'box'> & { phrase: Phrase; inserting: boolean }) {
  const { t } = useTranslation();
  const { device, dialogs, phrases, speech, talk } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === phrase.id);
  const mayOpen = useSystemUiWarning();
  const words = phrase.text || captionOf(phrase);

  async function say() {
    if ((await phrases.say(phrase)) === 'unspoken' && words)
      talk.showLarge({ text: words, lang: phrase.lang });
  }

  async function offer(link: string) {
    const title = t('phrases.link.question', { site: hostOf(link) });
    const wanted = await dialogs.confirm({ title, body: link, label: t('phrases.link.open') });
    if (!wanted || !(await mayOpen())) return;
    await device.media.openLink(link).catch(() => dialogs.ask({ title: t('phrases.link.failed') }));
  }

  function select() {
    if (inserting) {
      talk.insert(words);
      return router.navigate('/');
    }
    if (playing) return speech.stop();
    void say();
    if (phrase.link) void offer(phrase.link);
  }

  return (
    <PhraseTile
      phrase={phrase}
      box={box}
      selected={playing}
      mark={inserting ? 'insert' : playing ? 'speak' : undefined}
      disabled={inserting && !words}
      onSelect={select}
      onLongPress={() => router.push(`/edit/phrase?id=${phrase.id}`)}
    />
  );
}

interface Props {
  phrases: readonly Phrase[];
  onFirstShown(phrase: Phrase): void;
}

/** Tiles that speak, or that go into the message once "To message" is on. */
export function SpeakingGrid({ phrases, onFirstShown }: Props) {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [inserting, setInserting] = useState(false);
  function toggle() {
    if (!inserting) notices.done(t('phrases.toMessageHint'));
    setInserting(!inserting);
  }
  return (
    <TileGrid
      items={phrases}
      onFirstShown={onFirstShown}
      renderTile={(phrase, box) => (
        <SpeakingTile key={phrase.id} phrase={phrase} box={box} inserting={inserting} />
      )}
      toggle={{ icon: 'insert', label: t('phrases.toMessage'), selected: inserting, onSelect: toggle }}
    />
  );
}
