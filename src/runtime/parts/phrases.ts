import { createStore } from 'zustand/vanilla';

import { createPhraseSearch, createPhraseSpeaker, createRecentlyDeleted } from '@/services/phrases';
import type { LanguageTag } from '@/types/enums';

import type { WithTalk } from './talk';

/** Well clear of start-up and of the first message. */
const TIDY_AFTER_MS = 60_000;

export function withPhrases(base: WithTalk) {
  const { clock, db, device, i18n, library, media, notices } = base;
  const recentlyDeleted = createRecentlyDeleted({ db, library, now: clock.now, uuid: device.crypto.uuid });

  function prefetchSymbolKeywords() {
    const { active, other } = base.languages.store.getState();
    // If this fails, the picker fetches them itself.
    for (const lang of [active, other, i18n.language as LanguageTag]) {
      if (lang) base.symbols.prefetch(lang).catch(() => undefined);
    }
  }

  function tidy() {
    recentlyDeleted.forgetExpired().then(media.sweep).catch(base.reportStorageFailure);
    if (device.platform !== 'browser') return;
    prefetchSymbolKeywords();
    base.languages.store.subscribe(prefetchSymbolKeywords);
  }
  base.onClose(clock.after(TIDY_AFTER_MS, tidy));

  // Firefox puts this question to the user, so it waits until there is something to lose.
  const stopWaiting = library.store.subscribe(({ phrase }) => {
    if (phrase.size === 0) return;
    stopWaiting();
    device.media.keepStorage();
  });

  const phrases = {
    say: createPhraseSpeaker({
      ...base,
      onNotDownloaded: () => notices.problem(i18n.t('phrases.notDownloaded')),
    }),
    search: createPhraseSearch(),
    recentlyDeleted,
    /** Words on their way to the Phrase Editor. In its address, a reload would send them to the server. */
    offered: createStore<{ text: string; lang: LanguageTag } | null>(() => null),
  };
  return { ...base, phrases };
}

export type WithPhrases = ReturnType<typeof withPhrases>;
