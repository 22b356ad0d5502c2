import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRecords, useRuntime } from '@/runtime/context';
import { captionOf } from '@/services/phrases';
import { barOf, isQuickReply, pinnedIn, rewordingsIn } from '@/services/shortcuts';
import { TILE_COLORS } from '@/theme';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

export interface Pin {
  /** The speech store's tag while it sounds. */
  id: string;
  label: string;
  /** What a phone's row shows, if not the label. */
  short?: string;
  lang?: LanguageTag;
  color: string | null;
  recorded?: boolean;
  say(): void;
}

const REPLY_COLORS = { yes: TILE_COLORS.green, no: TILE_COLORS.pink, wait: null };

/** The quick replies that are turned on, and then the pinned phrases. */
export function usePins(): Pin[] {
  const { t } = useTranslation();
  const { library, languages, shortcuts } = useRuntime();
  const lang = useStore(languages.store, ({ active }) => active);
  const pinned = useStore(
    library.store,
    useShallow(({ phrase }) => pinnedIn(phrase)),
  );
  const rewordings = useStore(
    library.store,
    useShallow(({ phrase }) => rewordingsIn(phrase, lang)),
  );

  const pinOf = (phrase: Phrase): Pin => ({
    id: phrase.id,
    label: captionOf(phrase) || t('phrases.recording'),
    lang: phrase.lang,
    color: phrase.color ?? (phrase.reply ? REPLY_COLORS[phrase.reply] : null),
    recorded: phrase.audioKey !== null,
    say: () => shortcuts.sayPinned(phrase),
  });
  const replies = barOf(useRecords('shortcut'))
    .filter(isQuickReply)
    .map((type): Pin => {
      const own = rewordings.find(({ reply }) => reply === type);
      if (own) return pinOf(own);
      return {
        id: type,
        label: t(`shortcuts.names.${type}`),
        short: type === 'wait' ? t('shortcuts.waitShort') : undefined,
        color: REPLY_COLORS[type],
        say: () => shortcuts.reply(type),
      };
    });
  return [...replies, ...pinned.filter((phrase) => !replies.some(({ id }) => id === phrase.id)).map(pinOf)];
}

export function useHasPins() {
  const pinned = useStore(useRuntime().shortcuts.hasPinned);
  return barOf(useRecords('shortcut')).some(isQuickReply) || pinned;
}
