import * as z from 'zod';

import { createReplies, createSharer, pinnedIn } from '@/services/shortcuts';

import type { Needs } from '../types';

export function startShortcuts(
  needs: Needs<
    | 'access'
    | 'device'
    | 'history'
    | 'i18n'
    | 'library'
    | 'local'
    | 'notices'
    | 'onClose'
    | 'phrases'
    | 'speech'
    | 'talk'
  >,
) {
  const { access, device, i18n, notices, phrases, talk } = needs;
  const hasPinned = needs.local.define('hasPinned', z.boolean(), false);
  needs.onClose(
    needs.library.store.subscribe(({ loaded, phrase }) => {
      const any = pinnedIn(phrase).length > 0;
      if (loaded && any !== hasPinned.getState()) void hasPinned.set(any);
    }),
  );
  return {
    /** Known before the phrases have been read, so that their row does not push the keys about at start-up. */
    hasPinned,
    ...createReplies({
      ...needs,
      sayPhrase: phrases.say,
      onNothingSaid: () => notices.problem(i18n.t('history.empty')),
    }),
    ...createSharer({
      sharing: device.sharing,
      talk,
      mayOpenSheet: access.mayOpenSystemUi,
      onDone: (what) => notices.done(i18n.t(`shortcuts.sharing.${what}`)),
      onFailure: () => notices.problem(i18n.t('shortcuts.sharing.failed')),
      onNoMessage: () => notices.problem(i18n.t('keyboard.refused.nothingToSay')),
    }),
  };
}
