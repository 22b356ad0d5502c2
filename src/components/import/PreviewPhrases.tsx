import { use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevicePlayer } from '@/components/phrases/editor/RecordingField';
import { Column, Heading, ListRow, PagedRows, useSpoken } from '@/components/ui';
import { RuntimeContext, useSettings, useShell, useWorkspace } from '@/runtime/context';
import type { PendingImport } from '@/services/backup';
import type { Draft, DraftPhrase } from '@/services/import';
import { playableOf } from '@/services/media';
import { captionOf } from '@/services/phrases';

/** Plays a phrase's recording straight from its package or, on a device, speaks one that has none. */
function useListening(clip: PendingImport['clip']) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { media } = useWorkspace();
  const { primaryLang } = useSettings('profile');
  const speech = use(RuntimeContext)?.speech;
  const player = useDevicePlayer();
  const [playing, setPlaying] = useState<DraftPhrase | null>(null);
  const turns = useRef(0);

  function stop() {
    turns.current++;
    if (playing) (speech ?? player).stop();
    setPlaying(null);
  }
  const onLeave = useEffectEvent(stop);
  useEffect(() => () => onLeave(), []);

  async function sound({ audio, fields: { text, trim, lang = primaryLang } }: DraftPhrase, turn: number) {
    if (!audio) return speech?.speak(text, lang);
    const file = await clip(audio);
    if (typeof file === 'string') return notices.problem(t(`import.reasons.${file}`));
    const key = await media.add(file);
    try {
      const source = await playableOf(media, { audioKey: key, trim });
      if (!source) throw new Error('The recording has no address');
      if (turn === turns.current)
        await (speech ? speech.play({ source, text: '', lang }) : player.play(source));
    } finally {
      await media.discard([key]);
    }
  }

  async function toggle(phrase: DraftPhrase) {
    stop();
    if (phrase === playing) return;
    const turn = turns.current;
    setPlaying(phrase);
    await sound(phrase, turn).catch(() => notices.problem(t('speech.cannotPlay')));
    if (turn === turns.current) setPlaying(null);
  }
  return { playing, toggle };
}

export function PreviewPhrases({
  draft: { categories },
  clip,
}: { draft: Draft } & Pick<PendingImport, 'clip'>) {
  const { t } = useTranslation();
  const { playing, toggle } = useListening(clip);
  const rows = useMemo(() => {
    const names = new Map<unknown, string>(categories.map(({ origin, fields }) => [origin, fields.name]));
    return categories
      .flatMap(({ fields, phrases }) => phrases.map((phrase) => ({ phrase, category: fields.name })))
      .map((row, key) => ({ ...row, key, opens: names.get(row.phrase.opens) }));
  }, [categories]);
  const heading = t('phrases.count', { count: rows.length });
  useSpoken(heading);

  return (
    <Column gap="sm">
      <Heading>{heading}</Heading>
      <PagedRows
        items={rows}
        renderItem={({ key, phrase, category, opens }) => {
          const { fields, audio } = phrase;
          const title = captionOf(fields) || t('phrases.recording');
          const details = [
            fields.label && fields.text,
            opens && t('import.preview.opens', { name: opens }),
            categories.length > 1 && category,
            phrase.place.file && audio?.path,
          ];
          return (
            <ListRow
              key={key}
              title={title}
              label={
                audio && (playing === phrase ? t('common.stop') : t('import.preview.play', { text: title }))
              }
              detail={details.filter(Boolean).join(' · ') || undefined}
              lang={fields.lang}
              cue={title}
              trailing={playing === phrase ? 'stop' : audio ? 'play' : null}
              onSelect={() => void toggle(phrase)}
            />
          );
        }}
      />
    </Column>
  );
}
