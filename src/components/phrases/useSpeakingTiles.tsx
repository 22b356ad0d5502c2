import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSystemUiWarning, type Box } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { captionOf, hostOf } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { PhraseTile } from './tiles/RecordTiles';

interface Props {
  phrase: Phrase;
  box: Box;
  inserting: boolean;
}

const SpeakingTile = memo(function SpeakingTile({ phrase, box, inserting }: Props) {
  const { device, dialogs, i18n, phrases, speech, talk } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === phrase.id);
  const mayOpen = useSystemUiWarning();
  const words = phrase.text || captionOf(phrase);

  async function say() {
    if ((await phrases.say(phrase)) === 'unspoken' && words)
      talk.showLarge({ text: words, lang: phrase.lang });
  }

  async function offer(link: string) {
    const { t } = i18n;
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
});

/** For a TileGrid: tiles that speak, or that go into the message once "To message" is on. */
export function useSpeakingTiles() {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [inserting, setInserting] = useState(false);
  function toggle() {
    if (!inserting) notices.done(t('phrases.toMessageHint'));
    setInserting(!inserting);
  }
  return {
    renderTile: (phrase: Phrase, box: Box) => (
      <SpeakingTile key={phrase.id} {...{ phrase, box, inserting }} />
    ),
    toggle: { icon: 'insert', label: t('phrases.toMessage'), selected: inserting, onSelect: toggle } as const,
  };
}
