import { createStore } from 'zustand/vanilla';

import type { Passage } from '@/lib/text';
import {
  createPhraseSearch,
  createPhraseSpeaker,
  createRecentlyDeleted,
  createTakes,
  createTiles,
  createTrail,
  hostOf,
} from '@/services/phrases';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

import type { Needs } from '../types';

/** The Keyboard is up by then. */
const RECOVER_AFTER_MS = 1000;
/** Well clear of start-up and of the first message. */
const TIDY_AFTER_MS = 60_000;

export function startPhrases(
  needs: Needs<
    | 'access'
    | 'clock'
    | 'db'
    | 'device'
    | 'dialogs'
    | 'i18n'
    | 'keptDrafts'
    | 'languages'
    | 'library'
    | 'local'
    | 'media'
    | 'notices'
    | 'onClose'
    | 'reportStorageFailure'
    | 'settledTime'
    | 'space'
    | 'speech'
    | 'symbols'
    | 'talk'
  >,
) {
  const { clock, device, dialogs, i18n, keptDrafts, media, notices } = needs;
  const recentlyDeleted = createRecentlyDeleted({ ...needs, now: clock.now, uuid: device.crypto.uuid });
  const takes = createTakes({ ...needs, keepTake: recentlyDeleted.keepTake });

  /** Tells the user of whatever the Phrase Editor held when the app was last ended. */
  async function recover() {
    const outcomes = await takes.rescue();
    const { t } = i18n;
    if (outcomes.includes('lost')) void dialogs.ask({ title: t('phrases.unsaved.takeLost') });
    if (!keptDrafts.takeNews()) return;
    const path = [t('common.tabs.phrases'), t('common.edit'), t('phrases.deleted.restore')].join('\u00a0› ');
    void dialogs.ask({
      title: outcomes.includes('kept') ? t('phrases.unsaved.takeKept') : t('phrases.unsaved.kept'),
      body: t('phrases.unsaved.where', { path }),
    });
  }
  needs.onClose(clock.after(RECOVER_AFTER_MS, recover));

  function prefetchSymbolKeywords() {
    const { active, other } = needs.languages.store.getState();
    // If this fails, the picker fetches them itself.
    for (const lang of [active, other, i18n.language as LanguageTag]) {
      if (lang) needs.symbols.prefetch(lang).catch(() => undefined);
    }
  }

  function tidy() {
    recentlyDeleted
      .forgetExpired()
      .then(keptDrafts.forgetExpired)
      .then(media.sweep)
      .catch(needs.reportStorageFailure);
    if (device.platform !== 'browser') return;
    prefetchSymbolKeywords();
    needs.languages.store.subscribe(prefetchSymbolKeywords);
  }
  needs.onClose(clock.after(TIDY_AFTER_MS, tidy));

  async function offerLink(link: string) {
    const { t } = i18n;
    const title = t('phrases.link.question', { site: hostOf(link) });
    const wanted = await dialogs.confirm({ title, body: link, label: t('phrases.link.open') });
    if (!wanted || !(await needs.access.mayOpenSystemUi())) return;
    await device.media.openLink(link).catch(() => dialogs.ask({ title: t('phrases.link.failed') }));
  }

  const say = createPhraseSpeaker({
    ...needs,
    unnamed: () => i18n.t('phrases.recording'),
  });

  const trail = createTrail(needs);
  const onTargetGone = () => notices.problem(i18n.t('phrases.opens.gone'));

  return {
    say,
    trail,
    tiles: createTiles({ ...needs, say, trail, offerLink, onTargetGone }),
    search: createPhraseSearch(),
    recentlyDeleted,
    takes,
    /** Words on their way to the Phrase Editor. In its address, a reload would send them to the server. */
    offered: createStore<(Passage & Pick<Phrase, 'pinOrder' | 'reply' | 'urgent'>) | null>(() => null),
  };
}
