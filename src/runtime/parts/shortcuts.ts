import { createReplies, createSharer } from '@/services/shortcuts';

import type { Needs } from '../types';

export function startShortcuts(
  needs: Needs<
    'access' | 'device' | 'history' | 'i18n' | 'library' | 'notices' | 'phrases' | 'speech' | 'talk'
  >,
) {
  const { access, device, i18n, notices, phrases, talk } = needs;
  return {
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
